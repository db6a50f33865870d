import { Skeleton } from '../../../../components/atoms';
import { Loadable, Notice, Page } from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { doubtLines } from '../../../../utils/reportWording';
import { useOpen, useParams, useRestaurant } from '../context';
import { LinkStepsButton } from '../reports/AfterFirstData';
import { dashboardSource } from './api';
import { Board } from './Board';
import { LatestAlerts } from './LatestAlerts';
import { LowStockTile, OpenBillsTile, StaffTile, TablesTile } from './liveTiles';
import { CashTile, ProfitTile, RevenueTile } from './moneyTiles';

const pair = [0, 1].map((key) => <Skeleton key={key} height={138} />);
const large = <Skeleton grow height={290} />;
const skeleton = <Board revenue={large} money={pair} floor={pair} house={pair} alerts={large} />;

function Dashboard({ day, date }) {
  const { money } = useRestaurant();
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
          <LinkStepsButton />
        </Notice>
      )}
      <Notice
        tone="warning"
        text={doubtLines(day.doubts, money).join(' ')}
        onPress={() => open.screen('Connection')}
      />
      <Board
        longestAmount={Math.max(
          ...[day.profit, day.cash, day.openBills.value].map((amount) => money(amount).length),
        )}
        revenue={<RevenueTile {...props} />}
        money={[<ProfitTile key="profit" {...props} />, <CashTile key="cash" {...props} />]}
        floor={[<OpenBillsTile key="bills" {...props} />, <TablesTile key="tables" {...props} />]}
        house={[<StaffTile key="staff" {...props} />, <LowStockTile key="stock" {...props} />]}
        alerts={<LatestAlerts alerts={day.latestAlerts} />}
      />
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
