import { counted } from '@tillsight/core/text';
import { AppText, Card, Column, IconTile, Pill, Row } from '../../../../components/atoms';
import { Facts } from '../../../../components/molecules';
import { durationLabel } from '../../../../utils/time';
import { useRestaurant } from '../context';

const STATUSES = {
  on_duty: { label: 'On shift', icon: 'checkmark-circle', tone: 'good' },
  finished: { label: 'Finished', icon: 'moon', tone: 'muted' },
  no_clock_out: { label: 'No clock-out', icon: 'alert-circle', tone: 'warning' },
};

export function ShiftCard({ shift: { staffName, role, status, startAt, endAt, sales, paidBills }, now }) {
  const { money, time } = useRestaurant();
  const facts = {
    [endAt ? 'Shift' : 'Clocked in']: endAt ? `${time(startAt)} – ${time(endAt)}` : time(startAt),
    Worked:
      status === 'no_clock_out'
        ? null
        : durationLabel((endAt ? Date.parse(endAt) : now) - Date.parse(startAt)),
    [paidBills ? `Sales, ${counted(paidBills, 'bill')}` : 'Sales']: paidBills
      ? money(sales)
      : sales && 'No bills',
  };
  return (
    <Card grow testID="shift">
      <Row gap="md" style={{ flexGrow: 1 }}>
        <IconTile size={44}>
          <AppText aria-hidden variant="heading" tone="primary" allowFontScaling={false}>
            {[...staffName][0]?.toUpperCase()}
          </AppText>
        </IconTile>
        <Column fill>
          <AppText variant="heading" lines={2}>
            {staffName}
          </AppText>
          <AppText variant="caption" lines={1}>
            {role ?? 'No role given'}
          </AppText>
        </Column>
        <Pill {...STATUSES[status]} />
      </Row>
      <Facts facts={facts} minWidth="24%" />
    </Card>
  );
}
