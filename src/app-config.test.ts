import type { ConfigContext } from 'expo/config';

import buildConfig from '../app.config';

const CONTEXT = { config: { name: 'Duly' } } as ConfigContext;

function setEnvironment(NODE_ENV: 'development' | 'production', EXPO_PUBLIC_API_URL?: string) {
  jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV, EXPO_PUBLIC_API_URL });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.duly.example'])(
  'refuses a release with the address %s',
  (apiUrl) => {
    setEnvironment('production', apiUrl);

    expect(() => buildConfig(CONTEXT)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('accepts a plain HTTP address in development', () => {
  setEnvironment('development', 'http://localhost:8000');

  expect(buildConfig(CONTEXT).name).toBe('Duly');
});
