import type { Page } from '@playwright/test';
import { openApp, press } from '../../support/app';
import { recordRun, setStorageFull } from '../../support/runs';
import type { Shot } from '../Shot';

async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).fill(text);
}

export const SHOTS: Shot[] = [
  {
    name: 'saved-runs',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/pendulum');
      await recordRun(page, 9);
      await press(page, 'Save');
      await fillField(page, 'Note (optional)', 'Cotton thread, hung from the door frame.');
      await capture('save-run');
      await press(page, 'Save run');
      await page.getByRole('heading', { name: 'Saved runs' }).waitFor();
      await capture('saved-runs');
      await press(page, /^Pendulum 1,/);
      await capture('saved-run');
      await press(page, 'Rename');
      await capture('saved-run-rename');
      await press(page, 'Close');
      await press(page, /^(Table|All values)$/, 'tab');
      await capture('saved-run-table');
      await press(page, 'Delete');
      await capture('saved-run-delete');
      await press(page, 'Cancel');
      await press(page, 'Result', 'tab');
      await press(page, 'Analyse');
      await page.waitForTimeout(2000);
      await capture('saved-run-reanalysis');
    },
  },
  {
    name: 'run-safety',
    async run({ page, capture }) {
      page.on('dialog', (dialog) => void dialog.accept());
      await openApp(page, '/experiment/acceleration');
      await recordRun(page, 2);
      await press(page, 'Back');
      await capture('unsaved-run');
      await press(page, 'Cancel');
      await setStorageFull(page);
      await recordRun(page, 1);
      await capture('storage-full');
      await press(page, 'Save');
      await press(page, 'Save run');
      await capture('storage-full-save');
      await openApp(page);
      await capture('recovered-run');
    },
  },
  {
    name: 'timed-run',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/acceleration');
      await press(page, 'Timer');
      await capture('timed-run');
      await fillField(page, 'Start delay (s)', '90');
      await capture('timed-run-invalid');
      await fillField(page, 'Start delay (s)', '4');
      await fillField(page, 'Duration (s)', '1');
      await press(page, 'Start timed run');
      await page.getByLabel('Starts in 3').waitFor();
      await capture('countdown');
      await page.getByText('Timed run finished').waitFor();
      await capture('timed-run-finished');
    },
  },
  {
    name: 'settings',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/settings');
      await capture('settings');
      await press(page, /^Remote port/);
      await capture('settings-port');
      await press(page, 'Close');
      await press(page, 'Open-source licences');
      await capture('licenses');
      await press(page, /^@babel\/runtime/);
      await capture('license');
    },
  },
];
