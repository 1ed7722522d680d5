import type { AffectedOrder, DeletionPreview } from '@/api/generated';
import type { Fact, FactGroup } from '@/components/settings/fact-section';
import { formatCount, formatPence } from '@/lib/format';

const ACCOUNT_FACT: Fact = {
  icon: 'trash',
  tone: 'error',
  title: 'Your account',
  text: 'Your watchlist, alerts, settings and chat. Every device is signed out.',
};

/** Describes an order that is in progress; returns nothing for a draft or one that has ended. */
function describeOpenOrder(order: AffectedOrder): Fact[] {
  const title = order.proposed_name;
  const amount = formatPence(order.amount_pence);
  switch (order.outcome) {
    case 'cancel_and_refund':
      return [
        {
          icon: 'return-down-back',
          tone: 'warning',
          title,
          text: `We'll cancel it and refund ${amount} to your card.`,
        },
      ];
    case 'settle_payment':
      return [
        {
          icon: 'card',
          tone: 'warning',
          title,
          text: `We'll stop the payment in progress, and refund ${amount} if it has gone through.`,
        },
      ];
    case 'complete':
      return [
        {
          icon: 'business',
          tone: 'warning',
          title,
          text: "It's already with the register, so your agent will complete it. You won't be able to track it or get its certificate here.",
        },
      ];
    case 'delete':
    case 'retain':
      return [];
  }
}

function describeDrafts(draftCount: number): Fact {
  return {
    icon: 'create',
    tone: 'error',
    title: formatCount(draftCount, 'unpaid draft'),
    text: "With everyone's details and ID photos.",
  };
}

function describeRetention(retentionYears: number): Fact {
  return {
    icon: 'archive',
    tone: 'neutral',
    title: 'Paid applications and their identity evidence',
    text: `Unlinked from your account, and erased ${formatCount(retentionYears, 'year')} after each one ends. You won't be able to open them, so save any certificate first.`,
  };
}

/** Says what deleting the account does to this user's data, leaving out what does not apply. */
export function buildDeletionFacts({
  orders,
  record_retention_years,
}: DeletionPreview): FactGroup[] {
  const draftCount = orders.filter((order) => order.outcome === 'delete').length;
  const hasPaidOrder = draftCount < orders.length;
  const groups = [
    { title: 'Applications in progress', facts: orders.flatMap(describeOpenOrder) },
    {
      title: 'Removed for good',
      facts: draftCount > 0 ? [ACCOUNT_FACT, describeDrafts(draftCount)] : [ACCOUNT_FACT],
    },
    {
      title: 'Kept by law',
      facts: hasPaidOrder ? [describeRetention(record_retention_years)] : [],
    },
  ];
  return groups.filter((group) => group.facts.length > 0);
}
