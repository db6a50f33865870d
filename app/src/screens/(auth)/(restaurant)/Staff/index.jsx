import { Chip, Column } from '../../../../components/atoms';
import { Choices, EndlessList, StateMessage } from '../../../../components/molecules';
import { useNow } from '../../../../sync/connection';
import { useLiveList } from '../../../../sync/useLive';
import { NOT_SENT } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { useOpen, useParams, useRestaurant } from '../context';
import { shiftsSource } from './api';
import { ShiftCard } from './ShiftCard';

const TABS = [
  ['open', 'On shift now'],
  ['finished', 'Finished today'],
];

const EMPTY = {
  open: { title: 'Nobody is clocked in', text: 'Staff appear here as they clock in at the till.' },
  finished: { title: 'No finished shifts today', text: 'A shift moves here when its person clocks out.' },
  unsent: { title: NOT_SENT, text: 'Staff show here once your till sends clock-ins and clock-outs.' },
};

export function StaffScreen() {
  const restaurant = useRestaurant();
  const [{ shifts: status = 'open' }, setParams] = useParams();
  const [open, now, { isPhone, gutter, gap }] = [useOpen(), useNow(), useLayout()];
  return (
    <Column fill gap={gap} style={{ padding: gutter, paddingBottom: 0 }}>
      <Choices options={TABS} value={status} onChange={(value) => setParams({ shifts: value })}>
        <Chip icon="eye-outline" label="Loss watch" onPress={() => open.screen('LossWatch')} />
      </Choices>
      <EndlessList
        key={status}
        query={useLiveList(shiftsSource(restaurant, status))}
        columns={isPhone ? 1 : 2}
        gap={gap}
        renderRow={(shift) => <ShiftCard shift={shift} now={now} />}
        empty={<StateMessage icon="people-outline" {...EMPTY[restaurant.sent.shifts ? status : 'unsent']} />}
      />
    </Column>
  );
}
