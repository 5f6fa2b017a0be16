/** The text colour for a tone, or for the two quieter greys, "soft" and "faint". */
export const inkOf = ({ colors, tones }, tone) =>
  ({ soft: colors.inkSoft, faint: colors.inkFaint }[tone] ?? tones[tone]?.ink);
