import type { ReactElement } from 'react';

import type { RiskIndicator, RiskReport } from '@/api/generated';
import type { LoadedResource } from '@/api/single-resource';
import { Footnote } from '@/components/company/footnote';
import { PendingBlock } from '@/components/company/pending-block';
import { GroupedList } from '@/components/ui/grouped-list';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { SEVERITY_TONES } from '@/lib/company-text';

const SEVERITY_ICONS: Record<RiskIndicator['severity'], IconName> = {
  critical: 'alert-circle',
  warning: 'warning',
  not_checked: 'help-circle',
  notice: 'information-circle',
  clear: 'checkmark-circle',
};

/** The one check whose evidence is further down the Overview. */
export const OWNERS_CHECK_KEY = 'sanctioned_owner';

function hasEvidence({ key, section }: RiskIndicator): boolean {
  return section !== 'overview' || key === OWNERS_CHECK_KEY;
}

interface RiskChecksProps {
  report: LoadedResource<RiskReport>;
  onOpenEvidence: (indicator: RiskIndicator) => void;
}

export function RiskChecks({
  report: { data, error, retry },
  onOpenEvidence,
}: RiskChecksProps): ReactElement {
  if (!data) {
    return (
      <Section title="Checks">
        <PendingBlock failureTitle="Not checked." error={error} rowCount={3} onRetry={retry} />
      </Section>
    );
  }
  return (
    <Section title="Checks">
      <GroupedList>
        {data.summary !== null && (
          <ListItem title={data.summary} leading={<IconTile icon="search" tone="success" />} />
        )}
        {data.items.map((indicator) => (
          <ListItem
            key={indicator.key}
            testID="risk-indicator"
            title={indicator.title}
            detail={indicator.detail}
            leading={
              <IconTile
                icon={SEVERITY_ICONS[indicator.severity]}
                tone={SEVERITY_TONES[indicator.severity]}
              />
            }
            onPress={hasEvidence(indicator) ? () => onOpenEvidence(indicator) : undefined}
          />
        ))}
      </GroupedList>
      <Footnote text={data.coverage_note} />
    </Section>
  );
}
