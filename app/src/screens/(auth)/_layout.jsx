import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { system } from '../../notifications/system';
import { useAnnouncer } from '../../notifications/useAnnouncer';
import { forgetRestaurants } from '../../sync/cache';
import { usePreferences } from '../../sync/preferences';
import { useInbox } from '../../sync/useLive';
import { RestaurantLayout } from './(restaurant)/_layout';
import { AccountScreen } from './Account';
import { LinkRestaurantScreen } from './LinkRestaurant';
import { openAlert } from './navigation';
import { RestaurantsScreen } from './Restaurants';
import { Banners } from './shell/Banners';
import { DroppedChangeDialog } from './shell/DroppedChangeDialog';

const Stack = createNativeStackNavigator();

function useScreenAwake() {
  const keepAwake = usePreferences((preferences) => preferences.keepAwake);
  useEffect(() => {
    if (!keepAwake) return;
    // A browser may refuse, as on low battery, and lets go whenever the page is hidden.
    const hold = () => activateKeepAwakeAsync().catch(() => {});
    hold();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      subscription.remove();
      deactivateKeepAwake().catch(() => {});
    };
  }, [keepAwake]);
}

// What runs behind every screen. It draws nothing, so that its updates redraw nothing.
function Background({ pushChannel }) {
  const restaurants = useInbox();
  useAnnouncer(pushChannel);
  useScreenAwake();
  useEffect(() => system.onTap(openAlert), []);
  useEffect(
    () => restaurants && forgetRestaurants((id) => !restaurants.some((known) => known.id === id)),
    [restaurants],
  );
}

export const OwnerLayout = ({ pushChannel }) => (
  <>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Restaurants" component={RestaurantsScreen} options={{ title: 'Restaurants' }} />
      <Stack.Screen
        name="LinkRestaurant"
        component={LinkRestaurantScreen}
        options={{ title: 'Link restaurant' }}
      />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: 'Account' }} />
      <Stack.Screen
        name="Restaurant"
        component={RestaurantLayout}
        getId={({ params }) => params.restaurantId}
      />
    </Stack.Navigator>
    <Background pushChannel={pushChannel} />
    <Banners />
    <DroppedChangeDialog />
  </>
);
