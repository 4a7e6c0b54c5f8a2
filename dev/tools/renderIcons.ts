/** Renders the app's icons from SVG into `assets/`. Requires `chromium` on PATH. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import { drawCircle, drawEye, drawTetra } from '@/components/ui/sceneShapes';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

/** The scale at which the mark fits the safe circle of an Android adaptive icon. */
const SAFE_ZONE_SCALE = 0.64;

const BACKGROUND = `
  <linearGradient id="water" x1="0.2" y1="0" x2="0.6" y2="1">
    <stop stop-color="#1777B8"/><stop offset="1" stop-color="#082F4D"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#water)"/>
  <path d="M12,0H30L58,100H26Z M44,0H53L86,100H68Z M66,0H78L100,52V88Z" fill="#FFF" opacity="0.05"/>`;

const MARK_COLORS = {
  leadFish: '#FFA45C',
  smallFish: '#BFE6FF',
  pages: '#FFFFFF',
  cover: '#5CC2F5',
};
const MONOCHROME_COLORS = { leadFish: '#FFF', smallFish: '#FFF', pages: '#FFF', cover: '#FFF' };

/** The eye is a hole, so that it also shows in a monochrome icon. */
function drawFish(x: number, y: number, scale: number, color: string): string {
  const outline = drawTetra(x, y, scale) + drawEye(x - 0.4 * scale, y, scale);
  return `<path d="${outline}" fill="${color}" fill-rule="evenodd" transform="rotate(-14 ${x} ${y})"/>`;
}

/** A shoal above an open book, in a 100 × 100 view box. */
function drawMark(colors: typeof MARK_COLORS, scale = 1): string {
  const pages = 'M49,74C41,65 29,63 18,66L21,58.5C32,56 43,60 49,69Z';
  const cover = 'M49,82C40,73.5 27,72.5 14.5,76L16.800,69.5C28,66.5 41,68.5 49,77.5Z';
  const bookHalf = `<path d="${pages}" fill="${colors.pages}"/><path d="${cover}" fill="${colors.cover}"/>`;
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${bookHalf}<g transform="translate(100 0) scale(-1 1)">${bookHalf}</g>
    ${drawFish(53, 39, 1.85, colors.leadFish)}
    ${drawFish(33, 25, 0.75, colors.smallFish)}
    ${drawFish(72, 49.5, 0.62, colors.smallFish)}
    <path d="${drawCircle(76, 26.5, 1.5) + drawCircle(72.5, 20.5, 2.2)}" fill="${colors.smallFish}"/>
  </g>`;
}

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: BACKGROUND + drawMark(MARK_COLORS) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(MARK_COLORS, SAFE_ZONE_SCALE) },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    content: drawMark(MONOCHROME_COLORS, SAFE_ZONE_SCALE),
  },
  { fileName: 'splash-icon.png', size: 1024, content: drawMark(MARK_COLORS) },
  { fileName: 'notification-icon.png', size: 96, content: drawFish(54, 50, 3.7, '#FFF') },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, content } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${content}</svg></body>`
      );
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
