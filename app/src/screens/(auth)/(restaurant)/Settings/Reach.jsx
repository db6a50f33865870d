// How alerts reach the owner: on this device, and by mail.
import { Button, Column } from '../../../../components/atoms';
import { ListRow, Notice, Panel, SelectField } from '../../../../components/molecules';
import { announce } from '../../../../notifications/announcer';
import { askPermission, usePermission } from '../../../../notifications/permission';
import { system } from '../../../../notifications/system';
import { useIsOffline } from '../../../../sync/connection';
import { SERVER } from '../../../../sync/sources';
import { useLive } from '../../../../sync/useLive';
import { hourLabel } from '../../../../utils/time';
import { useAction } from '../../../../utils/useAction';
import { ConfirmAddress } from '../../Account/ConfirmAddress';
import { useRestaurant } from '../context';
import { sendTest } from './api';
import { ToggleRow, UnderRow } from './rows';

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

const SUMMARY_HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${hourLabel(hour)} · ${hour < 12 ? 'the day before' : 'the day so far'}`,
}));

function whatReaches({ mail, push }) {
  if (push)
    return `Pushes go through this server’s own channel.${mail ? ' Mail is the fallback.' : ' It sends no mail.'}`;
  return mail
    ? 'Banners and notifications need Tillsight to be running. When it is closed, only mail reaches you.'
    : 'Nothing reaches you then, because this server sends no mail. Alerts wait in the list.';
}

export function MailReach({ settings, save }) {
  const [server, isOffline] = [useLive(SERVER).data, useIsOffline()];
  if (!server) return null;
  const toggle = (name) => ({ isOn: settings[name], onChange: (isOn) => save({ [name]: isOn }) });
  return (
    <Panel title="When the app is closed" caption={whatReaches(server)} gap="md">
      <ConfirmAddress />
      {server.mail && (
        <Column style={{ marginBottom: -10 }}>
          <ToggleRow
            icon="mail-outline"
            title="Mail unread alerts"
            subtitle="After 5 minutes, at most one mail an hour"
            {...toggle('mailUnreadAlerts')}
          />
          <ToggleRow
            icon="pulse-outline"
            tone="warning"
            title="Mail if the till goes silent"
            subtitle="After 15 minutes with bills open and staff on duty"
            {...toggle('mailSilence')}
          />
          <ToggleRow
            icon="newspaper-outline"
            tone="good"
            title="Daily summary"
            subtitle="Figures, cash differences, alerts and low stock"
            isOn={settings.summaryHour !== null}
            onChange={(isOn) => save({ summaryHour: isOn ? 8 : null })}
          />
          {settings.summaryHour !== null && (
            <UnderRow>
              <SelectField
                label="Send it at"
                hint="In the restaurant’s time."
                options={SUMMARY_HOURS}
                value={settings.summaryHour}
                disabled={isOffline}
                onChange={(summaryHour) => save({ summaryHour })}
              />
            </UnderRow>
          )}
        </Column>
      )}
    </Panel>
  );
}
