import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FIRST_DATE } from '@tillsight/core/periods';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../../utils/theme';
import { Touchable } from '../../atoms';
import { Dialog, DialogButtons } from '../Dialog';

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

export function DevicePickerButton({ title, shown, disabled, style, children, ...picker }) {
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
