import { counted, dotted } from '@tillsight/core/text';
import { Icon, Pill } from '../../../../components/atoms';
import { ListRow, Panel, StateMessage } from '../../../../components/molecules';
import { dayLabel } from '../../../../utils/time';
import { useOpen, useRestaurant } from '../context';

const KINDS = {
  sales: 'Paid bills',
  openBills: 'Open bills',
  alerts: 'Critical operations',
  cashReports: 'Cash balances',
  cashMovements: 'Cash movements',
  expenses: 'Expenses',
  stock: 'Stock levels',
  tables: 'Tables',
  shifts: 'Shifts',
  closings: 'Closing totals',
  heartbeat: 'A sign of life every minute',
};

export const KindsSent = ({ sent }) => (
  <Panel grow title="What your till sends">
    {Object.entries(KINDS).map(([kind, title]) => (
      <ListRow key={kind} weight="medium" title={title}>
        {sent[kind] ? (
          <Pill tone="good" icon="checkmark" label="Sent" />
        ) : (
          <Pill tone="muted" label="Never sent" />
        )}
      </ListRow>
    ))}
  </Panel>
);

export function Closings({ closings }) {
  const [{ money, today }, open] = [useRestaurant(), useOpen()];
  return (
    <Panel title="Against the till’s closing totals">
      {closings.map(({ date, revenue, tillRevenue, difference, matches }) => (
        <ListRow
          key={date}
          title={dayLabel(date, today)}
          subtitle={matches ? money(revenue) : `Here ${money(revenue)} · at the till ${money(tillRevenue)}`}
          onPress={() => open.screen('Revenue', { date })}
        >
          {matches ? (
            <Pill tone="good" icon="checkmark" label="Matches" />
          ) : (
            <Pill tone="danger" label={`${money(difference.replace('-', ''))} apart`} />
          )}
        </ListRow>
      ))}
      {closings.length === 0 && (
        <StateMessage
          icon="git-compare-outline"
          title="Nothing to compare"
          text="Your till has sent no closing total."
        />
      )}
    </Panel>
  );
}

/** The one place with the till's own terms, since the owner passes these on to whoever looks after it. */
export function Problems({ problems }) {
  const { time } = useRestaurant();
  return (
    <Panel
      title="Messages that didn’t count"
      caption={problems.length > 0 && 'Show these to whoever looks after your till.'}
    >
      {problems.map(({ kind, eventId, eventType, field, message, times, at }) => (
        <ListRow
          key={kind + eventId}
          icon={kind === 'rejected' ? 'close-circle-outline' : 'copy-outline'}
          tone="danger"
          weight="medium"
          title={message}
          subtitle={dotted(
            time(at),
            times > 1 && counted(times, 'time'),
            eventType,
            eventId && `id ${eventId}`,
            field,
          )}
        />
      ))}
      {problems.length === 0 && (
        <ListRow
          leading={<Icon name="checkmark-circle" tone="good" />}
          weight="regular"
          title="None in the last two weeks."
        />
      )}
    </Panel>
  );
}
