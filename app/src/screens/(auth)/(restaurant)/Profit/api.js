import { restaurantPath } from '../../../../sync/sources';

export const profitSource = ({ id }, period = 'day', date) => ({
  path: restaurantPath(id, 'profit'),
  params: { period, date },
});
