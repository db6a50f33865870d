import { counted, dotted } from '@tillsight/core/text';
import { AppText, Column, Figure, Pill, Row, SegmentBar } from '../../../../components/atoms';
import { Facts, Loadable, PagedRows, SkeletonRows } from '../../../../components/molecules';
import { useLive, useLiveList } from '../../../../sync/useLive';
import { AlertRow } from '../Alerts/AlertRow';
import { alertsSource } from '../Alerts/api';
import { useRestaurant } from '../context';
import { productSource } from './api';
import { levelOf, levelParts, withUnit } from './level';

function WriteOffs({ product: { id, unit, writeOffs } }) {
  const restaurant = useRestaurant();
  const { count, qty, amount, unpriced } = writeOffs;
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column fill>
          <AppText isHeading variant="heading">
            Write-off history
          </AppText>
          {count > 0 && (
            <AppText variant="caption">
              {dotted(
                counted(count, 'write-off'),
                `${withUnit(qty, unit)} in all`,
                unpriced > 0 && `${unpriced} with no known cost`,
              )}
            </AppText>
          )}
        </Column>
        {count > unpriced && (
          <AppText numeric variant="heading">
            {restaurant.money(amount)}
          </AppText>
        )}
      </Row>
      <PagedRows
        query={useLiveList(alertsSource(restaurant, { productId: id }))}
        empty="None of this has been written off."
      >
        {(alert) => <AlertRow key={alert.id} alert={alert} />}
      </PagedRows>
    </Column>
  );
}

/** `listed` is the product as its list has it, which shows at once and also offline. */
export function ProductDetail({ productId, listed }) {
  const restaurant = useRestaurant();
  const { money, time } = restaurant;
  const query = useLive(productSource(restaurant, productId));
  return (
    <Loadable query={listed && !query.data ? { data: listed } : query} skeleton={<SkeletonRows count={3} />}>
      {(product) => (
        <>
          <Row gap="md">
            <AppText fill isHeading variant="title">
              {product.name}
            </AppText>
            <Pill {...levelOf(product)} />
          </Row>
          <Figure size={40} value={withUnit(product.quantity, product.unit)} />
          {product.minLevel > 0 && product.quantity !== null && (
            <Column gap={2}>
              <SegmentBar height={12} parts={levelParts(product)} />
              <AppText aria-hidden variant="small" align="center">
                {'▲\nMinimum'}
              </AppText>
            </Column>
          )}
          <Facts
            facts={{
              'Minimum level': withUnit(product.minLevel, product.unit),
              'Cost price': money(product.costPrice),
              'Last reported': product.reportedAt && time(product.reportedAt),
            }}
          />
          <Loadable query={query} skeleton={<SkeletonRows count={2} />}>
            {() => <WriteOffs product={product} />}
          </Loadable>
        </>
      )}
    </Loadable>
  );
}
