export const NO_ALERTS = {
  icon: 'shield-checkmark-outline',
  tone: 'good',
  title: 'No alerts',
  text: 'Deleted bills, discount requests, removed dishes and write-offs show here as they happen.',
};

export const FLAGS = {
  after_payment: 'After payment',
  before_cash_payment: 'Just before a cash payment',
  not_clocked_in: 'Not clocked in',
};

export const WHY_MUTED = {
  disabled: 'You weren’t notified, because this kind of alert was switched off.',
  threshold: 'You weren’t notified, because it was below your threshold.',
  quiet_hours: 'You weren’t notified, because it came in your quiet hours.',
  too_old: 'You weren’t notified, because the till sent it over a day late.',
};
