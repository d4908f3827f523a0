// Redraws the PNGs in assets/images from screw.svg: npx tsx scripts/drawIcons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumPath } from './chromium';

interface Icon {
  readonly name: string;
  readonly pixels: number;
  /** How much of the width the drawing takes. */
  readonly percent: number;
  readonly color: string;
  readonly background?: string;
  readonly radius?: string;
}

const FOLDER = join(__dirname, '..', 'assets', 'images');
const INK = '#171717';
const WHITE = '#FFFFFF';

const ICONS: readonly Icon[] = [
  { name: 'icon', pixels: 1024, percent: 72, color: WHITE, background: INK },
  // Android crops it to a shape and guarantees only the middle 61%. It also serves as the themed icon.
  { name: 'adaptive-icon', pixels: 432, percent: 50, color: WHITE },
  { name: 'splash-light', pixels: 640, percent: 90, color: INK },
  { name: 'splash-dark', pixels: 640, percent: 90, color: WHITE },
  { name: 'favicon', pixels: 48, percent: 84, color: WHITE, background: INK, radius: '22%' },
];

function pageFor({ percent, color, background = 'none', radius = '0' }: Icon): string {
  return `
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { color: ${color}; background: ${background}; border-radius: ${radius}; }
      svg { width: ${percent}%; }
    </style>
    <div>${readFileSync(join(FOLDER, 'screw.svg'), 'utf8')}</div>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
      await page.setContent(pageFor(icon));
      await page.screenshot({ path: join(FOLDER, `${icon.name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
