import { Platform } from 'react-native';
import { AppText, Icon } from '../../atoms';
import { Labelled } from '../TextField';
import { useFieldStyles } from '../TextField/styles';
import { BrowserPickerButton } from './BrowserPickerButton';
import { DevicePickerButton } from './DevicePickerButton';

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
