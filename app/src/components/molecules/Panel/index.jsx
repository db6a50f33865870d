import { AppText, Card, Column, Row } from '../../atoms';

/** A card with a heading. With no `gap`, its children are rows that bring their own dividers. */
export const Panel = ({ title, caption, action, gap = 0, grow, children }) => (
  <Card grow={grow} style={gap === 0 && { paddingBottom: 8 }}>
    <Row gap="sm">
      <Column fill gap={2}>
        <AppText isHeading variant="heading">
          {title}
        </AppText>
        {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
      </Column>
      {action}
    </Row>
    <Column gap={gap} style={{ flexGrow: 1 }}>
      {children}
    </Column>
  </Card>
);
