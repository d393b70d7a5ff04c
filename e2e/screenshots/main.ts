import { type Browser, chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { findChromium } from '../support/findChromium';
import type { Shot } from './Shot';

const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE, isForMainScreens: false },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE, isForMainScreens: false },
  {
    name: 'small',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    isForMainScreens: true,
  },
  {
    name: 'landscape',
    colorScheme: 'dark',
    viewport: { width: 844, height: 390 },
    isForMainScreens: true,
  },
  {
    name: 'tablet',
    colorScheme: 'light',
    viewport: { width: 1024, height: 768 },
    isForMainScreens: true,
  },
] as const;
type Variant = (typeof VARIANTS)[number];
const SETTLE_MILLISECONDS = 400;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    port: { type: 'string', default: '8182' },
    workers: { type: 'string', default: String(Math.ceil(availableParallelism() / 2)) },
  },
});
const baseURL = `http://localhost:${options.port}`;

async function isPreviewRunning() {
  return fetch(baseURL).then(
    () => true,
    () => false,
  );
}

/** Starts the preview unless one is running on the port. Returns the function that stops it. */
async function startPreview() {
  if (await isPreviewRunning()) return () => {};
  const script = join(__dirname, '../../dev/startPreview.ts');
  const preview = spawn(process.execPath, ['--import', 'tsx', script, '--port', options.port]);
  preview.stdout.resume();
  preview.stderr.pipe(process.stderr);
  while (!(await isPreviewRunning())) {
    if (preview.exitCode !== null) throw new Error(`preview exited with ${preview.exitCode}`);
    await new Promise((resolve) => setTimeout(resolve, 500));
  }
  return () => preview.kill();
}

async function loadShots(): Promise<Shot[]> {
  const directory = join(__dirname, 'areas');
  const modules = await Promise.all(
    readdirSync(directory).map((name) => import(join(directory, name))),
  );
  return modules.flatMap((module) => module.SHOTS);
}

async function captureAll(outputDirectory: string) {
  mkdirSync(outputDirectory, { recursive: true });
  const shots = (await loadShots()).filter((shot) => new RegExp(options.only).test(shot.name));
  const variants = VARIANTS.filter((variant) => new RegExp(options.variant).test(variant.name));
  const stopPreview = await startPreview();

  async function runShot(browser: Browser, shot: Shot, { name, colorScheme, viewport }: Variant) {
    const settings = { baseURL, colorScheme, viewport, deviceScaleFactor: 2 };
    const context = await browser.newContext({ ...settings, reducedMotion: 'reduce' });
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`${shot.name}.${name}: ${error.message}`));
    async function capture(fileName: string) {
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await page.screenshot({ path: join(outputDirectory, `${fileName}.${name}.png`) });
    }
    try {
      await shot.run({ page, capture });
    } catch (error) {
      console.error(`${shot.name}.${name} failed:`, error);
      process.exitCode = 1;
    }
    await context.close();
  }

  const queue = shots.flatMap((shot) =>
    variants
      .filter((variant) => shot.isMainScreen || !variant.isForMainScreens)
      .map((variant) => ({ shot, variant })),
  );
  async function drainQueue() {
    // A browser of its own gives each worker its own GPU process, which draws the graphs.
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (let job = queue.shift(); job; job = queue.shift()) {
      console.log(`${job.shot.name}.${job.variant.name}`);
      await runShot(browser, job.shot, job.variant);
    }
    await browser.close();
  }

  await Promise.all(Array.from({ length: Number(options.workers) }, drainQueue));
  stopPreview();
}

if (positionals.length !== 1) throw new Error('usage: npm run screenshots -- <outputDirectory>');
void captureAll(positionals[0]);
