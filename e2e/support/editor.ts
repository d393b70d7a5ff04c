import type { Page } from '@playwright/test';
import { press } from './app';

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true }).last();

/** From the editor's Analysis tab, with a microphone input: an FFT and a formula on its peak. */
export async function addWavelengthSteps(page: Page, formula = '343 / Peak frequency') {
  await press(page, /^Fourier transform/);
  await press(page, 'Add step');
  await press(page, 'Formula');
  await getField(page, 'Formula').fill(formula);
  await getField(page, 'Name').fill('Wavelength');
  await getField(page, 'Unit').fill('m');
}

/** From Home: picks a file through the plus button. */
export async function importFile(page: Page, file: string | { name: string; buffer: Buffer }) {
  await press(page, 'Add');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Import file');
  const payload = typeof file === 'string' ? file : { ...file, mimeType: 'application/json' };
  await (await fileChooser).setFiles(payload);
}
