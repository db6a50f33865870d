import { restaurantPath } from '../../../../sync/sources';

export const tablesSource = ({ id }) => ({ path: restaurantPath(id, 'tables'), paging: 'whole' });

/** Paid bills name tables, but only open bills or table reports tell which are in use. */
export const knowsTables = (sent, count) => sent.tables || (sent.openBills && count > 0);
