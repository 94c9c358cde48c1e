import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const SERIOUS_IMPACTS = ['serious', 'critical'];
const TRANSITION_MS = 500;

/** Fails on any serious or critical violation that axe finds outside the embedded player. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(descriptions).toEqual([]);
}

/** Saves the page as `artifacts/screenshots/<name>.png` and scans it for accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await expectAccessible(page);
}
