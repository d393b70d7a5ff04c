import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { openApp, press } from '../../support/app';
import type { Shot } from '../Shot';

const MEASUREMENT_MILLISECONDS = 12_000;
const MAIN_EXPERIMENT_IDS = ['pendulum', 'audio-spectrum', 'acceleration', 'location', 'color'];

export const SHOTS: Shot[] = BUILT_IN_EXPERIMENTS.map(({ id, views }) => ({
  name: `experiment-${id}`,
  isMainScreen: MAIN_EXPERIMENT_IDS.includes(id),
  async run({ page, capture }) {
    await openApp(page, `/experiment/${id}`);
    await press(page, 'Play');
    await page.waitForTimeout(MEASUREMENT_MILLISECONDS);
    for (const [index, { title }] of views.entries()) {
      if (index > 0) await press(page, title, 'tab');
      await capture(`experiment-${id}-${index + 1}`);
    }
    await press(page, 'About this experiment');
    await capture(`experiment-${id}-info`);
  },
}));
