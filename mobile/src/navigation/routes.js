import { accountRoutes } from '#screens/App/Account/routes.js';
import { articleRoutes } from '#screens/App/Articles/routes.js';
import { customerRoutes } from '#screens/App/Customers/routes.js';
import { equipmentRoutes } from '#screens/App/Equipment/routes.js';
import { inventoryRoutes } from '#screens/App/Inventory/routes.js';
import { officeRoutes } from '#screens/App/Office/routes.js';
import { portalRoutes } from '#screens/App/Portal/routes.js';
import { purchasingRoutes } from '#screens/App/Purchasing/routes.js';
import { scheduleRoutes } from '#screens/App/Schedule/routes.js';
import { settingsRoutes } from '#screens/App/Settings/routes.js';
import { signatureRoutes } from '#screens/App/Signature/routes.js';
import { templateRoutes } from '#screens/App/Templates/routes.js';
import { workOrderRoutes } from '#screens/App/WorkOrders/routes.js';

/** Every screen above the tabs, as `{ name, component, roles, isModal }`. Route parameters carry ids, never rows. */
export const ROUTES = [
  ...accountRoutes,
  ...articleRoutes,
  ...customerRoutes,
  ...equipmentRoutes,
  ...inventoryRoutes,
  ...officeRoutes,
  ...portalRoutes,
  ...purchasingRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...signatureRoutes,
  ...templateRoutes,
  ...workOrderRoutes,
];
