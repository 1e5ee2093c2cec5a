/** Renders assets/images/ from the drawings in assets/art/ and the icon font. */
import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import glyphCodes from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { getChromiumLaunchOptions } from './chromium';

const BODY_STYLES = ['coupe', 'hatchback', 'minivan', 'pickup', 'sedan', 'suv'];
const PATTERN_ICONS = [
  'car-side',
  'gas-pump',
  'key',
  'barcode',
  'shield-halved',
  'car',
  'gauge-high',
] as const;
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');

function readArt(name: string): string {
  return readFileSync(`assets/art/${name}.svg`, 'utf8');
}

function buildPatternHtml(): string {
  const cells = Array.from({ length: 36 }, (_, index) => {
    const icon = PATTERN_ICONS[index % PATTERN_ICONS.length] ?? 'car';
    return `<span style="rotate: ${((index * 17) % 45) - 22}deg">&#${glyphCodes[icon]};</span>`;
  });
  const fontData = readFileSync(ICON_FONT_PATH, 'base64');
  return `<style>
    @font-face { font-family: icons; src: url(data:font/ttf;base64,${fontData}); }
    div { display: grid; grid: repeat(9, 1fr) / repeat(4, 1fr); place-items: center; height: 100vh; font: 52px icons; color: #7e90b5; }
  </style><div>${cells.join('')}</div>`;
}

async function renderImage(
  page: Page,
  name: string,
  html: string,
  width: number,
  height = width,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>body { margin: 0; } svg { display: block; }</style>${html}`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const icon = readArt('icon');
  const iconForeground = `<style>#background { display: none; }</style>${icon}`;
  for (const name of BODY_STYLES) await renderImage(page, name, readArt(name), 800, 320);
  await renderImage(page, 'icon', icon, 1024);
  await renderImage(page, 'favicon', icon, 96);
  await renderImage(page, 'splash', iconForeground, 1024);
  // Android may mask all but the central 66 of an adaptive icon's 108 units.
  await renderImage(
    page,
    'adaptive-icon',
    `<style>svg { scale: 0.75; }</style>${iconForeground}`,
    1024,
  );
  await renderImage(page, 'pattern', buildPatternHtml(), 780, 1688);
  await browser.close();
}

void renderImages();
