// Draws the app's icons and writes them to assets/.

const path = require('node:path');
const { chromium } = require('playwright-core');

const { PROJECT_DIRECTORY } = require('./lib/expoCli');
const { findChromium } = require('./lib/previewBrowser');

const PAD_COLORS = ['#A168C0', '#FC700D', '#6E9E5A'];
const DROP_PATH = 'M512 150C512 150 250 440 250 620a262 262 0 0 0 524 0C774 440 512 150 512 150Z';

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1"><stop stop-color="#0A9AB3"/><stop offset="1" stop-color="#0A58A0"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

function drawStrip(stripColor, padColors) {
  const pads = padColors.map(
    (color, index) =>
      `<rect x="470" y="${418 + index * 106}" width="84" height="84" rx="20" fill="${color}"/>`,
  );
  return `<g transform="rotate(14 512 620)"><rect x="446" y="392" width="132" height="520" rx="36" fill="${stripColor}"/>${pads.join('')}</g>`;
}

/** A test strip dipped into a drop of water. */
const COLOR_MARK = `
  <clipPath id="drop"><path d="${DROP_PATH}"/></clipPath>
  <g clip-path="url(#drop)">
    <rect width="1024" height="1024" fill="#BDEBF5"/>
    ${drawStrip('#FFFFFF', PAD_COLORS)}
    <path d="M240 716Q376 650 512 716T784 716V900H240Z" fill="#45C8E2" opacity="0.85"/>
  </g>`;

const MONOCHROME_MARK = `
  <mask id="cutout"><path d="${DROP_PATH}" fill="white"/>${drawStrip('black', ['white', 'white', 'white', 'white'])}</mask>
  <rect width="1024" height="1024" fill="white" mask="url(#cutout)"/>`;

function scaleMark(mark, scale) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -516)">${mark}</g>`;
}

// Android crops adaptive icons to the central two thirds.
const ADAPTIVE_SCALE = 0.68;

const ICONS = [
  { name: 'icon', size: 1024, content: BACKGROUND + COLOR_MARK },
  { name: 'adaptive-icon', size: 1024, content: scaleMark(COLOR_MARK, ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-background', size: 512, content: BACKGROUND },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    content: scaleMark(MONOCHROME_MARK, ADAPTIVE_SCALE),
  },
  {
    name: 'splash-icon',
    size: 640,
    content: `<g clip-path="circle(50%)">${BACKGROUND}</g>${scaleMark(COLOR_MARK, 0.9)}`,
  },
  { name: 'notification-icon', size: 96, content: scaleMark(MONOCHROME_MARK, 1.25) },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${content}</svg></body>`,
    );
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'assets', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
