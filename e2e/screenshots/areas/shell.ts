import type { Page } from '@playwright/test';
import { openApp, press } from '../../support/app';
import { importFile } from '../../support/editor';
import type { Shot } from '../Shot';

/** Keeps every microphone sample, so that its buffer is full after about 21 s. */
const RECORDER = {
  title: 'Sound recorder',
  inputs: [{ id: 'input1', kind: 'microphone', outputs: { value: 'sound' } }],
  buffers: [{ id: 'sound', name: 'Sound' }],
  steps: [],
  views: [{ id: 'v', title: 'Graph', elements: [{ id: 'e', type: 'graph', bindings: ['sound'] }] }],
};

async function importRecorder(page: Page) {
  await openApp(page);
  await importFile(page, { name: 'a.json', buffer: Buffer.from(JSON.stringify(RECORDER)) });
  await press(page, 'Import');
}

export const SHOTS: Shot[] = [
  {
    name: 'home',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page);
      await page.evaluate(() => {
        simulator.missingKinds.add('pressure');
        simulator.appState.setInBackground(false);
      });
      await capture('home');
      const link = page.getByRole('button', { name: 'Go to My experiments' });
      // A wide screen shows the personal sections beside the built-ins, and has no links.
      if (await link.isVisible()) {
        await link.click();
        await capture('home-empty-library');
      }
      await press(page, 'Add');
      await capture('home-add');
      await press(page, 'Close');
      await page.getByLabel('Search experiments and runs').fill('stopwatch');
      await capture('home-search');
      await page.getByLabel('Search experiments and runs').fill('dinosaur');
      await capture('home-no-result');
    },
  },
  {
    name: 'run-states',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/acceleration');
      await capture('run-empty');
      await press(page, 'Play');
      await page.waitForTimeout(6000);
      await press(page, 'Pause');
      await capture('run-paused');
      await press(page, 'Table', 'tab');
      await capture('run-table');
      await press(page, 'Clear');
      await capture('run-clear');
      await press(page, 'Cancel');
      await press(page, 'Play');
      await page.evaluate(() => simulator.appState.setInBackground(true));
      await capture('run-paused-by-system');
    },
  },
  {
    name: 'buffer-full',
    async run({ page, capture }) {
      await importRecorder(page);
      await press(page, 'Open experiment');
      await press(page, 'Timer');
      await page.getByLabel('Duration (s)', { exact: true }).fill('60');
      await page.getByText('The run will stop early').waitFor();
      await capture('timed-run-stops-early');
      await press(page, 'Start timed run');
      await page.getByText('This run is full').waitFor({ timeout: 60_000 });
      await capture('buffer-full');
    },
  },
  {
    name: 'loading',
    async run({ page, capture }) {
      await importRecorder(page);
      await press(page, 'Done');
      await page.getByLabel('Search experiments and runs').fill('recorder');
      await page.getByText(RECORDER.title).waitFor();
      // The preview commits to IndexedDB. A commit that never reports back blocks later queries.
      await page.evaluate(
        "Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} })",
      );
      await press(page, 'Settings');
      await press(page, 'Haptics', 'switch');
      await press(page, 'Back');
      await press(page, /^Sound recorder,/);
      await page.getByLabel('Loading').waitFor();
      await capture('loading');
    },
  },
  {
    name: 'unexpected-error',
    async run({ page, capture }) {
      await openApp(page, '/experiment/acceleration');
      // The development build covers the screen with its own report of the error.
      await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
      await page.evaluate(() => {
        Math.log10 = () => {
          throw new Error('injected rendering fault');
        };
      });
      await press(page, 'Separate', 'tab');
      await page.getByText('Something went wrong').waitFor();
      await capture('unexpected-error');
    },
  },
  {
    name: 'unknown-route',
    async run({ page, capture }) {
      await openApp(page, '/nowhere');
      await capture('unknown-route');
    },
  },
];
