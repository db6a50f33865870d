import { FONT, RADIUS, SPACE, themedStyles } from '../../../utils/theme';

export const useFieldStyles = themedStyles((theme) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.borderStrong,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.primary, boxShadow: `0 0 0 1px ${theme.primary}` },
  invalid: { borderColor: theme.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${theme.danger}` },
  // Safari zooms in on a field with smaller text. The box shows the focus, so the field needs no outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A browser's field, unlike a device's, grows with its text only when told to.
  multiline: { minHeight: 76, fieldSizing: 'content', textAlignVertical: 'top' },
  action: { marginRight: -SPACE.md },
}));
