import type { ReactElement } from 'react';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePreferences } from '@/context/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const { theme, setTheme } = usePreferences();
  return (
    <Section title="Appearance">
      <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </Section>
  );
}
