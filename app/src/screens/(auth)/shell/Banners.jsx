import { formatMoney } from '@tillsight/core/money';
import { counted, dotted } from '@tillsight/core/text';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card, Column, IconButton, IconTile, Pill, Row, Touchable } from '../../../components/atoms';
import { targetOf } from '../../../notifications/announcer';
import { dismissBanner, useBanners } from '../../../notifications/banners';
import { useInbox, useLiveAnywhere } from '../../../sync/useLive';
import { ALERT_KINDS, billName } from '../../../utils/kinds';
import { useSettled } from '../../../utils/useSettled';
import { alertSource } from '../(restaurant)/Alerts/api';
import { openAlert } from '../navigation';
import { DecisionButtons } from './DecisionButtons';
import { useStyles } from './styles';

const SHOWN_MS = 8000;
const HELD_AFTER_MOVING_MS = 700;

function useDismissal(id, isDue) {
  useEffect(() => {
    const timer = isDue && setTimeout(() => dismissBanner(id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, isDue]);
}

// It follows the live alert, since the answer may be given on another device.
function AwaitedAnswer({ notice, place }) {
  const alert = useLiveAnywhere(alertSource(notice.restaurantId, notice.id)).data ?? notice;
  const currency = useInbox()?.find(({ id }) => id === notice.restaurantId)?.currency;
  // A tap that was meant for whatever stood here before must not answer this.
  const hasJustMoved = useSettled(place, HELD_AFTER_MOVING_MS, null) !== place;
  useDismissal(notice.id, alert.decision !== 'pending');
  return (
    <>
      {Boolean(alert.bill && currency) && (
        <AppText>
          {dotted(
            `${billName(alert.bill.number)} stands at ${formatMoney(alert.bill.total, currency)}`,
            alert.reason,
          )}
        </AppText>
      )}
      <DecisionButtons alert={alert} isHeld={hasJustMoved} />
    </>
  );
}

function Banner({ notice, place }) {
  const styles = useStyles();
  const { icon = 'notifications-outline', tone } = ALERT_KINDS[notice.type] ?? {};
  const awaitsAnswer = notice.decision === 'pending';
  useDismissal(notice.id, !awaitsAnswer);

  function open() {
    dismissBanner(notice.id);
    openAlert(targetOf(notice));
  }

  return (
    <Card testID="banner" gap="sm" style={styles.banner}>
      <Row role="alert">
        <Touchable style={styles.opener} onPress={open}>
          <IconTile name={icon} tone={tone} size={44} />
          <Column fill>
            <AppText variant="heading" lines={2}>
              {notice.title}
            </AppText>
            <AppText variant="caption" lines={3}>
              {notice.body}
            </AppText>
          </Column>
        </Touchable>
        <IconButton icon="close" label="Dismiss" tone="muted" onPress={() => dismissBanner(notice.id)} />
      </Row>
      {awaitsAnswer && <AwaitedAnswer notice={notice} place={place} />}
    </Card>
  );
}

export function Banners() {
  const [styles, { top }, { shown, queued }] = [useStyles(), useSafeAreaInsets(), useBanners()];
  return (
    <View style={[styles.stack, { top }]}>
      {shown.map((notice, place) => (
        <Banner key={notice.id} notice={notice} place={place} />
      ))}
      {queued > 0 && <Pill tone="warning" icon="time" label={`${counted(queued, 'more request')} waiting`} />}
    </View>
  );
}
