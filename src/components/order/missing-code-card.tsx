import { useState, type ReactElement } from 'react';

import type { Order } from '@/api/generated';
import { PersonalCodeSheet } from '@/components/formation/identity/personal-code-sheet';
import { NoticeCard } from '@/components/order/notice-card';
import { ActionButton } from '@/components/ui/action-button';
import { getPersonName } from '@/lib/formation/labels';

/** Asks for each director's missing personal code, until the order is filed. */
export function MissingCodeCard({ order }: { order: Order }): ReactElement {
  const [openPersonId, setOpenPersonId] = useState<string | null>(null);
  const directors = order.people.filter(({ roles }) => roles.includes('director'));
  const directorsWithoutCode = directors.filter(({ has_personal_code }) => !has_personal_code);
  const isNeeded =
    order.allowed_actions.includes('add_personal_code') && directorsWithoutCode.length > 0;

  return (
    <>
      {isNeeded && (
        <NoticeCard
          icon="key"
          tone="warning"
          title="Personal code needed before filing"
          message="Companies House gives each director one when they verify their identity."
        >
          {directorsWithoutCode.map((person) => (
            <ActionButton
              key={person.id}
              label={`Add code for ${getPersonName(person)}`}
              variant="secondary"
              onPress={() => setOpenPersonId(person.id)}
            />
          ))}
        </NoticeCard>
      )}
      {/* The sheets outlive the card, so that one can close itself after saving the last code. */}
      {directors.map((person) => (
        <PersonalCodeSheet
          key={person.id}
          orderId={order.id}
          person={person}
          isVisible={person.id === openPersonId}
          onClose={() => setOpenPersonId(null)}
        />
      ))}
    </>
  );
}
