import { ScrollView } from 'react-native';
import { useLayout } from '../../../utils/layout';

/** A screen's scrolling content, which fills at least the screen. */
export function Page({ maxWidth, children }) {
  const { gutter, gap, fontScale } = useLayout();
  const content = {
    flexGrow: 1,
    padding: gutter,
    gap,
    maxWidth: maxWidth && maxWidth * fontScale,
    width: '100%',
    alignSelf: 'center',
  };
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
      {children}
    </ScrollView>
  );
}
