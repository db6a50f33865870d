import { decimal, ZERO } from '@tillsight/core/money';

export const DEFAULT_REGISTER = 'main';

export const balanceAfter = (report) => decimal(report.amount).plus(report.movedAfter);

export const reportOf = ({ id, at, sequence, data }) => ({
  id,
  at,
  sequence,
  amount: data.amount,
  counted: data.counted ?? false,
  staffName: data.staffName,
  movedAfter: ZERO,
  expected: null,
});

/**
 * Adds each movement to the last report strictly before it, and works out what each next report should have said.
 * `reports` are an unbroken run of one register's. Both lists are in order.
 */
export function applyMovements(reports, movements) {
  const run = reports.map((report) => ({ ...report }));
  let covering = -1;
  for (const { at, data } of movements) {
    while (run[covering + 1]?.at < at) covering += 1;
    if (covering >= 0) run[covering].movedAfter = decimal(run[covering].movedAfter).plus(data.amount);
  }
  for (let index = 1; index < run.length; index += 1) run[index].expected = balanceAfter(run[index - 1]);
  return run;
}
