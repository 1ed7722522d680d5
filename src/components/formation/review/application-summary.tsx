import type { ReactElement } from 'react';

import type { OrderPerson } from '@/api/generated';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { GroupedList } from '@/components/ui/grouped-list';
import { KeyValueItem } from '@/components/ui/key-value-item';
import { Section } from '@/components/ui/section';
import { formatDate, formatNumber, formatPence } from '@/lib/format';
import type { FormLocation } from '@/lib/formation/answer-queue';
import {
  describeRoles,
  formatAddress,
  getPersonName,
  JURISDICTION_NAMES,
} from '@/lib/formation/labels';

/** A label and its value. An empty value is left out. */
type Entry = [label: string, value: string | false | null];

interface SummarySectionProps {
  title: string;
  location: FormLocation;
  entries: Entry[];
}

function SummarySection({ title, location, entries }: SummarySectionProps): ReactElement {
  const { openFromReview } = useWizard();
  const rows = entries.flatMap(([label, value]) =>
    value ? <KeyValueItem key={label} label={label} value={value} /> : [],
  );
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
        {rows.length > 0 ? rows : <KeyValueItem label="Not answered yet" value="" />}
      </GroupedList>
    </Section>
  );
}

function listPersonEntries(person: OrderPerson): Entry[] {
  const hasPersonalDetails = person.roles.includes('director') || person.roles.includes('psc');
  const personalEntries: Entry[] = [
    ['Born', person.dob && formatDate(person.dob)],
    ['Nationality', person.nationality],
    ['Lives in', person.country_of_residence],
    ['Home', formatAddress(person.home_address)],
  ];
  return [
    ['Roles', describeRoles(person)],
    ['Former names', person.former_names],
    ...(hasPersonalDetails ? personalEntries : []),
    ['Service address', formatAddress(person.resolved_service_address)],
    [
      'Shares',
      person.shares_held > 0 && `${formatNumber(person.shares_held)} (${person.share_percent}%)`,
    ],
    ['Control', person.control_descriptions.join('\n')],
  ];
}

export function ApplicationSummary(): ReactElement {
  const { order } = useWizard();
  const { shares, nominal_pence, total_text } = order.share_capital;
  return (
    <>
      <SummarySection
        title="Company"
        location={{ step: 'name' }}
        entries={[
          ['Name', order.proposed_name],
          ['Type', 'Private, limited by shares'],
          ['Articles', 'Model articles'],
        ]}
      />
      <SummarySection
        title="Registered office"
        location={{ step: 'office' }}
        entries={[
          ['Address', formatAddress(order.office)],
          ['Registered in', order.jurisdiction && JURISDICTION_NAMES[order.jurisdiction]],
          ['Email', order.registered_email],
        ]}
      />
      {order.people.map((person) => (
        <SummarySection
          key={person.id}
          title={getPersonName(person)}
          location={{
            step: person.roles.includes('director') ? 'directors' : 'shareholders',
            personId: person.id,
          }}
          entries={listPersonEntries(person)}
        />
      ))}
      <SummarySection
        title="Shares"
        location={{ step: 'shareholders' }}
        entries={[
          [
            'Ordinary shares',
            nominal_pence !== null && `${formatNumber(shares)} × ${formatPence(nominal_pence)}`,
          ],
          ['Share capital', total_text],
        ]}
      />
      <SummarySection
        title="Activities"
        location={{ step: 'sic' }}
        entries={order.sic_codes.map(({ code, title }) => [code, title])}
      />
    </>
  );
}
