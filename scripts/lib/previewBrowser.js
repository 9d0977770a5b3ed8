const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const { startPreviewServer } = require('./previewServer');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FIRST_BUNDLE_TIMEOUT_MS = 600000;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Starts the preview server and Chromium, and waits for the first bundle. */
async function startPreviewBrowser() {
  const executablePath = findChromium();
  const { url, stopServer } = await startPreviewServer();
  process.once('exit', stopServer);
  const browser = await chromium.launch({ executablePath });

  /** Opens the app in a fresh browser profile. `errors` collects what the page logs as errors. */
  async function openApp({ scenario, insets, ...contextOptions } = {}) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      ...contextOptions,
    });
    if (insets) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.goto(scenario ? `${url}/?scenario=${scenario}` : url, {
      timeout: FIRST_BUNDLE_TIMEOUT_MS,
    });
    return { page, errors };
  }

  async function stopPreview() {
    await browser.close();
    stopServer();
  }

  return { openApp, stopPreview };
}

/** Presses the topmost control whose label is `name`, a string or a pattern. */
function pressControl(page, name) {
  const [buttons, radios, switches] = ['button', 'radio', 'switch'].map((role) =>
    page.getByRole(role, { name, exact: true }),
  );
  return buttons.or(radios).or(switches).last().click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

module.exports = { fillField, findChromium, pressControl, startPreviewBrowser };
