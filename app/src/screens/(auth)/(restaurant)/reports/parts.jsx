// What the dashboard and the period reports share.
import { UNKNOWN_FIGURE } from '@tillsight/core/money';
import { dotted } from '@tillsight/core/text';
import { AppText, Figure, Icon, Row, Touchable } from '../../../../components/atoms';
import { BarChart, TrendPill } from '../../../../components/molecules';
import { dayBars, hourBars } from '../../../../utils/chartBars';
import { useLayout } from '../../../../utils/layout';
import { capitalised, comparison, previousName } from '../../../../utils/reportWording';
import { dayLabel } from '../../../../utils/time';
import { useParams, useRestaurant } from '../context';

/** A report's figure called `name`, against the period before. */
export function Headline({ name, title, report, details, unknown, onPress }) {
  const { money } = useRestaurant();
  const { period = 'day', previous } = report;
  return (
    <Touchable testID={`${name}-tile`} style={{ gap: 4 }} onPress={onPress}>
      <Row>
        <AppText fill variant="label">
          {title}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} />}
      </Row>
      <Figure
        testID={name}
        size={useLayout().isWide ? 44 : 36}
        tone={report[name] < 0 ? 'danger' : undefined}
        value={unknown ? UNKNOWN_FIGURE : money(report[name])}
      >
        {!previous.recordsFrom && <TrendPill now={report[name]} before={previous[name]} />}
      </Figure>
      <AppText variant="caption">
        {unknown ?? dotted(comparison(period, previous, money(previous[name])), details)}
      </AppText>
    </Touchable>
  );
}

function ReportChart({ period, previous, ...chart }) {
  return (
    <BarChart
      money={useRestaurant().money}
      minHeight={useLayout().isPhone ? 150 : 220}
      previousName={capitalised(previousName(period, previous))}
      {...chart}
    />
  );
}

export function HourChart({ day }) {
  const { today, dayStartHour } = useRestaurant();
  return (
    <ReportChart
      period="day"
      previous={day.previous}
      title="Revenue by hour"
      name={dayLabel(day.from, today)}
      currentName="This hour"
      bars={hourBars(day, dayStartHour)}
    />
  );
}

/** A week's or month's days. A bar opens its day. */
export function DayChart({ report, name }) {
  const [{ today }, [, setParams]] = [useRestaurant(), useParams()];
  const bars = dayBars(report, name, today, (date) => setParams({ period: 'day', date }));
  return (
    <ReportChart
      period={report.period}
      previous={report.previous}
      title={`${capitalised(name)} by day`}
      name={capitalised(name)}
      currentName="Today"
      bars={bars}
    />
  );
}
