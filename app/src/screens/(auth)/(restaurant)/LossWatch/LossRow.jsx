import { percentOf } from '@tillsight/core/money';
import { counted, dotted } from '@tillsight/core/text';
import { ListRow } from '../../../../components/molecules';
import { LOSS_KINDS } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { useRestaurant } from '../context';
import { useEntriesDialog } from './EntriesDialog';

/** "1.2%", or nothing in a period with no revenue. */
export function shareOfRevenue(amount, { revenue }) {
  const share = percentOf(amount, revenue);
  if (share === null) return null;
  return share === 0 && amount > 0 ? '<0.1%' : `${share}%`;
}

/** A measure's row, which opens the entries behind it. */
export function EntriesRow({ measure, range, waiter, ...row }) {
  const { icon, tone, label } = LOSS_KINDS[measure];
  const [dialog, openEntries] = useEntriesDialog({ measure, range, waiter });
  return (
    <>
      <ListRow icon={icon} tone={tone} title={label} onPress={openEntries} {...row} />
      {dialog}
    </>
  );
}

/** The money lost in one way over a period. */
export function LossRow({ measure, total: { amount, count, unpriced }, range, before }) {
  const { money } = useRestaurant();
  const share = shareOfRevenue(amount, range);
  return (
    <EntriesRow
      measure={measure}
      range={range}
      subtitle={
        dotted(counted(count, LOSS_KINDS[measure].noun), unpriced > 0 && `${unpriced} with no amount`) +
        (before ? `\nBefore: ${before}` : '')
      }
      value={money(count > 0 && unpriced === count ? null : amount)}
      caption={useLayout().isWide ? share && `${share} of revenue` : share}
    />
  );
}
