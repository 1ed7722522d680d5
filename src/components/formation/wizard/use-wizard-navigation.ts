import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import type { Order } from '@/api/generated';
import type { WizardNavigation } from '@/components/formation/wizard/wizard-context';
import type { FormLocation } from '@/lib/formation/answer-queue';
import { hasOpenPayment, listSteps, parseStep, resolveStep } from '@/lib/formation/steps';

function openLocation({ step, personId }: FormLocation, isFromReview = false): void {
  Keyboard.dismiss();
  router.setParams({ step, person: personId, from: isFromReview ? 'review' : undefined });
}

function useAndroidBackButton(onPress: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onPress) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

/** Keeps the wizard's position in the route's `step`, `person` and `from` parameters. */
export function useWizardNavigation(order: Order, hasUnsavedAnswers: boolean): WizardNavigation {
  const params = useLocalSearchParams<{ step?: string; person?: string; from?: string }>();
  // Fixed on opening: otherwise an autosave that completes a step would move the wizard on.
  const [resumedStep] = useState(() => resolveStep(order));
  const step = resolveStep(order, parseStep(params.step) ?? resumedStep, hasUnsavedAnswers);
  const personId = hasOpenPayment(order) ? undefined : params.person;
  const isOpenedFromReview = params.from === 'review';
  const steps = listSteps(order);

  function getDestination(offset: 1 | -1): FormLocation | undefined {
    if (hasOpenPayment(order)) return undefined;
    if (isOpenedFromReview && step !== 'review' && !personId) return { step: 'review' };
    const destinationStep = personId ? step : steps[steps.indexOf(step) + offset];
    return destinationStep && { step: destinationStep };
  }

  function goBy(offset: 1 | -1): void {
    const destination = getDestination(offset);
    if (destination) openLocation(destination, isOpenedFromReview && personId !== undefined);
  }

  const goToPrevious = getDestination(-1) && (() => goBy(-1));
  useAndroidBackButton(goToPrevious);

  return {
    location: { step, personId },
    isOpenedFromReview,
    openPerson: (id) => openLocation({ step, personId: id }, isOpenedFromReview),
    openFromReview: (location) => openLocation(location, location.step !== 'review'),
    goToNext: () => goBy(1),
    goToPrevious,
  };
}
