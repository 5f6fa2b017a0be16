// Draws Awaybook's mark into every icon of the web and phone apps.
// Usage: node dev/drawIcons.js "$(command -v chromium)"
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Awaybook/Images.xcassets';
const ANDROID_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

// A bookmark that keeps your place: its cut-outs are a sun over a peak, and make it an A.
const mark = {
  size: 64,
  cornerRadius: 15,
  ground: '#4F46E5',
  ink: '#FFFFFF',
  glyph:
    'M24 13h16a6 6 0 0 1 6 6v30.2c0 1.8 -2.2 2.7 -3.5 1.4L32 39.5 21.5 50.6c-1.3 1.3 -3.5 0.4 -3.5 -1.4V19a6 6 0 0 1 6 -6zM32 21a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0 -11z',
};

const svg = ground =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${mark.size} ${mark.size}">` +
  `${ground}<path fill="${mark.ink}" d="${mark.glyph}"/></svg>\n`;
const tile = radius =>
  svg(`<rect width="100%" height="100%" rx="${radius}" fill="${mark.ground}"/>`);

const rounded = tile(mark.cornerRadius);
const square = tile(0);
const bare = svg('');

// An adaptive icon is 108 units wide, of which launchers show the middle 72.
const adaptiveForeground = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${mark.size * 1.5}"
    android:viewportHeight="${mark.size * 1.5}">
    <group android:translateX="${mark.size / 4}" android:translateY="${mark.size / 4}">
        <path android:fillColor="${mark.ink}" android:pathData="${mark.glyph}" />
    </group>
</vector>
`;

const pictures = [
  ['src/assets/mark.png', rounded, 192],
  ['web/public/icon-192.png', rounded, 192],
  ['web/public/icon-512.png', rounded, 512],
  ['web/public/icon-maskable-512.png', square, 512],
  ['web/public/apple-touch-icon.png', square, 180],
  [`${IOS}/AppIcon.appiconset/AppIcon.png`, square, 1024],
  [`${IOS}/LaunchMark.imageset/LaunchMark@2x.png`, bare, 256],
  [`${IOS}/LaunchMark.imageset/LaunchMark@3x.png`, bare, 384],
  ...Object.entries(ANDROID_PIXELS).map(([density, pixels]) => [
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    rounded,
    pixels,
  ]),
];

async function save(path, content) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

await save('web/public/favicon.svg', rounded);
await save(`${ANDROID}/drawable/ic_launcher_foreground.xml`, adaptiveForeground);

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [path, picture, pixels] of pictures) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0;display:grid">${picture}</body>`);
  // The App Store refuses an icon that has an alpha channel.
  await save(path, await page.screenshot({ omitBackground: picture !== square }));
}
await browser.close();
