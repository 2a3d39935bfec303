import type { Page } from '@playwright/test';

/** Earlier screens of a stack stay in the page, hidden, with their own fields. */
export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Returns a function that reports how many taps the page has received since this call. */
export async function startCountingTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.evaluate("document.addEventListener('pointerdown', () => recordTap(), true)");
  return () => tapCount;
}
