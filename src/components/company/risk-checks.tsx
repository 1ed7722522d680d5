import type { ReactElement } from 'react';

import type { RiskIndicator, RiskReport } from '@/api/generated';
import type { LoadedResource } from '@/api/single-resource';
import { Footnote } from '@/components/company/footnote';
import { PendingBlock } from '@/components/company/pending-block';
import type { SectionSelection } from '@/components/company/section-tabs';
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

interface RiskChecksProps {
  report: LoadedResource<RiskReport>;
  onOpenEvidence: (selection: SectionSelection) => void;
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
        {data.items.map(({ key, title, detail, severity, section, filing_category: category }) => (
          <ListItem
            key={key}
            testID="risk-indicator"
            title={title}
            detail={detail}
            leading={<IconTile icon={SEVERITY_ICONS[severity]} tone={SEVERITY_TONES[severity]} />}
            onPress={
              section === 'overview'
                ? undefined
                : () => onOpenEvidence({ section, category: category ?? undefined })
            }
          />
        ))}
      </GroupedList>
      <Footnote text={data.coverage_note} />
    </Section>
  );
}
