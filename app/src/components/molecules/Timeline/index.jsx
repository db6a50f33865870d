import { historyLines } from '../../../utils/historyWording';
import { AppText, Column, Icon, Row } from '../../atoms';

export const Timeline = ({ title, history, money, time }) => (
  <Column gap={9}>
    <AppText isHeading variant="heading">
      {title}
    </AppText>
    {historyLines(history, money).map(({ occurredAt, tone, text, reason }, index) => (
      <Row key={index} gap="md" align="flex-start">
        <Row gap="md" style={{ minHeight: 21 }}>
          <AppText numeric variant="caption">
            {time(occurredAt)}
          </AppText>
          <Icon name="ellipse" tone={tone} size={10} />
        </Row>
        <AppText fill>
          {text}
          {Boolean(reason) && <AppText tone="muted"> · {reason}</AppText>}
        </AppText>
      </Row>
    ))}
  </Column>
);
