import { ScrollView, View } from 'react-native';
import { useLayout } from '../../../utils/layout';
import { SPACE, useTheme } from '../../../utils/theme';
import { Card } from '../../atoms';

/** A full-height card whose content scrolls. Its `footer` stays in view, unless the screen is too short for that. */
export function DetailPane({ footer, children }) {
  const [{ isWide, isShort }, { border }] = [useLayout(), useTheme()];
  const padding = isWide ? SPACE.xl : SPACE.lg;
  const pinned = {
    paddingHorizontal: padding,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: border,
  };
  return (
    <Card testID="detail" gap={0} style={{ flex: 1, padding: 0, overflow: 'hidden' }}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, gap: SPACE.lg, padding }}
      >
        {children}
        {isShort && footer}
      </ScrollView>
      {footer && !isShort && <View style={pinned}>{footer}</View>}
    </Card>
  );
}
