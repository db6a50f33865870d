import { AppText, Card, Icon, IconTile, Touchable } from '../../atoms';
import { AmountRow } from '../AmountRow';
import { useStyles } from './styles';

function Cells({ icon, tone, leading, title, titleTone, weight, subtitle, lines, children, ...amount }) {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <AmountRow fill {...amount}>
        <AppText variant="strong" tone={titleTone} weight={weight} lines={lines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" lines={lines}>
            {subtitle}
          </AppText>
        )}
      </AmountRow>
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
