import type { ReactElement } from 'react';

import { useDecideIdentity } from '@/api/agent-orders';
import type { AgentOrder, Person } from '@/api/generated';
import { PersonCard } from '@/components/agent/person-card';
import { ReasonSheet, type ReasonSuggestion } from '@/components/agent/reason-sheet';
import { useVersionedSheet } from '@/components/agent/use-versioned-sheet';
import { Banner } from '@/components/ui/banner';

const PHOTO_REASONS: ReasonSuggestion[] = [
  { label: 'Unreadable', text: 'The ID photo is too blurred or dark to read. Please retake it.' },
  { label: 'Cut off', text: 'Part of the ID is cut off. Please show all four corners.' },
  { label: 'Expired', text: 'The ID has expired. Please use one that is in date.' },
  { label: 'Details differ', text: 'The name or date of birth doesn’t match the ID.' },
  { label: 'Selfie differs', text: 'We can’t match the selfie to the ID. Please retake it.' },
];

interface PersonReviewProps {
  order: AgentOrder;
  person: Person;
}

/** Approves or rejects one person. A conflict message and a typed reason outlive a new version. */
export function PersonReview({ order, person }: PersonReviewProps): ReactElement {
  const approval = useDecideIdentity(order.id, person.id);
  const rejection = useDecideIdentity(order.id, person.id);
  const sheet = useVersionedSheet(person.version);

  return (
    <>
      {approval.error && (
        <Banner
          tone="error"
          message={approval.error.message}
          action={{ label: 'OK', onPress: approval.reset }}
        />
      )}
      <PersonCard
        key={person.version}
        orderId={order.id}
        person={person}
        canDecide={order.allowed_actions.includes('decide_identity')}
        isApproving={approval.isPending}
        onApprove={() => approval.mutate({ version: person.version, id_status: 'verified' })}
        onReject={sheet.open}
      />
      <ReasonSheet
        isVisible={sheet.isVisible}
        title={`Reject ${person.full_name}`}
        description="The founder sees this reason. Request changes afterwards, so that they can put it right."
        submitLabel="Reject"
        isDestructive
        suggestions={person.roles.includes('director') ? PHOTO_REASONS : []}
        onSubmit={(reason) =>
          rejection.mutateAsync({ version: sheet.version, id_status: 'failed', reason })
        }
        onClose={sheet.close}
      />
    </>
  );
}
