import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FirstDeadline, Order } from '@/api/generated';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ButtonRow } from '@/components/ui/button-row';
import { GroupedList } from '@/components/ui/grouped-list';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconEmblem } from '@/components/ui/icon-emblem';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/use-copy-text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { openCompany } from '@/lib/company-links';
import { formatDate } from '@/lib/format';
import { openOrderScreen } from '@/lib/orders/links';

const LISTING_DELAY_MS = 24 * 60 * 60 * 1000;

const DEADLINE_ICONS: Record<FirstDeadline['key'], IconName> = {
  corporation_tax: 'cash',
  confirmation_statement: 'shield-checkmark',
  accounts: 'stats-chart',
};

function DeadlineItem({ deadline }: { deadline: FirstDeadline }): ReactElement {
  const { key, title, description, due_on } = deadline;
  return (
    <ListItem title={title} detail={description} leading={<IconTile icon={DEADLINE_ICONS[key]} />}>
      {due_on && (
        <AppText variant="detailStrong" color="accent" isTabular>
          Due {formatDate(due_on)}
        </AppText>
      )}
    </ListItem>
  );
}

interface IncorporatedSummaryProps {
  order: Order;
  companyNumber: string;
}

export function IncorporatedSummary({
  order,
  companyNumber,
}: IncorporatedSummaryProps): ReactElement {
  const copyText = useCopyText();
  const isNew = useCurrentTime() - Date.parse(order.state_changed_at) < LISTING_DELAY_MS;
  return (
    <>
      <View>
        <IconEmblem icon="ribbon" tone="success" />
        <AppText role="heading" aria-live="polite" variant="title" isCentered style={styles.title}>
          {`${order.proposed_name} is\u00a0incorporated`}
        </AppText>
        <SpringPressable
          aria-label={`Copy company number ${companyNumber}`}
          onPress={() => copyText(companyNumber, 'Company number')}
          style={styles.numberButton}
        >
          <AppText color="textSecondary" isCentered isTabular style={styles.number}>
            Company number {companyNumber}
          </AppText>
          <Icon name="copy-outline" size={16} color="textTertiary" />
        </SpringPressable>
      </View>
      <ButtonRow>
        <ActionButton
          label="Certificate"
          icon="document-text"
          onPress={() => openOrderScreen('/orders/[id]/certificate', order.id)}
        />
        <ActionButton
          label="View profile"
          variant="secondary"
          onPress={() => openCompany(companyNumber)}
        />
      </ButtonRow>
      {isNew && (
        <AppText variant="detail" color="textTertiary" isCentered>
          A new company can take a day to appear on the register.
        </AppText>
      )}
      <Section title="What comes next">
        <GroupedList>
          {order.deadlines.map((deadline) => (
            <DeadlineItem key={deadline.key} deadline={deadline} />
          ))}
        </GroupedList>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md },
  numberButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  number: { flexShrink: 1 },
});
