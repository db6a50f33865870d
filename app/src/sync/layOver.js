// The one selector that shows queued changes as if the server had already taken them.

const isAlert = (value) => 'mutedBy' in value;
const isInboxEntry = (value) => 'lastAlertSeq' in value && 'unreadAlerts' in value;

function alertAfter(alert, { restaurantId, alertId, patch, upToSeq }) {
  if (alertId === alert.id && !patch.opened) return { ...alert, ...patch };
  return restaurantId === alert.restaurantId && alert.seq <= upToSeq && !alert.read
    ? { ...alert, read: true }
    : alert;
}

// A change records the count that it leaves, not a step. That stays right whether or not the server's own count
// includes the change yet.
const entryAfter = (entry, { restaurantId, unreadAfter, lastAlertSeq }) =>
  restaurantId === entry.id && unreadAfter != null
    ? { ...entry, unreadAlerts: unreadAfter + Math.max(0, entry.lastAlertSeq - lastAlertSeq) }
    : entry;

/** Any reply, with `changes` applied to the alerts and unread counts in it. Changed alerts also get `marks`. */
export function layOver(value, changes, marks) {
  if (changes.length === 0 || value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => layOver(item, changes, marks));
  if (isInboxEntry(value)) return changes.reduce(entryAfter, value);
  if (!isAlert(value))
    return Object.fromEntries(
      Object.entries(value).map(([key, inner]) => [key, layOver(inner, changes, marks)]),
    );
  const changed = changes.reduce(alertAfter, value);
  return changed === value ? value : { ...changed, ...marks };
}
