import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'location-states',
    async run({ page, capture }) {
      await openApp(page, '/experiment/location');
      await page.evaluate(() => simulator.deniedPermissions.add('location'));
      await press(page, 'Play');
      await capture('location-denied');

      await page.evaluate(() => {
        simulator.deniedPermissions.clear();
        simulator.isLocationServiceOff = true;
      });
      await press(page, 'Play');
      await capture('location-services-off');

      await page.evaluate(() => {
        simulator.isLocationServiceOff = false;
        simulator.silentKinds.add('location');
      });
      await press(page, 'Play');
      await capture('location-waiting-for-fix');

      await page.evaluate(() => simulator.silentKinds.clear());
      await press(page, 'DMS', 'radio');
      await page.waitForTimeout(5000);
      await capture('location-dms');
      await press(page, 'Motion', 'tab');
      await capture('location-dials');
    },
  },
  {
    name: 'sensor-not-available',
    async run({ page, capture }) {
      await openApp(page, '/experiment/pressure');
      await page.evaluate(() => void simulator.missingKinds.add('pressure'));
      await press(page, 'Play');
      await capture('sensor-not-available');
    },
  },
  {
    name: 'compass',
    async run({ page, capture }) {
      await openApp(page, '/experiment/magnetometer');
      await press(page, 'Compass', 'tab');
      await capture('compass-empty');
      await press(page, 'Play');
      await page.waitForTimeout(3000);
      await capture('compass');
    },
  },
];
