import { counted, searchKey } from '@tillsight/core/text';
import { useState } from 'react';
import { AppText, Pill } from '../../../../components/atoms';
import {
  DetailPane,
  EndlessList,
  RowCard,
  SearchField,
  SplitView,
  StateMessage,
} from '../../../../components/molecules';
import { useLiveList } from '../../../../sync/useLive';
import { NOT_SENT } from '../../../../utils/kinds';
import { useTheme } from '../../../../utils/theme';
import { useSettled } from '../../../../utils/useSettled';
import { useOpen, useParams, useRestaurant, useShownId } from '../context';
import { productsSource } from './api';
import { levelOf, withUnit } from './level';
import { ProductDetail } from './ProductDetail';

function ProductRow({ product, ...props }) {
  const { name, quantity, unit, minLevel, low } = product;
  const level = levelOf(product);
  const theme = useTheme();
  const highlight = {
    backgroundColor: theme[`${level.tone}Fill`],
    ...(props.isSelected
      ? { boxShadow: `inset 0 0 0 1px ${theme.primary}` }
      : { borderColor: theme[level.tone] }),
  };
  return (
    <RowCard
      testID="product-row"
      icon={low ? 'alert-circle-outline' : 'cube-outline'}
      tone={low ? level.tone : 'primary'}
      title={name}
      subtitle={minLevel === null ? 'No minimum set' : `Minimum ${withUnit(minLevel, unit)}`}
      value={withUnit(quantity, unit)}
      caption={<Pill {...level} />}
      style={low && highlight}
      {...props}
    />
  );
}

const NO_MATCH = { title: 'No products match', text: 'Try a shorter part of the name.' };
const NO_STOCK = { title: NOT_SENT, text: 'Products show here once your till sends its stock levels.' };

export function StockScreen() {
  const [{ productId }] = useParams();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const restaurant = useRestaurant();
  const query = useLiveList({
    ...productsSource(restaurant, search),
    within: {
      source: productsSource(restaurant),
      keeps: ({ name }) => searchKey(name).includes(searchKey(search)),
    },
  });
  const shownId = useShownId(productId, query.data?.items, search);
  const open = useOpen();

  const list = (
    <>
      <SearchField placeholder="Product name" value={typed} onChangeText={setTyped} />
      {!search && query.data?.lowCount > 0 && (
        <AppText variant="label">{counted(query.data.lowCount, 'product')} below minimum</AppText>
      )}
      <EndlessList
        key={search}
        query={query}
        renderRow={(product) => (
          <ProductRow
            product={product}
            isSelected={product.id === shownId}
            onPress={() => open.product(product.id)}
          />
        )}
        empty={<StateMessage icon="cube-outline" tone="warning" {...(search ? NO_MATCH : NO_STOCK)} />}
      />
    </>
  );
  return (
    <SplitView
      list={list}
      detail={
        shownId && (
          <DetailPane key={shownId}>
            <ProductDetail productId={shownId} listed={query.data?.items.find(({ id }) => id === shownId)} />
          </DetailPane>
        )
      }
      prompt={{ title: 'Product detail', text: 'A product’s level and write-offs show here.' }}
      isDetailOpen={Boolean(productId)}
    />
  );
}
