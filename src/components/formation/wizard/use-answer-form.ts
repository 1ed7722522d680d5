import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';

import type { Order } from '@/api/generated';
import { getOrderKey } from '@/api/orders';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { findPendingAnswers, restoreAnswers } from '@/lib/formation/answer-queue';
import { mapProblemsToFields, type Answers } from '@/lib/formation/answers';
import { listProblems, type Step } from '@/lib/formation/steps';
import { playHaptic } from '@/lib/haptics';

export type AnswerName = FieldPath<Answers>;

export interface AnswerForm extends Pick<UseFormReturn<Answers>, 'control' | 'setValue'> {
  values: Answers;
  /** The server's message for each field, by name. */
  errors: Record<string, string | undefined>;
  isSubmitting: boolean;
  /** Saves the answers, and moves on if the server finds no problem with them. */
  submit: () => Promise<void>;
}

interface AnswerFormOptions {
  savedAnswers: Answers;
  /** The steps whose problems this form shows. */
  steps: Step[];
  /** Limits the problems to this person's. */
  personId?: string;
}

/** A form that saves itself as it changes. Problems show once it has been submitted. */
export function useAnswerForm({ savedAnswers, steps, personId }: AnswerFormOptions): AnswerForm {
  const { order, queue, pendingAnswers, location, isOpenedFromReview, goToNext } = useWizard();
  const queryClient = useQueryClient();
  const isMounted = useIsMounted();
  const pending = findPendingAnswers(pendingAnswers, location);
  const { control, getValues, setFocus, setValue, subscribe } = useForm<Answers>({
    defaultValues: restoreAnswers(savedAnswers, pendingAnswers, location),
  });
  const values = useWatch({ control }) as Answers;
  const [areProblemsShown, setAreProblemsShown] = useState(isOpenedFromReview);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { step } = location;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values: changedValues }) => {
          // The form changes its values in place, so the queue gets a copy.
          if (name) queue.stage({ step, personId }, structuredClone(changedValues));
        },
      }),
    [subscribe, queue, step, personId],
  );

  function findErrors(checkedOrder: Order): Record<string, string> {
    const problems = listProblems(checkedOrder, steps).filter(
      (problem) => !personId || problem.person_id === personId,
    );
    return mapProblemsToFields(problems, values);
  }

  async function submit(): Promise<void> {
    setIsSubmitting(true);
    queue.stage(location, structuredClone(getValues()));
    await queue.flush();
    if (!isMounted()) return;
    setIsSubmitting(false);

    const unsaved = findPendingAnswers(queue.getEntries(), location);
    const savedOrder = queryClient.getQueryData<Order>(getOrderKey(order.id)) ?? order;
    const [invalidName] = Object.keys(
      unsaved ? (unsaved.error?.fieldErrors ?? {}) : findErrors(savedOrder),
    );
    if (!unsaved && !invalidName) return goToNext();
    playHaptic('error');
    if (!unsaved) setAreProblemsShown(true);
    if (invalidName) setFocus(invalidName as AnswerName);
  }

  const errors = { ...(areProblemsShown && findErrors(order)), ...pending?.error?.fieldErrors };
  return { control, setValue, values, errors, isSubmitting, submit };
}
