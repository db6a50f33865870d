import { restaurantPath } from '../../../../sync/sources';

export const dashboardSource = ({ id }, date) => ({
  path: restaurantPath(id, 'dashboard'),
  params: { date },
});
