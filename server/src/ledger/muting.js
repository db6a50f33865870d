import { DAY_MS } from '@tillsight/core/limits';
import { decimal, ZERO } from '@tillsight/core/money';

/** Whether a local `HH:MM` is in quiet hours, which include their start and may wrap midnight. */
export function isQuietTime({ quietStart, quietEnd }, time) {
  if (!quietStart || !quietEnd) return false;
  return quietStart <= quietEnd
    ? quietStart <= time && time < quietEnd
    : quietStart <= time || time < quietEnd;
}

const size = (value) => decimal(value).abs();

// An unknown size is never below a threshold.
function isBelowThreshold({ event, amount, billTotal }, { discountThresholdPct, writeOffThreshold }) {
  if (event.type === 'write_off') return amount != null && size(amount).lt(writeOffThreshold);
  if (event.type !== 'discount_requested') return false;
  if (event.data.percent != null) return size(event.data.percent).lt(discountThresholdPct);
  if (amount == null || ZERO.gte(billTotal ?? 0)) return false;
  return size(amount).times(100).lt(decimal(billTotal).times(discountThresholdPct));
}

/** The first reason why an arriving alert does not notify, or `null` when it does. */
export function mutedBy(alert, settings, { now, localTime }) {
  if (!settings.enabled[alert.event.type]) return 'disabled';
  if (isBelowThreshold(alert, settings)) return 'threshold';
  if (isQuietTime(settings, localTime)) return 'quiet_hours';
  return now - alert.event.at > DAY_MS ? 'too_old' : null;
}
