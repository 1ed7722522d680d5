import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { nativeServices } from '@/device';
import { getApiUrl } from '@/device/api-url';

const apiUrl = getApiUrl();

function App(): ReactElement {
  return <AppRoot apiUrl={apiUrl} services={nativeServices} />;
}

registerRootComponent(App);
