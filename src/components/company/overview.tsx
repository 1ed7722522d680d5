import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  CompanyProfile,
  ControlPage,
  Deadline,
  RiskIndicator,
  RiskReport,
} from '@/api/generated';
import type { PagedList } from '@/api/paged-resource';
import type { LoadedResource } from '@/api/single-resource';
import { ControllingPersons } from '@/components/company/controlling-persons';
import { DetailLine } from '@/components/company/detail-line';
import { OWNERS_CHECK_KEY, RiskChecks } from '@/components/company/risk-checks';
import type { SectionSelection } from '@/components/company/section-tabs';
import { SourceNote } from '@/components/company/source-note';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { describeDeadline, describeLastPeriod, describeNamePeriod } from '@/lib/company-text';
import { getEmptyReason } from '@/lib/empty-section';

interface DeadlineItemProps {
  title: string;
  deadline: Deadline;
  onPress: () => void;
}

function DeadlineItem({ title, deadline, onPress }: DeadlineItemProps): ReactElement {
  return (
    <ListItem
      title={title}
      detail={describeDeadline(deadline)}
      leading={<IconTile icon="calendar" tone={deadline.is_overdue ? 'error' : 'accent'} />}
      onPress={onPress}
    >
      <DetailLine text={describeLastPeriod(deadline)} />
    </ListItem>
  );
}

function Deadlines({ profile, onSelect }: Pick<OverviewProps, 'profile' | 'onSelect'>): ReactNode {
  const { accounts_deadline: accounts, confirmation_statement_deadline: statement } = profile;
  if (!accounts && !statement) return null;
  return (
    <Section title="Deadlines">
      <GroupedList>
        {accounts && (
          <DeadlineItem
            title="Next accounts"
            deadline={accounts}
            onPress={() => onSelect({ section: 'filings', category: 'accounts' })}
          />
        )}
        {statement && (
          <DeadlineItem
            title="Next confirmation statement"
            deadline={statement}
            onPress={() => onSelect({ section: 'filings', category: 'confirmation' })}
          />
        )}
      </GroupedList>
    </Section>
  );
}

interface OverviewProps {
  profile: CompanyProfile;
  riskReport: LoadedResource<RiskReport>;
  controllingPersons: PagedList<ControlPage>;
  onSelect: (selection: SectionSelection) => void;
  onScrollTo: (y: number) => void;
}

export function Overview({
  profile,
  riskReport,
  controllingPersons,
  onSelect,
  onScrollTo,
}: OverviewProps): ReactElement {
  const [ownersY, setOwnersY] = useState(0);

  function openEvidence({ key, section, filing_category: category }: RiskIndicator): void {
    if (key === OWNERS_CHECK_KEY) onScrollTo(ownersY);
    else onSelect({ section, category: category ?? undefined });
  }

  return (
    <View style={styles.container}>
      <RiskChecks report={riskReport} onOpenEvidence={openEvidence} />
      <View onLayout={(event) => setOwnersY(event.nativeEvent.layout.y)}>
        <ControllingPersons list={controllingPersons} emptyReason={getEmptyReason(profile)} />
      </View>
      <Deadlines profile={profile} onSelect={onSelect} />
      {profile.previous_names.length > 0 && (
        <Section title="Previous names">
          <GroupedList>
            {profile.previous_names.map((previousName, index) => (
              <ListItem
                key={index}
                title={previousName.name}
                detail={describeNamePeriod(previousName)}
                leading={<IconTile icon="time" tone="neutral" />}
              />
            ))}
          </GroupedList>
        </Section>
      )}
      <SourceNote retrievedAt={riskReport.data?.retrieved_at ?? profile.retrieved_at} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md, paddingTop: SPACING.sm } });
