import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/services/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    // Metro bundles all of a package, and zod/v3 is a fifth of the size of zod 4.
    { name: 'zod', requests: false, compatibilityVersion: 3 },
    { name: '@hey-api/sdk', validator: { response: true }, auth: false },
  ],
});
