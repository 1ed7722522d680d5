import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  // Recreating the directory would make a running Metro lose track of its files.
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/sdk',
  ],
});
