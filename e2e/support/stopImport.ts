import type { Page } from '@playwright/test';

import { pressButton } from './controls.ts';

const AREAS = [
  'Cantonments',
  'Accra Mall',
  'East Legon',
  'Dzorwulu',
  'Labone',
  'Osu',
  'Madina',
  'Achimota',
  'Dansoman',
  'Tesano',
];
const FIRST_NAMES = ['Ama', 'Kwame', 'Efua', 'Yaw', 'Abena'];
const LAST_NAMES = ['Owusu', 'Boateng', 'Mensah', 'Darko'];

/** A numbered chat list of known places. Every fourth order is paid, and the others collect 50. */
export function createChatLines(lineCount: number): string[] {
  return Array.from({ length: lineCount }, (_, index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const payment = index % 4 === 1 ? 'paid' : 'GH₵50';
    return `${index + 1}. ${name} - 0${240_000_301 + index} - ${AREAS[index % AREAS.length]} - ${payment}`;
  });
}

export async function copyToClipboard(page: Page, lines: string[]): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));
}

/** Goes from the Dashboard to the review of `lines`. */
export async function pasteIntoNewBatch(page: Page, lines: string[]): Promise<void> {
  await copyToClipboard(page, lines);
  await pressButton(page, 'New batch');
  await pressButton(page, 'Paste a list');
}

export async function openListFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Open a file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
