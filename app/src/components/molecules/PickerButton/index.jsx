import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FIRST_DATE } from '@tillsight/core/periods';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { FONT, RADIUS, useTheme } from '../../../utils/theme';
import { useDraft } from '../../../utils/useDraft';
import { AppText, Icon, Touchable } from '../../atoms';
import { Dialog, DialogButtons } from '../Dialog';
import { Labelled } from '../TextField';
import { useFieldStyles } from '../TextField/styles';

// The native pickers work in the device's zone, so values go in and come out as local fields, never through UTC.
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const toPickerDate = (mode, text) =>
  dayjs(mode === 'date' ? `${text}T12:00` : `${FIRST_DATE}T${text}`).toDate();

const pickerProps = ({ mode, value, max, onChange }) => ({
  mode,
  value: toPickerDate(mode, value),
  ...(mode === 'date' && {
    minimumDate: toPickerDate(mode, FIRST_DATE),
    maximumDate: toPickerDate(mode, max),
  }),
  onValueChange: (_event, date) => onChange(dayjs(date).format(FORMATS[mode])),
});

function IosPicker({ title, onChange, onClose, ...picker }) {
  const [value, setValue] = useState(picker.value);
  const { isDark, primary } = useTheme();
  function finish() {
    onClose();
    onChange(value);
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps({ ...picker, value, onChange: setValue })}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={primary}
        style={{ alignSelf: 'center' }}
      />
      <DialogButtons label="Done" onPress={finish} onClose={onClose} />
    </Dialog>
  );
}

function DevicePickerButton({ title, shown, disabled, style, children, ...picker }) {
  const [isOpen, setIsOpen] = useState(false);
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...pickerProps(picker), is24Hour: true })
      : setIsOpen(true);
  return (
    <>
      <Touchable aria-label={`${title}: ${shown}`} disabled={disabled} style={style} onPress={open}>
        {children}
      </Touchable>
      {isOpen && <IosPicker title={title} onClose={() => setIsOpen(false)} {...picker} />}
    </>
  );
}

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 8px',
  borderRadius: RADIUS.control,
  font: `16px ${FONT.regular}`,
  border: 0,
  cursor: 'pointer',
};

// The browser's own input lies unseen over the label, so a tap opens its picker. For the keyboard it shows.
function BrowserPickerButton({ title, mode, value, max, onChange, disabled, style, children }) {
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

/** Opens the system's picker for a `date` (YYYY-MM-DD, up to `max`) or a `time` (HH:MM). */
export const PickerButton = Platform.OS === 'web' ? BrowserPickerButton : DevicePickerButton;

export const TimeField = ({ label, value, ...picker }) => (
  <Labelled label={label}>
    <PickerButton
      title={label}
      mode="time"
      value={value}
      shown={value}
      style={useFieldStyles().box}
      {...picker}
    >
      <Icon name="time-outline" tone="title" />
      <AppText numeric>{value}</AppText>
    </PickerButton>
  </Labelled>
);
