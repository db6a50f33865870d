import { MAX_NOTE_LENGTH } from '@tillsight/core/limits';
import { characterCount, cutText } from '@tillsight/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppText, Button, Column, Row } from '../../../../components/atoms';
import { ConfirmDialog, TextField } from '../../../../components/molecules';
import { saveNote } from '../../../../sync/changeQueue';
import { useOwnerId } from '../../../../sync/session';
import { useDialog } from '../../../../utils/useDialog';
import { useRestaurant } from '../context';

const SAVE_AFTER_MS = 700;

/** The owner's note. It saves itself after a pause in typing, and on leaving. `children` follow its buttons. */
export function NoteEditor({ alert, children }) {
  const { time } = useRestaurant();
  const [ownerId] = useState(useOwnerId());
  const [draft, setDraft] = useState(null);
  const text = draft ?? alert.note ?? '';
  const over = characterCount(text) - MAX_NOTE_LENGTH;
  const note = text.trim() ? cutText(text, MAX_NOTE_LENGTH) : null;
  const isUnsaved = note !== alert.note;

  const save = () => isUnsaved && saveNote(ownerId, alert, note);
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => void saveLatest(), []);

  function finishTyping() {
    save();
    if (over <= 0) setDraft(null);
  }

  function remove() {
    setDraft(null);
    saveNote(ownerId, alert, null);
  }

  const [dialog, askToDelete] = useDialog(ConfirmDialog, {
    title: 'Delete this note?',
    text,
    label: 'Delete',
    onConfirm: remove,
  });
  const saved =
    alert.note && alert.noteSavedAt && !isUnsaved ? `Note saved at ${time(alert.noteSavedAt)}` : '';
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
        onChangeText={setDraft}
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
