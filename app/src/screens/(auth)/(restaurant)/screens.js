import { AlertsScreen } from './Alerts';
import { alertsSource } from './Alerts/api';
import { BillsScreen } from './Bills';
import { billsSource } from './Bills/api';
import { CashScreen } from './Cash';
import { cashSource } from './Cash/api';
import { ConnectionScreen } from './Connection';
import { connectionSource } from './Connection/api';
import { DashboardScreen } from './Dashboard';
import { dashboardSource } from './Dashboard/api';
import { LossWatchScreen } from './LossWatch';
import { lossWatchSource } from './LossWatch/api';
import { ProfitScreen } from './Profit';
import { profitSource } from './Profit/api';
import { RevenueScreen } from './Revenue';
import { revenueSource } from './Revenue/api';
import { SettingsScreen } from './Settings';
import { settingsSource } from './Settings/api';
import { StaffScreen } from './Staff';
import { shiftsSource } from './Staff/api';
import { StockScreen } from './Stock';
import { productsSource } from './Stock/api';
import { TablesScreen } from './Tables';
import { tablesSource } from './Tables/api';

/**
 * A restaurant's screens. One with an `icon` is on the rail, and with `onPhone` in a phone's tabs too. Any other
 * is `under` one of those. One that `isRecord` is a list's detail, on a phone or reached from elsewhere.
 * `source` is read ahead, for offline use. `isDated` adds the date stepper. `detail` is the param of an open record.
 */
export const SCREENS = {
  Dashboard: {
    component: DashboardScreen,
    source: dashboardSource,
    icon: 'speedometer',
    onPhone: true,
    isDated: true,
  },
  Bills: {
    component: BillsScreen,
    source: billsSource,
    icon: 'receipt',
    onPhone: true,
    isDated: true,
    detail: 'billId',
  },
  Tables: { component: TablesScreen, source: tablesSource, icon: 'grid', onPhone: true },
  Staff: { component: StaffScreen, source: shiftsSource, icon: 'people' },
  Stock: { component: StockScreen, source: productsSource, icon: 'cube', detail: 'productId' },
  Alerts: {
    component: AlertsScreen,
    source: alertsSource,
    icon: 'notifications',
    onPhone: true,
    detail: 'alertId',
  },
  Settings: { component: SettingsScreen, source: settingsSource, icon: 'settings', onPhone: true },
  Revenue: { component: RevenueScreen, source: revenueSource, under: 'Dashboard' },
  Profit: { component: ProfitScreen, source: profitSource, under: 'Dashboard' },
  Cash: { component: CashScreen, source: cashSource, under: 'Dashboard', isDated: true },
  LossWatch: { component: LossWatchScreen, source: lossWatchSource, under: 'Alerts', title: 'Loss watch' },
  Connection: { component: ConnectionScreen, source: connectionSource, under: 'Settings' },
  Bill: { component: BillsScreen, under: 'Bills', isRecord: true, isDated: true },
  Product: { component: StockScreen, under: 'Stock', isRecord: true },
  Alert: { component: AlertsScreen, under: 'Alerts', isRecord: true },
};
