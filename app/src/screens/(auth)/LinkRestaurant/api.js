import { call } from '../../../sync/client';
import { refresh } from '../../../sync/refresh';
import { restaurantPath, store } from '../../../sync/sources';

// Refiling a long history takes a while.
const REFILE_TIMEOUT_MS = 15 * 60_000;

export const CHOICES = { path: '/choices' };

export const restaurantSource = (id) => ({ path: restaurantPath(id) });

// The link code is shown once, so it stays out of the cache.
async function remember({ linkCode, ...restaurant }) {
  await store(restaurantSource(restaurant.id), restaurant);
  refresh(restaurant.id);
  return { id: restaurant.id, linkCode };
}

export const createRestaurant = (details) => call('POST /restaurants', details).then(remember);

export const changeRestaurant = (id, details) =>
  call(`PATCH ${restaurantPath(id)}`, details, { timeout: REFILE_TIMEOUT_MS }).then(remember);

export const regenerateCode = async (id) => (await call(`POST ${restaurantPath(id, 'link-code')}`)).linkCode;
