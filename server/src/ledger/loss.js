// Tills report one loss in several events. These rules keep it from being counted in each.
import { decimal } from '@tillsight/core/money';
import { finalBill, statedTotal } from './bill.js';

const lowersTotal = ({ before, after }) => before !== null && decimal(after.total).lt(before.total);

const endsBill = ({ before, after }) => after?.status === 'deleted' && before?.status !== 'deleted';

/** Gives a test of whether the dish removed at an index is still in the bill's total at step `last`. */
function staysInTotal(steps, last) {
  const lastStated = steps.slice(0, last + 1).findLastIndex(({ event }) => statedTotal(event) != null);
  return (index) =>
    index > lastStated &&
    !lowersTotal(steps[index - 1]) &&
    decimal(steps[last].after.total).gte(steps[index].event.data.amount ?? 0);
}

/**
 * For each of a bill's steps, where else the money of its alert is: in an earlier `removal` of the same line, in the
 * bill's `deletion`, in `any_refund` of the bill, or on another bill after a `merge`. Otherwise the loss is its own.
 */
export function countedElsewhere(steps) {
  const { status, mergedIntoId } = finalBill(steps) ?? {};
  const ending = steps.findLastIndex(endsBill);
  const isDeleted = status === 'deleted' && !mergedIntoId && steps[ending].event.type === 'bill_deleted';
  const isInTotal = staysInTotal(steps, isDeleted ? ending : steps.length - 1);
  const removals = new Set();
  let endedBy;

  return steps.map((step, index) => {
    const { type, data } = step.event;
    if (endsBill(step)) endedBy = type;
    if (type === 'bill_deleted' && endedBy === 'bill_merged') return 'merge';
    if (type !== 'dish_removed' || !step.before) return undefined;

    const removal = `${Number(data.qtyLeft ?? 0)} ${data.lineId}`;
    if (data.lineId && removals.has(removal) && !lowersTotal(step)) return 'removal';
    removals.add(removal);
    if (!isInTotal(index)) return undefined;
    if (isDeleted) return 'deletion';
    return step.before.status === 'paid' ? 'any_refund' : undefined;
  });
}
