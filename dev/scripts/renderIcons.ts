// Renders the app icons and splash images into assets/.

import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  BRAND_BANDS_PATH,
  BRAND_GOLD_GRADIENT,
  BRAND_NAVY_GRADIENT,
  BRAND_TILE_SIZE,
} from '../../src/constants/brand';
import { getChromiumOptions } from '../chromium';

interface IconDefinition {
  pixelSize: number;
  /** The side of the image in grid units. The 100-unit mark is centred in it. */
  gridSize: number;
  shapes: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

/** Android shows only the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_GRID_SIZE = (BRAND_TILE_SIZE * 108) / 72;

function drawGradient(id: string, [top, bottom]: readonly [string, string]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>`;
}

function drawMark(fill: string): string {
  return `<path d="${BRAND_BANDS_PATH}" fill="${fill}" clip-path="url(#sun)"/>`;
}

function drawBackground(gridSize: number): string {
  const origin = (100 - gridSize) / 2;
  return `<rect x="${origin}" y="${origin}" width="100%" height="100%" fill="url(#navy)"/>`;
}

function drawStarOfLife(): string {
  const drawBar = (angle: number) =>
    `<rect x="37" y="4" width="26" height="92" rx="3" fill="white" transform="rotate(${angle} 50 50)"/>`;
  return [0, 60, 120].map(drawBar).join('');
}

function renderSvg({ pixelSize, gridSize, shapes }: IconDefinition): string {
  const origin = (100 - gridSize) / 2;
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${gridSize} ${gridSize}">
    ${drawGradient('navy', BRAND_NAVY_GRADIENT)}${drawGradient('gold', BRAND_GOLD_GRADIENT)}
    <clipPath id="sun"><circle cx="50" cy="50" r="50"/></clipPath>
    ${shapes}
  </svg>`;
}

const adaptiveSize = { pixelSize: 1024, gridSize: ADAPTIVE_GRID_SIZE };
const splashSize = { pixelSize: 512, gridSize: 102 };

const ICONS: Record<string, IconDefinition> = {
  icon: {
    pixelSize: 1024,
    gridSize: BRAND_TILE_SIZE,
    shapes: drawBackground(BRAND_TILE_SIZE) + drawMark('url(#gold)'),
  },
  'adaptive-background': { ...adaptiveSize, shapes: drawBackground(ADAPTIVE_GRID_SIZE) },
  'adaptive-foreground': { ...adaptiveSize, shapes: drawMark('url(#gold)') },
  'adaptive-monochrome': { ...adaptiveSize, shapes: drawMark('white') },
  'shortcut-emergency': { ...adaptiveSize, shapes: drawStarOfLife() },
  'notification-icon': { pixelSize: 96, gridSize: 110, shapes: drawMark('white') },
  'splash-light': { ...splashSize, shapes: drawMark('url(#navy)') },
  'splash-dark': { ...splashSize, shapes: drawMark('url(#gold)') },
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const [name, icon] of Object.entries(ICONS)) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.setContent(renderSvg(icon));
      await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
