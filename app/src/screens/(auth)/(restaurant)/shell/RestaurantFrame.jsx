import { Column } from '../../../../components/atoms';
import { DateStepper, Header, HeaderPill, StatusStrip } from '../../../../components/molecules';
import { useIsOffline } from '../../../../sync/connection';
import { useLive } from '../../../../sync/useLive';
import { useLayout } from '../../../../utils/layout';
import { useDialog } from '../../../../utils/useDialog';
import { restaurantSource } from '../../LinkRestaurant/api';
import { Frame } from '../../shell/Frame';
import { useRestaurant } from '../context';
import { paramsOf } from '../params';
import { Bell, Switcher } from './switching';
import { isTab } from './TabBar';

const PILLS = {
  connected: { label: 'Live', icon: 'ellipse', iconTone: 'good', iconSize: 10 },
  stale: { label: 'Delayed', icon: 'time-outline', iconTone: 'warning' },
  waiting: { label: 'Waiting', icon: 'hourglass-outline', iconTone: 'primary' },
};

const selectLink = ({ status, lastEventAt }) => ({
  status,
  delayedSince: status === 'stale' ? lastEventAt : null,
});

/** What surrounds a restaurant's screens: the header with its date, Live pill and bell, and the status bar. */
export function RestaurantFrame({ state, descriptors, children }) {
  const { id, name, today, time, utcOffset, sent } = useRestaurant();
  const { status, delayedSince } =
    useLive(restaurantSource(id), { select: selectLink, refetchInterval: false }).data ?? {};
  const [{ isPhone, gutter }, isOffline] = [useLayout(), useIsOffline()];
  const route = state.routes[state.index];
  const { options, navigation } = descriptors[route.key];

  const goHome = () => navigation.getParent().popTo('Restaurants');
  const goBack = () => (state.history.length > 1 ? navigation.goBack() : navigation.navigate('Dashboard'));
  const closeDetail =
    isPhone &&
    route.params?.[options.detail] &&
    (() => navigation.setParams({ [options.detail]: undefined }));
  const openConnection = () => navigation.navigate('Connection');
  const [switcher, openSwitcher] = useDialog(Switcher, {
    screen: options.icon && route.name,
    onHome: goHome,
  });
  const stepper = options.isDated && !closeDetail && !(isPhone && options.isRecord) && (
    <DateStepper
      date={paramsOf(route, today).date}
      today={today}
      onChange={(date) => navigation.setParams({ date, billId: undefined })}
    />
  );

  const header = (
    <Header
      title={options.isRecord && !isPhone ? options.under : options.title}
      subtitle={name}
      onBack={isTab(options, isPhone) ? closeDetail : goBack}
      onHome={goHome}
      onSwitch={openSwitcher}
    >
      {!isPhone && stepper}
      {!isPhone && route.name === 'Alerts' && (
        <HeaderPill icon="eye-outline" label="Loss watch" onPress={() => navigation.navigate('LossWatch')} />
      )}
      {!isOffline && status && (
        <HeaderPill
          {...PILLS[status]}
          aria-label={`${PILLS[status].label}. Open Connection`}
          onPress={openConnection}
        />
      )}
      <Bell />
    </Header>
  );
  const strip = delayedSince && (
    <StatusStrip
      icon="time-outline"
      text={`Data delayed since ${time(delayedSince)}`}
      detail={!sent.heartbeat && 'Your till sends nothing between sales, so it may just be quiet.'}
      onPress={openConnection}
    />
  );
  return (
    <Frame header={header} strip={strip} utcOffset={utcOffset} hasBottomTabs={isPhone}>
      {isPhone && stepper && <Column style={{ padding: gutter, paddingBottom: 0 }}>{stepper}</Column>}
      {children}
      {switcher}
    </Frame>
  );
}
