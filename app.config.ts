import { existsSync } from 'node:fs';

import type { ConfigContext } from 'expo/config';

const GOOGLE_SERVICES_FILE = './google-services.json';

export default function buildConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`a release needs an https:// address in EXPO_PUBLIC_API_URL, not "${apiUrl}"`);
  }
  // Android issues push tokens only to a build that has the operator's Firebase file.
  const googleServicesFile = existsSync(GOOGLE_SERVICES_FILE) ? GOOGLE_SERVICES_FILE : undefined;
  return { ...config, android: { ...config.android, googleServicesFile } };
}
