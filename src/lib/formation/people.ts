import type { Order, OrderPerson, PersonChangeRequest } from '@/api/generated';
import type { PendingAnswers } from '@/lib/formation/answer-queue';

export function listPeopleWithRole(
  order: Order,
  role: OrderPerson['roles'][number],
): OrderPerson[] {
  return order.people.filter(({ roles }) => roles.includes(role));
}

/** Returns the people who were added on this device and are not in `order` yet. */
export function listUnsavedPeople(order: Order, entries: PendingAnswers[]): PersonChangeRequest[] {
  return entries
    .filter(({ personId }) => personId && !order.people.some(({ id }) => id === personId))
    .flatMap(({ answers }) => answers.people ?? []);
}
