import { ALERT_TYPES } from '@tillsight/core/alertWording';
import { FIRST_DATE, formatDate, LOSS_WATCH_DAYS, PERIODS } from '@tillsight/core/periods';
import { BILL_STATUSES } from '../../../utils/kinds';

/** A route's params. Anyone can type an address, so one that makes no sense counts as not given. */
export function paramsOf({ params = {} }, today) {
  const among = (name, choices) => choices.find((choice) => String(choice) === String(params[name]));
  const { date } = params;
  return {
    ...params,
    date: date >= FIRST_DATE && date < today && formatDate(date) === date ? date : undefined,
    days: among('days', LOSS_WATCH_DAYS),
    period: among('period', PERIODS),
    shifts: among('shifts', ['finished']),
    status: among('status', Object.keys(BILL_STATUSES)),
    type: among('type', ALERT_TYPES),
    unread: among('unread', ['true']),
  };
}
