import { expect } from '@playwright/test';

import { APP_PORT } from './environment';

export const BUNDLE_TIMEOUT_MS = 600_000;

/** Waits for Metro to build the bundle, so that no test's timeout includes that. */
export default async function waitForApp() {
  await waitForBundle(`http://localhost:${APP_PORT}`);
}

export async function waitForBundle(appUrl: string) {
  await expect(async () => {
    const page = await (await fetch(appUrl)).text();
    const bundle = await fetch(appUrl + /<script src="([^"]+)"/.exec(page)?.[1]);
    const body = await bundle.text();
    if (!bundle.ok) console.error(body.slice(0, 2000));
    expect(bundle.ok).toBe(true);
  }).toPass({ timeout: BUNDLE_TIMEOUT_MS, intervals: [3000] });
}
