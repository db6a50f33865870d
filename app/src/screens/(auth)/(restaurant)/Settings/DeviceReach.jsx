import { Button } from '../../../../components/atoms';
import { ListRow, Notice, Panel } from '../../../../components/molecules';
import { announce } from '../../../../notifications/announcer';
import { askPermission, usePermission } from '../../../../notifications/permission';
import { system } from '../../../../notifications/system';
import { useIsOffline } from '../../../../sync/connection';
import { useAction } from '../../../../utils/useAction';
import { useRestaurant } from '../context';
import { sendTest } from './api';

const DENIED = 'Notifications are blocked for Tillsight. Alerts still appear in the list.';
const IN_A_BROWSER =
  'To allow them, select the icon left of the address bar, then Notifications, then Allow.';

function PermissionNotice() {
  const status = usePermission();
  if (status === 'unsupported')
    return (
      <Notice
        tone="muted"
        text="This browser can’t show system notifications here. Alerts still appear in the app."
      />
    );
  if (status !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={system.openSettings ? DENIED : `${DENIED} ${IN_A_BROWSER}`}
    >
      {system.openSettings && <Button label="Open system settings" onPress={system.openSettings} />}
    </Notice>
  );
}

export function DeviceReach() {
  const restaurant = useRestaurant();
  const test = useAction(async () => {
    const { notice, pushed } = await sendTest(restaurant);
    announce(notice);
    return pushed === false ? 'It showed here, but the server’s push channel failed.' : undefined;
  });
  return (
    <>
      <PermissionNotice />
      <Panel title="On this device">
        {usePermission() === 'unasked' && (
          <ListRow
            icon="notifications-outline"
            title="Allow notifications"
            subtitle="To hear of alerts while Tillsight is behind another app"
            onPress={askPermission}
          />
        )}
        <ListRow
          icon="paper-plane-outline"
          title="Send a test notification"
          subtitle={test.error ?? test.result}
          disabled={useIsOffline()}
          onPress={test.run}
        />
      </Panel>
    </>
  );
}
