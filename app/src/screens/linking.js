import { Platform } from 'react-native';
import { useSession } from '../sync/session';
import { APP_PATH } from '../utils/serviceWorker';

const isBrowser = Platform.OS === 'web';

const linking = (initialRouteName, screens) => ({
  prefixes: ['tillsight://'],
  config: { path: isBrowser ? APP_PATH.slice(1) : undefined, initialRouteName, screens },
});

export const GUEST_LINKING = linking('SignIn', {
  SignIn: 'sign-in',
  CreateAccount: 'create-account',
  SignInCode: 'sign-in-code',
});

export const OWNER_LINKING = linking('Restaurants', {
  Restaurants: 'restaurants',
  LinkRestaurant: 'link',
  Account: 'account',
  Restaurant: {
    path: 'restaurants/:restaurantId',
    screens: {
      Dashboard: 'dashboard',
      Bills: 'bills',
      Bill: 'bill',
      Tables: 'tables',
      Staff: 'staff',
      Stock: 'stock',
      Product: 'product',
      Alerts: 'alerts',
      Alert: 'alert',
      Settings: 'settings',
      Revenue: 'revenue',
      Profit: 'profit',
      Cash: 'cash',
      LossWatch: 'loss-watch',
      Connection: 'connection',
    },
  },
});

// Someone who follows a link while signed out gets there once they have signed in.
let wantedAddress = isBrowser && location.href;
useSession.subscribe(({ token }) => {
  if (!token || !wantedAddress) return;
  history.replaceState(history.state, '', wantedAddress);
  wantedAddress = null;
});
