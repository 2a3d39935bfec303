import path from 'node:path';

import { test as baseTest, expect, type Locator } from '@playwright/test';

import type { Vendor, VendorInput } from '@/store/api';

import { createPool } from '../../server/src/db/pool.ts';
import type { ServiceContext } from '../../server/src/dependencies.ts';
import { createLogger } from '../../server/src/logger.ts';
import { setApproval } from '../../server/src/modules/vendors/service.ts';
import { systemClock } from '../../server/src/time/clock.ts';
import { captureScreenshots } from './captureScreenshots.ts';
import { Network } from './Network.ts';
import { getTestDatabaseUrl, REPOSITORY_ROOT } from './settings.ts';
import { VendorApi } from './VendorApi.ts';

const CREDENTIALS_STORAGE_KEY = 'soma.preview.credentials';

/** Chromium logs these for every error status and refused connection, which tests cause. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface VendorOptions extends Partial<VendorInput> {
  approvalStatus?: Vendor['approvalStatus'];
  rejectionNote?: string;
}

interface TestFixtures {
  /** Creates a vendor in Accra, approved unless `approvalStatus` says otherwise. */
  createVendor(options?: VendorOptions): Promise<VendorApi>;
  /** Opens the app at `url`, signed in as `vendor`. `page.reload()` relaunches it. */
  openApp(vendor: VendorApi, url?: string): Promise<void>;
  network: Network;
  /** Writes screenshots/FEATURE/NAME.SCHEME.WIDTH.png, with `subject` scrolled into view. */
  capture(name: string, subject?: Locator): Promise<void>;
  /** The test fails unless this is empty at its end. */
  pageErrors: string[];
}

interface WorkerFixtures {
  /** The first argument of the server's services, which the operator commands also call. */
  operator: ServiceContext;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  operator: [
    async ({}, use) => {
      const pool = createPool(getTestDatabaseUrl(), createLogger('error'));
      await use({ pool, clock: systemClock });
      await pool.end();
    },
    { scope: 'worker' },
  ],

  createVendor: ({ operator }, use) =>
    use(async ({ approvalStatus = 'approved', rejectionNote, ...profile } = {}) => {
      const vendor = await VendorApi.signUp();
      await vendor.saveProfile(profile);
      await setApproval(operator, { email: vendor.email, approvalStatus, note: rejectionNote });
      return vendor;
    }),

  openApp: ({ page }, use) =>
    use(async (vendor, url = '/') => {
      // A static file gives access to the origin's storage without launching the app. An init
      // script would sign the vendor in again on every relaunch.
      await page.goto('/fingerprint.txt');
      await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: CREDENTIALS_STORAGE_KEY,
        value: JSON.stringify(vendor.session),
      });
      await page.goto(url);
    }),

  network: async ({ context }, use) => {
    await use(await Network.attach(context));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  capture: ({ page }, use, { file }) =>
    use(async (name, subject) => {
      const featureName = path.basename(file, '.scenes.ts');
      await captureScreenshots(
        page,
        path.join(REPOSITORY_ROOT, 'screenshots', featureName, name),
        subject,
      );
    }),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect, VendorApi };
