import { AppText, Column, Pill, Row } from '../../../components/atoms';
import { DetailPane, Loadable, SkeletonRows, StateMessage } from '../../../components/molecules';
import { LATEST_ALERTS } from '../../../sync/sources';
import { totalUnread, useInbox, useLive } from '../../../sync/useLive';
import { AlertRow } from '../(restaurant)/Alerts/AlertRow';
import { NO_ALERTS } from '../(restaurant)/Alerts/wording';
import { RestaurantContext, withFormats } from '../(restaurant)/context';
import { openAlert } from '../navigation';

/** The latest alerts of all the owner's restaurants. */
export function AlertsEverywhere({ restaurants }) {
  const unread = totalUnread(useInbox());

  function renderRow(alert) {
    const restaurant = restaurants.find(({ id }) => id === alert.restaurantId);
    return (
      restaurant && (
        <RestaurantContext key={alert.id} value={withFormats(restaurant)}>
          <AlertRow
            alert={alert}
            place={restaurants.length > 1 && restaurant.name}
            onPress={() => openAlert({ restaurantId: restaurant.id, alertId: alert.id })}
          />
        </RestaurantContext>
      )
    );
  }

  return (
    <DetailPane>
      <Row gap="md">
        <Column fill>
          <AppText isHeading variant="heading">
            Latest alerts
          </AppText>
          {restaurants.some(({ utcOffset }) => utcOffset !== restaurants[0].utcOffset) && (
            <AppText variant="caption">Newest first, each in its restaurant’s time</AppText>
          )}
        </Column>
        {unread > 0 && <Pill tone="danger" label={`${unread} unread`} />}
      </Row>
      <Loadable query={useLive(LATEST_ALERTS)} skeleton={<SkeletonRows />}>
        {({ items }) =>
          items.length > 0 ? <Column>{items.map(renderRow)}</Column> : <StateMessage {...NO_ALERTS} />
        }
      </Loadable>
    </DetailPane>
  );
}
