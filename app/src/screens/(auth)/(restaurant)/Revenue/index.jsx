import { negated } from '@tillsight/core/money';
import { counted } from '@tillsight/core/text';
import { Button, Card } from '../../../../components/atoms';
import { Columns, Facts, Panel, ShareList } from '../../../../components/molecules';
import { PAYMENT_METHODS } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { useOpen, useRestaurant } from '../context';
import { useEntriesDialog } from '../LossWatch/EntriesDialog';
import { DayChart, Headline, HourChart } from '../reports/parts';
import { PeriodReport } from '../reports/PeriodReport';
import { revenueSource } from './api';

const NO_SALES = 'No bills were paid in this period.';

function Overview({ report }) {
  const { money } = useRestaurant();
  const open = useOpen();
  const facts = {
    Bills: report.paidBills.toLocaleString('en'),
    'Average bill': money(report.averageBill),
    Guests: report.guests ? report.guests.toLocaleString('en') : null,
    Tips: Number(report.tips) ? money(report.tips) : null,
  };
  return (
    <Card gap="lg">
      <Headline name="revenue" title="Revenue" report={report} />
      <Facts facts={facts} />
      {report.hourly ? <HourChart day={report} /> : <DayChart report={report} name="revenue" />}
      {report.hourly && (
        <Button
          kind="soft"
          icon="receipt-outline"
          label="See the paid bills"
          onPress={() => open.screen('Bills', { date: report.from, status: 'paid' })}
        />
      )}
    </Card>
  );
}

const Shares = ({ title, grow, empty = NO_SALES, rows }) => (
  <Panel title={title} gap={14} grow={grow}>
    <ShareList rows={rows} money={useRestaurant().money} empty={empty} />
  </Panel>
);

function Revenue({ report }) {
  const [refundsDialog, openRefunds] = useEntriesDialog({ measure: 'refunds', range: report });
  // With this row, both breakdowns add up to the revenue.
  const refunds =
    Number(report.refunds) === 0
      ? []
      : { label: 'Refunds', detail: 'see them', amount: negated(report.refunds), onPress: openRefunds };
  const billRows = (rows, labelOf) =>
    rows
      .map(({ name, amount, count }) => ({ label: labelOf(name), detail: counted(count, 'bill'), amount }))
      .concat(refunds);
  const { isWide } = useLayout();
  const waiters = (
    <Shares
      grow={!isWide}
      title="Sales by waiter"
      rows={billRows(report.waiters, (name) => name ?? 'No waiter named')}
    />
  );
  return (
    <Columns
      lead={<Overview report={report} />}
      left={
        <>
          <Shares
            grow={isWide}
            title="Payment methods"
            rows={billRows(report.paymentMethods, (name) => PAYMENT_METHODS[name])}
          />
          {!isWide && waiters}
          {refundsDialog}
        </>
      }
      right={
        <>
          {isWide && waiters}
          <Shares
            grow
            title="Top dishes"
            empty={report.paidBills ? 'Your till sent these bills without their dishes.' : NO_SALES}
            rows={report.topDishes.map(({ name, amount, count }) => ({
              label: name ?? 'Unnamed dish',
              detail: `${count.toLocaleString('en')} sold`,
              amount,
            }))}
          />
        </>
      }
    />
  );
}

export const RevenueScreen = () => (
  <PeriodReport source={revenueSource}>{(report) => <Revenue report={report} />}</PeriodReport>
);
