import { registerName } from '@tillsight/core/figureWording';
import { counted, dotted } from '@tillsight/core/text';
import { AppText, Card, Figure, Pill } from '../../../../components/atoms';
import {
  Columns,
  Grid,
  ListRow,
  Loadable,
  Page,
  Panel,
  StateMessage,
} from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { capitalised, cashDifference, cashSalesNote } from '../../../../utils/reportWording';
import { dayLabel } from '../../../../utils/time';
import { useOpen, useParams, useRestaurant } from '../context';
import { cashSource } from './api';
import { Register } from './Register';

const Total = ({ title, value, caption, onPress }) => (
  <Card grow gap="xs" onPress={onPress}>
    <AppText variant="label">{title}</AppText>
    <Figure value={value} />
    <AppText variant="caption">{caption}</AppText>
  </Card>
);

function Count({ count: { registerId, staffName, occurredAt, amount, expected, difference, recounted } }) {
  const { money, time } = useRestaurant();
  const tone = ['danger', 'good', 'warning'][Math.sign(difference) + 1];
  return (
    <ListRow
      title={dotted(time(occurredAt), staffName && `counted by ${staffName}`)}
      subtitle={dotted(
        registerName(registerId),
        expected ? `expected ${money(expected)}` : !recounted && 'nothing to compare with',
        recounted && 'corrected by the next count',
      )}
      value={money(amount)}
      caption={difference && <Pill tone={tone} label={capitalised(cashDifference(difference, money))} />}
    />
  );
}

function Day({
  report: { date, cash, registers, cashSalesSince, cashTakings, takingsWithNoMethod, counts },
}) {
  const { money, today, sent } = useRestaurant();
  const open = useOpen();
  const hasGap = Number(takingsWithNoMethod) !== 0;
  const areTakingsKnown = sent.sales && (!hasGap || Number(cashTakings) !== 0);
  const where = dotted(counted(registers.length, 'register'), cashSalesNote(cashSalesSince, money));
  return (
    <>
      <Grid minWidth={150} longestAmount={money(cash).length}>
        <Total
          title="Cash in register now"
          value={money(cash)}
          caption={cash === null ? 'No cash report yet' : where}
        />
        <Total
          title="Cash takings"
          value={money(areTakingsKnown ? cashTakings : null)}
          caption={dotted(
            `${dayLabel(date, today)}, from paid bills`,
            hasGap && `${money(takingsWithNoMethod)} came with no payment method`,
          )}
          onPress={() => open.screen('Revenue', { date })}
        />
      </Grid>
      <Panel title="Counts" caption={dayLabel(date, today)}>
        {counts.map((count) => (
          <Count key={count.id} count={count} />
        ))}
        {counts.length === 0 && (
          <StateMessage
            icon="calculator-outline"
            title="No counts on this day"
            text="When someone counts a register, the result and any difference show here."
          />
        )}
      </Panel>
    </>
  );
}

const noRegisters = (
  <Card grow>
    <StateMessage
      icon="cash-outline"
      tone="good"
      title="No register has reported"
      text="The balance shows once your till reports one, as at an opening or a count."
    />
  </Card>
);

export function CashScreen() {
  const [{ date }] = useParams();
  return (
    <Page>
      <Loadable query={useLive(cashSource(useRestaurant(), date))}>
        {(report) => (
          <Columns
            leftShare={1}
            left={<Day report={report} />}
            right={
              report.registers.length
                ? report.registers.map((register) => (
                    <Register key={register.id} register={register} pastDate={date} />
                  ))
                : noRegisters
            }
          />
        )}
      </Loadable>
    </Page>
  );
}
