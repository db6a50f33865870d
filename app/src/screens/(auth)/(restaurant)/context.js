import { useNavigation, useRoute } from '@react-navigation/native';
import { formatMoney } from '@tillsight/core/money';
import { createContext, useContext, useState } from 'react';
import { useLayout } from '../../../utils/layout';
import { timeLabel } from '../../../utils/time';
import { paramsOf } from './params';

export const RestaurantContext = createContext(null);

/** A restaurant with `money(amount)` and `time(instant)` in its currency and zone. */
export const withFormats = (restaurant) => ({
  ...restaurant,
  money: (amount) => formatMoney(amount, restaurant.currency),
  time: (instant) => timeLabel(instant, restaurant.today),
});

/** The open restaurant, with those formats. */
export const useRestaurant = () => useContext(RestaurantContext);

/** A screen's params, which are also its address, and a way to change some. */
export function useParams() {
  return [paramsOf(useRoute(), useRestaurant().today), useNavigation().setParams];
}

/** Opens other screens. A record opens as a screen with a way back, except beside the list that a tablet shows. */
export function useOpen() {
  const { navigate } = useNavigation();
  const { name } = useRoute();
  const { isPhone } = useLayout();
  function record(list, detail, params) {
    const isInList = name === list || name === detail;
    navigate(isInList && !isPhone ? name : detail, params, { merge: isInList });
  }
  return {
    screen: (screen, params = {}) => navigate(screen, params),
    bill: (billId, date) => record('Bills', 'Bill', { billId, ...(date && { date }) }),
    alert: (alertId) => record('Alerts', 'Alert', { alertId }),
    product: (productId) => record('Stock', 'Product', { productId }),
  };
}

/** The record shown beside a list: the chosen one, else the list's first, which then stays as new rows arrive. */
export function useShownId(chosenId, items, listKey) {
  const [first, setFirst] = useState({});
  if (items && (first.listKey !== listKey || (!first.id && items.length > 0)))
    setFirst({ listKey, id: items[0]?.id });
  return useLayout().isPhone ? chosenId : (chosenId ?? first.id);
}
