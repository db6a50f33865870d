import { restaurantPath } from '../../../../sync/sources';

export const connectionSource = ({ id }) => ({ path: restaurantPath(id, 'connection') });
