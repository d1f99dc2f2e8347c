// Draws the app's icon, a shop's awning over a barcode, for the browser, Android and iOS.
import { writeFileSync } from 'node:fs';

import { PALETTE } from '../src/globalStyles/palette.js';
import { launchChromium } from '../tests/support/browser/launchChromium.js';

// Android's grid: 108 units, of which a launcher shows the middle 72.
const AWNING = `M37,32h34l7,14${'a6,6 0 0 1 -12,0'.repeat(4)}z`;
const BARS = [
  [35, 4],
  [41, 2],
  [45, 2],
  [50, 5],
  [57, 2],
  [62, 2],
  [66, 2],
  [70, 3],
];
const SHAPE = AWNING + BARS.map(([left, width]) => `M${left},56h${width}v20h-${width}z`).join('');

const svg = cornerRadius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${PALETTE.accent}"/>
  <path d="${SHAPE}" fill="${PALETTE.white}"/>
</svg>
`;

writeFileSync('assets/icon.svg', svg(12));

writeFileSync(
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml',
  `<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="${PALETTE.white}" android:pathData="${SHAPE}" />
</vector>
`
);

const PICTURE_SIZES = {
  'ios/StoreWarehouse/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
  'web/public/icon-192.png': 192,
  'web/public/icon-512.png': 512,
};

const browser = await launchChromium();
for (const [path, size] of Object.entries(PICTURE_SIZES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; overflow: hidden">${svg(0)}</body>`);
  await page.screenshot({ path });
}
await browser.close();
