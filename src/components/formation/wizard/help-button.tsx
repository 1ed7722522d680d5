import { useState, type ReactElement } from 'react';

import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { STEP_TEXTS } from '@/lib/formation/step-texts';

export function HelpButton(): ReactElement {
  const { title, help } = STEP_TEXTS[useWizard().location.step];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label="Help" onPress={() => setIsOpen(true)} />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <ActionButton label="Got it" variant="secondary" onPress={() => setIsOpen(false)} />
        }
      >
        {help.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </BottomSheet>
    </>
  );
}
