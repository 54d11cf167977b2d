import type { Locator, Page } from '@playwright/test';

import { chooseFiles, expect, pressButton } from './fixtures';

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

export async function openThread(page: Page, conversationId: string) {
  await page.goto(`/chat/${conversationId}`);
  await expect(getNewestReply(page)).toBeVisible();
}

export async function longPress(locator: Locator) {
  await locator.click({ delay: 700 });
}

/** Returns a PNG file of a landscape that the page draws. */
export async function drawPhoto(page: Page, width = 1200, height = 800) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.scale(size.width / 12, size.height / 8);
      const shapes = {
        '#7dd3fc': 'M0 0h12v8H0z',
        '#fef9c3': 'M9 1a1 1 0 1 0 .01 0z',
        '#0f766e': 'M0 6l3-3.500 2.500 3L8 4l4 3v1H0z',
      };
      for (const [color, path] of Object.entries(shapes)) {
        context.fillStyle = color;
        context.fill(new Path2D(path));
      }
      return canvas.toDataURL('image/png');
    },
    { width, height },
  );
  return { name: 'hills.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64') };
}

/** Asks for a photo on the default model, which has no vision. */
export async function openVisionGuard(page: Page) {
  await pressButton(page, 'Attach');
  await pressButton(page, /^Choose from your photos/);
}

/** Accepts the vision guard's model, and attaches a drawn photo. */
export async function choosePhoto(page: Page, width?: number, height?: number) {
  await chooseFiles(page, 'Switch to Iris', [await drawPhoto(page, width, height)]);
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
}

export async function startComparison(page: Page, modelName: string, text: string) {
  await pressButton(page, 'Compare two models');
  await page.getByRole('radio', { name: new RegExp(`^${modelName}`) }).click();
  await sendPrompt(page, text);
  await expect(page.getByTestId('compared-reply').filter({ hasText: /credits? · [\d.]+ s/ })).toHaveCount(2);
}
