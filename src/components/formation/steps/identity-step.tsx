import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DirectorIdentityCard } from '@/components/formation/identity/director-identity-card';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { Banner } from '@/components/ui/banner';
import { EmptyView } from '@/components/ui/empty-view';
import { listPeopleWithRole } from '@/lib/formation/people';
import { listProblems } from '@/lib/formation/steps';

export function IdentityStep(): ReactElement {
  const { order, goToNext } = useWizard();
  const directors = listPeopleWithRole(order, 'director');
  // Leaving deletes the local photos, so Next waits for one that replaces an earlier photo.
  const isUploading = useIsMutating() > 0;

  return (
    <StepScreen
      mainAction={{
        disabled: isUploading || listProblems(order, ['identity']).length > 0,
        onPress: goToNext,
      }}
    >
      {directors.map((person) => (
        <DirectorIdentityCard key={person.id} person={person} />
      ))}
      {directors.length === 0 && (
        <EmptyView
          icon="person-add"
          title="No directors yet"
          message="Add one in step 3, then come back."
        />
      )}
      <Banner
        tone="neutral"
        icon="lock-closed"
        message="Photos are stored privately and never appear on the public register."
      />
    </StepScreen>
  );
}
