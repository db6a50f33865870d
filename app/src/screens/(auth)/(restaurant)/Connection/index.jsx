import { useState } from 'react';
import { AppText, Card, Column, IconTile, Row } from '../../../../components/atoms';
import { Columns, Facts, Loadable, Notice, Page, Panel } from '../../../../components/molecules';
import { useLive } from '../../../../sync/useLive';
import { LINK_STATUSES } from '../../../../utils/kinds';
import { doubtLines } from '../../../../utils/reportWording';
import { LinkCode, RegenerateButton, ServerAddress } from '../../LinkRestaurant/code';
import { useRestaurant } from '../context';
import { connectionSource } from './api';
import { Closings, KindsSent, Problems } from './checks';
import { EditRestaurantRow } from './EditRestaurant';

function verdictOn({ status, closings, problems }, doubts) {
  if (doubts.length > 0) return ['warning', 'warning-outline', 'Today’s figures may be off'];
  if (status === 'waiting') return ['primary', 'hourglass-outline', 'There are no figures yet'];
  if (status === 'stale') return ['warning', 'time-outline', 'Only up to the last data'];
  if (problems.length > 0 || closings.some(({ matches }) => !matches))
    return ['warning', 'warning-outline', 'Today, yes. An earlier day may be off'];
  return ['good', 'shield-checkmark-outline', 'Yes, no problem found'];
}

function Verdict({ report }) {
  const { money, time } = useRestaurant();
  const doubts = doubtLines(report.doubts, money);
  const [tone, icon, answer] = verdictOn(report, doubts);
  const { status, lastEventAt } = report;
  const clock = lastEventAt && (report.doubts.clockOffMinutes ? 'Off' : 'Looks right');
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} size={56} />
        <Column fill>
          <AppText variant="label">Can I trust these figures?</AppText>
          <AppText isHeading variant="title">
            {answer}
          </AppText>
        </Column>
      </Row>
      <Notice tone="warning" text={doubts.join(' ')} />
      <Facts
        facts={{
          Status: LINK_STATUSES[status].label,
          'Last data': lastEventAt && time(lastEventAt),
          'Till’s clock': clock,
        }}
      />
    </Card>
  );
}

function Link() {
  const [code, setCode] = useState(null);
  return (
    <Panel title="The link" gap="md">
      <EditRestaurantRow />
      <ServerAddress />
      {code && <LinkCode code={code} />}
      <RegenerateButton restaurantId={useRestaurant().id} onCode={setCode} />
    </Panel>
  );
}

export const ConnectionScreen = () => (
  <Page>
    <Loadable query={useLive(connectionSource(useRestaurant()))}>
      {(report) => (
        <Columns
          left={
            <>
              <Verdict report={report} />
              <Problems problems={report.problems} />
              <Closings closings={report.closings} />
            </>
          }
          right={
            <>
              <Link />
              <KindsSent sent={report.sent} />
            </>
          }
        />
      )}
    </Loadable>
  </Page>
);
