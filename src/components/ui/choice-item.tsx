import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListItem, type ListItemProps } from '@/components/ui/list-item';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceItemProps extends Omit<ListItemProps, 'leading' | 'role'> {
  role: keyof typeof ICONS;
  isChecked: boolean;
}

export function ChoiceItem({ isChecked, ...itemProps }: ChoiceItemProps): ReactElement {
  const icon = ICONS[itemProps.role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListItem
      trailing={null}
      {...itemProps}
      aria-checked={isChecked}
      haptic="selection"
      leading={<Icon name={icon} size={24} color={isChecked ? 'accent' : 'textTertiary'} />}
    />
  );
}
