import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TopLayer, TopLayerContent } from '../../components/molecules';
import { RestaurantLayout } from './(restaurant)/_layout';
import { AccountScreen } from './Account';
import { LinkRestaurantScreen } from './LinkRestaurant';
import { RestaurantsScreen } from './Restaurants';
import { Background } from './shell/Background';
import { Banners } from './shell/Banners';
import { DroppedChangeDialog } from './shell/DroppedChangeDialog';

const Stack = createNativeStackNavigator();

export const OwnerLayout = ({ pushChannel }) => (
  <TopLayerContent value={<Banners />}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Restaurants" component={RestaurantsScreen} options={{ title: 'Restaurants' }} />
      <Stack.Screen
        name="LinkRestaurant"
        component={LinkRestaurantScreen}
        options={{ title: 'Link restaurant' }}
      />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: 'Account' }} />
      <Stack.Screen
        name="Restaurant"
        component={RestaurantLayout}
        getId={({ params }) => params.restaurantId}
      />
    </Stack.Navigator>
    <Background pushChannel={pushChannel} />
    <TopLayer />
    <DroppedChangeDialog />
  </TopLayerContent>
);
