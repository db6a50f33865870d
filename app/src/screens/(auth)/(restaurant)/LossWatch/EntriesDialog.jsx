import { useIsFocused } from '@react-navigation/native';
import { registerName } from '@tillsight/core/figureWording';
import { dotted } from '@tillsight/core/text';
import { Dialog, ListRow, PagedRows } from '../../../../components/molecules';
import { useLiveList } from '../../../../sync/useLive';
import { billName, LOSS_KINDS } from '../../../../utils/kinds';
import { useOpen, useParams, useRestaurant } from '../context';
import { lossesSource } from './api';

const NAMES = {
  removedDishes: String,
  writeOffs: (name) => name ?? 'Unnamed product',
  cashShortfalls: registerName,
};

function EntriesDialog({ measure, range: { from, to }, waiter, onClose }) {
  const restaurant = useRestaurant();
  const open = useOpen();

  function follow({ alertId, billId, date }) {
    if (alertId) open.alert(alertId);
    else if (billId) open.bill(billId, date);
    else open.screen(measure === 'cashShortfalls' ? 'Cash' : 'Revenue', { date });
  }

  const query = useLiveList(lossesSource(restaurant, { measure, from, to, waiter }));
  return (
    <Dialog title={dotted(LOSS_KINDS[measure].label, waiter)} onClose={onClose}>
      <PagedRows query={query} empty="None in this period.">
        {(entry) => (
          <ListRow
            key={entry.id}
            testID="loss-entry"
            title={(NAMES[measure] ?? billName)(entry.subject)}
            subtitle={dotted(
              entry.waiterName,
              entry.staffName !== entry.waiterName && entry.staffName && `by ${entry.staffName}`,
              measure === 'removedDishes' && entry.amount === '0.00' && 'no further loss',
            )}
            value={restaurant.money(entry.amount)}
            caption={restaurant.time(entry.at)}
            onPress={() => follow(entry)}
          />
        )}
      </PagedRows>
    </Dialog>
  );
}

/**
 * Gives `[element, open]` for the alerts, bills or counts behind a loss figure. The open list is in the screen's
 * address, so that coming back from one of its entries finds it again.
 */
export function useEntriesDialog(props) {
  const [[{ entries }, setParams], isFocused] = [useParams(), useIsFocused()];
  const name = [props.measure, props.waiter].filter(Boolean).join('-');
  return [
    isFocused && entries === name && (
      <EntriesDialog {...props} onClose={() => setParams({ entries: undefined })} />
    ),
    () => setParams({ entries: name }),
  ];
}
