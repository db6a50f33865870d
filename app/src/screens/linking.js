import { useEffect, useMemo, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useSession } from '../sync/session';
import { APP_PATH } from '../utils/serviceWorker';

const isBrowser = Platform.OS === 'web';

const linking = (initialRouteName, screens) => ({
  prefixes: ['tillsight://'],
  config: { path: isBrowser ? APP_PATH.slice(1) : undefined, initialRouteName, screens },
});

const GUEST_LINKING = linking('SignIn', {
  SignIn: 'sign-in',
  CreateAccount: 'create-account',
  SignInCode: 'sign-in-code',
});

const OWNER_LINKING = linking('Restaurants', {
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

let openedAddress = isBrowser && location.href;
useSession.subscribe(({ token }) => {
  if (!token || !openedAddress) return;
  history.replaceState(history.state, '', openedAddress);
  openedAddress = null;
});

/** The addresses of the screens. Someone who follows a link while signed out gets there once they have signed in. */
export function useLinking(isSignedIn) {
  const [followedLink, setFollowedLink] = useState(null);
  useEffect(() => {
    if (isSignedIn) return;
    setFollowedLink(null);
    const subscription = Linking.addEventListener('url', ({ url }) => setFollowedLink(url));
    return () => subscription.remove();
  }, [isSignedIn]);
  const ownerLinking = useMemo(
    () => ({ ...OWNER_LINKING, ...(followedLink && { getInitialURL: () => followedLink }) }),
    [followedLink],
  );
  return isSignedIn ? ownerLinking : GUEST_LINKING;
}
