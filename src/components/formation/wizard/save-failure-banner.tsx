import type { ReactNode } from 'react';

import { useWizard } from '@/components/formation/wizard/wizard-context';
import { Banner } from '@/components/ui/banner';
import { findPendingAnswers } from '@/lib/formation/answer-queue';

/** Says why the current form is not saved, unless its fields already do. */
export function SaveFailureBanner(): ReactNode {
  const { pendingAnswers, location } = useWizard();
  const error = findPendingAnswers(pendingAnswers, location)?.error;
  if (!error || Object.keys(error.fieldErrors).length > 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={`Not saved yet. ${error.isOffline ? 'Check your connection.' : error.message}`}
    />
  );
}
