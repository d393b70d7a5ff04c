import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { openApp, press, test } from './support/app';
import { dragAcrossGraph } from './support/inspector';
import { recordRun } from './support/runs';

/** The preview's pendulum is 0.5 m long. */
const EXPECTED_PERIOD_SECONDS = 2 * Math.PI * Math.sqrt(0.5 / 9.81);

async function readNumber(page: Page, label: string) {
  const text = await page
    .getByRole('img', { name: new RegExp(`^${label}: \\d`) })
    .last()
    .getAttribute('aria-label');
  return parseFloat(text!.slice(label.length + 2));
}

async function inspectFirstGraph(page: Page) {
  await page
    .getByRole('button', { name: /^Inspect/ })
    .first()
    .click();
}

test('fits a damped sine to a selected range', async ({ page }) => {
  await openApp(page, '/experiment/pendulum');
  await recordRun(page, 8);
  await inspectFirstGraph(page);
  await press(page, 'Fit', 'tab');
  await dragAcrossGraph(page, 0.15, 0.45);
  await press(page, 'Damped sine', 'radio');

  expect(await readNumber(page, 'Period T')).toBeCloseTo(EXPECTED_PERIOD_SECONDS, 1);
  expect(await readNumber(page, 'Points')).toBeLessThan(700);
});

test('zooms with a button and resets with a double tap', async ({ page }) => {
  await openApp(page, '/experiment/acceleration');
  await recordRun(page, 3);
  await inspectFirstGraph(page);
  const graph = page.getByRole('dialog').getByRole('img', { name: / graph/ });
  const expected = await graph.innerText();

  await press(page, 'Zoom in on x');
  await expect(graph).not.toHaveText(expected, { useInnerText: true });
  await graph.dblclick();

  await expect(graph).toContainText(expected.split('\n').pop()!);
});

test('shares a graph as a PNG', async ({ page }) => {
  await openApp(page, '/experiment/acceleration');
  await recordRun(page, 1);
  await inspectFirstGraph(page);
  const download = page.waitForEvent('download');
  await press(page, 'Share as a picture');

  const bytes = readFileSync(await (await download).path());
  expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16)]).toEqual(['PNG', 1800]);
});

test('analyses a range of a saved run with a corrected length, and keeps the original', async ({
  page,
}) => {
  const gravityLabel = 'Gravitational acceleration g';
  await openApp(page, '/experiment/pendulum');
  await recordRun(page, 10);
  await press(page, 'Save');
  await press(page, 'Save run');
  await press(page, /^Pendulum 1/);
  await inspectFirstGraph(page);
  await press(page, 'Measure', 'tab');
  await dragAcrossGraph(page, 0.15, 0.3);
  await press(page, 'Analyse only this range');
  await expect(page.getByText(/^Analysed again: [1-4]\.\d s to/)).toBeVisible();

  await page.getByLabel('Length L in m').last().fill('0,55');
  await expect.poll(() => readNumber(page, gravityLabel)).toBeCloseTo(1.1 * 9.81, 1);
  await press(page, 'Original');

  await expect.poll(() => readNumber(page, gravityLabel)).toBeCloseTo(9.81, 1);
});
