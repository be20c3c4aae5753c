// Draws the icons, the splash and the widget's preview into assets/. Run it with `npx tsx scripts/draw-assets.ts`.
import { chromium } from '@playwright/test';
import { DARK, LIGHT, SWATCHES, type Colors } from '../src/styles/colors';
import { findBrowser } from './find-browser';

const gradient = ({ addGradient: [from, to] }: Colors): string =>
  `<linearGradient id="brand" gradientUnits="userSpaceOnUse" x2="100" y2="100">
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
  </linearGradient>`;

/** A house with a tally of five cut out of it, centred on a canvas of 100. */
const mark = (fill: string, scale: number): string =>
  `<mask id="house"><g transform="translate(50 50) scale(${scale}) translate(-50 -51)" stroke-linejoin="round" stroke-linecap="round">
    <path d="M50 10 88 40V88H12V40Z" fill="#fff" stroke="#fff" stroke-width="12"/>
    <path d="M32 45v33M44 45v33M56 45v33M68 45v33M23 71 77 52" stroke="#000" stroke-width="5.5"/>
  </g></mask><rect width="100" height="100" fill="${fill}" mask="url(#house)"/>`;

const tile = (radius: number, scale: number): string =>
  `${gradient(LIGHT)}<rect width="100" height="100" rx="${radius}" fill="url(#brand)"/>${mark('#fff', scale)}`;

const previewLine = (y: number, color: string, name: string, amount: string): string =>
  `<circle cx="20" cy="${y - 5}" r="4" fill="${color}"/><text x="32" y="${y}" font-size="14">${name}</text>
  <text x="224" y="${y}" font-size="16" font-weight="600" text-anchor="end">${amount}</text>`;

const widgetPreview = `<rect width="300" height="120" rx="24" fill="${LIGHT.card}"/>
  ${previewLine(39, SWATCHES.blue, 'Bank', '€2,480.15')}
  ${previewLine(65, SWATCHES.green, 'Cash', '€70.00')}
  ${previewLine(91, SWATCHES.purple, 'Travel', '$312.40')}
  <circle cx="260" cy="60" r="24" fill="${LIGHT.accent}"/>
  <path d="M252 60h16M260 52v16" stroke="${LIGHT.onFill}" stroke-width="2.5"/>`;

const square = (size: number, body: string) => ({ width: size, height: size, viewBox: '0 0 100 100', body });

const PICTURES = {
  icon: square(1024, tile(0, 0.66)),
  // Android may crop all but a circle of 61% of the side.
  'icon-foreground': square(1024, mark('#fff', 0.44)),
  favicon: square(96, tile(22, 0.8)),
  'splash-light': square(640, gradient(LIGHT) + mark('url(#brand)', 0.8)),
  'splash-dark': square(640, gradient(DARK) + mark('url(#brand)', 0.8)),
  'widget-preview': { width: 900, height: 360, viewBox: '0 0 300 120', body: widgetPreview },
};

async function drawAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const [name, { width, height, viewBox, body }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width, height });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="${viewBox}" font-family="Roboto, sans-serif">${body}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
