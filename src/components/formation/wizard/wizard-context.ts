import { createContext } from 'react';

import type { Order } from '@/api/generated';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { AnswerQueue, FormLocation, PendingAnswers } from '@/lib/formation/answer-queue';

export interface WizardNavigation {
  location: FormLocation;
  /** The review opened this step, so Next and Back return there. */
  isOpenedFromReview: boolean;
  openPerson: (personId: string) => void;
  openFromReview: (location: FormLocation) => void;
  goToNext: () => void;
  goToPrevious: (() => void) | undefined;
}

export interface Wizard extends WizardNavigation {
  order: Order;
  queue: AnswerQueue;
  pendingAnswers: PendingAnswers[];
}

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard(): Wizard {
  return useRequiredContext(WizardContext, 'FormationWizard');
}
