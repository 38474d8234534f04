import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from 'playwright-core';
import which from 'which';
import { createMetroProxyHandler, createStaticWebHandler, startTestServer } from './server.js';

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

const DEV_BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/dist');
const ACTION_TIMEOUT_MS = 60_000;
const DISABLED_FEATURES = [
  // The address bar's popups cost a second of CPU time for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own, which turns these off.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
].join(',');
// Chromium logs every refused or interrupted request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** METRO_PORT serves the app from a running `npm run dev` instead of the build in dev/dist. */
function createDefaultWebHandler() {
  const metroPort = process.env.METRO_PORT;
  return metroPort
    ? createMetroProxyHandler(metroPort)
    : createStaticWebHandler(DEV_BUILD_DIRECTORY);
}

async function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  });
}

/** The browser storage of a device on which `session` is signed in. */
function createStorageState(origin, { token, user }) {
  const entries = {
    activeUserId: user.id,
    [`user/${user.id}`]: JSON.stringify(user),
    [`token.${user.id}`]: token,
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * Starts the real server and Chromium. `openPage` opens the app on a new device (a browser
 * context), signed in when `session` is given. `errors` collects console errors, uncaught
 * exceptions and requests to other hosts from every page.
 */
export async function startBrowserApp(serverOptions) {
  const server = await startTestServer({ webHandler: createDefaultWebHandler(), ...serverOptions });
  const browser = await launchChromium();
  const errors = [];

  async function openPage({ session, path: appPath = '/', ...contextOptions } = {}) {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: VIEWPORTS.phone,
      hasTouch: true,
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      storageState: session && createStorageState(server.url, session),
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => errors.push(webError.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
        errors.push(message.text());
    });
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname && hostname !== '127.0.0.1')
        errors.push(`Request to another host: ${request.url()}`);
    });
    // Fast Refresh would reload the page whenever a source file is saved.
    if (process.env.METRO_PORT) await context.routeWebSocket(/\/(hot|message)\b/, () => {});

    const page = await context.newPage();
    await page.goto(appPath);
    return page;
  }

  async function closePages() {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }

  async function close() {
    await browser.close();
    await server.close();
  }

  return { server, browser, errors, openPage, closePages, close };
}

/** Shares one app among a file's tests. After each test it closes the pages and fails on errors. */
export function setUpBrowserApp(serverOptions) {
  const app = {};
  before(async () => Object.assign(app, await startBrowserApp(serverOptions)));
  afterEach(async () => {
    await app.closePages();
    assert.deepEqual(app.errors.splice(0), []);
  });
  after(() => app.close());
  return app;
}

/** A string `name` must equal the button's spoken label. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function assertAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  assert.deepEqual(seriousFindings, []);
}
