import type { ReactElement } from 'react';

import type { OrderPerson } from '@/api/generated';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { GroupedList } from '@/components/ui/grouped-list';
import { KeyValueItem } from '@/components/ui/key-value-item';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { joinDetails } from '@/lib/format';
import type { FormLocation } from '@/lib/formation/answer-queue';
import { getPersonName } from '@/lib/formation/labels';
import { listPeopleWithRole } from '@/lib/formation/people';
import {
  buildEntries,
  listActivityEntries,
  listOfficeEntries,
  listPersonEntries,
  listShareEntries,
  type SummaryEntry,
} from '@/lib/orders/summary';

interface SummarySectionProps {
  title: string;
  location: FormLocation;
  entries: SummaryEntry[];
}

function SummarySection({ title, location, entries }: SummarySectionProps): ReactElement {
  const { openFromReview } = useWizard();
  return (
    <Section
      title={title}
      action={{
        label: 'Edit',
        accessibilityLabel: `Edit ${title}`,
        onPress: () => openFromReview(location),
      }}
    >
      <GroupedList hasInsetDividers={false}>
        {entries.map((entry, index) => (
          <KeyValueItem key={index} {...entry} />
        ))}
        {entries.length === 0 && <ListItem title="Not answered yet" titleColor="textSecondary" />}
      </GroupedList>
    </Section>
  );
}

function buildIdentityEntry(director: OrderPerson): SummaryEntry {
  const items = [
    director.has_id_document && 'Photo ID',
    director.has_selfie && 'Selfie',
    director.has_personal_code && 'Personal code',
  ];
  return { label: getPersonName(director), value: joinDetails(items) || 'Nothing added' };
}

export function ApplicationSummary(): ReactElement {
  const { order } = useWizard();
  const directors = listPeopleWithRole(order, 'director');
  return (
    <>
      <SummarySection
        title="Company"
        location={{ step: 'name' }}
        entries={buildEntries({
          Name: order.proposed_name,
          Type: 'Private, limited by shares',
          Articles: 'Model articles',
        })}
      />
      <SummarySection
        title="Registered office"
        location={{ step: 'office' }}
        entries={listOfficeEntries(order)}
      />
      {order.people.map((person) => (
        <SummarySection
          key={person.id}
          title={getPersonName(person)}
          location={{
            step: directors.includes(person) ? 'directors' : 'shareholders',
            personId: person.id,
          }}
          entries={listPersonEntries(person)}
        />
      ))}
      <SummarySection
        title="Shares"
        location={{ step: 'shareholders' }}
        entries={listShareEntries(order)}
      />
      <SummarySection
        title="Activities"
        location={{ step: 'sic' }}
        entries={listActivityEntries(order)}
      />
      <SummarySection
        title="Identity"
        location={{ step: 'identity' }}
        entries={directors.map(buildIdentityEntry)}
      />
    </>
  );
}
