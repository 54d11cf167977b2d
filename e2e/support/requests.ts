import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Leaves each request that matches the glob `path` unanswered. Returns the function that ends this. */
export async function stallRequests(page: Page, path: string) {
  await page.route(API_URL + path, () => undefined);
  return () => page.unroute(API_URL + path);
}

/** Answers the next request that matches the glob `path` with an API error. */
export async function failNextRequest(page: Page, path: string, code = 'provider_error') {
  const response = {
    status: 502,
    json: { code, message: '' },
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  await page.route(API_URL + path, (route) => route.fulfill(response), { times: 1 });
}
