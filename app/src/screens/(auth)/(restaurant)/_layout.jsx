import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Button, Column } from '../../../components/atoms';
import { Header, Loadable, Page, StateMessage } from '../../../components/molecules';
import { forgetRestaurants } from '../../../sync/cache';
import { ACCOUNT, cached, LATEST_ALERTS, RESTAURANTS, SERVER, warm } from '../../../sync/sources';
import { useLive } from '../../../sync/useLive';
import { useLayout } from '../../../utils/layout';
import { restaurantSource } from '../LinkRestaurant/api';
import { Frame } from '../shell/Frame';
import { RestaurantContext, withFormats } from './context';
import { SCREENS } from './screens';
import { RestaurantFrame } from './shell/RestaurantFrame';
import { TabBar } from './shell/TabBar';

const Tabs = createBottomTabNavigator();

// Long enough for the first screen to have the connection to itself.
const WARM_AFTER_MS = 500;

function useWarmScreens({ id, today }) {
  useEffect(() => {
    let isOpen = true;
    const sources = Object.values(SCREENS).flatMap(({ source }) => source?.({ id, today }) ?? []);
    const timer = setTimeout(async () => {
      for (const source of [...sources, RESTAURANTS, LATEST_ALERTS, ACCOUNT, SERVER])
        if (isOpen) await warm(source);
    }, WARM_AFTER_MS);
    return () => {
      isOpen = false;
      clearTimeout(timer);
    };
  }, [id, today]);
}

// In a browser, this keeps a screen that was left out of the keyboard's way, and its lists where they were.
function HiddenWhenLeft({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <Column fill style={isHidden && { visibility: 'hidden' }}>
      {children}
    </Column>
  );
}

function RestaurantTabs({ details }) {
  const { isPhone } = useLayout();
  const restaurant = useMemo(() => withFormats(details), [details]);
  useWarmScreens(restaurant);
  return (
    <RestaurantContext value={restaurant}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        layout={(props) => <RestaurantFrame {...props} />}
        screenLayout={({ children }) => <HiddenWhenLeft>{children}</HiddenWhenLeft>}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: isPhone ? 'bottom' : 'left' }}
      >
        {Object.entries(SCREENS).map(([name, { component, source, ...options }]) => (
          <Tabs.Screen key={name} name={name} component={component} options={{ title: name, ...options }} />
        ))}
      </Tabs.Navigator>
    </RestaurantContext>
  );
}

// Only what seldom changes, since every screen is redrawn when this does.
const selectDetails = ({ id, name, currency, timeZone, utcOffset, dayStartHour, today, sent }) => ({
  id,
  name,
  currency,
  timeZone,
  utcOffset,
  dayStartHour,
  today,
  sent,
});

export function RestaurantLayout({ route, navigation }) {
  const { restaurantId } = route.params;
  const placeholderData = () => cached(RESTAURANTS)?.items.find(({ id }) => id === restaurantId);
  const query = useLive(restaurantSource(restaurantId), { select: selectDetails, placeholderData });
  const isGone = query.error?.status === 404;
  const leave = () => navigation.popTo('Restaurants');

  useEffect(() => {
    if (!isGone) return;
    const forget = () => forgetRestaurants((id) => id === restaurantId);
    forget();
    return forget;
  }, [isGone, restaurantId]);

  if (query.data && !isGone) return <RestaurantTabs details={query.data} />;
  return (
    <Frame header={<Header title="Restaurant" onBack={leave} />}>
      <Page>
        {isGone ? (
          <StateMessage
            icon="storefront-outline"
            title="Restaurant not found"
            text="It was deleted, or it isn’t linked to this account."
          >
            <Button label="My restaurants" onPress={leave} />
          </StateMessage>
        ) : (
          <Loadable query={query} />
        )}
      </Page>
    </Frame>
  );
}
