// Playwright's own `test`, because the rendering error is logged and the console check would fail.
import { expect, test } from '@playwright/test';

import { ApiUser } from '../support/api';
import { storeSession } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('recovery screen', async ({ page }) => {
  await storeSession(page, await ApiUser.createGuest());
  await page.goto('/settings');
  await expect(page.getByText('Guest')).toBeVisible();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });

  // The Store's balance card calls this method while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native
    Date.prototype.setUTCHours = () => {
      throw new Error('injected failure');
    };
  });
  await page.getByRole('button', { name: /^Plan and credits/ }).click();

  await expect(page.getByText('Medley hit a problem')).toBeVisible();
  await captureScreen(page, 'settings/recovery');
});
