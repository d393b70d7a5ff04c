import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { validateExperiment } from '@/core/experiment/validateExperiment';
import { serveOnLoopback } from '@dev/remote/serveOnLoopback';
import { runScene } from '@dev/simulation/runScene';
import { test as appTest, press } from './support/app';

const MARKUP = '<img src=x onerror=alert(1)>';

/** Has every element type, and markup wherever an experiment has text. */
const { experiment } = validateExperiment({
  title: MARKUP,
  inputs: [{ id: 'motion', kind: 'accelerometer', outputs: { t: 't', x: 'x', y: 'y', z: 'z' } }],
  buffers: [
    ...['t', 'x', 'y', 'z', 'spectrum'].map((id) => ({ id, name: MARKUP, unit: MARKUP })),
    ...['gain', 'choice', 'flag', 'pressCount'].map((id) => ({ id, initialValue: 0 })),
  ],
  steps: [
    { id: 'fft', op: 'fft', inputs: ['x'], outputs: ['spectrum'], params: { sampleCount: 64 } },
  ],
  views: [
    {
      id: 'controls',
      title: 'Controls',
      elements: [
        { type: 'value', label: 'Result', bindings: ['z'], prominent: true },
        { type: 'graph', label: 'Motion', bindings: ['t', 'x', 'y'] },
        { type: 'slider', label: 'Gain', bindings: ['gain'], min: 0, max: 5, step: 1 },
        { type: 'dropdown', label: 'Choice', bindings: ['choice'], options: [MARKUP, 'Second'] },
        { type: 'toggle', label: 'Flag', bindings: ['flag'] },
        { type: 'button', label: 'Count', bindings: ['pressCount'] },
      ].map((element) => ({ id: element.type, ...element })),
    },
    {
      id: 'figures',
      title: `Figures ${MARKUP}`,
      elements: [
        { type: 'info', bindings: ['flag'], options: [MARKUP], optionDetails: [MARKUP] },
        { type: 'table', bindings: ['t', 'x'] },
        { type: 'vector', bindings: ['x', 'y', 'z'] },
        { type: 'dial', bindings: ['z'], min: 0, max: 20 },
        { type: 'spectrogram', bindings: ['spectrum'] },
        { type: 'camera' },
      ].map((element) => ({ id: element.type, label: MARKUP, caption: MARKUP, ...element })),
    },
  ],
});

/** `phone` is a simulated phone with a paused 4 s run, served on a free loopback port. */
const test = appTest.extend({
  viewport: { width: 1280, height: 720 },
  async phone({ page }, runTest) {
    const run = await runScene(experiment, { durationSeconds: 4 });
    const server = await serveOnLoopback(run.session, 0);
    await page.goto(server.controlUrl);
    await expect(page.getByText('Connected')).toBeVisible();
    await runTest({ ...run, ...server, origin: new URL(server.controlUrl).origin });
    server.access.stop();
  },
});

const showFigures = async (page) => {
  await page.getByRole('button', { name: /^Figures/ }).click();
  await expect(page.getByText('The camera picture stays on the phone.')).toBeVisible();
};

test('takes the code out of the address bar, and keeps it over a reload', async ({
  page,
  phone,
}) => {
  expect(page.url()).toBe(`${phone.origin}/`);
  await page.reload();
  await expect(page.getByText('Connected')).toBeVisible();
});

test('loads nothing from elsewhere', async ({ page, phone }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await showFigures(page);
  origins.delete('null');
  expect([...origins]).toEqual([phone.origin]);
});

test("shows markup in an experiment's text as text", async ({ page, phone }) => {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    phone.session.run.experiment.title,
  );
  await expect(page.locator('img')).toHaveCount(0);
  await showFigures(page);
  await expect(page.getByRole('columnheader', { name: MARKUP })).toHaveCount(2);
  await expect(page.locator('img')).toHaveCount(0);
});

test('sends each kind of control to the phone', async ({ page, phone }) => {
  await page.getByRole('slider', { name: 'Gain' }).press('End');
  await page.getByRole('combobox', { name: 'Choice' }).selectOption('Second');
  await page.getByRole('switch', { name: 'Flag' }).check();
  await press(page, 'Count');
  const bufferIds = ['gain', 'choice', 'flag', 'pressCount'];
  await expect.poll(() => bufferIds.map(phone.getLastValue)).toEqual([5, 1, 1, 1]);
});

test('follows a control that was changed on the phone', async ({ page, phone }) => {
  phone.session.setParameter('gain', 3);
  await expect(page.getByRole('textbox', { name: 'Gain' })).toHaveValue('3.00');
});

test("keeps a typed value outside the slider's range from the phone", async ({ page, phone }) => {
  await page.getByRole('textbox', { name: 'Gain' }).fill('9');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter a number from 0.00 to 5.00.')).toBeVisible();
  expect(phone.getLastValue('gain')).toBe(0);
});

test('clears only after confirmation', async ({ page, phone }) => {
  await press(page, 'Clear');
  await press(page, 'Cancel');
  expect(phone.getValues('x')).not.toHaveLength(0);
  await press(page, 'Clear');
  await press(page, 'Clear run');
  await expect.poll(() => phone.getValues('x')).toHaveLength(0);
});

test('shows the countdown', async ({ page, phone }) => {
  phone.session.clear();
  phone.session.setTimedRun({ delaySeconds: 3, durationSeconds: 0 });
  await press(page, 'Play');
  await expect(page.getByRole('timer')).toHaveText('3');
});

test('gives the reason for a refused command', async ({ page, phone }) => {
  phone.access.setScreenFocused(false);
  await press(page, 'Play');
  await expect(page.getByRole('alert')).toContainText('not showing the experiment');
});

test('zooms and reads a graph with the keyboard', async ({ page, phone }) => {
  const graph = page.getByRole('group', { name: /^Motion graph/ });
  await graph.press('+');
  await expect(page.getByRole('button', { name: 'Show everything' })).toBeVisible();
  for (let i = 0; i < 25; i++) await graph.press('ArrowRight');
  // The middle half of the run is shown, and the cursor is at three quarters of that.
  const expected = 0.625 * phone.session.run.durationSeconds;
  expect(parseFloat(await graph.getByRole('status').innerText())).toBeCloseTo(expected, 1);
});

test('fills the screen with a value until Escape', async ({ page, phone: _ }) => {
  const graph = page.getByRole('group', { name: /^Motion graph/ });
  await press(page, 'Fill the screen with Result');
  await expect(graph).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(graph).toBeVisible();
});

test('downloads an export', async ({ page, phone }) => {
  await press(page, 'Export');
  const download = page.waitForEvent('download');
  await press(page, /^TSV/);
  const chunks = await (await (await download).createReadStream()).toArray();
  const rowCount = Buffer.concat(chunks).toString().trim().split('\n').length - 1;
  expect(rowCount).toBe(phone.getValues('x').length);
});

test('shares the read-only address, on which nothing can be changed', async ({ page, phone }) => {
  await press(page, 'Share');
  await expect(page.getByRole('img', { name: `QR code for ${phone.watchUrl}` })).toBeVisible();
  await page.goto(phone.watchUrl);
  await expect(page.getByRole('slider', { name: 'Gain' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^(Play|Clear)$/ })).toHaveCount(0);
});

test('asks again after a wrong code', async ({ page, phone }) => {
  await page.goto(`${phone.origin}/000000`);
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await page.getByLabel('Access code').fill(phone.controlUrl.slice(-6));
  await press(page, 'Connect');
  await expect(page.getByText('Connected')).toBeVisible();
});

test('reconnects by itself', async ({ page, context, phone: _ }) => {
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Lost contact with the phone');
  await context.setOffline(false);
  await expect(page.getByText('Connected')).toBeVisible();
});

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
]) {
  test(`passes axe in the ${colorScheme} theme at ${width} px`, async ({ page, phone }) => {
    const findViolations = async () => (await new AxeBuilder({ page }).analyze()).violations;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 720 });
    expect(await findViolations()).toEqual([]);
    await showFigures(page);
    expect(await findViolations()).toEqual([]);
    await page.goto(`${phone.origin}/000000`);
    await page.getByLabel('Access code').waitFor();
    expect(await findViolations()).toEqual([]);
  });
}
