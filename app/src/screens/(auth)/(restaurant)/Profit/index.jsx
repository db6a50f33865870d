import { missingCostsNote } from '@tillsight/core/figureWording';
import { percentOf } from '@tillsight/core/money';
import { counted } from '@tillsight/core/text';
import { Card } from '../../../../components/atoms';
import { Columns, ListRow, Notice, Panel } from '../../../../components/molecules';
import { NOT_SENT } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { useOpen, useRestaurant } from '../context';
import { LossRow } from '../LossWatch/LossRow';
import { DayChart, Headline } from '../reports/parts';
import { PeriodReport } from '../reports/PeriodReport';
import { profitSource } from './api';
import { Waterfall } from './Waterfall';

function Overview({ report }) {
  const share = percentOf(report.profit, report.revenue);
  const missing = missingCostsNote(report);
  return (
    <Card grow gap="lg">
      <Headline
        name="profit"
        title="Profit"
        report={report}
        details={share !== null && `${share}% of revenue`}
      />
      <Notice
        tone="warning"
        text={missing && `${missing}. They count as costing nothing, so the true profit is lower.`}
      />
      <Waterfall report={report} />
      {report.days && <DayChart report={report} name="profit" />}
    </Card>
  );
}

function Expenses({ report }) {
  const { money, sent } = useRestaurant();
  return (
    <Panel grow title="Expenses">
      {report.expenseCategories.map(({ name, amount, count }) => (
        <ListRow
          key={name}
          weight="medium"
          title={name ?? 'No category'}
          subtitle={counted(count, 'entry', 'entries')}
          value={money(amount)}
        />
      ))}
      {!sent.expenses && (
        <ListRow weight="medium" title="Wages, rent and the like" subtitle={NOT_SENT} value={money(null)} />
      )}
      <ListRow weight="medium" title="Tax" subtitle="Contained in the revenue" value={money(report.tax)} />
      <ListRow weight="bold" title="All expenses" value={money(report.expenses)} />
    </Panel>
  );
}

function BesideProfit({ report }) {
  const open = useOpen();
  return (
    <Panel grow title="Beside the profit" caption="These are not taken off again.">
      {['discounts', 'deletions', 'writeOffs'].map((measure) => (
        <LossRow key={measure} measure={measure} total={report[measure]} range={report} />
      ))}
      <ListRow
        icon="eye-outline"
        title="Loss watch"
        subtitle="Where money leaks, and on whose bills"
        onPress={() => open.screen('LossWatch')}
      />
    </Panel>
  );
}

function Profit({ report }) {
  const { isWide } = useLayout();
  const expenses = <Expenses report={report} />;
  return (
    <Columns
      lead={<Overview report={report} />}
      left={!isWide && expenses}
      right={
        <>
          {isWide && expenses}
          <BesideProfit report={report} />
        </>
      }
    />
  );
}

export const ProfitScreen = () => (
  <PeriodReport source={profitSource}>{(report) => <Profit report={report} />}</PeriodReport>
);
