import { addToDate, FIRST_DATE, periodAround } from '@tillsight/core/periods';
import { periodLabel } from '../../../utils/time';
import { AppText, Icon, IconButton, Row } from '../../atoms';
import { PickerButton } from '../PickerButton';
import { useStyles } from './styles';

/** Steps through days, weeks or months up to today. Today is `undefined`, so that it follows midnight. */
export function DateStepper({ period = 'day', date, today, onChange }) {
  const styles = useStyles();
  const shown = date ?? today;
  const { from, to } = periodAround(period, shown);
  const label = periodLabel(period, shown, today);
  const choose = (day) => onChange(periodAround(period, day).to >= today ? undefined : day);
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        size={16}
        label={`Previous ${period}`}
        disabled={from <= FIRST_DATE}
        onPress={() => choose(addToDate(from, -1))}
      />
      <PickerButton
        title="Date"
        mode="date"
        value={shown}
        shown={label}
        max={today}
        onChange={choose}
        style={styles.label}
      >
        <Icon name="calendar-outline" tone="title" size={18} />
        <AppText variant="label" tone="title">
          {label}
        </AppText>
      </PickerButton>
      <IconButton
        icon="chevron-forward"
        size={16}
        label={`Next ${period}`}
        disabled={to >= today}
        onPress={() => choose(addToDate(to, 1))}
      />
    </Row>
  );
}
