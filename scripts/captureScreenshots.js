// Usage: npm run screenshots -- [name pattern] [variant pattern]

const path = require('node:path');

const { PROJECT_DIRECTORY } = require('./lib/expoCli');
const { fillField, pressControl, startPreviewBrowser } = require('./lib/previewBrowser');
const catalog = require('./screenshotCatalog');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const ANIMATION_SETTLE_MS = 500;
const WORKER_COUNT = 3;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const VARIANTS = {
  'light-390': { colorScheme: 'light', ...LARGE_PHONE },
  'dark-390': { colorScheme: 'dark', ...LARGE_PHONE },
  'light-320': { colorScheme: 'light', ...SMALL_PHONE },
  'dark-320': { colorScheme: 'dark', ...SMALL_PHONE },
  // Shows what lies below the fold.
  'tall-320': { colorScheme: 'light', viewport: { width: 320, height: 1600 } },
};

async function runStep(page, step) {
  if (Array.isArray(step)) return fillField(page, ...step);
  if (!step.upload) return pressControl(page, step);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, step.press),
  ]);
  return chooser.setFiles(step.upload);
}

async function captureScreenshot(openApp, { entry: [name, scenario, ...steps], variantName }) {
  const { page, errors } = await openApp({
    scenario,
    deviceScaleFactor: 2,
    ...VARIANTS[variantName],
  });
  try {
    await page.locator('#root [role]').first().waitFor();
    for (const step of steps) await runStep(page, step);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  } catch (error) {
    errors.push(error.message);
    process.exitCode = 1;
  }
  await page.close();
  if (scenario !== 'render-error')
    errors.forEach((error) => console.error(`${variantName}/${name}: ${error}`));
}

async function captureScreenshots([namePattern = '', variantPattern = '']) {
  const variantNames = Object.keys(VARIANTS).filter((name) => name.match(variantPattern));
  const jobs = catalog
    .filter(([name]) => name.match(namePattern))
    .flatMap((entry) => variantNames.map((variantName) => ({ entry, variantName })));
  console.log(`Capturing ${jobs.length} screenshots into ${OUTPUT_DIRECTORY}`);

  const { openApp, stopPreview } = await startPreviewBrowser();
  async function runWorker() {
    while (jobs.length > 0) await captureScreenshot(openApp, jobs.shift());
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker)).finally(stopPreview);
}

captureScreenshots(process.argv.slice(2));
