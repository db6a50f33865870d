import { counted, dotted } from '@tillsight/core/text';
import { View } from 'react-native';
import { AppText, Icon, Pill, Row, Touchable } from '../../../../components/atoms';
import { useTheme } from '../../../../utils/theme';
import { durationLabel } from '../../../../utils/time';
import { useRestaurant } from '../context';
import { CHAIRS, styles } from './styles';

function Seated({ table: { openBills, openTotal, seatedAt, awaitsBill }, now }) {
  const { money, time } = useRestaurant();
  const total = money(openTotal);
  return (
    <>
      {openBills.length > 0 ? (
        <AppText
          variant={total.length > 11 ? 'caption' : 'heading'}
          weight="semibold"
          tone="primary"
          align="center"
        >
          {total}
        </AppText>
      ) : (
        <AppText variant="label" tone={awaitsBill ? 'danger' : 'primary'}>
          {awaitsBill ? 'Still no bill' : 'Just seated'}
        </AppText>
      )}
      <AppText variant="small" align="center">
        {time(seatedAt)} · {durationLabel(now - Date.parse(seatedAt))}
      </AppText>
      <AppText variant="small" weight="medium" align="center">
        {dotted('Occupied', openBills.length > 1 && counted(openBills.length, 'bill'))}
      </AppText>
    </>
  );
}

const CAPTIONS = {
  free: <Pill tone="good" label="Free" />,
  reserved: (
    <Row gap="xs">
      <Icon name="time-outline" tone="warning" size={15} />
      <AppText variant="caption" weight="semibold" tone="warning">
        Reserved
      </AppText>
    </Row>
  ),
};

/** A table from above, with its four chairs. */
export function TableShape({ table, now, onPress }) {
  const theme = useTheme();
  const tone = table.awaitsBill ? 'danger' : { occupied: 'primary', reserved: 'warning' }[table.state];
  const [edge, fill] = tone ? [theme[tone], theme[`${tone}Fill`]] : [theme.borderStrong, theme.card];
  return (
    <Touchable testID="table" style={styles.place} onPress={onPress}>
      {CHAIRS.map((chair, index) => (
        <View key={index} style={[styles.chair, chair, { backgroundColor: edge }]} />
      ))}
      <View style={[styles.top, { borderColor: edge, backgroundColor: fill }]}>
        <AppText variant="strong" weight="bold" tone="title" align="center" lines={2}>
          {table.name}
        </AppText>
        {CAPTIONS[table.state] ?? <Seated table={table} now={now} />}
      </View>
    </Touchable>
  );
}
