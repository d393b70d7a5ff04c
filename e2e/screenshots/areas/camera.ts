import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'camera',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/color-stopwatch');
      await page.evaluate(() => simulator.deniedPermissions.add('camera'));
      await press(page, 'Play');
      await capture('camera-denied');
      await page.evaluate(() => simulator.deniedPermissions.clear());
      await press(page, 'Clear');
      await press(page, 'Camera', 'tab');
      await capture('camera-off');
      await press(page, 'Play');
      await page.getByLabel('Live camera picture').waitFor();
      await capture('camera-live');
    },
  },
];
