import { MAX_NOTE_LENGTH } from '@tillsight/core/limits';
import { characterCount, cutText } from '@tillsight/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppText, Button } from '../../../../components/atoms';
import { ConfirmDialog, TextField } from '../../../../components/molecules';
import { saveNote } from '../../../../sync/changeQueue';
import { useOwnerId } from '../../../../sync/session';
import { useDialog } from '../../../../utils/useDialog';
import { useDraft } from '../../../../utils/useDraft';
import { useRestaurant } from '../context';

const noteOf = (typed) => (typed.trim() ? cutText(typed, MAX_NOTE_LENGTH) : null);

/** The owner's note. It saves itself after a pause in typing, and on leaving. */
export function useNote(alert) {
  const [ownerId] = useState(useOwnerId());
  const { draft, type, flush, discard, isSaved } = useDraft((typed) =>
    saveNote(ownerId, alert, noteOf(typed)),
  );
  const text = draft ?? alert.note ?? '';
  const over = characterCount(text) - MAX_NOTE_LENGTH;

  // A field that is idle takes what another device wrote, or the next key would write over it.
  const follow = useEffectEvent(() => isSaved() && alert.note !== noteOf(text) && discard());
  useEffect(() => void follow(), [alert.note]);

  function finishTyping() {
    flush();
    if (over <= 0) discard();
  }

  function remove() {
    discard();
    saveNote(ownerId, alert, null);
  }

  return { text, over, type, finishTyping, remove };
}

export const NoteField = ({ note: { text, over, type, finishTyping } }) => (
  <TextField
    multiline
    autoCorrect
    autoCapitalize="sentences"
    label="Your note"
    counter={`${characterCount(text)} / ${MAX_NOTE_LENGTH}`}
    placeholder="Only you can see this"
    value={text}
    error={over > 0 && `Only the first ${MAX_NOTE_LENGTH} characters are saved. Shorten it by ${over}.`}
    onChangeText={type}
    onBlur={finishTyping}
  />
);

export function NoteStatus({ alert, note: { text } }) {
  const { time } = useRestaurant();
  const isSaved = alert.noteSavedAt && text === alert.note;
  return (
    <AppText
      variant="caption"
      aria-live="polite"
      style={{ flexGrow: 1 }}
      {...(alert.isWaiting && { tone: 'warning' })}
    >
      {alert.isWaiting ? 'Waiting to send' : isSaved && `Note saved at ${time(alert.noteSavedAt)}`}
    </AppText>
  );
}

export function DeleteNoteButton({ note: { text, remove } }) {
  const [dialog, ask] = useDialog(ConfirmDialog, {
    title: 'Delete this note?',
    text,
    label: 'Delete',
    onConfirm: remove,
  });
  return (
    <>
      {Boolean(text) && <Button kind="soft" label="Delete note" onPress={ask} />}
      {dialog}
    </>
  );
}
