import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';

import { browserServices } from './services';
import { useBrowserFontScale } from './use-browser-font-scale';

// Journeys store the address of their own server, so that one export serves every run.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL;

function Preview(): ReactElement {
  const fontScale = useBrowserFontScale();
  if (!apiUrl) throw new Error('EXPO_PUBLIC_PREVIEW_API_URL is unset: run `npm run dev`');
  return <AppRoot apiUrl={apiUrl} services={browserServices} fontScale={fontScale} />;
}

registerRootComponent(Preview);
