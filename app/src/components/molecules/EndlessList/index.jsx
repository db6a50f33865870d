import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Column } from '../../atoms';
import { Loadable, SkeletonRows } from '../Loadable';

const readMore = (query) => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();

const moreButton = (query) =>
  query.hasNextPage ? <Button kind="plain" label="Show more" onPress={() => readMore(query)} /> : null;

/**
 * A live list that reads more as it nears its end. New rows show at once at the top, and don't move a list that
 * the owner has scrolled. `toRows` may add rows of its own, such as headings with a `rowType`.
 */
export function EndlessList({ query, toRows = (items) => items, renderRow, columns = 1, gap = 10, empty }) {
  const [isAtTop, setIsAtTop] = useState(true);
  const cell = { flexGrow: 1, paddingHorizontal: gap / 2, paddingBottom: gap };

  const list = (rows) => (
    <Column fill style={{ marginHorizontal: -gap / 2 }}>
      <FlashList
        testID="list"
        data={rows}
        numColumns={columns}
        renderItem={({ item }) => <View style={cell}>{renderRow(item)}</View>}
        keyExtractor={({ id }) => id}
        getItemType={({ rowType = 'record' }) => rowType}
        ListFooterComponent={moreButton(query)}
        onEndReached={() => readMore(query)}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        tabIndex={0}
      />
    </Column>
  );
  return (
    <Loadable query={query} skeleton={<SkeletonRows />}>
      {({ items }) => {
        const rows = toRows(items);
        return rows.length > 0 ? list(rows) : empty;
      }}
    </Loadable>
  );
}

/** A list inside something else that scrolls. `children` draws a row, and a button reads more. */
export const PagedRows = ({ query, empty, children }) => (
  <Loadable query={query} skeleton={<SkeletonRows count={2} />}>
    {({ items }) => (
      <Column>
        {items.length > 0 ? items.map(children) : <AppText tone="muted">{empty}</AppText>}
        {moreButton(query)}
      </Column>
    )}
  </Loadable>
);
