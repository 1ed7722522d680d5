import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useAgentOrder } from '@/api/agent-orders';
import type { FilingSheet } from '@/api/generated';
import { FilingEntryRow } from '@/components/agent/filing-entry-row';
import { useConfirmFiling } from '@/components/agent/use-confirm-filing';
import { TopBar } from '@/components/navigation/top-bar';
import { StaleOrderBanner } from '@/components/order/stale-order-banner';
import { WarningList } from '@/components/order/warning-list';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { GroupedList } from '@/components/ui/grouped-list';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Section } from '@/components/ui/section';
import { ORDER_STATE_BADGES } from '@/lib/formation/labels';
import { isUnderReview } from '@/lib/orders/labels';
import { returnToAgentOrder } from '@/lib/orders/links';

export const FILING_SHEET_TITLE = 'Filing sheet';

interface FilingSheetViewProps {
  orderId: string;
  sheet: FilingSheet;
  query: UseQueryResult<FilingSheet>;
}

export function FilingSheetView({ orderId, sheet, query }: FilingSheetViewProps): ReactElement {
  const { data: order } = useAgentOrder(orderId);
  const filing = useConfirmFiling(orderId);
  // The sheet updates live, possibly after the agent has copied values from it.
  const [seenVersion, setSeenVersion] = useState(sheet.version);

  function renderFooter(): ReactElement | undefined {
    if (!order) return undefined;
    if (!isUnderReview(order)) {
      const status = ORDER_STATE_BADGES[order.state].label;
      return <Banner tone="warning" message={`Don’t file this application. Status: ${status}.`} />;
    }
    if (sheet.version !== seenVersion) {
      return (
        <Banner
          tone="warning"
          message="This application has changed since you opened it. Check the values again."
          action={{ label: 'OK', onPress: () => setSeenVersion(sheet.version) }}
        />
      );
    }
    if (!order.allowed_actions.includes('mark_filed')) {
      return <Banner message="Verify every person before you file." />;
    }
    return (
      <ActionButton
        label="Mark as filed"
        isLoading={filing.isPending}
        onPress={() =>
          filing.confirmFiling({ ...sheet, onFiled: () => returnToAgentOrder(orderId) })
        }
      />
    );
  }

  return (
    <ScrollScreen
      header={<TopBar title={FILING_SHEET_TITLE} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <StaleOrderBanner query={query} />
      <WarningList warnings={sheet.warnings} />
      <AppText color="textSecondary">Tap a value to copy it into the register’s form.</AppText>
      {sheet.sections.map(({ title, entries }, index) => (
        <Section key={index} title={title}>
          <GroupedList hasInsetDividers={false}>
            {entries.map((entry) => (
              <FilingEntryRow key={entry.label} {...entry} />
            ))}
          </GroupedList>
        </Section>
      ))}
    </ScrollScreen>
  );
}
