import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from '../dev/findChromium';
import { colorSchemes } from '../src/ui/tokens';

interface Icon {
  fileName: string;
  /** The width of the mark as a fraction of the image's width. */
  markScale: number;
  /** The value of `currentColor` in the SVG. */
  color: string;
  background?: string;
  /** A CSS filter for the mark. */
  filter?: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
// Keeps the mark inside an adaptive icon's safe zone, a circle 66 dp wide on a 108 dp canvas.
const ADAPTIVE_MARK_SCALE = 0.44;

const { dark, light } = colorSchemes;
const ICONS: Icon[] = [
  { fileName: 'icon.png', markScale: 0.68, color: dark.violet, background: dark.violetTint },
  { fileName: 'adaptive-icon.png', markScale: ADAPTIVE_MARK_SCALE, color: dark.violet },
  {
    fileName: 'monochrome-icon.png',
    markScale: ADAPTIVE_MARK_SCALE,
    color: 'black',
    filter: 'brightness(0)',
  },
  { fileName: 'splash-dark.png', markScale: 1, color: dark.violet },
  { fileName: 'splash-light.png', markScale: 1, color: light.violet },
];

async function writeIcon(page: Page, markSvg: string, icon: Icon) {
  const { fileName, markScale, color, background = 'none', filter = 'none' } = icon;
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${markScale * IMAGE_SIZE}px; color: ${color}; filter: ${filter} }
    </style>
    ${markSvg}
  `);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}

async function writeIcons() {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const icon of ICONS) await writeIcon(page, markSvg, icon);
  } finally {
    await browser.close();
  }
}

void writeIcons();
