import type { Page } from '@playwright/test';
import { openApp, press } from './app';

/** Returns the address that the open remote access sheet shows. */
async function getRemoteUrl(page: Page) {
  const label = await page.getByRole('img', { name: /^QR code for/ }).getAttribute('aria-label');
  return label!.replace('QR code for ', '');
}

/** Opens an experiment in the preview and turns remote access on. Returns the control address. */
export async function enableRemoteAccess(page: Page, experimentId: string) {
  await openApp(page, `/experiment/${experimentId}`);
  await press(page, 'Remote');
  await press(page, 'Control from a browser', 'switch');
  return getRemoteUrl(page);
}
