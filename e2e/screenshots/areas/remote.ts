import { openApp, press } from '../../support/app';
import { enableRemoteAccess } from '../../support/remote';
import type { Shot } from '../Shot';

const PROJECTOR = { width: 1280, height: 720 };

export const SHOTS: Shot[] = [
  {
    name: 'remote-sheet',
    isMainScreen: true,
    async run({ page, capture }) {
      await enableRemoteAccess(page, 'pendulum');
      await capture('remote-on');
      await press(page, 'Require access code', 'switch');
      await capture('remote-without-code');
      await press(page, 'Control from a browser', 'switch');
      await capture('remote-off');
    },
  },
  {
    name: 'remote-no-wifi',
    async run({ page, capture }) {
      await openApp(page, '/experiment/pendulum');
      await page.getByText('Simulated sensors').click();
      await page.getByLabel('No Wi-Fi').check();
      await page.getByText('Simulated sensors').click();
      await press(page, 'Remote');
      await capture('remote-no-wifi');
    },
  },
  {
    name: 'remote-page',
    async run({ page, capture }) {
      const phone = await page.context().newPage();
      const url = await enableRemoteAccess(phone, 'pendulum');
      await page.goto(new URL(url).origin);
      await capture('remote-page-code');
      await page.goto(url);
      await press(page, 'Play');
      await page.waitForTimeout(12_000);
      await capture('remote-page-phone');
      await page.setViewportSize(PROJECTOR);
      await capture('remote-page-projector');
      await press(page, 'Share');
      await capture('remote-page-share');
      await press(page, 'Close');
      await phone.close();
      await page.getByText('Lost contact with the phone').waitFor();
      await capture('remote-page-disconnected');
    },
  },
];
