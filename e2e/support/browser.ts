// Chromium, with a context of its own for each person.
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { findChromium } from '../../scripts/steps/chromium.js';

export const SIZES = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };

export interface Device {
  size?: keyof typeof SIZES;
  scheme?: 'light' | 'dark';
  permissions?: string[];
  timeZone?: string;
  /** The device's time as it opens. */
  startsAt?: number;
  /** Lets the app keep its own files for offline starts, which hides their requests from a test. */
  serviceWorker?: boolean;
  /** A touch screen, and the name that Chrome gives itself there. */
  android?: boolean;
}

export interface Visitor {
  page: Page;
  /** Everything the page has written to its console. */
  logs: string[];
  /** Exceptions that nothing in the page caught. */
  crashes: Error[];
}

const ACTION_TIMEOUT_MS = 45_000;
/** The first two cost a second for each window. The flag replaces Playwright's own, which has the rest. */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];
const ANDROID = {
  isMobile: true,
  hasTouch: true,
  userAgent:
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
};

export async function launchBrowser(): Promise<Browser> {
  const executablePath = await findChromium();
  if (!executablePath) throw new Error('No Chromium found. `npm test` installs one, or set CHROMIUM_PATH.');
  // Loaded here, since it takes a second and most test files open no browser.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--disable-features=${UNWANTED_FEATURES}`,
    ],
  });
}

export async function newVisitor(browser: Browser, baseURL: string, device: Device): Promise<Visitor> {
  const { size = 'phone', scheme = 'light', permissions = ['notifications'] } = device;
  const context = await browser.newContext({
    baseURL,
    viewport: SIZES[size],
    colorScheme: scheme,
    // A click can otherwise miss a sheet that is about to slide.
    reducedMotion: 'reduce',
    permissions,
    serviceWorkers: device.serviceWorker ? 'allow' : 'block',
    locale: 'en-US',
    ...(device.android && ANDROID),
    timezoneId: device.timeZone ?? 'UTC',
  });
  if (device.startsAt) await context.clock.setSystemTime(device.startsAt);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const visitor: Visitor = { page: await context.newPage(), logs: [], crashes: [] };
  visitor.page.on('console', (message) => visitor.logs.push(message.text()));
  visitor.page.on('pageerror', (error) => visitor.crashes.push(error));
  return visitor;
}

/** Saves e2e/screenshots/<name>.png, or into SCREENSHOT_DIR. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR ?? 'e2e/screenshots';
  await mkdir(folder, { recursive: true });
  await page.screenshot({ path: join(folder, `${name}.png`), animations: 'disabled' });
}

/** axe's serious and critical findings, as "rule: element". */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Evaluated rather than added as a script, which the app's content security policy refuses.
  await page.evaluate(createRequire(import.meta.url)('axe-core').source);
  const { violations } = await page.evaluate<import('axe-core').AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
