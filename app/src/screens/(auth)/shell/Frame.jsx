import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components/atoms';
import { StatusStrip } from '../../../components/molecules';
import { oldestOnScreen, watchCache } from '../../../sync/cache';
import { onServerClock, useIsOffline } from '../../../sync/connection';
import { localTimeAt, timeLabel } from '../../../utils/time';

function OfflineStrip({ utcOffset }) {
  const readAt = useSyncExternalStore(watchCache, oldestOnScreen);
  const local = (deviceMs) => localTimeAt(onServerClock(deviceMs), utcOffset);
  const text = readAt
    ? `Offline — showing data from ${timeLabel(local(readAt), local().slice(0, 10))}`
    : 'Offline';
  return <StatusStrip icon="cloud-offline-outline" text={text} />;
}

/** The header, then the offline bar or else `strip`, then the screen, clear of the device's edges. */
export function Frame({ header, strip, utcOffset, hasBottomTabs, children }) {
  const [isFocused, isOffline] = [useIsFocused(), useIsOffline()];
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <Column fill>
      {header}
      {isFocused && (isOffline ? <OfflineStrip utcOffset={utcOffset} /> : strip)}
      <Column
        fill
        role="main"
        style={{ paddingLeft: left, paddingRight: right, paddingBottom: hasBottomTabs ? 0 : bottom }}
      >
        {children}
      </Column>
    </Column>
  );
}
