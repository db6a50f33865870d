import { alertSummary, alertTitle } from '@tillsight/core/alertWording';
import { dotted } from '@tillsight/core/text';
import { View } from 'react-native';
import { ListRow, RowCard } from '../../../../components/molecules';
import { ALERT_KINDS } from '../../../../utils/kinds';
import { useTheme } from '../../../../utils/theme';
import { useOpen, useRestaurant } from '../context';

const DECISIONS = {
  pending: 'Needs your answer',
  approved: 'Approved',
  declined: 'Declined',
  expired: 'Not answered',
};

const dot = { width: 9, height: 9, borderRadius: 5 };

/** An alert wherever it is listed. A press opens it. `place` names its restaurant among others'. */
export function AlertRow({ alert, place, isCard, ...props }) {
  const [{ primary }, { money, time }, open] = [useTheme(), useRestaurant(), useOpen()];
  const { icon, tone } = ALERT_KINDS[alert.type];
  const Shape = isCard ? RowCard : ListRow;
  return (
    <Shape
      {...{ icon, tone, hasChevron: false, lines: 2, testID: 'alert-row' }}
      title={alertTitle(alert)}
      titleTone={alert.decision === 'pending' ? 'warning' : undefined}
      weight={alert.read ? 'medium' : 'bold'}
      subtitle={dotted(
        DECISIONS[alert.decision],
        alert.isWaiting && 'Waiting to send',
        place,
        alertSummary(alert),
        alert.note && 'with your note',
      )}
      value={money(alert.amount)}
      caption={time(alert.occurredAt)}
      onPress={() => open.alert(alert.id)}
      {...props}
    >
      {alert.read ? (
        <View style={dot} />
      ) : (
        <View role="img" aria-label="Unread" style={[dot, { backgroundColor: primary }]} />
      )}
    </Shape>
  );
}
