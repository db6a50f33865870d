import { UNKNOWN_FIGURE } from '@tillsight/core/money';
import { AppText, Card, Column, Figure, Icon, IconTile, Row, SegmentBar } from '../../../../components/atoms';
import { NOT_SENT } from '../../../../utils/kinds';
import { useLayout } from '../../../../utils/layout';

/** Why a figure is unknown, or `null` when its kind of data has come. */
export function unknownBecause({ status }, hasCome, reason = NOT_SENT) {
  if (status === 'waiting') return 'No data yet';
  return hasCome ? null : reason;
}

/** One figure that opens its screen. With an `unknown` reason it is a dash, never a false zero. */
export function Tile({ name, title, icon, tone, onPress, unknown, ...known }) {
  const { isWide } = useLayout();
  const { value, valueTone, suffix, caption, warning, parts } = unknown
    ? { value: UNKNOWN_FIGURE, caption: unknown }
    : known;
  return (
    <Card grow gap="sm" testID={`${name}-tile`} style={!isWide && { padding: 14 }} onPress={onPress}>
      <Row gap={10}>
        <IconTile name={icon} tone={tone} />
        <AppText fill variant="label">
          {title}
        </AppText>
        {isWide && <Icon name="chevron-forward" size={16} />}
      </Row>
      <Column gap={2}>
        <Figure testID={name} value={value} tone={valueTone} size={isWide ? 30 : 23}>
          {Boolean(suffix) && (
            <AppText variant={isWide ? 'heading' : 'body'} weight="medium" tone="muted">
              {suffix}
            </AppText>
          )}
        </Figure>
        {Boolean(caption) && (
          <AppText variant="caption" lines={3}>
            {caption}
          </AppText>
        )}
        {Boolean(warning) && (
          <AppText variant="caption" weight="medium" tone="warning">
            {warning}
          </AppText>
        )}
      </Column>
      {parts && <SegmentBar parts={parts} />}
    </Card>
  );
}
