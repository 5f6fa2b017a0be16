import { Pressable, useWindowDimensions, View } from 'react-native';
import { Scroller } from '../../components/ui/Scroller';
import { makeStyles } from '../../theme/makeStyles';
import { SheetModal } from './SheetModal';

const LEAST_WIDTH = 280;
const GAP = 6;
const MARGIN = 16;
const ROOM_TO_DROP = 220;

/** Under the anchor where there is room, or else over it, and never past the window's edge. */
function placeBy(anchor, frame) {
  const box = anchor.getBoundingClientRect();
  const width = Math.max(box.width, LEAST_WIDTH);
  const left = box.left + width + MARGIN > frame.width ? box.right - width : box.left;
  const below = frame.height - box.bottom;
  return below >= Math.min(ROOM_TO_DROP, box.top)
    ? { left, width, top: box.bottom + GAP, maxHeight: below - MARGIN }
    : { left, width, bottom: frame.height - box.top + GAP, maxHeight: box.top - MARGIN };
}

/** A short list that opens at its button, the `anchor`, so that a mouse need not travel. */
export function Dropdown({ label, anchor, onClose, children }) {
  const styles = useStyles();
  const place = placeBy(anchor, useWindowDimensions());
  return (
    <SheetModal clear centred label={label} onClose={onClose}>
      <View tabIndex={-1} style={[styles.panel, place]}>
        <Scroller>{children}</Scroller>
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
    </SheetModal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  panel: {
    position: 'absolute',
    zIndex: 1,
    overflow: 'hidden',
    outlineStyle: 'none',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadow.high,
  },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
}));
