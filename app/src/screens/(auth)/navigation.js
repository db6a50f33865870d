import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Opens a restaurant's screen from anywhere. Only one restaurant is open at a time. */
export function openRestaurant(restaurantId, screen = 'Dashboard', params) {
  const { routes } = navigationRef.getRootState();
  if (routes.at(-1).name === 'Restaurant' && routes.at(-1).params.restaurantId === restaurantId)
    return navigationRef.navigate(screen, params);
  const restaurant = {
    name: 'Restaurant',
    params: { restaurantId },
    state: { routes: [{ name: screen, params }] },
  };
  navigationRef.reset({ index: 1, routes: [routes[0], restaurant] });
}

export const openAlert = ({ restaurantId, alertId }) => openRestaurant(restaurantId, 'Alerts', { alertId });
