import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Opens a restaurant's screen from anywhere. Only one restaurant is open at a time. */
export function openRestaurant(restaurantId, screen = 'Dashboard', params) {
  if (!navigationRef.isReady()) return void setTimeout(() => openRestaurant(restaurantId, screen, params));
  const { routes } = navigationRef.getRootState();
  const open = routes.find(({ name }) => name === 'Restaurant');
  if (!open) return navigationRef.navigate('Restaurant', { restaurantId, screen, params });
  if (open === routes.at(-1) && open.params.restaurantId === restaurantId)
    return navigationRef.navigate(screen, params);
  const other = {
    name: 'Restaurant',
    params: { restaurantId },
    state: { routes: [{ name: screen, params }] },
  };
  navigationRef.reset({ index: 1, routes: [routes[0], other] });
}

export const openAlert = ({ restaurantId, alertId }) => openRestaurant(restaurantId, 'Alerts', { alertId });
