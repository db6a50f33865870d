import { Column } from '../../../../components/atoms';
import { Panel, SelectField } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { SERVER } from '../../../../sync/sources';
import { useLive } from '../../../../sync/useLive';
import { hourLabel } from '../../../../utils/time';
import { ConfirmAddress } from '../../Account/ConfirmAddress';
import { ToggleRow, UnderRow } from './rows';

const SUMMARY_HOURS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${hourLabel(hour)} · ${hour < 12 ? 'the day before' : 'the day so far'}`,
}));

function whatReaches({ mail, push }) {
  const notifications = push
    ? 'Notifications may wait until Tillsight is running again.'
    : 'Notifications stop until Tillsight is running again.';
  return `${notifications} ${mail ? 'Until then, only mail can reach you.' : 'This server sends no mail, so alerts wait in the list.'}`;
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
