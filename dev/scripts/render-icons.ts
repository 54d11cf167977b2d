// Renders the app icon, the Android adaptive icon and the splash image from assets/logo.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

const ICON_SIZE = 1024;

const STYLES_BY_FILE = {
  'icon.png': '#background { rx: 0 }',
  // Android crops an adaptive icon to its central two thirds.
  'adaptive-icon.png': '#background { display: none } #bars { transform: scale(0.62); transform-origin: center }',
  'splash.png': '',
};

async function renderIcons() {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
