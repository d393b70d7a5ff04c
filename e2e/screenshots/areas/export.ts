import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'export',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/acceleration');
      await press(page, 'Export');
      await capture('export-empty');
      await press(page, 'Close');
      await press(page, 'Play');
      await page.waitForTimeout(3000);
      await press(page, 'Pause');
      await press(page, 'Export');
      await press(page, 'Magnitude (m/s²)', 'checkbox');
      await capture('export');

      await press(page, 'Excel (XLSX)', 'radio');
      // The preview's share sheet is a download, which needs an object URL.
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('share sheet is unavailable');
        };
      });
      await press(page, /^Export \d+ rows$/);
      await capture('export-failed');
    },
  },
];
