import { test as base, expect, type Page } from '@playwright/test';

import { ApiUser } from './api';
import { API_URL } from './environment';

/** Messages that no code of the phone app causes. react-native-web prints each of its warnings once per page. */
const IGNORED_CONSOLE_MESSAGES = [
  // Chromium, for each HTTP error and failed connection.
  'Failed to load resource',
  // react-native-web, for the Snackbar and Surface of react-native-paper.
  '"shadow*" style props are deprecated',
  'props.pointerEvents is deprecated',
  // react-native-web, for the Snackbar, ProgressBar and ActivityIndicator of react-native-paper.
  'Animated: `useNativeDriver` is not supported',
];

export const test = base.extend<{ guest: ApiUser; consoleCheck: void }>({
  /** A new guest, who is signed in when the page first loads. */
  async guest({ page }, use) {
    const guest = await ApiUser.createGuest();
    await storeSession(page, guest);
    await use(guest);
  },

  consoleCheck: [
    async ({ page }, use) => {
      const problems = collectConsoleProblems(page);
      await use();
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Returns an array that receives each error and warning of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isIgnored = IGNORED_CONSOLE_MESSAGES.some((prefix) => message.text().startsWith(prefix));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) problems.push(message.text());
  });
  return problems;
}

export async function storeSession(page: Page, { session }: ApiUser) {
  await page.goto('/status');
  await page.evaluate((credentials) => localStorage.setItem('session', JSON.stringify(credentials)), {
    token: session.token,
    userId: session.user.id,
  });
}

/** Makes the API unreachable, while the app itself still loads. */
export async function disconnectApi(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

export async function reconnectApi(page: Page) {
  await page.unroute(`${API_URL}/**`);
}

/** From the next page load on, leaves requests to `path` unanswered and without a timeout. */
export async function stallRequests(page: Page, path: string) {
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }));
  await page.route(API_URL + path, () => undefined);
}

/** Answers requests to `path` with HTTP 500. */
export async function failRequests(page: Page, path: string) {
  await page.route(API_URL + path, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a button that opens a picker, and answers the picker with `files`. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files: SampleFile[] | string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function expectBalance(page: Page, creditBalance: number) {
  const name = new RegExp(`^Balance: ${creditBalance.toLocaleString('en-US')} credit`);
  await expect(page.getByRole('button', { name })).toBeVisible();
}
