import { View } from 'react-native';
import { RADIUS, THEMES } from '../../../utils/theme';
import { AppText } from '../AppText';

const shape = {
  position: 'absolute',
  minWidth: 20,
  paddingHorizontal: 5,
  paddingVertical: 2,
  borderRadius: RADIUS.round,
  backgroundColor: THEMES.light.danger,
};

/** An unread count on the corner of a control, whose own name says the number. */
export const Badge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[shape, style]}>
      <AppText
        variant="small"
        weight="bold"
        tone="white"
        align="center"
        lines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </AppText>
    </View>
  );
