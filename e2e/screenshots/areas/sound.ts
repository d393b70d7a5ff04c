import { chooseScene, openApp, press } from '../../support/app';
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
      await press(page, /^Show up to/);
      await capture('dropdown');
      await press(page, 'Close');
      await press(page, 'Waveform', 'tab');
      await capture('audio-spectrum-waveform');
    },
  },
  {
    name: 'weak-signal',
    async run({ page, capture }) {
      await openApp(page, '/experiment/sonar');
      await chooseScene(page, 'A hum that swells and fades');
      await press(page, 'Play');
      await page.waitForTimeout(4000);
      await capture('weak-signal');
    },
  },
  {
    name: 'tone-generator-empty',
    async run({ page, capture }) {
      await openApp(page, '/experiment/tone-generator');
      await capture('tone-generator-empty');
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
