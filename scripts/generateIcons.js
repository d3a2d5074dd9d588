// Renders assets/logo.svg and the shortcut glyphs to the PNG files in assets/images/.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('../tests/support/findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const logoSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const featherFont = fs.readFileSync(require.resolve(`${VECTOR_ICONS}/Fonts/Feather.ttf`), 'base64');
const featherCodePoints = require(`${VECTOR_ICONS}/glyphmaps/Feather.json`);

// All markup below is drawn on a canvas of 100 by 100 units.
const DEFINITIONS = `
  <radialGradient id="glow" r="0.68">
    <stop offset="0" stop-color="#F97316" stop-opacity="0.3"/>
    <stop offset="1" stop-color="#F97316" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="highlight" x2="0" y2="1">
    <stop offset="0" stop-color="#FF9A3D"/>
    <stop offset="0.7" stop-color="#F97316"/>
  </linearGradient>`;
const GLOW = '<rect width="100" height="100" fill="url(#glow)"/>';
const HIGHLIGHT_CSS = '.front-card { fill: url(#highlight) }';
const GRAYSCALE_CSS = `
  .back-card { fill: #999 }
  .front-card { fill: #FFF; stroke: #000 }
  .card-content { color: #000 }`;

function drawBackground(color) {
  return `<rect width="100" height="100" fill="${color}"/>`;
}

/** Centres the logo, which fits in a circle of `diameter` units. `css` overrides its colours. */
function drawLogo(diameter, css = '') {
  const offset = (100 - diameter) / 2;
  return `<style>${css}</style>
    <svg x="${offset}" y="${offset}" width="${diameter}" height="${diameter}">${logoSvg}</svg>`;
}

// Android tints a themed icon by its alpha channel, so black must become transparent.
function convertLuminanceToAlpha(markup) {
  return `<mask id="shape">${markup}</mask><g mask="url(#shape)">${drawBackground('#FFF')}</g>`;
}

function drawGlyph(glyphName, color) {
  return `<text x="50" y="50" font-family="Feather" font-size="36" fill="${color}"
    text-anchor="middle" dominant-baseline="central">&#${featherCodePoints[glyphName]};</text>`;
}

// Android's safe zone is a circle of 66 dp on a 108 dp canvas: 61 units.
const ADAPTIVE_LOGO_DIAMETER = 52;

const IMAGES = [
  { name: 'icon', markup: drawBackground('#09090E') + GLOW + drawLogo(84, HIGHLIGHT_CSS) },
  { name: 'icon-tinted', markup: drawBackground('#000') + drawLogo(84, GRAYSCALE_CSS) },
  {
    // A near-black circle would have no visible edge on a watch's black launcher.
    name: 'watch-icon',
    markup:
      drawBackground('#202029') + drawLogo(76, `${HIGHLIGHT_CSS} .front-card { stroke: #202029 }`),
  },
  { name: 'adaptive-icon', markup: drawLogo(ADAPTIVE_LOGO_DIAMETER, HIGHLIGHT_CSS) },
  {
    name: 'monochrome-icon',
    markup: convertLuminanceToAlpha(drawLogo(ADAPTIVE_LOGO_DIAMETER, GRAYSCALE_CSS)),
  },
  { name: 'splash-light', markup: drawLogo(100, '.front-card { stroke: #F3F3F8 }') },
  { name: 'splash-dark', markup: drawLogo(100) },
  { name: 'logo', pixelSize: 256, markup: drawLogo(100) },
  { name: 'shortcut-work', pixelSize: 432, markup: drawGlyph('briefcase', '#F97316') },
  { name: 'shortcut-personal', pixelSize: 432, markup: drawGlyph('heart', '#A78BFA') },
  { name: 'shortcut-both', pixelSize: 432, markup: drawGlyph('layers', '#60A5FA') },
];

async function renderImage(page, { name, markup, pixelSize = 1024 }) {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`
    <style>
      @font-face { font-family: Feather; src: url(data:font/ttf;base64,${featherFont}) }
      body { margin: 0 }
    </style>
    <svg viewBox="0 0 100 100" display="block"><defs>${DEFINITIONS}</defs>${markup}</svg>`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, 'images', `${name}.png`),
    omitBackground: true,
  });
}

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
      console.log(`assets/images/${image.name}.png`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
