import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

const SAVE_AFTER_MS = 800;

/**
 * Text being typed, which goes to `save` after a pause, and when the screen or the app is left.
 * Only what was typed since the last save is saved, so an idle field never overwrites another device's change.
 */
export function useDraft(save) {
  const [draft, setDraft] = useState(null);
  const unsaved = useRef(null);

  function flush() {
    const text = unsaved.current;
    unsaved.current = null;
    if (text !== null) save(text);
  }

  const flushLatest = useEffectEvent(flush);
  useEffect(() => {
    const timer = setTimeout(() => flushLatest(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => flushLatest());
    return () => {
      subscription.remove();
      flushLatest();
    };
  }, []);

  function type(text) {
    unsaved.current = text;
    setDraft(text);
  }

  return { draft, type, flush, discard: () => type(null), isSaved: () => unsaved.current === null };
}
