import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import puppeteer from 'puppeteer-core';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { onTestFinished, vi } from 'vitest';
import { findProgram, launchOptions } from '../../scripts/programs';
import { launch, scratchFolder } from '../../server/test/support/process';

/** All that a flow needs of a browser. It closes when the test ends. */
export interface Driver {
  open(url: string): Promise<unknown>;
  reload(): Promise<unknown>;
  /** Runs a function in the page. */
  read(reader: (...args) => unknown, ...args): Promise<unknown>;
  /** Presses and releases the pointer, as input from outside the page. */
  tap(point: { x: number; y: number }): Promise<unknown>;
  type(text: string): Promise<unknown>;
  photograph(file: string): Promise<unknown>;
}

const PHONE = { width: 390, height: 844 };
const START_LIMIT = 90_000;

function need(program: string | undefined, debianPackage: string): string {
  if (program) return program;
  throw new Error(`This test needs a program that is missing: apt-get install ${debianPackage}`);
}

/** A proxy that refuses everything, which keeps a browser's own services from the network. */
async function deadEnd(): Promise<number> {
  const proxy = createServer().on('connection', (socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return proxy.address().port;
}

/** An environment in which a browser finds no user's settings and leaves no files. */
function emptyHome() {
  const home = scratchFolder();
  return { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'C.UTF-8', TZ: 'UTC' };
}

async function underPuppeteer(options): Promise<Driver> {
  const browser = await puppeteer.launch({ ...options, env: emptyHome(), timeout: START_LIMIT });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(START_LIMIT);
  return {
    open: (url) => page.goto(url),
    reload: () => page.reload(),
    read: (reader, ...args) => page.evaluate(reader, ...args),
    tap: ({ x, y }) =>
      options.defaultViewport.hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    photograph: (path) => page.screenshot({ path }),
  };
}

async function chromium(): Promise<Driver> {
  const { executablePath, args } = launchOptions();
  return underPuppeteer({
    executablePath: need(executablePath, 'chromium'),
    args: [...args, '--no-sandbox', `--proxy-server=127.0.0.1:${await deadEnd()}`],
    defaultViewport: { ...PHONE, isMobile: true, hasTouch: true },
  });
}

async function firefox(): Promise<Driver> {
  const port = await deadEnd();
  return underPuppeteer({
    browser: 'firefox',
    executablePath: need(findProgram('firefox-esr', 'firefox'), 'firefox-esr'),
    defaultViewport: PHONE,
    // Puppeteer's own profile turns off updates, telemetry and safe browsing.
    extraPrefsFirefox: {
      'network.proxy.type': 1,
      'network.proxy.http': '127.0.0.1',
      'network.proxy.http_port': port,
      'network.proxy.ssl': '127.0.0.1',
      'network.proxy.ssl_port': port,
      'network.proxy.failover_direct': false,
      'network.proxy.allow_bypass': false,
      'network.dns.disabled': true,
      'network.trr.mode': 5,
      'network.captive-portal-service.enabled': false,
      'network.connectivity-service.enabled': false,
      'dom.push.connection.enabled': false,
    },
  });
}

/** WebKitGTK has no headless mode, so it gets a display of its own. */
async function webkit(): Promise<Driver> {
  const webDriver = need(findProgram('WebKitWebDriver'), 'webkit2gtk-driver');
  const xvfb = need(findProgram('Xvfb'), 'xvfb');

  const screen = launch(
    [xvfb, '-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '600x1000x24'],
    { stdio: ['ignore', 'pipe', 'ignore'] },
    'SIGTERM',
  );
  const [display] = await once(screen.child.stdout, 'data', {
    signal: AbortSignal.timeout(START_LIMIT),
  });
  const env = {
    ...emptyHome(),
    DISPLAY: `:${Number(display)}`,
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
  };
  const port = await findFreePort('127.0.0.1');
  launch([webDriver, '--host=127.0.0.1', `--port=${port}`], { env, stdio: 'ignore' });
  const address = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${address}/status`), START_LIMIT);

  const browser = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(address)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  onTestFinished(() => browser.quit());
  // The window's toolbar keeps it from being narrower than about 450.
  await browser
    .manage()
    .window()
    .setRect({ x: 0, y: 0, ...PHONE });
  return {
    open: (url) => browser.get(url),
    reload: () => browser.navigate().refresh(),
    read: (reader, ...args) => browser.executeScript(reader, ...args),
    tap: (point) =>
      browser
        .actions()
        .move({ ...point, duration: 0 })
        .press()
        .release()
        .perform(),
    type: (text) => browser.actions().sendKeys(text).perform(),
    // The driver's own screenshot command hangs.
    photograph: async (file) =>
      execFileSync(need(findProgram('import'), 'imagemagick'), ['-window', 'root', file], { env }),
  };
}

export const ENGINES = { webkit, firefox, chromium };
