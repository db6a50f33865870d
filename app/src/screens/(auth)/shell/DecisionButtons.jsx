import { AppText, Button, Column, Row } from '../../../components/atoms';
import { Notice } from '../../../components/molecules';
import { markRead } from '../../../sync/changeQueue';
import { call } from '../../../sync/client';
import { useIsOffline, useNow } from '../../../sync/connection';
import { refresh } from '../../../sync/refresh';
import { restaurantPath } from '../../../sync/sources';
import { useAction } from '../../../utils/useAction';

const OUTCOMES = {
  approved: { tone: 'good', text: 'You approved this discount.' },
  declined: { tone: 'muted', icon: 'close-circle', text: 'You declined this discount.' },
  expired: { tone: 'muted', icon: 'time', text: 'The till stopped waiting before you answered.' },
};

/** Approve and Decline, while the till waits. An answer is never queued: late, it would mislead. */
export function DecisionButtons({ alert, isHeld }) {
  const secondsLeft = Math.ceil((Date.parse(alert.answerBy) - useNow(1000)) / 1000);
  const isOffline = useIsOffline();
  const answer = useAction(async (decision) => {
    const path = restaurantPath(alert.restaurantId, 'alerts', alert.id, 'decision');
    const answered = await call(`PUT ${path}`, { decision }).finally(() => refresh(alert.restaurantId));
    if (!answered.read) markRead(answered);
    return answered;
  });
  const outcome =
    OUTCOMES[answer.result?.decision ?? alert.decision] ?? (secondsLeft <= 0 && OUTCOMES.expired);
  if (outcome) return <Notice {...outcome} />;

  const disabled = isOffline || isHeld || answer.isBusy;
  const timeLeft = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
  return (
    <Column gap="sm">
      <AppText numeric variant="label" tone="warning">
        {isOffline ? 'You need a connection to answer' : 'The till is waiting'} · {timeLeft} left
      </AppText>
      <Row wrap gap="md">
        <Button
          fill
          kind="soft"
          tone="danger"
          icon="close"
          label="Decline"
          disabled={disabled}
          onPress={() => answer.run('declined')}
        />
        <Button
          fill
          tone="good"
          icon="checkmark"
          label="Approve"
          disabled={disabled}
          onPress={() => answer.run('approved')}
        />
      </Row>
      <Notice text={answer.error} />
    </Column>
  );
}
