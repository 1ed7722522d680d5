import type { ReactElement } from 'react';

import { useUpdatePreferences } from '@/api/account';
import type { AlertPreferences } from '@/api/generated';
import { GroupedList } from '@/components/ui/grouped-list';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { ToggleItem } from '@/components/ui/toggle-item';
import { useSnackbar } from '@/context/snackbar';

interface AlertType {
  category: keyof AlertPreferences;
  title: string;
  icon: IconName;
}

const ALERT_TYPES: AlertType[] = [
  { category: 'status', title: 'Status changes', icon: 'pulse' },
  { category: 'filings', title: 'New filings', icon: 'document-text' },
  { category: 'officers', title: 'Officer changes', icon: 'people' },
];

export function AlertSection({ preferences }: { preferences: AlertPreferences }): ReactElement {
  return (
    <Section title="Alert me about">
      <GroupedList hasInsetDividers>
        {ALERT_TYPES.map((type) => (
          <AlertToggle key={type.category} {...type} savedValue={preferences[type.category]} />
        ))}
      </GroupedList>
    </Section>
  );
}

/** Shows the new value while it is being saved, and the saved one again if that fails. */
function AlertToggle({
  category,
  title,
  icon,
  savedValue,
}: AlertType & { savedValue: boolean }): ReactElement {
  const showSnackbar = useSnackbar();
  const update = useUpdatePreferences();
  const pendingValue = update.isPending ? update.variables.alert_prefs?.[category] : undefined;

  function saveValue(value: boolean): void {
    update.mutate(
      { alert_prefs: { [category]: value } },
      { onError: (error) => showSnackbar({ message: `Not saved. ${error.message}` }) },
    );
  }

  return (
    <ToggleItem
      title={title}
      leading={<IconTile icon={icon} />}
      value={pendingValue ?? savedValue}
      onValueChange={saveValue}
    />
  );
}
