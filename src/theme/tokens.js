/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** The colours that an admin can give a leave type. Grey is kept for "Absent". */
export const SWATCHES = [
  { value: '#4F46E5', label: 'Indigo' },
  { value: '#1570EF', label: 'Blue' },
  { value: '#0E9384', label: 'Teal' },
  { value: '#079455', label: 'Green' },
  { value: '#85C13B', label: 'Lime' },
  { value: '#FDB022', label: 'Yellow' },
  { value: '#EF6820', label: 'Orange' },
  { value: '#D92D20', label: 'Red' },
  { value: '#DD2590', label: 'Pink' },
  { value: '#9B51E0', label: 'Purple' },
];

const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
const radius = { sm: 6, md: 10, lg: 12, xl: 16, pill: 999 };

const light = {
  dark: false,
  colors: {
    page: '#F4F5F7',
    surface: '#FFFFFF',
    sunken: '#EAECF0',
    hover: 'rgba(16, 24, 40, 0.035)',
    pressed: 'rgba(16, 24, 40, 0.08)',
    line: '#E4E7EC',
    outline: '#D0D5DD',
    control: '#8A94A6',
    ink: '#101828',
    inkSoft: '#475467',
    inkFaint: '#5F6980',
    accent: '#4F46E5',
    accentStrong: '#4338CA',
    accentSoft: '#EEF2FF',
    onAccent: '#FFFFFF',
    dangerStrong: '#912018',
    scrim: 'rgba(16, 24, 40, 0.45)',
  },
  tones: {
    neutral: { ink: '#475467', fill: '#EAECF0', dot: '#98A2B3' },
    accent: { ink: '#4338CA', fill: '#EEF2FF', dot: '#4F46E5' },
    success: { ink: '#067647', fill: '#ECFDF3', dot: '#17B26A' },
    warning: { ink: '#B54708', fill: '#FFFAEB', dot: '#F79009' },
    danger: { ink: '#B42318', fill: '#FEF3F2', dot: '#F04438' },
    info: { ink: '#175CD3', fill: '#EFF8FF', dot: '#2E90FA' },
  },
  shadow: {
    low: '0 1px 2px rgba(16, 24, 40, 0.12)',
    high: '0 12px 32px rgba(16, 24, 40, 0.18)',
  },
};

const dark = {
  dark: true,
  colors: {
    page: '#0C111D',
    surface: '#161B26',
    sunken: '#252B37',
    hover: 'rgba(255, 255, 255, 0.05)',
    pressed: 'rgba(255, 255, 255, 0.1)',
    line: '#29303D',
    outline: '#3B4354',
    control: '#667085',
    ink: '#F5F6F8',
    inkSoft: '#C2C8D2',
    inkFaint: '#98A2B3',
    accent: '#A5B4FC',
    accentStrong: '#C7D2FE',
    accentSoft: '#25274D',
    onAccent: '#14123B',
    dangerStrong: '#FECDCA',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: { ink: '#C2C8D2', fill: '#252B37', dot: '#8590A2' },
    accent: { ink: '#B4C0FD', fill: '#25274D', dot: '#818CF8' },
    success: { ink: '#75E0A7', fill: '#0F2E22', dot: '#17B26A' },
    warning: { ink: '#FEC84B', fill: '#35250E', dot: '#F79009' },
    danger: { ink: '#FDA29B', fill: '#3A1917', dot: '#F04438' },
    info: { ink: '#84CAFF', fill: '#122846', dot: '#2E90FA' },
  },
  shadow: {
    low: '0 1px 2px rgba(0, 0, 0, 0.5)',
    high: '0 12px 32px rgba(0, 0, 0, 0.6)',
  },
};

function textStyles({ ink, inkSoft, inkFaint }) {
  const style = (fontSize, lineHeight, fontWeight, color) => ({
    fontSize,
    lineHeight,
    fontWeight,
    color,
  });
  return {
    display: { ...style(24, 30, '700', ink), letterSpacing: -0.3 },
    title: style(18, 24, '600', ink),
    heading: style(15, 21, '600', ink),
    body: style(15, 21, '400', ink),
    strong: style(15, 21, '500', ink),
    label: style(13, 18, '600', inkSoft),
    small: style(13, 18, '400', inkSoft),
    caption: style(12, 16, '400', inkFaint),
    figure: { ...style(20, 26, '600', ink), fontVariant: ['tabular-nums'] },
  };
}

const themeOf = palette => ({ ...palette, space, radius, text: textStyles(palette.colors) });

export const themes = { light: themeOf(light), dark: themeOf(dark) };
