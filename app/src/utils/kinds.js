// How each kind of thing is named and drawn, wherever it appears.

export const ALERT_KINDS = {
  bill_deleted: { label: 'Deleted bills', icon: 'trash-outline', tone: 'danger', measure: 'deletions' },
  discount_requested: {
    label: 'Discount requests',
    icon: 'pricetag-outline',
    tone: 'warning',
    measure: 'discounts',
  },
  dish_removed: {
    label: 'Removed dishes',
    icon: 'remove-circle-outline',
    tone: 'primary',
    measure: 'removedDishes',
  },
  write_off: { label: 'Write-offs', icon: 'cube-outline', tone: 'warning' },
};

export const LOSS_KINDS = {
  deletions: { ...ALERT_KINDS.bill_deleted, noun: 'deletion' },
  removedDishes: { ...ALERT_KINDS.dish_removed, noun: 'removal' },
  discounts: { ...ALERT_KINDS.discount_requested, label: 'Discounts given', noun: 'discount' },
  refunds: { label: 'Refunds', icon: 'arrow-undo-outline', tone: 'primary', noun: 'refund' },
  writeOffs: { ...ALERT_KINDS.write_off, noun: 'write-off' },
  cashShortfalls: { label: 'Cash shortfalls', icon: 'cash-outline', tone: 'danger', noun: 'short count' },
};

export const BILL_STATUSES = {
  open: { label: 'Open', icon: 'time', tone: 'primary' },
  paid: { label: 'Paid', icon: 'checkmark-circle', tone: 'good' },
  deleted: { label: 'Deleted', icon: 'trash', tone: 'danger' },
};

export const LINK_STATUSES = {
  waiting: { label: 'Waiting for first data', icon: 'hourglass-outline', tone: 'primary' },
  connected: { label: 'Connected', icon: 'checkmark-circle', tone: 'good' },
  stale: { label: 'Data delayed', icon: 'time-outline', tone: 'warning' },
};

export const PAYMENT_METHODS = {
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
  unknown: 'Method not sent',
  difference: 'Tips and other differences',
};

export const NOT_SENT = 'Not sent by your till';

export const billName = (number) => (number ? `Bill ${number}` : 'Bill with no number');
