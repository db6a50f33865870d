const earliest = (instants) => (instants.length ? Math.min(...instants) : null);

/**
 * A table's state from its last report (`{ state, at }`, if any), its open bills, and when a bill last left it.
 * `bills` in the result are those that still hold the table.
 */
export function tableState({ report, openBills, lastLeftAt }) {
  const bills = openBills.filter((bill) => !(report?.state === 'free' && report.at > bill.lastEventAt));
  const reported = report && !(lastLeftAt > report.at) ? report.state : null;
  const seatings = bills.map((bill) => bill.openedAt);
  if (reported === 'occupied') seatings.push(report.at);
  return { state: bills.length ? 'occupied' : (reported ?? 'free'), seatedAt: earliest(seatings), bills };
}
