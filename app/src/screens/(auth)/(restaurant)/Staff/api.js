import { restaurantPath } from '../../../../sync/sources';

export const shiftsSource = ({ id }, status = 'open') => ({
  path: restaurantPath(id, 'shifts'),
  params: { status },
  paging: 'endless',
});
