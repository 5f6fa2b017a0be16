import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../assets/mark.json';

/** A bookmark that keeps your place: its cut-outs are a sun over a peak, and make it an A. */
export function Mark({ size = 32 }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`} aria-hidden>
      <Rect width={mark.size} height={mark.size} rx={mark.cornerRadius} fill={mark.ground} />
      <Path d={mark.glyph} fill={mark.ink} />
    </Svg>
  );
}
