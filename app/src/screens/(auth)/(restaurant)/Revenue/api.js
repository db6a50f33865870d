import { restaurantPath } from '../../../../sync/sources';

export const revenueSource = ({ id }, period = 'day', date) => ({
  path: restaurantPath(id, 'revenue'),
  params: { period, date },
});
