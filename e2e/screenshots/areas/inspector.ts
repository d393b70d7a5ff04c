import { openApp, press } from '../../support/app';
import { dragAcrossGraph } from '../../support/inspector';
import type { Shot } from '../Shot';

export const SHOTS: Shot[] = [
  {
    name: 'inspector',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/experiment/pendulum');
      await press(page, 'Play');
      await page.waitForTimeout(10_000);
      await press(page, 'Pause');
      await page
        .getByRole('button', { name: /^Inspect/ })
        .first()
        .click();
      await capture('inspector-zoom');
      await press(page, 'Measure', 'tab');
      await dragAcrossGraph(page, 0.15, 0.35);
      await dragAcrossGraph(page, 0.95, 0.85);
      await capture('inspector-measure');
      await press(page, 'Fit', 'tab');
      await press(page, 'Damped sine', 'radio');
      await page.getByText('Residuals').waitFor();
      await capture('inspector-fit');
    },
  },
];
