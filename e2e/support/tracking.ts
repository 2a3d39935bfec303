import type { Locator, Page } from '@playwright/test';

import type { Batch, Stop, StopList } from '../../src/store/api/endpoints.generated.ts';
import type { BatchOptions, VendorApi } from '../harness/VendorApi.ts';
import type { Rider } from './rider.ts';

export async function fetchStops(vendor: VendorApi, batch: Batch): Promise<Stop[]> {
  return (await vendor.request<StopList>('GET', `/batches/${batch.id}/stops`)).items;
}

export async function createAssignedBatch(
  vendor: VendorApi,
  rider: Rider,
  options?: BatchOptions,
): Promise<{ batch: Batch; getStopId: (sequence: number) => string }> {
  const batch = await rider.assignBatch(vendor, await vendor.createSubmittedBatch(options));
  const stops = await fetchStops(vendor, batch);
  return { batch, getStopId: (sequence) => stops[sequence - 1]?.id ?? '' };
}

/**
 * Runs `openApp`, and resolves once the socket is open and the refetch that follows has finished.
 * A change that shows after that can only have come through an event.
 */
export async function openWithSocket(page: Page, openApp: () => Promise<void>): Promise<void> {
  let vendorResponseCount = 0;
  const refetch = page.waitForResponse(
    (response) => response.url().endsWith('/vendor') && (vendorResponseCount += 1) === 2,
  );
  await openApp();
  await refetch;
  await page.waitForLoadState('networkidle');
}

/** React Native's `AppState` follows the document's visibility in the preview. */
export async function setAppVisibility(page: Page, state: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export function getHeroRow(page: Page, heroCode: string): Locator {
  return page.getByTestId('hero-row').filter({ hasText: heroCode });
}

export function getStopRow(page: Page, sequence: number): Locator {
  return page
    .getByTestId('batch-stop')
    .filter({ has: page.getByText(String(sequence), { exact: true }) });
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}
