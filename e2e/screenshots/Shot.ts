import type { Page } from '@playwright/test';

export interface ShotContext {
  page: Page;
  /** Saves `<name>.<variant>.png`. May be called several times in one scenario. */
  capture(name: string): Promise<void>;
}

/** A scenario on a freshly installed app. It runs once per color scheme. */
export interface Shot {
  name: string;
  /** Also runs at 320 pt, in landscape and on a tablet. */
  isMainScreen?: boolean;
  run(context: ShotContext): Promise<void>;
}
