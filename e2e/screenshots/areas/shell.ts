import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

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
    name: 'unknown-route',
    async run({ page, capture }) {
      await openApp(page, '/nowhere');
      await capture('unknown-route');
    },
  },
];
