import { discountThresholdField, writeOffThresholdField } from '@tillsight/core/fields';
import { Fragment, useState } from 'react';
import { AppText, Column, Row } from '../../../../components/atoms';
import { Panel, TimeField } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { ALERT_KINDS } from '../../../../utils/kinds';
import { onDeviceClock } from '../../../../utils/time';
import { useRestaurant } from '../context';
import { NumberSetting, ToggleRow, UnderRow } from './rows';

export function AlertTypes({ settings, save }) {
  const { currency } = useRestaurant();
  const threshold = (name, props) => (
    <NumberSetting
      value={settings[name]}
      onChange={(value) => save({ [name]: value })}
      hint="Notifies at or above this."
      {...props}
    />
  );
  const thresholds = {
    discount_requested: threshold('discountThresholdPct', {
      label: 'Discount threshold',
      suffix: '%',
      rule: discountThresholdField,
    }),
    write_off: threshold('writeOffThreshold', {
      label: 'Write-off threshold',
      suffix: currency,
      rule: writeOffThresholdField,
    }),
  };
  return (
    <Panel title="Notify me of" caption="Every alert is listed, whether or not it notifies.">
      {Object.entries(ALERT_KINDS).map(([type, { icon, tone, label }]) => (
        <Fragment key={type}>
          <ToggleRow
            icon={icon}
            tone={tone}
            title={label}
            isOn={settings.enabled[type]}
            onChange={(isOn) => save({ enabled: { [type]: isOn } })}
          />
          {thresholds[type]}
        </Fragment>
      ))}
    </Panel>
  );
}

export function QuietHours({ settings: { quietStart, quietEnd }, save }) {
  const [restaurant, isOffline] = [useRestaurant(), useIsOffline()];
  const isOn = Boolean(quietStart && quietEnd);
  const [lastHours, setLastHours] = useState({ quietStart: '23:00', quietEnd: '07:00' });

  function toggle(wanted) {
    if (!wanted) setLastHours({ quietStart, quietEnd });
    save(wanted ? lastHours : { quietStart: null, quietEnd: null });
  }

  function zoneNote() {
    if (quietStart === quietEnd) return 'The start and end are the same, so no time is quiet.';
    const [start, end] = [quietStart, quietEnd].map((time) => onDeviceClock(time, restaurant));
    return `In the restaurant’s time (${restaurant.timeZone}).${start === quietStart ? '' : ` That is ${start}–${end} where you are.`}`;
  }

  return (
    <Panel title="When not to">
      <ToggleRow
        icon="moon-outline"
        title="Quiet hours"
        subtitle="No notifications or alert mail"
        isOn={isOn}
        onChange={toggle}
      />
      {isOn && (
        <UnderRow>
          <Row gap="md">
            <Column fill>
              <TimeField
                label="Start"
                value={quietStart}
                disabled={isOffline}
                onChange={(time) => save({ quietStart: time })}
              />
            </Column>
            <Column fill>
              <TimeField
                label="End"
                value={quietEnd}
                disabled={isOffline}
                onChange={(time) => save({ quietEnd: time })}
              />
            </Column>
          </Row>
          <AppText variant="caption">{zoneNote()}</AppText>
        </UnderRow>
      )}
    </Panel>
  );
}
