import { expect } from '@playwright/test';
import { press, test } from './support/app';
import { enableRemoteAccess } from './support/remote';

test('acceptance check 8, remote control: a browser starts the run and shows live values', async ({
  page: phone,
  browser,
}) => {
  const url = await enableRemoteAccess(phone, 'acceleration');
  const laptop = await browser.newPage({ viewport: { width: 1280, height: 720 } });
  await laptop.goto(url);
  await expect(phone.getByLabel('Connected browsers: 1')).toBeVisible();
  await press(phone, 'Close');

  await press(laptop, 'Play');

  await expect(phone.getByRole('button', { name: 'Pause' })).toBeVisible();
  const readout = laptop.locator('.number').first();
  await expect(readout).toHaveText(/\d\.\d\d/);
  await expect(readout).not.toHaveText(await readout.innerText());
  await laptop.close();
});
