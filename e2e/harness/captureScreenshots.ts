import type { Locator, Page } from '@playwright/test';

const COLOR_SCHEMES = ['dark', 'light'] as const;
type ColorScheme = (typeof COLOR_SCHEMES)[number];

/** Bounded, because a scene that sets the appearance in the app never changes. */
const MAX_SWITCH_ATTEMPT_COUNT = 3;

/** The last one is the default viewport, so a scene continues as it started. */
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** A resize takes several frames: the resize observer, onLayout, and the render that follows it. */
const LAYOUT_FRAME_COUNT = 6;

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/** Returns the page's background colour, which follows the app's theme. */
async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<string> {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  return page.evaluate(() => document.body.style.backgroundColor);
}

/** The preview sometimes misses the media query's event, so an unchanged page gets another one. */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  for (let attemptIndex = 0; attemptIndex < MAX_SWITCH_ATTEMPT_COUNT; attemptIndex += 1) {
    const otherBackground = await emulateColorScheme(page, otherScheme);
    if ((await emulateColorScheme(page, colorScheme)) !== otherBackground) return;
  }
}

/** Writes `PATH_PREFIX.SCHEME.WIDTH.png` for each colour scheme and viewport. */
export async function captureScreenshots(
  page: Page,
  pathPrefix: string,
  subject?: Locator,
): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // The app can miss a change of colour scheme that shares a frame with a resize.
    await waitForLayout(page);
    await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    for (const colorScheme of COLOR_SCHEMES) {
      await switchColorScheme(page, colorScheme);
      await page.screenshot({
        path: `${pathPrefix}.${colorScheme}.${viewport.width}.png`,
        animations: 'disabled',
      });
    }
  }
}
