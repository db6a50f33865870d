import { useNavigation } from '@react-navigation/native';
import { formatMoney, sum } from '@tillsight/core/money';
import { counted } from '@tillsight/core/text';
import { Column } from '../../../components/atoms';
import { EndlessList, Header, HeaderButton, HeaderPill } from '../../../components/molecules';
import { RESTAURANTS } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useLayout } from '../../../utils/layout';
import { NewPasswordOffer } from '../Account/password';
import { RestaurantCard } from './RestaurantCard';

// Each currency is added up by itself.
function takingsLine(restaurants, isPhone) {
  const trading = restaurants.filter(({ status }) => status !== 'waiting');
  if (trading.length === 0) return undefined;
  const totalIn = (code) =>
    formatMoney(
      sum(restaurants.filter(({ currency }) => currency === code).map(({ revenueToday }) => revenueToday)),
      code,
    );
  const currencies = [...new Set(trading.map(({ currency }) => currency))];
  if (currencies.length > (isPhone ? 1 : 2))
    return `${restaurants.length} restaurants in ${currencies.length} currencies`;
  return `${currencies.map(totalIn).join(' and ')} today${restaurants.length > 1 && !isPhone ? ` across ${counted(restaurants.length, 'restaurant')}` : ''}`;
}

export function RestaurantsHeader({ onLink, ...header }) {
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const Link = isPhone ? HeaderButton : HeaderPill;
  const restaurants = useLive(RESTAURANTS).data?.items ?? [];
  return (
    <Header subtitle={takingsLine(restaurants, isPhone)} {...header}>
      {onLink && restaurants.length > 0 && <Link icon="add" label="Link restaurant" onPress={onLink} />}
      <HeaderButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />
    </Header>
  );
}

export function RestaurantCards({ columns, empty }) {
  const { gap } = useLayout();
  return (
    <Column fill gap={gap}>
      <NewPasswordOffer />
      <EndlessList
        query={useLive(RESTAURANTS)}
        columns={columns}
        gap={gap}
        renderRow={(restaurant) => <RestaurantCard restaurant={restaurant} />}
        empty={empty}
      />
    </Column>
  );
}
