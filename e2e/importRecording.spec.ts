import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createSwingCsv } from '../test/recordingHelpers';
import { openApp, press, test } from './support/app';
import { pickRecording } from './support/recordings';

test("measures g from a classmate's file whose sensor has to be named", async ({ page }) => {
  const periodSeconds = 2 * Math.PI * Math.sqrt(0.8 / 9.81);
  await openApp(page);
  await pickRecording(page, 'Swing.csv', createSwingCsv('time,x,y,z', periodSeconds));

  await expect(page.getByText('Your answer is needed')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2aa']).analyze()).violations).toEqual([]);
  await press(page, 'Answer');
  await press(page, 'Read as: Choose');
  await press(page, 'Gyroscope', 'radio');
  await press(page, 'Unit: Choose');
  await press(page, 'rad/s', 'radio');
  await press(page, 'Done');

  await press(page, 'Choose experiment');
  await press(page, /^Pendulum,/);
  await page
    .getByRole('textbox', { name: /length/i })
    .first()
    .fill('0.8');
  await press(page, 'Import');

  await expect(page).toHaveURL(/\/run\/\d+$/);
  await expect(page.getByText(/^9\.81/).last()).toBeVisible();
});

test('a double tap on Import does not cancel the import', async ({ page }) => {
  const header = 'Time (s),Gyroscope x (rad/s),y (rad/s),z (rad/s)';
  await openApp(page);
  await pickRecording(page, 'Swing.csv', createSwingCsv(header, 1.4));
  await press(page, 'Choose experiment');
  await press(page, /^Pendulum,/);

  await page.getByRole('button', { name: 'Import', exact: true }).dblclick();

  await expect(page).toHaveURL(/\/run\/\d+$/);
});
