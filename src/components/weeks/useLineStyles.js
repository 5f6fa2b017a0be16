import { makeStyles } from '../../theme/makeStyles';

/** The lines of a day share these, so that their words and their hours stand in columns. */
export const useLineStyles = makeStyles(({ space }) => ({
  line: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  fromTop: { alignItems: 'flex-start' },
  tags: { paddingVertical: 2 },
  words: { flex: 1, gap: 2 },
  shrinking: { flexShrink: 1 },
}));
