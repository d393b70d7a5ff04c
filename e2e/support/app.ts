import { test as baseTest, expect, type Page } from '@playwright/test';

/** Metro compiles the bundle during the first request. */
const FIRST_LOAD_TIMEOUT_MS = 110_000;

/** Fails a test in which the app throws. */
export const test = baseTest.extend<{ failOnPageError: void }>({
  failOnPageError: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export async function openApp(page: Page, path = '/') {
  await page.goto(path, { timeout: FIRST_LOAD_TIMEOUT_MS });
  await page.locator('#root button:visible').first().waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

/** Selects the scene of the next Play in the simulator panel. */
export async function chooseScene(page: Page, title: string) {
  const panel = page.getByText('Simulated sensors');
  await panel.click();
  await page.getByLabel('Scene, from the next Play').selectOption({ label: title });
  await panel.click();
}

export async function press(page: Page, name: string | RegExp, role: any = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}
