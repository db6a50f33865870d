import { alertSummary, alertTitle } from '@tillsight/core/alertWording';
import { dotted } from '@tillsight/core/text';
import { View } from 'react-native';
import { useTheme } from '../../../utils/theme';
import { ALERT_KINDS } from '../../../utils/kinds';
import { ListRow, RowCard } from '../ListRow';

const dot = { width: 9, height: 9, borderRadius: 5 };

export function AlertRow({ alert, money, time, isCard, ...props }) {
  const { primary } = useTheme();
  const { icon, tone } = ALERT_KINDS[alert.type];
  const Shape = isCard ? RowCard : ListRow;
  return (
    <Shape
      {...{ icon, tone, hasChevron: false, lines: 2, testID: 'alert-row' }}
      title={alertTitle(alert)}
      titleTone={alert.decision === 'pending' ? 'warning' : undefined}
      weight={alert.read ? 'medium' : 'bold'}
      subtitle={dotted(
        alert.decision === 'pending' && 'Needs your answer',
        alert.isWaiting && 'Waiting to send',
        alertSummary(alert),
        alert.note && 'with your note',
      )}
      value={money(alert.amount)}
      caption={time(alert.occurredAt)}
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
