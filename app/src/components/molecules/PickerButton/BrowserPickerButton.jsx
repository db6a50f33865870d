import { FIRST_DATE } from '@tillsight/core/periods';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { FONT, RADIUS, useTheme } from '../../../utils/theme';
import { useDraft } from '../../../utils/useDraft';

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 8px',
  borderRadius: RADIUS.control,
  font: `1rem ${FONT.regular}`,
  border: 0,
  cursor: 'pointer',
};

// The browser's own input lies unseen over the label, so a tap opens its picker. For the keyboard it shows.
export function BrowserPickerButton({ title, mode, value, max, onChange, disabled, style, children }) {
  const { card, text, isDark } = useTheme();
  const [isTyping, setIsTyping] = useState(false);
  const input = useRef();
  const { draft, type, flush, discard } = useDraft(
    (typed) => input.current?.validity.valid && onChange(typed),
  );

  function change({ target }) {
    type(target.value);
    if (!isTyping) finish();
  }

  function finish() {
    flush();
    discard();
    setIsTyping(false);
  }

  return (
    <View style={[style, disabled && { opacity: 0.5 }]}>
      {children}
      <input
        required
        ref={input}
        type={mode}
        aria-label={title}
        value={draft ?? value}
        {...(mode === 'date' && { min: FIRST_DATE, max })}
        disabled={disabled}
        style={{
          ...overlay,
          opacity: Number(isTyping),
          background: card,
          color: text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
        onChange={change}
        onClick={({ target }) => target.showPicker?.()}
        onKeyDown={() => setIsTyping(true)}
        onKeyUp={() => setIsTyping(true)}
        onBlur={finish}
      />
    </View>
  );
}
