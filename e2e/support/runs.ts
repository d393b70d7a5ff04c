import type { Page } from '@playwright/test';
import { press } from './app';

export async function recordRun(page: Page, durationSeconds: number) {
  await press(page, 'Play');
  await page.waitForTimeout(durationSeconds * 1000);
  await press(page, 'Pause');
}

/** Turns the fault on in the simulator panel. */
export async function setStorageFull(page: Page) {
  await page.getByText('Simulated sensors').click();
  await page.getByRole('checkbox', { name: 'Storage full' }).check();
  await page.getByText('Simulated sensors').click();
}
