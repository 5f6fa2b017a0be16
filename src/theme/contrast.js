// WCAG's relative luminance at which black and white give the same contrast, 4.58.
const MIDPOINT = Math.sqrt(1.05 * 0.05) - 0.05;

function channel(hex, at) {
  const share = parseInt(hex.slice(at, at + 2), 16) / 255;
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

export const luminance = hex =>
  0.2126 * channel(hex, 1) + 0.7152 * channel(hex, 3) + 0.0722 * channel(hex, 5);

/** Black or white, whichever reads better on a `#RRGGBB` colour. */
export const inkOn = hex => (luminance(hex) > MIDPOINT ? '#000000' : '#FFFFFF');
