// Where an alert leads: its bill or product, and the waiter's record.
import { dotted } from '@tillsight/core/text';
import { ListRow } from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { ALERT_KINDS } from '../../../../utils/kinds';
import { rateLine } from '../../../../utils/reportWording';
import { useOpen, useRestaurant } from '../context';
import { lossWatchSource } from '../LossWatch/api';

export function RecordLink({ alert: { type, refId, productName, billNumber, bill, tableLabel } }) {
  const [open, { money }] = [useOpen(), useRestaurant()];
  if (type === 'write_off')
    return (
      <ListRow
        icon="cube-outline"
        title={`Open ${productName ?? 'the product'} in Stock`}
        onPress={() => open.product(refId)}
      />
    );
  if (bill === null)
    return (
      <ListRow
        icon="receipt-outline"
        tone="muted"
        title="Bill not received yet"
        subtitle="The link appears when your till sends it."
      />
    );
  const subtitle = dotted(tableLabel, bill && money(bill.total));
  return (
    <ListRow
      icon="receipt-outline"
      title={`Open bill ${billNumber ?? ''}`.trim()}
      subtitle={subtitle}
      onPress={() => open.bill(refId, bill?.date)}
    />
  );
}

export function WaiterLink({ alert }) {
  const [open, restaurant] = [useOpen(), useRestaurant()];
  const watch = useLive(lossWatchSource(restaurant)).data;
  const person = watch?.staff.find(({ name }) => name.toLowerCase() === alert.bill.waiterName.toLowerCase());
  if (!person) return null;
  const rate = person.rates.find(({ measure }) => measure === ALERT_KINDS[alert.type].measure);
  const whose = person.name === alert.staffName ? person.name : `${person.name} (the bill’s waiter)`;
  return (
    <ListRow
      icon="person-outline"
      title={`${whose}, last ${watch.days} days`}
      subtitle={rateLine(rate)}
      onPress={() => open.screen('LossWatch', { person: person.name })}
    />
  );
}
