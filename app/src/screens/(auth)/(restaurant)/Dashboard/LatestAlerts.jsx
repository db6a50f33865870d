import { AppText, Card, Icon, Pill, Row, Touchable } from '../../../../components/atoms';
import { StateMessage } from '../../../../components/molecules';
import { useUnreadCount } from '../../../../sync/useLive';
import { AlertRow } from '../Alerts/AlertRow';
import { NO_ALERTS } from '../Alerts/wording';
import { useOpen, useRestaurant } from '../context';

export function LatestAlerts({ alerts }) {
  const [open, unread] = [useOpen(), useUnreadCount(useRestaurant().id)];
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
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length === 0 && <StateMessage {...NO_ALERTS} />}
    </Card>
  );
}
