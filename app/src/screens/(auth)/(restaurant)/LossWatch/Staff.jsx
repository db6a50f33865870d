import { counted, dotted } from '@tillsight/core/text';
import { Fragment } from 'react';
import { Column, Icon, Pill } from '../../../../components/atoms';
import { ListRow, Panel, StateMessage } from '../../../../components/molecules';
import { LOSS_KINDS } from '../../../../utils/kinds';
import { rateLine } from '../../../../utils/reportWording';
import { useParams } from '../context';
import { EntriesRow } from './LossRow';

const percent = (count, bills) => (bills ? `${((100 * count) / bills).toFixed(1)}%` : '–');

const CAPTION =
  'Cases count for the bill’s waiter, whoever signed them. “Worth a look” means chance is an unlikely explanation; there may be a good one.';

/** Each waiter beside the rest of the team. One is unfolded at a time. */
export function Staff({ watch }) {
  const [{ person = watch.staff[0]?.name }, setParams] = useParams();
  return (
    <Panel grow title="By waiter" caption={CAPTION}>
      {watch.staff.map(({ name, bills, rates, worthALook }) => (
        <Fragment key={name}>
          <ListRow
            title={name}
            subtitle={dotted(
              counted(bills, 'bill'),
              ...rates.map(({ measure, count }) => count > 0 && counted(count, LOSS_KINDS[measure].noun)),
            )}
            hasChevron={false}
            onPress={() => setParams({ person: name === person ? '' : name })}
          >
            {worthALook && <Pill tone="warning" icon="eye" label="Worth a look" />}
            <Icon name={name === person ? 'chevron-up' : 'chevron-down'} size={16} />
          </ListRow>
          {name === person && (
            <Column style={{ paddingLeft: 12 }}>
              {rates.map((rate) => (
                <EntriesRow
                  key={rate.measure}
                  measure={rate.measure}
                  range={watch}
                  waiter={name}
                  weight="medium"
                  subtitle={rateLine(rate).replace('; ', ';\n')}
                  value={percent(rate.count, rate.bills)}
                  valueTone={rate.worthALook ? 'warning' : undefined}
                  caption={`team ${percent(rate.restCount, rate.restBills)}`}
                />
              ))}
            </Column>
          )}
        </Fragment>
      ))}
      {watch.staff.length === 0 && (
        <StateMessage
          icon="people-outline"
          title="No waiters to compare"
          text="This needs bills that name their waiter."
        />
      )}
    </Panel>
  );
}
