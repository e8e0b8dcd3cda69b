// Draws the icons, splash and favicon from the mark in the theme: `npx tsx app/assets/draw.mts`.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { BRAND } from '../src/theme/brand.ts';

// `corner` is the radius of the green ground, if there is one. Android crops an adaptive icon to its middle.
const PICTURES = [
  { name: 'icon', size: 1024, scale: 1, corner: 0 },
  { name: 'splash', size: 512, scale: 1, corner: 24 },
  { name: 'favicon', size: 96, scale: 1.15, corner: 24 },
  { name: 'adaptive-icon', size: 1024, scale: 0.68 },
  { name: 'notification-icon', size: 96, scale: 1.45 },
  { name: '../public/icon-192', size: 192, scale: 1, corner: 24 },
  { name: '../public/icon-512', size: 512, scale: 1, corner: 24 },
  { name: '../public/icon-full', size: 512, scale: 0.9, corner: 0 },
  { name: '../public/badge', size: 96, scale: 1.45 },
];

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const { name, size, scale, corner } of PICTURES) {
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${BRAND.color}"/>`;
  const mark = `<path d="${BRAND.bubble}${BRAND.people}" fill="white" fill-rule="evenodd" transform-origin="50 50" transform="scale(${scale})"/>`;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${ground}${mark}</svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, import.meta.url)),
    omitBackground: corner !== 0,
  });
}
await browser.close();
