import type { Point } from '@domain/geo';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Batch, BatchPage } from '@/store/api';

import type { VendorApi } from '../harness/index.ts';
import { fillField, pressButton } from './controls.ts';
import { pickLocation } from './map.ts';

/** Exactly 5 km north of the sample pickup. */
export const POINT_5_KM_AWAY = { lat: 5.600966, lng: -0.182 };

export const HERO_PICKER_URL = /\/batches\/[\w-]+\/heroes\?submitted=1$/;

/** Longer than the delay after which a press becomes a drag. */
const LONG_PRESS_MS = 600;

export interface StopEntry {
  name?: string;
  phone?: string;
  point?: Point;
  cod?: string;
}

export function getEditor(page: Page): Locator {
  return page.getByTestId('batch-editor').filter({ visible: true });
}

export function getStopRows(page: Page): Locator {
  return getEditor(page).getByTestId('stop-row');
}

export async function listBatches(vendor: VendorApi): Promise<Batch[]> {
  return (await vendor.request<BatchPage>('GET', '/batches')).items;
}

export async function openBatchesTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Batches' }).click();
}

export async function startBatch(page: Page): Promise<void> {
  await pressButton(page, 'New batch');
  await expect(getEditor(page)).toBeVisible();
}

/** Opens a draft from a list. One that this phone does not have yet opens through Batch Detail. */
export async function openDraft(page: Page, { reference }: Batch): Promise<void> {
  await page.getByText(reference).filter({ visible: true }).click();
  const editButton = page.getByRole('button', { name: 'Edit draft' });
  await expect(getEditor(page).or(editButton)).toBeVisible();
  if (await editButton.isVisible()) await editButton.click();
  await expect(getEditor(page)).toBeVisible();
}

export async function chooseStopLocation(page: Page, point: Point): Promise<void> {
  await page.getByTestId('stop-location').click();
  await pickLocation(page, point);
}

export async function fillStopForm(
  page: Page,
  { name = 'Ama Owusu', phone = '024 000 0301', point = POINT_5_KM_AWAY, cod = '' }: StopEntry = {},
): Promise<void> {
  await fillField(page, 'Recipient phone', phone);
  await fillField(page, 'Recipient name', name);
  await chooseStopLocation(page, point);
  await fillField(page, 'Cash to collect', cod);
}

export async function addStop(page: Page, entry?: StopEntry): Promise<void> {
  await pressButton(page, 'Add stop');
  await fillStopForm(page, entry);
  await pressButton(page, 'Save stop');
  await expect(getEditor(page)).toBeVisible();
}

export async function chooseMenuAction(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'More options');
  await pressButton(page, name);
}

export async function expectSyncState(page: Page, label: string): Promise<void> {
  await expect(getEditor(page).getByRole('button', { name: label, exact: true })).toBeVisible();
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Both rows must be on the screen. */
export async function dragStop(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  const from = await getCenter(getStopRows(page).nth(fromIndex));
  const to = await getCenter(getStopRows(page).nth(toIndex));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(to.x, to.y, { steps: 40 });
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
}

export async function swipeStopLeft(page: Page, index: number): Promise<void> {
  const { x, y } = await getCenter(getStopRows(page).nth(index));
  await page.mouse.move(x + 100, y);
  await page.mouse.down();
  await page.mouse.move(x - 100, y, { steps: 4 });
  await page.mouse.up();
}
