import { registerName } from '@tillsight/core/figureWording';
import { dotted } from '@tillsight/core/text';
import { useState } from 'react';
import { AppText, Chip } from '../../../../components/atoms';
import { Choices, Facts, ListRow, PagedRows, Panel } from '../../../../components/molecules';
import { useLiveList } from '../../../../sync/useLive';
import { dayLabel } from '../../../../utils/time';
import { useRestaurant } from '../context';
import { movementsSource } from './api';

const KINDS = {
  sale: 'Cash sale',
  refund: 'Refund',
  pay_in: 'Paid in',
  pay_out: 'Paid out',
  tip_out: 'Tips paid out',
  safe_drop: 'Taken to the safe',
  other: 'Other movement',
};
const SPANS = [
  [false, 'Since then'],
  [true, 'All day'],
];

function Movements({ registerId, pastDate, signed }) {
  const restaurant = useRestaurant();
  const [withoutSales, setWithoutSales] = useState(false);
  const [isWholeDay, setIsWholeDay] = useState(false);
  const date = pastDate ?? (isWholeDay ? restaurant.today : undefined);
  return (
    <>
      <Choices options={pastDate ? [] : SPANS} value={isWholeDay} onChange={setIsWholeDay}>
        <Chip
          label="Without sales"
          isActive={withoutSales}
          aria-pressed={withoutSales}
          onPress={() => setWithoutSales(!withoutSales)}
        />
      </Choices>
      <PagedRows
        query={useLiveList(movementsSource(restaurant, { registerId, date, withoutSales }))}
        empty={date ? 'None on this day.' : 'None since the last report.'}
      >
        {({ id, kind, amount, staffName, reason, occurredAt }) => (
          <ListRow
            key={id}
            {...(amount < 0 ? { icon: 'arrow-up', tone: 'warning' } : { icon: 'arrow-down', tone: 'good' })}
            weight="medium"
            title={KINDS[kind]}
            subtitle={dotted(staffName, reason)}
            value={signed(amount)}
            caption={restaurant.time(occurredAt)}
          />
        )}
      </PagedRows>
    </>
  );
}

/** A register's balance, as its last report plus each movement since. For a past day, that day's movements. */
export function Register({ register: { id, amount, movedSince, lastReport }, pastDate }) {
  const { money, time, sent, today } = useRestaurant();
  const signed = (value) => `${value > 0 ? '+' : ''}${money(value)}`;
  const facts = {
    [`${lastReport.counted ? 'Counted' : 'Reported'} at ${time(lastReport.occurredAt)}`]: money(
      lastReport.amount,
    ),
    'Moved since': sent.cashMovements ? signed(movedSince) : null,
    'Balance now': money(amount),
  };
  return (
    <Panel grow title={registerName(id)} caption={pastDate && dayLabel(pastDate, today)} gap="md">
      {!pastDate && <Facts facts={facts} />}
      {sent.cashMovements ? (
        <Movements registerId={id} pastDate={pastDate} signed={signed} />
      ) : (
        <AppText tone="muted">Your till reports balances, but not the movements between them.</AppText>
      )}
    </Panel>
  );
}
