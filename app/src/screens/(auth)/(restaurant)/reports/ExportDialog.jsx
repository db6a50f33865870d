import { periodAround } from '@tillsight/core/periods';
import { searchKey } from '@tillsight/core/text';
import { AppText, Column } from '../../../../components/atoms';
import { Dialog, ListRow, Notice } from '../../../../components/molecules';
import { call } from '../../../../sync/client';
import { restaurantPath } from '../../../../sync/sources';
import { saveCsv } from '../../../../utils/saveFile';
import { periodLabel } from '../../../../utils/time';
import { useAction } from '../../../../utils/useAction';
import { useRestaurant } from '../context';

export function ExportDialog({ period, date, onClose }) {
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
