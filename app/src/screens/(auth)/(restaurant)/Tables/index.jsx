import { dotted } from '@tillsight/core/text';
import { useState } from 'react';
import { AppText, Column, Row } from '../../../../components/atoms';
import { Choices, EndlessList, OptionDialog, StateMessage } from '../../../../components/molecules';
import { useNow } from '../../../../sync/connection';
import { useLive } from '../../../../sync/useLive';
import { billName, NOT_SENT } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';
import { capitalised } from '../../../../utils/reportWording';
import { useMeasured } from '../../../../utils/useMeasured';
import { useOpen, useParams, useRestaurant } from '../context';
import { knowsTables, tablesSource } from './api';
import { TableShape } from './TableShape';

const TABLE_WIDTH = 166;
const WIDTH_PER_CHARACTER = 10;

/** Area headings, each followed by rows of up to `columns` tables. */
function floorRows(tables, columns) {
  const rows = [];
  tables.forEach((table, index) => {
    const isNewArea = index === 0 || table.area !== tables[index - 1].area;
    if (isNewArea && table.area) rows.push({ id: `row ${rows.length}`, rowType: 'area', area: table.area });
    if (isNewArea || rows.at(-1).tables.length === columns)
      rows.push({ id: `row ${rows.length}`, tables: [] });
    rows.at(-1).tables.push(table);
  });
  return rows;
}

export function TablesScreen() {
  const restaurant = useRestaurant();
  const [{ state }, setParams] = useParams();
  const [open, now, { gutter, gap, fontScale }] = [useOpen(), useNow(), useLayout()];
  const [{ width }, onLayout] = useMeasured();
  const [crowded, setCrowded] = useState(null);
  const query = useLive(tablesSource(restaurant));

  const listed = query.data?.items ?? [];
  const tables = knowsTables(restaurant.sent, listed.length) ? listed : [];
  const thatAre = (wanted) => tables.filter((table) => !wanted || table.state === wanted);
  const longestTotal = Math.max(...tables.map(({ openTotal }) => restaurant.money(openTotal).length));
  const tableWidth = Math.max(TABLE_WIDTH, longestTotal * WIDTH_PER_CHARACTER) * fontScale;
  const columns = Math.max(1, Math.floor((width - 2 * gutter + gap) / tableWidth));
  const opener = (table) => {
    const [first, second] = table.openBills;
    return first && (() => (second ? setCrowded(table) : open.bill(first.id)));
  };

  const renderRow = (row) =>
    row.area ? (
      <AppText isHeading variant="heading">
        {row.area}
      </AppText>
    ) : (
      <Row gap={gap} align="stretch" style={{ paddingBottom: 8 }}>
        {Array.from({ length: columns }, (_, column) => row.tables[column]).map((table, column) => (
          <Column fill key={column}>
            {table && <TableShape table={table} now={now} onPress={opener(table)} />}
          </Column>
        ))}
      </Row>
    );
  const empty = tables.length
    ? { title: `No table is ${state}`, text: 'Choose All to see the whole floor.' }
    : { title: NOT_SENT, text: 'Tables show here once your till sends its tables or its open bills.' };

  return (
    <Column fill gap={gap} style={{ padding: gutter, paddingBottom: 0 }} onLayout={onLayout}>
      {tables.length > 0 && (
        <Choices
          options={[undefined, 'occupied', 'reserved', 'free'].map((name) => [
            name,
            `${capitalised(name ?? 'all')} ${thatAre(name).length}`,
          ])}
          value={state}
          onChange={(value) => setParams({ state: value })}
        />
      )}
      {width > 0 && (
        <EndlessList
          query={query}
          toRows={() => floorRows(thatAre(state), columns)}
          renderRow={renderRow}
          empty={<StateMessage icon="grid-outline" {...empty} />}
        />
      )}
      {crowded && (
        <OptionDialog
          title={`Bills at ${crowded.name}`}
          options={crowded.openBills.map(({ id, number, total, waiterName, openedAt }) => ({
            value: id,
            icon: 'receipt-outline',
            label: dotted(billName(number), restaurant.money(total)),
            detail: dotted(waiterName, restaurant.time(openedAt)),
          }))}
          onChange={open.bill}
          onClose={() => setCrowded(null)}
        />
      )}
    </Column>
  );
}
