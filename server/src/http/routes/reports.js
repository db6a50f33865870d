import { pipeline } from 'node:stream/promises';
import { LOSS_WATCH_DAYS, PERIODS } from '@tillsight/core/periods';
import { z } from 'zod';
import { DEFAULT_REGISTER } from '../../ledger/cash.js';
import { billPage, listBills, readBill } from '../../reports/bills.js';
import { cashReport, listMovements, movementPage } from '../../reports/cash.js';
import { connectionReport } from '../../reports/connection.js';
import { dashboard } from '../../reports/dashboard.js';
import { asCsv, billPages, dayPages } from '../../reports/exports.js';
import { listLosses, LOSS_MEASURES, lossPage } from '../../reports/losses.js';
import { lossWatch } from '../../reports/lossWatch.js';
import { cursorValue, pageQuery, slicePage } from '../../reports/paging.js';
import { profitReport, revenueReport } from '../../reports/periodReports.js';
import { listProducts, productPage, readProduct } from '../../reports/products.js';
import { listShifts, shiftPage } from '../../reports/shifts.js';
import { listTables } from '../../reports/tables.js';
import { choiceQuery, dateQuery, rangeQuery, searchQuery, textQuery } from '../queries.js';

const date = dateQuery.optional();
const periodQuery = z.object({ period: choiceQuery(PERIODS).default('day'), date });

const report = (path, summary, query, read) => ({
  route: `GET /restaurants/:restaurantId/${path}`,
  summary,
  query,
  handle: (_, request) => read(request.restaurant, { ...request.query, ...request.params }),
});

const csvExport = (name, summary, pagesOf) => ({
  route: `GET /restaurants/:restaurantId/exports/${name}`,
  summary,
  query: rangeQuery(),
  replyType: 'text/csv',
  handle: (_, { restaurant, query, download }) =>
    pipeline(pagesOf(restaurant, query), asCsv, download(`${name}-${query.from}-to-${query.to}.csv`)),
});

export const reportRoutes = [
  report('dashboard', 'A day’s figures, and the restaurant now', z.object({ date }), dashboard),
  report(
    'bills',
    'Bills, newest first',
    z.object({
      status: choiceQuery(['open', 'paid', 'deleted']).optional(),
      date,
      search: searchQuery,
      ...billPage,
    }),
    listBills,
  ),
  report('bills/:billId', 'A bill with its lines, history and alerts', undefined, (restaurant, { billId }) =>
    readBill(restaurant, billId),
  ),
  report(
    'products',
    'Products, low ones first',
    z.object({ search: searchQuery, ...productPage }),
    listProducts,
  ),
  report(
    'products/:productId',
    'A product with its write-off total',
    undefined,
    (restaurant, { productId }) => readProduct(restaurant, productId),
  ),
  report(
    'tables',
    'Tables by area, with their state',
    z.object(pageQuery(cursorValue.count)),
    async (restaurant, query) => slicePage(await listTables(restaurant), query),
  ),
  report(
    'shifts',
    'Open shifts, and those finished today',
    z.object({ status: choiceQuery(['open', 'finished']).optional(), ...shiftPage }),
    listShifts,
  ),
  report('revenue', 'A period’s revenue against the one before', periodQuery, revenueReport),
  report('profit', 'A period’s profit against the one before', periodQuery, profitReport),
  report('cash', 'The registers now, and a day’s counts and cash takings', z.object({ date }), cashReport),
  report(
    'cash-movements',
    'A register’s movements on a date, or else since its last report',
    z.object({
      registerId: textQuery.default(DEFAULT_REGISTER),
      date,
      withoutSales: z.stringbool('Give true or false.').optional(),
      ...movementPage,
    }),
    listMovements,
  ),
  report('connection', 'The health of the link to the till', undefined, connectionReport),
  report(
    'loss-watch',
    'Where money leaks, in all and by staff member',
    z.object({ days: choiceQuery(LOSS_WATCH_DAYS.map(String)).transform(Number).default(30) }),
    lossWatch,
  ),
  report(
    'losses',
    'The entries behind a loss figure',
    rangeQuery({ measure: choiceQuery(LOSS_MEASURES), waiter: textQuery.optional(), ...lossPage }),
    listLosses,
  ),
  csvExport('bills', 'A period’s bills and refunds as CSV', billPages),
  csvExport('days', 'A period’s daily figures as CSV', dayPages),
];
