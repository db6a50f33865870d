import { restaurantPath } from '../../../../sync/sources';

export const productsSource = ({ id }, search) => ({
  path: restaurantPath(id, 'products'),
  params: { search: search || undefined },
  paging: 'endless',
});

export const productSource = ({ id }, productId) => ({ path: restaurantPath(id, 'products', productId) });
