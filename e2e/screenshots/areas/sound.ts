import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'audio-spectrum-states',
    async run({ page, capture }) {
      await openApp(page, '/experiment/audio-spectrum');
      await capture('audio-spectrum-empty');
      await press(page, 'Play');
      await page.waitForTimeout(5000);
      await press(page, 'Pause');
      await page.getByRole('switch', { name: 'Logarithmic frequency' }).click();
      await capture('audio-spectrum-logarithmic');
      await press(page, 'Waveform', 'tab');
      await capture('audio-spectrum-waveform');
    },
  },
  {
    name: 'microphone-denied',
    async run({ page, capture }) {
      await openApp(page, '/experiment/sonar');
      await page.evaluate(() => void simulator.deniedPermissions.add('microphone'));
      await press(page, 'Play');
      await capture('microphone-denied');
    },
  },
];
