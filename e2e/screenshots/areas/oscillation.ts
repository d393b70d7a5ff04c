import { chooseScene, openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'pendulum-trials',
    async run({ page, capture }) {
      await openApp(page, '/experiment/pendulum');
      await capture('pendulum-waiting');
      await press(page, 'Trials', 'tab');
      await capture('pendulum-trials-empty');
      await press(page, 'Result', 'tab');

      for (const lengthMeters of [0.5, 0.8, 1.2]) {
        await chooseScene(page, `Pendulum, ${lengthMeters} m`);
        await page.getByLabel('Length L in m').fill(String(lengthMeters));
        await press(page, 'Play');
        await page.getByText('Waiting', { exact: true }).waitFor();
        await page.getByText('Steady swing').waitFor();
        await press(page, 'Pause');
        await press(page, 'Keep this point');
      }
      await capture('pendulum-result');
      await press(page, 'Details', 'tab');
      await capture('pendulum-details');
      await press(page, 'Trials', 'tab');
      await capture('pendulum-trials');
      await press(page, 'Delete all rows');
      await capture('pendulum-trials-delete');
      await press(page, 'Cancel');

      await press(page, 'Result', 'tab');
      await page.getByLabel('Length L in m').fill('0.6');
      await page.getByText('Check L').waitFor();
      await capture('pendulum-check-length');
    },
  },
];
