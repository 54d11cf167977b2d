import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Answers the next request that matches the glob `path` with an API error. */
export async function failNextRequest(page: Page, path: string) {
  const response = {
    status: 502,
    json: { code: 'provider_error', message: '' },
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  await page.route(API_URL + path, (route) => route.fulfill(response), { times: 1 });
}
