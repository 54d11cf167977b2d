import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/services/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: 'zod', requests: false },
    { name: '@hey-api/sdk', validator: { response: true }, auth: false },
  ],
});
