import { alertTitle } from '@tillsight/core/alertWording';
import { useEffect, useEffectEvent } from 'react';
import { AppText, Button, Column, Figure, IconTile, Pill, Row } from '../../../../components/atoms';
import {
  DetailPane,
  Facts,
  Loadable,
  Notice,
  SkeletonRows,
  Timeline,
} from '../../../../components/molecules';
import { skipAnnouncing } from '../../../../notifications/announcer';
import { markRead, noteOpened } from '../../../../sync/changeQueue';
import { useLive } from '../../../../sync/useLive';
import { ALERT_KINDS } from '../../../../utils/kinds';
import { clockTime, dayLabel } from '../../../../utils/time';
import { DecisionButtons } from '../../shell/DecisionButtons';
import { useRestaurant } from '../context';
import { withUnit } from '../Stock/level';
import { alertSource } from './api';
import { RecordLink, WaiterLink } from './links';
import { DeleteNoteButton, NoteField, NoteStatus, useNote } from './note';
import { FLAGS, WHY_MUTED } from './wording';

const Actions = ({ alert, note }) => (
  <Row wrap justify="flex-end" style={{ columnGap: 12, rowGap: 4 }}>
    <NoteStatus alert={alert} note={note} />
    <Row wrap gap="md" justify="flex-end" style={{ flexShrink: 1 }}>
      <DeleteNoteButton note={note} />
      {alert.read ? (
        <Button kind="soft" label="Mark unread" onPress={() => markRead(alert, false)} />
      ) : (
        <Button icon="checkmark" label="Mark read" onPress={() => markRead(alert)} />
      )}
    </Row>
  </Row>
);

function Detail({ alert, wasChosen }) {
  const { money, time, today } = useRestaurant();
  const { icon, tone } = ALERT_KINDS[alert.type];
  const note = useNote(alert);

  // An alert that the owner chose to open needs no banner, and no mail.
  const noteSeen = useEffectEvent(() => {
    skipAnnouncing(alert);
    if (!alert.read && !alert.mutedBy) noteOpened(alert);
  });
  useEffect(() => void (wasChosen && noteSeen()), [wasChosen]);

  const facts = {
    'Staff member': alert.staffName,
    Time: `${dayLabel(alert.occurredAt.slice(0, 10), today)}, ${clockTime(alert.occurredAt)}`,
    ...(alert.qty && { Quantity: withUnit(alert.qty, alert.unit) }),
    'Reason given': alert.reason,
  };
  return (
    <DetailPane footer={<Actions alert={alert} note={note} />}>
      <Row wrap gap="sm">
        <Row gap="md" style={{ flexGrow: 1, flexShrink: 1 }}>
          <IconTile name={icon} tone={tone} />
          <AppText isHeading variant="title">
            {alertTitle(alert)}
          </AppText>
        </Row>
        {alert.flags.map((flag) => (
          <Pill key={flag} tone="danger" icon="alert-circle" label={FLAGS[flag]} />
        ))}
      </Row>
      <Figure size={44} value={money(alert.amount)}>
        {alert.amount === null && <AppText variant="caption">Your till sent no amount</AppText>}
      </Figure>
      {alert.decision && <DecisionButtons alert={alert} />}
      <Facts facts={facts} />
      <Notice tone="muted" icon="notifications-off-outline" text={WHY_MUTED[alert.mutedBy]} />
      {alert.bill && <Timeline title="What led to it" history={alert.history} money={money} time={time} />}
      <Column>
        <RecordLink alert={alert} />
        {Boolean(alert.bill?.waiterName) && <WaiterLink alert={alert} />}
      </Column>
      <NoteField note={note} />
    </DetailPane>
  );
}

/** `listed` is the alert as its list has it, which shows at once and also offline. */
export function AlertDetail({ alertId, listed, wasChosen }) {
  const { data, error, refetch } = useLive(alertSource(useRestaurant().id, alertId));
  const alert = listed ? { ...data, ...listed, flags: data?.flags ?? listed.flags } : data;
  if (alert) return <Detail alert={alert} wasChosen={wasChosen} />;
  return (
    <DetailPane>
      <Loadable query={{ error, refetch }} skeleton={<SkeletonRows count={4} />} />
    </DetailPane>
  );
}
