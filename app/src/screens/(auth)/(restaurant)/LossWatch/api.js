import { restaurantPath } from '../../../../sync/sources';

export const lossWatchSource = ({ id }, days = 30) => ({
  path: restaurantPath(id, 'loss-watch'),
  params: { days },
});

export const lossesSource = ({ id }, params) => ({
  path: restaurantPath(id, 'losses'),
  params,
  paging: 'endless',
});
