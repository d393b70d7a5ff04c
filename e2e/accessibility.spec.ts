import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { openApp, press, test } from './support/app';
import { recordRun } from './support/runs';

async function expectNoViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const actual = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(actual).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('Home, Settings and the editor pass the accessibility check', async ({ page }) => {
      await openApp(page);
      await expectNoViolations(page);
      await press(page, 'Settings');
      await expectNoViolations(page);
      await press(page, 'Back');
      await press(page, /^Add/);
      await press(page, 'New experiment');
      for (const tabName of ['Inputs', 'Analysis', 'Views', 'Meta']) {
        await press(page, new RegExp(`^${tabName}`), 'tab');
        await expectNoViolations(page);
      }
    });

    test('a run and its sheets pass the accessibility check', async ({ page }) => {
      await openApp(page, '/experiment/pendulum');
      await recordRun(page, 1);
      await expectNoViolations(page);
      for (const buttonName of [
        'About this experiment',
        'Timer',
        'Remote',
        'Save',
        'Export',
        /^Inspect/,
      ]) {
        await press(page, buttonName);
        await expectNoViolations(page);
        await press(page, 'Close');
      }
      await press(page, 'Details', 'tab');
      await expectNoViolations(page);
    });
  });
}
