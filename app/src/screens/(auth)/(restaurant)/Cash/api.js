import { restaurantPath } from '../../../../sync/sources';

export const cashSource = ({ id }, date) => ({ path: restaurantPath(id, 'cash'), params: { date } });

export const movementsSource = ({ id }, params) => ({
  path: restaurantPath(id, 'cash-movements'),
  params,
  paging: 'endless',
});
