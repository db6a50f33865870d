import { MAX_NOTE_LENGTH } from '@tillsight/core/limits';
import { characterCount, cutText } from '@tillsight/core/text';
import { useState } from 'react';
import { AppText, Button, Column, Row } from '../../../../components/atoms';
import { ConfirmDialog, TextField } from '../../../../components/molecules';
import { saveNote } from '../../../../sync/changeQueue';
import { useOwnerId } from '../../../../sync/session';
import { useDialog } from '../../../../utils/useDialog';
import { useDraft } from '../../../../utils/useDraft';
import { useRestaurant } from '../context';

/** The owner's note. It saves itself after a pause in typing, and on leaving. `children` follow its buttons. */
export function NoteEditor({ alert, children }) {
  const { time } = useRestaurant();
  const [ownerId] = useState(useOwnerId());
  const { draft, type, flush, discard } = useDraft((typed) =>
    saveNote(ownerId, alert, typed.trim() ? cutText(typed, MAX_NOTE_LENGTH) : null),
  );
  const text = draft ?? alert.note ?? '';
  const over = characterCount(text) - MAX_NOTE_LENGTH;

  function finishTyping() {
    flush();
    if (over <= 0) discard();
  }

  function remove() {
    discard();
    saveNote(ownerId, alert, null);
  }

  const [dialog, askToDelete] = useDialog(ConfirmDialog, {
    title: 'Delete this note?',
    text,
    label: 'Delete',
    onConfirm: remove,
  });
  const saved =
    alert.note && alert.noteSavedAt && text === alert.note ? `Note saved at ${time(alert.noteSavedAt)}` : '';
  return (
    <Column gap="sm" style={{ marginTop: 'auto' }}>
      <TextField
        multiline
        autoCorrect
        autoCapitalize="sentences"
        label="Your note"
        placeholder="Only you can see this"
        value={text}
        error={over > 0 && `Only the first ${MAX_NOTE_LENGTH} characters are saved. Shorten it by ${over}.`}
        onChangeText={type}
        onBlur={finishTyping}
      />
      <Row gap="md">
        <AppText fill variant="caption" aria-live="polite" {...(alert.isWaiting && { tone: 'warning' })}>
          {alert.isWaiting ? 'Waiting to send' : saved}
        </AppText>
        <AppText numeric variant="caption">
          {characterCount(text)} / {MAX_NOTE_LENGTH}
        </AppText>
      </Row>
      <Row wrap gap="md" justify="flex-end">
        {Boolean(text) && <Button kind="soft" label="Delete note" onPress={askToDelete} />}
        {children}
      </Row>
      {dialog}
    </Column>
  );
}
