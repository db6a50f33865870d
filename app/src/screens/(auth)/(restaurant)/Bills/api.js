import { restaurantPath } from '../../../../sync/sources';

export const billsSource = ({ id, today }, { date = today, status, search } = {}) => ({
  path: restaurantPath(id, 'bills'),
  params: { date, status, search: search || undefined },
  paging: 'endless',
});

export const billSource = ({ id }, billId) => ({ path: restaurantPath(id, 'bills', billId) });
