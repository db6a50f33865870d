import { restaurantPath } from '../../../../sync/sources';

export const alertsSource = ({ id }, params) => ({
  path: restaurantPath(id, 'alerts'),
  params,
  paging: 'endless',
});

export const alertSource = (restaurantId, alertId) => ({
  path: restaurantPath(restaurantId, 'alerts', alertId),
});
