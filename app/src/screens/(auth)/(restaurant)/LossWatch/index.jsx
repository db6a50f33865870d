import { LOSS_WATCH_DAYS } from '@tillsight/core/periods';
import { AppText, Card, Column, Figure, Pill } from '../../../../components/atoms';
import { Choices, Columns, ListRow, Loadable, Page } from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { LOSS_KINDS, NOT_SENT } from '../../../../utils/kinds';
import { useParams, useRestaurant } from '../context';
import { AfterFirstData } from '../reports/AfterFirstData';
import { lossWatchSource } from './api';
import { LossRow, shareOfRevenue } from './LossRow';
import { Staff } from './Staff';

function Totals({ watch }) {
  const { money, sent } = useRestaurant();
  const { days, total, measures, previous } = watch;
  const share = shareOfRevenue(total, watch);
  const earlier = (amount) =>
    `${money(amount)}${previous.revenue > 0 ? ` (${shareOfRevenue(amount, previous)})` : ''}`;
  const hasEarlier = previous.tradingDays > 0;
  const isKnown = (measure) => measure !== 'cashShortfalls' || (sent.cashReports && sent.cashMovements);
  return (
    <Card style={{ paddingBottom: 8 }}>
      <Column gap="xs">
        <AppText variant="label">Given away or lost in the last {days} days</AppText>
        <Figure size={40} value={money(total)}>
          {share && <Pill label={`${share} of revenue`} />}
        </Figure>
        <AppText variant="caption">
          {hasEarlier ? `against ${earlier(previous.total)} in` : 'No sales in'} the {days} days before
          {hasEarlier &&
            previous.tradingDays < watch.tradingDays / 2 &&
            `, only ${previous.tradingDays} of which had sales`}
        </AppText>
      </Column>
      <Column>
        {Object.entries(LOSS_KINDS).map(([measure, { icon, label }]) =>
          isKnown(measure) ? (
            <LossRow
              key={measure}
              measure={measure}
              total={measures[measure]}
              range={watch}
              before={hasEarlier && earlier(previous.measures[measure].amount)}
            />
          ) : (
            <ListRow
              key={measure}
              icon={icon}
              tone="muted"
              title={label}
              subtitle={NOT_SENT}
              value={money(null)}
            />
          ),
        )}
      </Column>
    </Card>
  );
}

export function LossWatchScreen() {
  const [{ days = 30 }, setParams] = useParams();
  return (
    <Page>
      <AfterFirstData>
        <Choices
          options={LOSS_WATCH_DAYS.map((count) => [count, `${count} days`])}
          value={days}
          onChange={(value) => setParams({ days: value })}
        />
        <Loadable query={useLive(lossWatchSource(useRestaurant(), days))}>
          {(watch) => (
            <Columns needRoom leftShare={1} left={<Totals watch={watch} />} right={<Staff watch={watch} />} />
          )}
        </Loadable>
      </AfterFirstData>
    </Page>
  );
}
