import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { useWizard } from '@/components/formation/wizard/wizard-context';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';

export function AddPersonRow({ title }: { title: string }): ReactElement {
  const { openPerson } = useWizard();
  return (
    <ListItem
      title={title}
      titleColor="accent"
      leading={<IconTile icon="add" isRound />}
      trailing={null}
      onPress={() => openPerson(randomUUID())}
    />
  );
}
