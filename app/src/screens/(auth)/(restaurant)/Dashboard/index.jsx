import { Button, Skeleton } from '../../../../components/atoms';
import { Columns, Grid, Loadable, Notice, Page } from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { doubtLines } from '../../../../utils/reportWording';
import { useOpen, useParams, useRestaurant } from '../context';
import { dashboardSource } from './api';
import { LatestAlerts } from './LatestAlerts';
import { LowStockTile, OpenBillsTile, StaffTile, TablesTile } from './liveTiles';
import { CashTile, ProfitTile, RevenueTile } from './moneyTiles';

const pair = (first, second) => (
  <Grid minWidth={140}>
    {first}
    {second}
  </Grid>
);

const arrange = (tiles) => (
  <Columns
    left={
      <>
        {tiles.revenue}
        {pair(tiles.profit, tiles.cash)}
      </>
    }
    right={
      <>
        {pair(tiles.bills, tiles.tables)}
        {pair(tiles.staff, tiles.stock)}
        {tiles.alerts}
      </>
    }
  />
);

const small = <Skeleton height={138} />;
const large = <Skeleton grow height={290} />;
const skeleton = arrange({
  revenue: large,
  profit: small,
  cash: small,
  bills: small,
  tables: small,
  staff: small,
  stock: small,
  alerts: large,
});

function Dashboard({ day, date }) {
  const { id, money } = useRestaurant();
  const open = useOpen();
  const props = { day, date, isPast: !day.previous.until };
  return (
    <>
      {day.status === 'waiting' && (
        <Notice
          tone="primary"
          icon="hourglass"
          text="Waiting for first data. The figures start when your till uses its link code."
        >
          <Button
            label="Show link steps"
            onPress={() => open.screen('LinkRestaurant', { restaurantId: id })}
          />
        </Notice>
      )}
      <Notice
        tone="warning"
        text={doubtLines(day.doubts, money).join(' ')}
        onPress={() => open.screen('Connection')}
      />
      {arrange({
        revenue: <RevenueTile {...props} />,
        profit: <ProfitTile {...props} />,
        cash: <CashTile {...props} />,
        bills: <OpenBillsTile {...props} />,
        tables: <TablesTile {...props} />,
        staff: <StaffTile {...props} />,
        stock: <LowStockTile {...props} />,
        alerts: <LatestAlerts alerts={day.latestAlerts} />,
      })}
    </>
  );
}

export function DashboardScreen() {
  const [{ date }] = useParams();
  return (
    <Page>
      <Loadable query={useLive(dashboardSource(useRestaurant(), date))} skeleton={skeleton}>
        {(day) => <Dashboard day={day} date={date} />}
      </Loadable>
    </Page>
  );
}
