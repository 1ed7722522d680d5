import type { ReactElement } from 'react';

import type { ControllingPerson, ControlPage } from '@/api/generated';
import type { PagedList } from '@/api/paged-resource';
import { DetailLine } from '@/components/company/detail-line';
import { PagedListFooter } from '@/components/company/paged-list-footer';
import { PendingBlock } from '@/components/company/pending-block';
import { StatusLine } from '@/components/company/status-line';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { openCompany } from '@/lib/company-links';
import { describeControlPeriod, listControlNotes } from '@/lib/company-text';
import { EMPTY_SECTION_TITLES, type EmptyReason } from '@/lib/empty-section';
import { sortCurrentFirst } from '@/lib/grouped-rows';

/** The register includes it in an owner's name, where it would become the first initial. */
const HONORIFIC = /^(Mr|Mrs|Ms|Miss|Mx|Dr|Sir|Dame|Prof|Professor)\.? /;

function ControllingPersonItem({ person }: { person: ControllingPerson }): ReactElement {
  const companyNumber = person.company_number;
  const period = describeControlPeriod(person);
  return (
    <ListItem
      title={person.name}
      detail={person.natures_of_control.join('\n')}
      leading={
        <IconTile
          name={person.name.replace(HONORIFIC, '')}
          isRound={!person.is_corporate}
          tone={person.is_current ? 'accent' : 'neutral'}
        />
      }
      onPress={companyNumber ? () => openCompany(companyNumber) : undefined}
    >
      {person.is_sanctioned ? (
        <StatusLine text={period} status={{ label: 'Sanctioned', tone: 'error' }} />
      ) : (
        <DetailLine text={period} />
      )}
    </ListItem>
  );
}

interface ControllingPersonsProps {
  list: PagedList<ControlPage>;
  emptyReason: EmptyReason;
}

export function ControllingPersons({ list, emptyReason }: ControllingPersonsProps): ReactElement {
  const firstPage = list.pages?.[0];
  if (!firstPage) {
    return (
      <Section title="Who controls it">
        <PendingBlock
          failureTitle="Couldn't load this."
          error={list.error}
          rowCount={1}
          onRetry={list.retry}
        />
      </Section>
    );
  }
  const notes = listControlNotes(firstPage);
  const isEmpty = list.items.length === 0 && notes.length === 0;
  const canShowMore =
    Boolean(list.pages?.at(-1)?.next_page) && !list.isLoadingNextPage && !list.hasNextPageFailed;
  return (
    <Section title="Who controls it">
      <GroupedList>
        {(isEmpty ? [EMPTY_SECTION_TITLES[emptyReason]] : notes).map((note) => (
          <ListItem key={note} title={note} leading={<IconTile icon="key" tone="neutral" />} />
        ))}
        {sortCurrentFirst(list.items).map((person) => (
          <ControllingPersonItem key={person.id} person={person} />
        ))}
      </GroupedList>
      {canShowMore && <TextButton label="Show more" onPress={list.loadNextPage} />}
      <PagedListFooter list={list} />
    </Section>
  );
}
