import { Button, Column } from '../../../components/atoms';
import { StateMessage } from '../../../components/molecules';
import { useLayout } from '../../../utils/layout';
import { Frame } from '../shell/Frame';
import { RestaurantCards, RestaurantsHeader } from './parts';

export function RestaurantsScreen({ navigation }) {
  const { isPhone, isWide, gutter } = useLayout();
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
      <Column fill style={{ padding: gutter, paddingBottom: 0 }}>
        <RestaurantCards columns={1 + !isPhone + isWide} empty={empty} />
      </Column>
    </Frame>
  );
}
