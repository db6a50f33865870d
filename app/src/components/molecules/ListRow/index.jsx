import { useLayout } from '../../../utils/layout';
import { AppText, Card, Column, Icon, IconTile, Row, Touchable } from '../../atoms';
import { useStyles } from './styles';

function Cells({
  icon,
  tone,
  leading,
  title,
  titleTone,
  weight,
  subtitle,
  lines,
  value,
  valueTone,
  caption,
  children,
}) {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      {/* A long amount drops under the title, and does not squeeze it. */}
      <Row fill wrap justify="flex-end" style={{ columnGap: 8 }}>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 * useLayout().fontScale }}>
          <AppText variant="strong" tone={titleTone} weight={weight} lines={lines}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" lines={lines}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {value !== undefined && (
          <Column align="flex-end" style={{ maxWidth: '100%' }}>
            <AppText numeric variant="strong" tone={valueTone} align="right">
              {value}
            </AppText>
            {typeof caption === 'string' ? (
              <AppText numeric variant="caption" align="right">
                {caption}
              </AppText>
            ) : (
              caption
            )}
          </Column>
        )}
      </Row>
      {children}
    </>
  );
}

/** A row inside a card: a tinted icon, a title and subtitle, a value and caption, then `children`. */
export function ListRow({ onPress, disabled, hasChevron = Boolean(onPress), testID, ...cells }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} disabled={disabled} testID={testID} style={[styles.row, styles.divided]}>
      <Cells {...cells} />
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
}

/** The same row as a card of its own, for lists. */
export function RowCard({ onPress, isSelected, isInset, style, testID, accessibility, ...cells }) {
  const styles = useStyles();
  return (
    <Card
      onPress={onPress}
      isSelected={isSelected}
      isInset={isInset}
      testID={testID}
      style={[styles.row, styles.card, style]}
      {...accessibility}
    >
      <Cells lines={2} {...cells} />
    </Card>
  );
}
