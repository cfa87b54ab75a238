// Renders the PNG launcher icons and launch logos from `src/assets/logo.svg`.
const fs = require('node:fs');

const { chromium } = require('@playwright/test');

const { use } = require('../playwright.config');

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Kilotill/Images.xcassets';
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_LOGO_SIZE = 96;

const logo = fs.readFileSync('src/assets/logo.svg', 'utf8');

const IMAGES = [
  // Only Android 7 uses these. Later versions use the adaptive vector icon.
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, size]) => ({
    path: `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    size,
  })),
  ...[1, 2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_SIZE * scale,
  })),
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  {
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    svg: logo.replace(/ rx="\d+"/, ''),
    isOpaque: true,
  },
];

async function generateIcons() {
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage();
  for (const { path, size, svg = logo, isOpaque = false } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0; display: grid">${svg}`);
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

generateIcons();
