import { MINUTE_MS } from '@tillsight/core/limits';
import { formatMoney } from '@tillsight/core/money';
import { counted, dotted } from '@tillsight/core/text';
import { View } from 'react-native';
import { AppText, Card, Column, Figure, IconTile, Pill, Row } from '../../../components/atoms';
import { useNow } from '../../../sync/connection';
import { useUnreadCount } from '../../../sync/useLive';
import { tradingHours } from '../../../utils/chartBars';
import { LINK_STATUSES } from '../../../utils/kinds';
import { useLayout } from '../../../utils/layout';
import { timeLabel } from '../../../utils/time';
import { openRestaurant } from '../navigation';
import { SPARK_HEIGHT, useStyles } from './styles';

const LONGEST_BESIDE_SPARK = 14;

function Spark({ hourly, dayStartHour }) {
  const styles = useStyles();
  const peak = Math.max(...hourly.map(({ revenue }) => revenue));
  if (peak <= 0) return null;
  return (
    <Row gap={2} align="flex-end" justify="flex-end" style={styles.spark}>
      {tradingHours([hourly], dayStartHour).map((hour) => (
        <View
          key={hour}
          style={[styles.sparkBar, { height: Math.max(2, (hourly[hour].revenue / peak) * SPARK_HEIGHT) }]}
        />
      ))}
    </Row>
  );
}

function lastData({ lastEventAt, today }, now) {
  if (!lastEventAt) return 'Last data –';
  return now - Date.parse(lastEventAt) < MINUTE_MS
    ? 'Last data just now'
    : `Last data at ${timeLabel(lastEventAt, today)}`;
}

export function RestaurantCard({ restaurant }) {
  const { id, name, status, currency, revenueToday, revenueYesterday } = restaurant;
  const [styles, unread, now] = [useStyles(), useUnreadCount(id), useNow()];
  const hasData = status !== 'waiting';
  const figure = formatMoney(hasData ? revenueToday : null, currency);
  return (
    <Card grow testID="restaurant-card" onPress={() => openRestaurant(id)}>
      <Row wrap gap="sm" style={{ flexGrow: 1 }}>
        <Row gap="md" style={styles.name}>
          <IconTile name="storefront-outline" />
          <AppText variant="heading" lines={2}>
            {name}
          </AppText>
        </Row>
        <Pill {...LINK_STATUSES[status]} />
      </Row>
      <Row gap="md" align="flex-end">
        <Column fill>
          <Figure value={figure} />
          <AppText variant="caption">
            {dotted(
              'Revenue today',
              hasData && revenueYesterday && `yesterday ${formatMoney(revenueYesterday, currency)}`,
            )}
          </AppText>
        </Column>
        {figure.length * useLayout().fontScale <= LONGEST_BESIDE_SPARK && <Spark {...restaurant} />}
      </Row>
      <Row wrap gap="sm" justify="space-between" style={styles.footer}>
        <AppText variant="caption">{lastData(restaurant, now)}</AppText>
        {unread > 0 ? (
          <Pill icon="notifications" tone="danger" label={counted(unread, 'unread alert')} />
        ) : (
          <AppText variant="caption">No unread alerts</AppText>
        )}
      </Row>
    </Card>
  );
}
