import { amountText, negated, sum } from '@tillsight/core/money';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { AppText, Column } from '../../../../components/atoms';
import { AmountRow } from '../../../../components/molecules';
import { useTheme } from '../../../../utils/theme';
import { useRestaurant } from '../context';

const bar = { flexGrow: 1, minHeight: 20, maxHeight: 48, borderRadius: 8 };

/** From revenue to profit. Each bar starts where the one above it ends. */
export function Waterfall({ report }) {
  const [theme, { money }] = [useTheme(), useRestaurant()];
  const changes = [
    ['Revenue', report.revenue, 'primary'],
    ['Cost of goods', negated(report.costOfGoods), 'borderStrong'],
    ['Tax', negated(report.tax), 'sky'],
    ['Other expenses', amountText(sum([report.tax, negated(report.expenses)])), 'muted'],
  ];
  const levelBefore = (index) =>
    changes.slice(0, index).reduce((level, [, amount]) => level + Number(amount), 0);
  const steps = [
    ...changes.map(([label, amount, tone], index) => ({
      label,
      amount,
      tone,
      ends: [levelBefore(index), levelBefore(index + 1)],
    })),
    {
      amount: report.profit,
      ends: [0, Number(report.profit)],
      ...(report.profit < 0 ? { label: 'Loss', tone: 'danger' } : { label: 'Profit', tone: 'good' }),
    },
  ];
  const levels = steps.flatMap(({ ends }) => ends);
  const percent = scaleLinear([Math.min(...levels), Math.max(...levels, 0.01)], [0, 100]);

  return steps.map(({ label, amount, tone, ends }) => {
    const [start, end] = [percent(Math.min(...ends)), percent(Math.max(...ends))];
    return (
      <Column key={label} gap="xs" style={!report.days && { flexGrow: 1 }}>
        <AmountRow value={money(amount)}>
          <AppText weight="medium">{label}</AppText>
        </AmountRow>
        <View style={[bar, { backgroundColor: theme.page }]}>
          <View
            style={[bar, { marginLeft: `${start}%`, width: `${end - start}%`, backgroundColor: theme[tone] }]}
          />
        </View>
      </Column>
    );
  });
}
