import { missingCostsNote } from '@tillsight/core/figureWording';
import { percentOf } from '@tillsight/core/money';
import { counted, dotted } from '@tillsight/core/text';
import { Card } from '../../../../components/atoms';
import { useLayout } from '../../../../utils/layout';
import { cashDifference, cashSalesNote } from '../../../../utils/reportWording';
import { useOpen, useRestaurant } from '../context';
import { Headline, HourChart } from '../reports/parts';
import { Tile, unknownBecause } from './Tile';

export function RevenueTile({ day, date, isPast }) {
  const { money } = useRestaurant();
  const open = useOpen();
  return (
    <Card grow gap="lg">
      <Headline
        name="revenue"
        title={isPast ? 'Revenue' : 'Revenue today'}
        report={day}
        unknown={unknownBecause(day, true)}
        details={dotted(
          counted(day.paidBills, 'bill'),
          day.averageBill && `${money(day.averageBill)} average`,
          day.revenueYesterday && `yesterday ${money(day.revenueYesterday)}`,
        )}
        onPress={() => open.screen('Revenue', { date })}
      />
      <HourChart day={day} />
    </Card>
  );
}

export function ProfitTile({ day, date, isPast }) {
  const { money } = useRestaurant();
  const [open, { isWide }] = [useOpen(), useLayout()];
  const { profit, revenue, costOfGoods, expenses } = day;
  const isLoss = profit < 0;
  const missingCosts = missingCostsNote(day);
  const known = (amount, isZeroTrue) => money(isZeroTrue || Number(amount) !== 0 ? amount : null);
  const share = percentOf(profit, revenue);
  return (
    <Tile
      name="profit"
      title={isPast ? 'Profit' : 'Profit today'}
      icon={isLoss ? 'trending-down' : 'trending-up'}
      tone={isLoss ? 'danger' : 'good'}
      unknown={unknownBecause(day, true)}
      value={money(profit)}
      valueTone={isLoss ? 'danger' : undefined}
      caption={
        isWide || share === null
          ? `Goods ${known(costOfGoods, !missingCosts)} · Expenses ${known(expenses, day.sent.expenses)}`
          : `${share}% of revenue`
      }
      warning={missingCosts}
      parts={[
        [profit, 'good'],
        [costOfGoods, 'borderStrong'],
        [expenses, 'muted'],
      ]}
      onPress={() => open.screen('Profit', { date })}
    />
  );
}

export function CashTile({ day, date, isPast }) {
  const { money, time } = useRestaurant();
  const open = useOpen();
  const { cash, registers, cashSalesSince, sent } = day;

  function lastReport() {
    if (registers.length !== 1) return counted(registers.length, 'register');
    const { counted: wasCounted, occurredAt, difference } = registers[0].lastReport;
    return `${wasCounted ? 'Counted' : 'Reported'} at ${time(occurredAt)}${wasCounted && difference ? `, ${cashDifference(difference, money)}` : ''}`;
  }

  return (
    <Tile
      name="cash"
      title={isPast ? 'Cash in register now' : 'Cash in register'}
      icon="cash-outline"
      tone="good"
      unknown={unknownBecause(day, cash !== null, sent.cashMovements ? 'No cash report yet' : undefined)}
      value={money(cash)}
      caption={dotted(lastReport(), cashSalesNote(cashSalesSince, money))}
      onPress={() => open.screen('Cash', { date })}
    />
  );
}
