import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { openApp, press, test } from './support/app';

const GRAVITY = 9.81;

async function exportCsv(page: Page) {
  await press(page, 'Export');
  const download = page.waitForEvent('download');
  await press(page, /^Export .* rows$/);
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

function getColumn(rows: Record<string, string>[], header: string) {
  return rows
    .map((row) => row[header])
    .filter(Boolean)
    .map(Number);
}

test('a student measures g, saves the run, opens it after a restart and exports it', async ({
  page,
}) => {
  await openApp(page);
  await press(page, /^Pendulum,/);
  await press(page, 'Play');
  await page.getByText('Steady swing').waitFor();
  await press(page, 'Save');
  await page.getByLabel('Name', { exact: true }).fill('Lab 3');
  await press(page, 'Save run');
  await page
    .getByRole('button', { name: /^Lab 3, .* 9\.\d+ ± 0\.\d+ m\/s²$/ })
    .last()
    .waitFor();

  await openApp(page);
  await page.getByLabel('Search experiments and runs').fill('Lab 3');
  await press(page, /^Lab 3,/);
  const rows = await exportCsv(page);

  const actual = getColumn(rows, 'Gravitational acceleration g (m/s²)').pop();
  expect(actual).toBeCloseTo(GRAVITY, 1);
});

test('a run that a reload interrupts is recovered with its samples', async ({ page }) => {
  page.on('dialog', (dialog) => void dialog.accept());
  await openApp(page, '/experiment/acceleration');
  await press(page, 'Play');
  await expect(page.getByRole('button', { name: 'Pause' })).toHaveText(/0:0[4-9]/);

  await openApp(page);
  await press(page, 'Save and open');
  const times = getColumn(await exportCsv(page), 'Time (s)');

  expect(times[0]).toBeLessThan(0.1);
  expect(times.pop()).toBeGreaterThan(2);
});
