// Renders the PNG files in assets/ from assets/logo.svg. Run it after changing the logo.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../test/browser/support/chromium.js';

const ASSETS_URL = new URL('../assets/', import.meta.url);

const IMAGES = [
  { fileName: 'icon.png', size: 1024, hasBackground: true },
  // Android shows only the middle 72 of the layer's 108 dp.
  { fileName: 'adaptive-icon.png', size: 1024, scale: 72 / 108 },
  { fileName: 'splash-icon.png', size: 1024 },
  { fileName: 'logo-mark.png', size: 384 },
];

async function renderImage(page, svg, { fileName, size, scale = 1, hasBackground = false }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; }
      svg { display: block; scale: ${scale}; }
      svg > rect { visibility: ${hasBackground ? 'visible' : 'hidden'}; }
    </style>
    ${svg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_URL)),
    omitBackground: !hasBackground,
  });
}

const svg = await readFile(new URL('logo.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, svg, image);
  }
} finally {
  await browser.close();
}
