import { PERIODS } from '@tillsight/core/periods';
import { Chip, Column, Row } from '../../../../components/atoms';
import { Choices, DateStepper, Loadable, Page } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { useLive } from '../../../../sync/useLive';
import { useLayout } from '../../../../utils/layout';
import { capitalised } from '../../../../utils/reportWording';
import { useDialog } from '../../../../utils/useDialog';
import { useParams, useRestaurant } from '../context';
import { AfterFirstData } from './AfterFirstData';
import { ExportDialog } from './ExportDialog';

/** A report for a day, week or month, with the controls that choose and export the period. */
export function PeriodReport({ source, children }) {
  const restaurant = useRestaurant();
  const [{ date, period = 'day' }, setParams] = useParams();
  const [dialog, openExport] = useDialog(ExportDialog, { period, date: date ?? restaurant.today });
  return (
    <Page>
      <AfterFirstData>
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
      </AfterFirstData>
    </Page>
  );
}
