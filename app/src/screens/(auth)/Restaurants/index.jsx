import { Button } from '../../../components/atoms';
import { SplitView, StateMessage } from '../../../components/molecules';
import { RESTAURANTS } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useLayout } from '../../../utils/layout';
import { Frame } from '../shell/Frame';
import { AlertsEverywhere } from './AlertsEverywhere';
import { RestaurantCards, RestaurantsHeader } from './parts';

const CARDS_IN_ONE_COLUMN = 4;

export function RestaurantsScreen({ navigation }) {
  const restaurants = useLive(RESTAURANTS).data?.items ?? [];
  const columns = useLayout().isWide && restaurants.length > CARDS_IN_ONE_COLUMN ? 2 : 1;
  const link = () => navigation.navigate('LinkRestaurant');
  const empty = (
    <StateMessage
      icon="storefront-outline"
      title="No restaurants yet"
      text="Link your restaurant’s management system, and its takings, tables and alerts show here as they happen."
    >
      <Button icon="add" label="Link restaurant" onPress={link} />
    </StateMessage>
  );
  return (
    <Frame header={<RestaurantsHeader title="Restaurants" onLink={link} />}>
      <SplitView
        listShare={columns}
        list={<RestaurantCards columns={columns} empty={empty} />}
        detail={restaurants.length > 0 && <AlertsEverywhere restaurants={restaurants} />}
      />
    </Frame>
  );
}
