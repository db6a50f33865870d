// Tills report one loss in several events. These rules keep it from being counted in each.
import { decimal } from '@tillsight/core/money';
import { finalBill, statedTotal } from './bill.js';

const lowersTotal = ({ before, after }) => before !== null && decimal(after.total).lt(before.total);

const endsBill = ({ before, after }) => after?.status === 'deleted' && before?.status !== 'deleted';

const wasMerged = (steps) => steps.findLast(endsBill)?.event.type === 'bill_merged';

function removalCountedIn(steps, index) {
  const { event, before } = steps[index];
  const { lineId, amount } = event.data;
  if (!before) return undefined;
  const isSameRemoval = ({ event: { type, data } }) =>
    type === 'dish_removed' &&
    data.lineId === lineId &&
    Number(data.qtyLeft ?? 0) === Number(event.data.qtyLeft ?? 0);
  if (lineId && !lowersTotal(steps[index]) && steps.slice(0, index).some(isSameRemoval)) return 'removal';

  const isInTotalUpTo = (last) =>
    !lowersTotal(steps[index - 1]) &&
    decimal(steps[last].after.total).gte(amount ?? 0) &&
    steps.slice(index, last + 1).every((step) => statedTotal(step.event) == null);
  const { status, mergedIntoId } = finalBill(steps);
  if (status === 'deleted' && !mergedIntoId && !wasMerged(steps))
    return isInTotalUpTo(steps.findLastIndex(endsBill)) ? 'deletion' : undefined;
  return before.status === 'paid' && isInTotalUpTo(steps.length - 1) ? 'any_refund' : undefined;
}

/**
 * Where else the money of a step's alert is: in an earlier `removal` of the same line, in the bill's `deletion`,
 * in `any_refund` of the bill, or on another bill after a `merge`. Otherwise the loss is the alert's own.
 */
export function countedElsewhere(steps, index) {
  const { type } = steps[index].event;
  if (type === 'dish_removed') return removalCountedIn(steps, index);
  return type === 'bill_deleted' && wasMerged(steps.slice(0, index + 1)) ? 'merge' : undefined;
}
