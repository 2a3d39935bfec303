import type { Point } from '@domain/geo';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Pixel, Viewport } from '../../dev/stand-ins/map/viewport.ts';
import { pressButton } from './controls.ts';

export const EAST_LEGON_POINT = { lat: 5.6393, lng: -0.1625 };

/** About 1 m per pixel. */
const DEFAULT_PIXELS_PER_DEGREE = 100_000;
const WHEEL_DELTA = 240;
/** The part of the map's height that the search bar and the panel never cover. */
const UNCOVERED_RANGE = { top: 0.2, bottom: 0.45 };

export function getPicker(page: Page): Locator {
  return page.getByTestId('location-picker');
}

export function getSearchBox(page: Page): Locator {
  return getPicker(page).getByRole('searchbox');
}

export function getConfirmButton(page: Page): Locator {
  return getPicker(page).getByRole('button', { name: 'Confirm' });
}

async function readViewport(page: Page): Promise<Viewport> {
  const surface = getPicker(page).getByTestId('map-surface');
  return JSON.parse((await surface.getAttribute('data-viewport')) ?? '');
}

/** Returns where `point` is on the page, once the picker has finished sliding in. */
export async function getMapPixel(page: Page, point: Point): Promise<Pixel> {
  const surface = getPicker(page).getByTestId('map-surface');
  await expect.poll(async () => (await surface.boundingBox())?.y).toBe(0);
  const { center, pixelsPerDegree, width, height } = await readViewport(page);
  return {
    x: width / 2 + (point.lng - center.lng) * pixelsPerDegree,
    y: height / 2 - (point.lat - center.lat) * pixelsPerDegree,
  };
}

async function turnWheel(page: Page, pixel: Pixel, deltaY: number): Promise<void> {
  const { pixelsPerDegree } = await readViewport(page);
  await page.mouse.move(pixel.x, pixel.y);
  await page.mouse.wheel(0, deltaY);
  await expect
    .poll(async () => (await readViewport(page)).pixelsPerDegree, { intervals: [20] })
    .not.toBe(pixelsPerDegree);
}

/** Zooms out until `point` is in view, zooms in on it, and taps it. */
export async function tapMapAt(
  page: Page,
  point: Point,
  pixelsPerDegree = DEFAULT_PIXELS_PER_DEGREE,
): Promise<void> {
  const { width, height } = await readViewport(page);
  const [minY, maxY] = [height * UNCOVERED_RANGE.top, height * UNCOVERED_RANGE.bottom];
  const isUncovered = ({ x, y }: Pixel): boolean =>
    Math.abs(x - width / 2) < width / 3 && y > minY && y < maxY;

  while (!isUncovered(await getMapPixel(page, point))) {
    await turnWheel(page, { x: width / 2, y: (minY + maxY) / 2 }, WHEEL_DELTA);
  }
  while ((await readViewport(page)).pixelsPerDegree < pixelsPerDegree) {
    await turnWheel(page, await getMapPixel(page, point), -WHEEL_DELTA);
  }
  const { x, y } = await getMapPixel(page, point);
  await page.mouse.click(x, y);
}

/** Confirms exactly `point` in the open picker, by pasting its coordinates. */
export async function pickLocation(page: Page, point: Point): Promise<void> {
  await getSearchBox(page).fill(`${point.lat.toFixed(6)}, ${point.lng.toFixed(6)}`);
  await getConfirmButton(page).click();
  await expect(getPicker(page)).toBeHidden();
}

/** Opens the picker from the Dashboard, for the first stop of a new batch. */
export async function openStopPicker(page: Page): Promise<void> {
  await pressButton(page, 'New batch');
  await pressButton(page, 'Add stop');
  await page.getByTestId('stop-location').click();
  await expect(getSearchBox(page)).toBeVisible();
}
