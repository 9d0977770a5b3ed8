const assert = require('node:assert/strict');
const { after, afterEach, before, test } = require('node:test');

const {
  fillField,
  pressControl,
  startPreviewBrowser,
} = require('../../scripts/lib/previewBrowser');

let preview;
let page;
let errors;

before(async () => {
  preview = await startPreviewBrowser();
});

after(() => preview.stopPreview());

afterEach(async () => {
  await page.close();
  assert.deepEqual(errors, []);
});

async function openApp(options) {
  ({ page, errors } = await preview.openApp(options));
}

async function pressControls(...names) {
  for (const name of names) await pressControl(page, name);
}

/** Fails unless `text` becomes visible. */
function assertVisible(text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

async function addPool() {
  await pressControls('Add your pool');
  await fillField(page, 'Pool name', 'Backyard');
  await fillField(page, 'Water volume', '10,000');
  await pressControls(/^Not sure\?/, 'Save pool');
}

test('a fresh app goes from Welcome to doses and keeps them after a reload', async () => {
  await openApp();
  await addPool();
  await pressControls(
    'New test',
    'Free chlorine 1',
    'Total chlorine 1',
    'pH 8.4',
    'Total alkalinity 40',
    'Calcium hardness 250',
    'Stabilizer (CYA) 40',
    'Save test',
  );
  await assertVisible('7 lb');

  await page.reload();
  await pressControls(/^Hold off on swimming/);

  await assertVisible('21.6 fl oz muriatic acid 31.45%');
});

test('a dose goes from strip to done to undo, and its stock comes back', async () => {
  await openApp({ scenario: 'balanced' });
  await pressControls('New test', 'Free chlorine 1', 'Save test', 'Mark as done');
  await assertVisible('25.6 fl oz liquid chlorine · 10:00 AM');

  await pressControls('Undo Raise chlorine');

  await assertVisible('You have 2.5 gal');
});

test('on a small phone, opening a lower step brings its amount into view', async () => {
  await openApp({ scenario: 'season', viewport: { width: 320, height: 568 } });

  await pressControls(/^Hold off on swimming/, /^Step 2/);

  const amount = await page.getByText('21.6 fl oz', { exact: true }).elementHandle();
  const headerHeight = 60;
  await assert.doesNotReject(
    page.waitForFunction(
      ([element, minTop]) => element.getBoundingClientRect().top > minTop,
      [amount, headerHeight],
    ),
  );
});

test('dragging a task to the right completes it', async () => {
  await openApp({ scenario: 'season' });
  await pressControls('Tasks');
  const { x, y } = await page.getByRole('button', { name: /^Brush walls/ }).boundingBox();

  await page.mouse.move(x + 40, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 30, { steps: 12 });
  await page.mouse.up();

  await assertVisible('Jul 21, 9:00 AM · every 7 days');
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('tapping the chart shows a point’s date', async () => {
  await openApp({ scenario: 'season' });
  await pressControls('History');

  await page.getByLabel(/^pH over 30 days/).click({ position: { x: 70, y: 100 } });

  await assertVisible('Jun 15, 8:12 AM');
});

test('a downloaded backup restores a deleted pool', async () => {
  await openApp({ scenario: 'season' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls('Settings', /^Back up/),
  ]);
  await pressControls(/^Edit pool/, 'Delete pool', 'Delete');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControls('Restore a backup'),
  ]);
  await chooser.setFiles(await download.path());
  await pressControls('Restore');

  await assertVisible('Hold off on swimming');
});

test('the report prints a pool name with markup as typed', async () => {
  await openApp({ scenario: 'long-names' });
  await pressControls('Settings', /^Printable report/, '<b>A & B</b>');

  const [report] = await Promise.all([page.waitForEvent('popup'), pressControls('Create PDF')]);

  assert.equal(await report.locator('h2').innerText(), '<b>A & B</b>');
});
