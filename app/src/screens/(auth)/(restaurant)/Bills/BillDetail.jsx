import { negated } from '@tillsight/core/money';
import { AppText, Column, Pill, Row } from '../../../../components/atoms';
import { Facts, Loadable, Notice, SkeletonRows, Timeline } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { cached } from '../../../../sync/sources';
import { useLive } from '../../../../sync/useLive';
import { BILL_STATUSES, billName, PAYMENT_METHODS } from '../../../../utils/kinds';
import { AlertRow } from '../Alerts/AlertRow';
import { useOpen, useRestaurant } from '../context';
import { billSource, billsSource } from './api';
import { Lines } from './Lines';

export const statusOf = ({ status, mergedInto }) =>
  mergedInto ? { label: 'Merged', icon: 'git-merge', tone: 'muted' } : BILL_STATUSES[status];

export const mergedNote = ({ mergedInto }) =>
  mergedInto && `Merged into ${mergedInto.number ? `bill ${mergedInto.number}` : 'another bill'}`;

function Totals({ bill: { payments = [], refunds = [], ...bill } }) {
  const { money, time } = useRestaurant();
  const rows = [
    ['Tax included', bill.tax],
    ['Tip on top', bill.tip],
    ...(payments.length > 1
      ? payments.map(({ method, amount }) => [`Paid: ${PAYMENT_METHODS[method]}`, amount])
      : []),
    ...refunds.map(({ amount, occurredAt, voided }) => [
      `Refunded at ${time(occurredAt)}${voided ? ' (not counted)' : ''}`,
      negated(amount),
    ]),
  ].filter(([, amount]) => Number(amount) !== 0);
  return (
    <Column gap="xs">
      <Row wrap justify="flex-end" style={{ columnGap: 12 }}>
        <AppText variant="caption" style={{ flexGrow: 1 }}>
          {Number(bill.discountTotal) !== 0 && `After ${money(bill.discountTotal)} of discounts`}
        </AppText>
        <Row wrap gap="md" justify="flex-end" style={{ maxWidth: '100%' }}>
          <AppText variant="strong">Total</AppText>
          <AppText numeric variant="title" testID="bill-total">
            {money(bill.total)}
          </AppText>
        </Row>
      </Row>
      {rows.map(([label, amount], index) => (
        <Row key={index} gap="md" justify="space-between">
          <AppText variant="caption">{label}</AppText>
          <AppText numeric variant="caption" tone="text">
            {money(amount)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export function BillDetail({ billId }) {
  const restaurant = useRestaurant();
  const { money, time } = restaurant;
  const open = useOpen();
  const query = useLive(billSource(restaurant, billId));
  const listed =
    useIsOffline() &&
    !query.data &&
    cached(billsSource(restaurant))
      ?.pages.flatMap(({ items }) => items)
      .find(({ id }) => id === billId);
  const paymentOf = ({ payments, paymentMethod }) =>
    payments?.length > 1 && paymentMethod === 'other' ? 'Split' : PAYMENT_METHODS[paymentMethod];
  return (
    <Loadable query={listed ? { data: listed } : query} skeleton={<SkeletonRows count={4} />}>
      {(bill) => (
        <>
          <Row gap="md">
            <AppText fill isHeading variant="title">
              {billName(bill.number)}
            </AppText>
            <Pill {...statusOf(bill)} />
          </Row>
          <Notice
            tone="primary"
            icon="git-merge"
            text={mergedNote(bill)}
            onPress={() => open.bill(bill.mergedInto.id)}
          />
          <Facts
            facts={{
              Table: bill.tableLabel,
              Waiter: bill.waiterName,
              Guests: bill.guests,
              Payment: paymentOf(bill),
            }}
          />
          {bill.lines && <Lines lines={bill.lines} />}
          <Totals bill={bill} />
          {bill.history ? (
            <Timeline title="History" history={bill.history} money={money} time={time} />
          ) : (
            <Notice
              tone="muted"
              icon="cloud-offline-outline"
              text="Its dishes and history load when you are back online."
            />
          )}
          {bill.alerts?.map((alert) => (
            <AlertRow key={alert.id} isCard isInset alert={alert} />
          ))}
        </>
      )}
    </Loadable>
  );
}
