import { dotted, searchKey } from '@tillsight/core/text';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Pill } from '../../../../components/atoms';
import {
  Choices,
  DetailPane,
  EndlessList,
  RowCard,
  SearchField,
  SplitView,
  StateMessage,
} from '../../../../components/molecules';
import { useLiveList } from '../../../../sync/useLive';
import { BILL_STATUSES } from '../../../../utils/kinds';
import { useSettled } from '../../../../utils/useSettled';
import { useOpen, useParams, useRestaurant, useShownId } from '../context';
import { billsSource } from './api';
import { BillDetail, mergedNote, statusOf } from './BillDetail';
import { useStyles } from './styles';

function BillRow({ bill, ...props }) {
  const [styles, { money, time }] = [useStyles(), useRestaurant()];
  const { label, tone } = statusOf(bill);
  const number = (
    <View style={styles.number}>
      <AppText
        variant={bill.number?.length > 7 ? 'small' : 'strong'}
        weight="semibold"
        tone="primary"
        align="center"
        lines={3}
      >
        {bill.number ?? '–'}
      </AppText>
    </View>
  );
  return (
    <RowCard
      testID="bill-row"
      leading={number}
      title={bill.tableLabel ?? 'No table'}
      subtitle={dotted(bill.waiterName, time(bill.closedAt ?? bill.openedAt), mergedNote(bill))}
      value={money(bill.total)}
      caption={<Pill label={label} tone={tone} />}
      {...props}
    />
  );
}

function statusChoices(counts) {
  const withCount = (label, count) => (counts ? `${label} ${count}` : label);
  return [
    [undefined, withCount('All', counts && counts.open + counts.paid + counts.deleted)],
    ...Object.entries(BILL_STATUSES).map(([status, { label }]) => [
      status,
      withCount(label, counts?.[status]),
    ]),
  ];
}

export function BillsScreen() {
  const [{ date, status, billId }, setParams] = useParams();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const restaurant = useRestaurant();
  const keeps = (bill) =>
    (!status || bill.status === status) &&
    searchKey(dotted(bill.number, bill.tableLabel, bill.waiterName)).includes(searchKey(search));
  const query = useLiveList({
    ...billsSource(restaurant, { date, status, search }),
    within: { source: billsSource(restaurant, { date }), keeps },
  });
  const listKey = dotted(date, status, search);
  const shownId = useShownId(billId, query.data?.items, listKey);
  const open = useOpen();

  const list = (
    <>
      <SearchField placeholder="Number, table or waiter" value={typed} onChangeText={setTyped} />
      <Choices
        options={statusChoices(query.data?.counts)}
        value={status}
        onChange={(value) => setParams({ status: value, billId: undefined })}
      />
      <EndlessList
        key={listKey}
        query={query}
        renderRow={(bill) => (
          <BillRow bill={bill} isSelected={bill.id === shownId} onPress={() => open.bill(bill.id)} />
        )}
        empty={
          <StateMessage
            icon="receipt-outline"
            title={search || status ? 'No bills match' : 'No bills on this day'}
            text={
              search || status
                ? 'Try another search, status or day.'
                : 'Bills appear as your till sends them.'
            }
          />
        }
      />
    </>
  );
  return (
    <SplitView
      list={list}
      detail={
        shownId && (
          <DetailPane key={shownId}>
            <BillDetail billId={shownId} />
          </DetailPane>
        )
      }
      prompt={{ title: 'Bill detail', text: 'A bill’s dishes, payment and history show here.' }}
      isDetailOpen={Boolean(billId)}
    />
  );
}
