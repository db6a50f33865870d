import { ScrollView, View } from 'react-native';
import { AppText, Badge, Icon, Touchable } from '../../../../components/atoms';
import { useUnreadCount } from '../../../../sync/useLive';
import { useLayout } from '../../../../utils/layout';
import { useRestaurant } from '../context';
import { useStyles } from './styles';

export const isTab = ({ icon, onPhone }, isPhone) => Boolean(isPhone ? onPhone : icon);

/** The side rail, or a phone's bottom tabs. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const [styles, { isPhone }] = [useStyles(), useLayout()];
  const unread = useUnreadCount(useRestaurant().id);
  const current = state.routes[state.index];
  const currentTab = descriptors[current.key].options.under ?? current.name;

  const tabs = state.routes.map(({ key, name }) => {
    const { options } = descriptors[key];
    if (!isTab(options, isPhone)) return null;
    const isCurrent = name === currentTab;
    const count = name === 'Alerts' ? unread : 0;
    const tone = isCurrent ? 'primary' : 'muted';
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isCurrent}
        aria-label={count ? `${name}, ${count} unread` : name}
        style={[styles.tab, isPhone && styles.bottomTab, isCurrent && styles.currentTab]}
        onPress={() => navigation.navigate(name, {})}
      >
        <Icon name={isCurrent ? options.icon : `${options.icon}-outline`} tone={tone} size={24} />
        <AppText
          variant="small"
          weight={isCurrent ? 'bold' : 'medium'}
          tone={tone}
          lines={1}
          allowFontScaling={false}
        >
          {name}
        </AppText>
        <Badge count={count} style={styles.badge} />
      </Touchable>
    );
  });

  return isPhone ? (
    <View role="tablist" style={[styles.bottomTabs, { paddingBottom: insets.bottom + 6 }]}>
      {tabs}
    </View>
  ) : (
    <ScrollView role="tablist" style={styles.rail} contentContainerStyle={styles.railContent}>
      {tabs}
    </ScrollView>
  );
}
