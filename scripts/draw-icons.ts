// Draws the phone app's icons from its mark: npx tsx scripts/draw-icons.ts PATH-TO-CHROMIUM
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

const FOLDER = 'mobile/assets/images';
const GROUND = 'radial-gradient(circle at 80% 0%, #2A1656, #070810 80%)';

/** `fill` is the mark's share of the side. Android may crop an adaptive icon to the middle 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, fill: 0.72, style: `background: ${GROUND}` },
  { name: 'adaptive-icon', side: 1024, fill: 0.52, style: '' },
  { name: 'adaptive-icon-monochrome', side: 1024, fill: 0.52, style: 'filter: brightness(0) invert(1)' },
  { name: 'splash', side: 640, fill: 0.9, style: '' },
  { name: 'favicon', side: 96, fill: 0.9, style: `background: ${GROUND}; border-radius: 22%` },
];

const mark = readFileSync(`${FOLDER}/mark.svg`, 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, side, fill, style } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<div style="position: fixed; inset: 0; padding: ${(1 - fill) * 50}%; ${style}">${mark}</div>`,
  );
  await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}
await browser.close();
