import { accountRoutes } from './accounts.js';
import { alertRoutes } from './alerts.js';
import { eventRoutes } from './events.js';
import { reportRoutes } from './reports.js';
import { restaurantRoutes } from './restaurants.js';
import { serviceRoutes } from './service.js';

export const routes = [
  ...eventRoutes,
  ...serviceRoutes,
  ...accountRoutes,
  ...restaurantRoutes,
  ...reportRoutes,
  ...alertRoutes,
];
