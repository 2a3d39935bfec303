import type { Route } from './http/define-route.ts';
import { accountDeletionRoutes } from './modules/account-deletion/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { batchRoutes } from './modules/batches/routes.ts';
import { cityRoutes } from './modules/cities/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { deviceTokenRoutes } from './modules/device-tokens/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { heroRoutes } from './modules/heroes/routes.ts';
import { passwordResetRoutes } from './modules/password-resets/routes.ts';
import { placeRoutes } from './modules/places/routes.ts';
import { recipientRoutes } from './modules/recipients/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { riderRoutes } from './modules/rider/routes.ts';
import { stopRoutes } from './modules/stops/routes.ts';
import { vendorPhotoRoutes } from './modules/vendors/photo-routes.ts';
import { vendorRoutes } from './modules/vendors/routes.ts';

/** Every route of the API. The Express app and the OpenAPI document are both built from it. */
export const routes: readonly Route[] = [
  ...authRoutes,
  ...passwordResetRoutes,
  ...accountDeletionRoutes,
  ...vendorRoutes,
  ...vendorPhotoRoutes,
  ...cityRoutes,
  ...placeRoutes,
  ...batchRoutes,
  ...stopRoutes,
  ...recipientRoutes,
  ...heroRoutes,
  ...dashboardRoutes,
  ...reportRoutes,
  ...deviceTokenRoutes,
  ...riderRoutes,
  ...healthRoutes,
];
