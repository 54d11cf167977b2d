import type { Page } from '@playwright/test';

import { expect, pressButton } from './fixtures';

export async function openNewChat(page: Page) {
  await page.goto('/');
  await pressButton(page, /^(Start a conversation|New chat)$/);
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Ask anything' });
}

export async function sendPrompt(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

/** The list is inverted, so the newest reply is the first in the document. */
export function getNewestReply(page: Page) {
  return page.getByTestId('reply').first();
}

export async function waitForReplyCost(page: Page) {
  await expect(getNewestReply(page).getByRole('button', { name: /^\d+ credits?$/ })).toBeVisible({ timeout: 60_000 });
}

export async function chooseModel(page: Page, name: string) {
  await pressButton(page, /^Model: /);
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}
