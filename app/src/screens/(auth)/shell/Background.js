import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { system } from '../../../notifications/system';
import { useAnnouncer } from '../../../notifications/useAnnouncer';
import { forgetRestaurants } from '../../../sync/cache';
import { usePreferences } from '../../../sync/preferences';
import { useInbox } from '../../../sync/useLive';
import { openAlert } from '../navigation';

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
export function Background({ pushChannel }) {
  const restaurants = useInbox();
  useAnnouncer(pushChannel);
  useScreenAwake();
  useEffect(() => system.onTap(openAlert), []);
  useEffect(
    () => restaurants && forgetRestaurants((id) => !restaurants.some((known) => known.id === id)),
    [restaurants],
  );
}
