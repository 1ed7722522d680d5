import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppRoot } from '@/app-root';
import { nativeServices } from '@/device';
import { getApiUrl } from '@/device/api-url';

const apiUrl = getApiUrl();

function App(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <AppRoot apiUrl={apiUrl} services={nativeServices} fontScale={fontScale} />;
}

registerRootComponent(App);
