import { inkOn, luminance } from '../../src/theme/contrast';
import { themes } from '../../src/theme/tokens';

function isHardToRead(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

test('text is readable on any colour that an admin could choose', () => {
  const colors = Array.from(
    { length: 4096 },
    (_, index) => `#${index.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`,
  );
  expect(colors.filter(color => isHardToRead([color, inkOn(color)]))).toEqual([]);
});

test.each(['light', 'dark'])('every ink of the %s theme is readable on its grounds', scheme => {
  const { colors, tones } = themes[scheme];
  const inks = [colors.ink, colors.inkSoft, colors.inkFaint, colors.accent];
  const grounds = [colors.page, colors.surface, colors.sunken, colors.accentSoft];
  const pairs = [
    [colors.onAccent, colors.accent],
    ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
    ...Object.values(tones).flatMap(({ ink, fill }) =>
      [fill, colors.page, colors.surface].map(ground => [ink, ground]),
    ),
  ];
  expect(pairs.filter(isHardToRead)).toEqual([]);
});
