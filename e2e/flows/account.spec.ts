import { readFile } from 'node:fs/promises';

import type { Upload } from '@/services/api/generated';

import { openTab, submitEmailAndCode } from '../support/account';
import { ApiUser, createEmailAddress } from '../support/api';
import { getComposer, openNewChat } from '../support/chat';
import { expect, expectBalance, pressButton, storeSession, test } from '../support/fixtures';

test('acceptance check 12: deleting the account signs out, and signing in again shows an empty app', async ({
  page,
}) => {
  const email = createEmailAddress();
  const owner = await ApiUser.signIn(email);
  await owner.completeChat('Night trains');
  const form = new FormData();
  form.append('file', new Blob([await readFile('assets/icon.png')]), 'photo.png');
  const upload = await owner.requestJson<Upload>('POST', '/uploads', form);
  await storeSession(page, owner);
  await page.goto('/settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');
  await submitEmailAndCode(page, email);

  await expect(page.getByRole('button', { name: 'Start a conversation' })).toBeVisible();
  await expectBalance(page, 50);
  await expect.poll(async () => (await fetch(upload.url)).status).toBe(404);
});

test('a guest who enters a registered email sees the chats of both', async ({ page, guest }) => {
  const email = createEmailAddress();
  await (await ApiUser.signIn(email)).completeChat('Account chat');
  await guest.completeChat('Guest chat');
  await page.goto('/');
  await openTab(page, 'Settings');

  await pressButton(page, 'Add email');
  await submitEmailAndCode(page, email);

  await openTab(page, 'Chat');
  await expect(page.getByText('Account chat').first()).toBeVisible();
  await expect(page.getByText('Guest chat').first()).toBeVisible();
});

test('a second user on the same phone sees nothing of the first', async ({ page, guest }) => {
  await guest.completeChat('Private chat');
  await openNewChat(page);
  await getComposer(page).fill('Private draft');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');

  await pressButton(page, 'Continue without an account');
  await pressButton(page, 'Start a conversation');

  await expect(getComposer(page)).toHaveValue('');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Private|${guest.session.user.id}`));
});

test('the instructions are stored on the server', async ({ page, guest }) => {
  await page.goto('/settings');
  await pressButton(page, /^Instructions/);
  await page.getByRole('radio', { name: 'Formal' }).click();

  await pressButton(page, 'Save');

  await expect
    .poll(() => guest.requestJson('GET', '/settings'))
    .toMatchObject({ systemPrompt: 'Keep a polished, professional tone.' });
});

test('choosing a language translates the app', async ({ page, guest: _guest }) => {
  await page.goto('/settings');
  await pressButton(page, /^Language/);

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});
