import { AppText, Card, Icon, Pill, Row, Touchable } from '../../../../components/atoms';
import { AlertRow, StateMessage } from '../../../../components/molecules';
import { useUnreadCount } from '../../../../sync/useLive';
import { NO_ALERTS } from '../Alerts/wording';
import { useOpen, useRestaurant } from '../context';

export function LatestAlerts({ alerts }) {
  const { id, money, time } = useRestaurant();
  const [open, unread] = [useOpen(), useUnreadCount(id)];
  return (
    <Card grow gap={0} style={{ paddingVertical: 6 }}>
      <Touchable onPress={() => open.screen('Alerts')}>
        <Row gap="md" style={{ minHeight: 50 }}>
          <AppText fill variant="heading">
            Latest alerts
          </AppText>
          {unread > 0 && <Pill tone="danger" label={`${unread} unread`} />}
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      {alerts.map((alert) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          money={money}
          time={time}
          onPress={() => open.alert(alert.id)}
        />
      ))}
      {alerts.length === 0 && <StateMessage {...NO_ALERTS} />}
    </Card>
  );
}
