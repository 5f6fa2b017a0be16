import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';

/** The outlined box that text inputs and pickers share. */
export const useBoxStyles = makeStyles(({ colors, tones, space, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.danger.dot },
  invalidFocused: { boxShadow: `0 0 0 1px ${tones.danger.dot}` },
  disabled: { borderColor: colors.outline, backgroundColor: colors.page },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  // Safari on a phone zooms in on any input with smaller text.
  text: { fontSize: 16, color: colors.ink },
}));
