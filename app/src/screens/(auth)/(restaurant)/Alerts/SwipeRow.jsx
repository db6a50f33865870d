import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, Row } from '../../../../components/atoms';
import { markRead } from '../../../../sync/changeQueue';
import { useOpen } from '../context';
import { AlertRow } from './AlertRow';
import { useStyles } from './styles';

const ReadAction = () => (
  <Row aria-hidden gap="xs" justify="center" style={useStyles().action}>
    <Icon name="checkmark" tone="onPrimary" />
    <AppText variant="strong" tone="onPrimary">
      Read
    </AppText>
  </Row>
);

const renderAction = () => <ReadAction />;

/** An alert that a swipe marks as read. So do a screen reader's action, and the button in its detail. */
export function SwipeRow({ alert, isSelected }) {
  const [styles, open] = [useStyles(), useOpen()];
  const row = useRef();
  // A drag ends with a press too.
  const isDragging = useRef(false);

  function finishSwipe() {
    // Rows are recycled, so none may stay open.
    row.current.close();
    markRead(alert);
  }

  const accessibility = !alert.read && {
    accessibilityActions: [{ name: 'markRead', label: 'Mark read' }],
    onAccessibilityAction: () => markRead(alert),
  };
  return (
    <Swipeable
      ref={row}
      enabled={!alert.read}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={alert.read ? undefined : renderAction}
      onSwipeableOpenStartDrag={() => (isDragging.current = true)}
      onSwipeableClose={() => (isDragging.current = false)}
      onSwipeableWillOpen={finishSwipe}
    >
      <AlertRow
        isCard
        alert={alert}
        isSelected={isSelected}
        accessibility={accessibility}
        onPress={() => !isDragging.current && open.alert(alert.id)}
      />
    </Swipeable>
  );
}
