import { dotted } from '@tillsight/core/text';
import { AppText, Chip } from '../../../../components/atoms';
import {
  Choices,
  EndlessList,
  OptionDialog,
  SplitView,
  StateMessage,
} from '../../../../components/molecules';
import { markAllRead } from '../../../../sync/changeQueue';
import { useLiveList, useUnreadCount } from '../../../../sync/useLive';
import { ALERT_KINDS } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { dayLabel } from '../../../../utils/time';
import { useDialog } from '../../../../utils/useDialog';
import { PermissionOffer } from '../../shell/PermissionOffer';
import { useOpen, useParams, useRestaurant, useShownId } from '../context';
import { AlertDetail } from './AlertDetail';
import { alertsSource } from './api';
import { SwipeRow } from './SwipeRow';
import { NO_ALERTS } from './wording';

const TYPES = [
  { value: undefined, label: 'All types', icon: 'apps-outline' },
  ...Object.entries(ALERT_KINDS).map(([value, kind]) => ({ value, ...kind })),
];
const NONE_MATCH = { title: 'Nothing to look at', text: 'No alert matches these filters.' };

const withDayHeadings = (alerts) =>
  alerts.flatMap((alert, index) =>
    alert.date === alerts[index - 1]?.date ? alert : [{ id: alert.date, rowType: 'day' }, alert],
  );

export function AlertsScreen() {
  const restaurant = useRestaurant();
  const [{ type, unread, alertId }, setParams] = useParams();
  const query = useLiveList({
    ...alertsSource(restaurant, { type, unread }),
    within: {
      source: alertsSource(restaurant),
      keeps: (alert) => (!type || alert.type === type) && !(unread && alert.read),
    },
  });
  const { items, lastAlertSeq } = query.data ?? {};
  const listKey = dotted(type, unread);
  const shownId = useShownId(alertId, items, listKey);
  const [open, unreadCount] = [useOpen(), useUnreadCount(restaurant.id)];
  const { isPhone, isShort } = useLayout();
  const [typeDialog, chooseType] = useDialog(OptionDialog, {
    title: 'Type',
    options: TYPES,
    value: type,
    onChange: (value) => setParams({ type: value }),
  });

  const renderRow = (row) =>
    row.rowType ? (
      <AppText isHeading variant="label">
        {dayLabel(row.id, restaurant.today)}
      </AppText>
    ) : (
      <SwipeRow alert={row} isSelected={row.id === shownId} />
    );
  const list = (
    <>
      <Choices
        options={[
          [undefined, 'All'],
          ['true', `Unread ${unreadCount}`],
        ]}
        value={unread}
        onChange={(value) => setParams({ unread: value })}
      >
        <Chip
          label={ALERT_KINDS[type]?.label ?? 'Type'}
          trailingIcon="chevron-down"
          isActive={Boolean(type)}
          onPress={chooseType}
        />
        <Chip
          icon="checkmark-done"
          label="Mark all read"
          disabled={!items || unreadCount === 0}
          onPress={() => markAllRead(restaurant.id, lastAlertSeq)}
        />
        {isPhone && <Chip icon="eye-outline" label="Loss watch" onPress={() => open.screen('LossWatch')} />}
      </Choices>
      {!isShort && <PermissionOffer />}
      <EndlessList
        key={listKey}
        query={query}
        toRows={withDayHeadings}
        renderRow={renderRow}
        empty={<StateMessage {...NO_ALERTS} {...((type || unread) && NONE_MATCH)} />}
      />
      {typeDialog}
    </>
  );
  return (
    <SplitView
      list={list}
      detail={
        shownId && (
          <AlertDetail
            key={shownId}
            alertId={shownId}
            listed={items?.find(({ id }) => id === shownId)}
            wasChosen={Boolean(alertId)}
          />
        )
      }
      prompt={{ title: 'Alert detail', text: 'Who did it, and what led to it, shows here.' }}
      isDetailOpen={Boolean(alertId)}
    />
  );
}
