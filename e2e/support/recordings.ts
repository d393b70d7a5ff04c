import type { Page } from '@playwright/test';
import { press } from './app';

/** Picks a file through Home's "Import file". */
export async function pickRecording(page: Page, name: string, contents: string | Uint8Array) {
  await press(page, 'Add');
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Import file/);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(contents) });
}
