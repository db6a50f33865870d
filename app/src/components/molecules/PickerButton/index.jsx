import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FIRST_DATE } from '@tillsight/core/periods';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '../../../utils/theme';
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
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

// The browser's own input lies unseen over the label, so a tap opens its picker and the keyboard can type in it.
function BrowserPickerButton({ title, mode, value, max, onChange, disabled, style, children }) {
  const { primary, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState(null);
  function change({ target }) {
    setHalfTyped(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }
  return (
    <View
      style={[style, disabled && { opacity: 0.5 }, isFocused && { boxShadow: `inset 0 0 0 2px ${primary}` }]}
    >
      {children}
      <input
        required
        type={mode}
        aria-label={title}
        value={halfTyped ?? value}
        {...(mode === 'date' && { min: FIRST_DATE, max })}
        disabled={disabled}
        style={{ ...overlay, colorScheme: isDark ? 'dark' : 'light' }}
        onChange={change}
        onClick={({ target }) => target.showPicker?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setHalfTyped(null);
        }}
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
