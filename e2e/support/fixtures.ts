import { test as base, expect, type Page } from '@playwright/test';

import { ApiUser } from './api';
import { API_URL } from './environment';

/** Chromium's own reports of refused requests, and deprecations that react-native-web raises for libraries. */
const IGNORED_CONSOLE_TEXT =
  /Failed to load resource|style props are deprecated|pointerEvents is deprecated|useNativeDriver/;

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
    const isProblem = ['error', 'warning'].includes(message.type()) && !IGNORED_CONSOLE_TEXT.test(message.text());
    if (isProblem) problems.push(message.text());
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

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a button that opens a picker, and answers the picker with `files`. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files: SampleFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function expectBalance(page: Page, creditBalance: number) {
  const name = new RegExp(`^Balance: ${creditBalance.toLocaleString('en-US')} credit`);
  await expect(page.getByRole('button', { name })).toBeVisible();
}
