import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from '../e2e/support/findChromium';

const ASSET_DIRECTORY = join(__dirname, '../assets');
const BLUE = 'linear-gradient(160deg, #3D74FF, #1B45C4)';

/** Android's launcher may crop all but the central 61 % of an adaptive icon's layer. */
const ICONS = [
  { fileName: 'icon.png', markPercent: 80, background: BLUE, radiusPercent: 0 },
  { fileName: 'icon-foreground.png', markPercent: 56, background: 'none', radiusPercent: 0 },
  { fileName: 'splash.png', markPercent: 74, background: BLUE, radiusPercent: 50 },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { fileName, markPercent, background, radiusPercent } of ICONS) {
    await page.setContent(`<body style="margin: 0">
      <div style="height: 100vh; display: grid; place-items: center; background: ${background};
        border-radius: ${radiusPercent}%"><div style="width: ${markPercent}%">${mark}</div></div>`);
    const path = join(ASSET_DIRECTORY, fileName);
    await page.screenshot({ path, omitBackground: fileName !== 'icon.png' });
  }
  await browser.close();
}

void renderIcons();
