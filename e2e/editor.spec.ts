import { expect } from '@playwright/test';
import { openApp, press, test } from './support/app';
import { addWavelengthSteps, getField, importFile } from './support/editor';

test('builds an experiment, shares it, and runs the imported copy', async ({ page }) => {
  await openApp(page);
  await press(page, 'Add');
  await press(page, 'New experiment');
  await press(page, 'Microphone');
  await press(page, 'Analysis', 'tab');
  await addWavelengthSteps(page);
  await press(page, 'Done');
  await press(page, 'Views', 'tab');
  await press(page, 'Value');
  await press(page, 'Meta', 'tab');
  await getField(page, 'Title').fill('Tuning fork');
  await press(page, 'Save');

  await press(page, 'About this experiment');
  const download = page.waitForEvent('download');
  await press(page, 'Share');
  const zipPath = await (await download).path();
  await press(page, 'Close');
  await press(page, 'Back');
  await importFile(page, zipPath);
  await press(page, 'Import');
  await press(page, 'Open experiment');
  await press(page, 'Play');

  // The simulated microphone hears 1 kHz, and 343 m/s ÷ 1000 Hz = 0.343 m.
  await expect(page.getByRole('img', { name: 'Wavelength: 0.34 m' })).toBeVisible();
});
