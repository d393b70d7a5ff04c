import type { Page } from '@playwright/test';

/** Drags across the inspector's graph between two fractions of its width. */
export async function dragAcrossGraph(page: Page, startFraction: number, endFraction: number) {
  const box = (await page
    .getByRole('dialog')
    .getByRole('img', { name: / graph/ })
    .boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width * startFraction, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * endFraction, y, { steps: 6 });
  await page.mouse.up();
}
