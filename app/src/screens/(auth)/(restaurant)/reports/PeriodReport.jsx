import { PERIODS, periodAround } from '@tillsight/core/periods';
import { searchKey } from '@tillsight/core/text';
import { AppText, Chip, Column, Row } from '../../../../components/atoms';
import {
  Choices,
  DateStepper,
  Dialog,
  ListRow,
  Loadable,
  Notice,
  Page,
} from '../../../../components/molecules';
import { call } from '../../../../sync/client';
import { useIsOffline } from '../../../../sync/connection';
import { restaurantPath } from '../../../../sync/sources';
import { useLive } from '../../../../sync/useLive';
import { useLayout } from '../../../../utils/layout';
import { capitalised } from '../../../../utils/reportWording';
import { saveCsv } from '../../../../utils/saveFile';
import { periodLabel } from '../../../../utils/time';
import { useAction } from '../../../../utils/useAction';
import { useDialog } from '../../../../utils/useDialog';
import { useParams, useRestaurant } from '../context';

function ExportDialog({ period, date, onClose }) {
  const { id, name, today } = useRestaurant();
  const { run, isBusy, error } = useAction(async (kind) => {
    const params = periodAround(period, date);
    const bytes = await call(`GET ${restaurantPath(id, 'exports', kind)}`, undefined, {
      params,
      responseType: 'arraybuffer',
      timeout: 120_000,
    });
    const words = [...(searchKey(name).match(/[a-z0-9]+/g) ?? []), kind, params.from, 'to', params.to];
    await saveCsv(`${words.join('-')}.csv`, bytes);
    onClose();
  });
  return (
    <Dialog title="Export as CSV" onClose={onClose}>
      <AppText tone="muted">
        {periodLabel(period, date, today)}, for a spreadsheet or your accountant.
      </AppText>
      <Column>
        <ListRow
          icon="receipt-outline"
          title="Bills"
          subtitle="One row for each bill and refund"
          disabled={isBusy}
          onPress={() => run('bills')}
        />
        <ListRow
          icon="calendar-outline"
          title="Daily figures"
          subtitle="Revenue, costs and profit for each day"
          disabled={isBusy}
          onPress={() => run('days')}
        />
      </Column>
      <Notice text={error} />
    </Dialog>
  );
}

/** A report for a day, week or month, with the controls that choose and export the period. */
export function PeriodReport({ source, children }) {
  const restaurant = useRestaurant();
  const [{ date, period = 'day' }, setParams] = useParams();
  const [dialog, openExport] = useDialog(ExportDialog, { period, date: date ?? restaurant.today });
  return (
    <Page>
      <Row wrap gap="sm" justify="space-between">
        <Choices
          options={PERIODS.map((name) => [name, capitalised(name)])}
          value={period}
          onChange={(value) => setParams({ period: value })}
        >
          <Chip icon="download-outline" label="Export" disabled={useIsOffline()} onPress={openExport} />
        </Choices>
        <Column style={useLayout().isPhone && { width: '100%' }}>
          <DateStepper
            period={period}
            date={date}
            today={restaurant.today}
            onChange={(value) => setParams({ date: value })}
          />
        </Column>
      </Row>
      <Loadable query={useLive(source(restaurant, period, date))}>{children}</Loadable>
      {dialog}
    </Page>
  );
}
