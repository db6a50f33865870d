import { registerName } from '@tillsight/core/figureWording';
import { dotted } from '@tillsight/core/text';
import { Dialog, ListRow, PagedRows } from '../../../../components/molecules';
import { useLiveList } from '../../../../sync/useLive';
import { billName, LOSS_KINDS } from '../../../../utils/kinds';
import { useOpen, useRestaurant } from '../context';
import { lossesSource } from './api';

const NAMES = {
  removedDishes: String,
  writeOffs: (name) => name ?? 'Unnamed product',
  cashShortfalls: registerName,
};

/** The alerts, bills or counts behind a loss figure. */
export function EntriesDialog({ measure, range: { from, to }, waiter, onClose }) {
  const restaurant = useRestaurant();
  const open = useOpen();

  function follow({ alertId, billId, date }) {
    onClose();
    if (alertId) open.alert(alertId);
    else if (billId) open.bill(billId, date);
    else open.screen(measure === 'cashShortfalls' ? 'Cash' : 'Revenue', { date });
  }

  return (
    <Dialog title={dotted(LOSS_KINDS[measure].label, waiter)} onClose={onClose}>
      <PagedRows
        query={useLiveList(lossesSource(restaurant, { measure, from, to, waiter }))}
        empty="None in this period."
      >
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
