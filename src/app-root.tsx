import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppEnvironment, type AppEnvironmentProps } from '@/context/app-environment';

const routes = require.context('./app');

export function AppRoot(props: Omit<AppEnvironmentProps, 'children'>): ReactElement {
  return (
    <AppEnvironment {...props}>
      <ExpoRoot context={routes} />
    </AppEnvironment>
  );
}
