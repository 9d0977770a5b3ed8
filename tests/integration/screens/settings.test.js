import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  createData,
  createPool,
  createTask,
  createTest,
  createTreatment,
  NOW,
} from '../../../dev/scenarios/factories';
import { parseBackup, serializeBackup } from '../../../src/domain/backup/backupFile';
import { darkColors } from '../../../styles';
import {
  doublePressControl,
  launchApp,
  POOL_SWITCHER,
  pressControls,
  renderApp,
  runEvent,
} from '../../utils/app';
import { createPickedFile } from '../../utils/files';
import { createSeededServices } from '../../utils/store';

const RESTORE = /^Restore a backup/;

async function openSettings(data) {
  const app = await renderApp(data);
  await pressControls('Settings');
  return app;
}

describe('preferences', () => {
  test('the pool’s units change no stored value', async () => {
    const { readData } = await openSettings();

    await runEvent(() =>
      fireEvent.press(
        within(screen.getByLabelText('Units for this pool')).getByLabelText('Metric (L, kg)'),
      ),
    );

    expect((await readData()).pools).toEqual([createPool({ units: 'metric' })]);
  });

  test('a new pool starts in the default units', async () => {
    await openSettings();

    await pressControls('Metric (L, kg)', 'Back', POOL_SWITCHER, 'Add a pool');

    expect(screen.getByRole('radio', { name: 'Metric (L, kg)' })).toBeChecked();
  });

  test('the dark appearance applies at once', async () => {
    await openSettings();

    await pressControls('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  test('the notification status follows the system', async () => {
    const { notifier, appLifecycle } = await openSettings();

    notifier.permission = 'denied';
    await runEvent(appLifecycle.emitForeground);

    expect(screen.getByRole('button', { name: /^Notifications, Off/ })).toBeOnTheScreen();
  });
});

describe('exports', () => {
  const pools = [createPool({ name: '<b>A & B</b>' }), createPool({ id: 'pool-2', name: 'Spa' })];

  test('the report prints names and notes as typed', async () => {
    const { files } = await openSettings({
      pools,
      treatments: [createTreatment({ notes: '<img src=x>' })],
    });

    await pressControls(/^Printable report/, 'Create PDF');

    expect(files.sharedItems[0].html).toContain('<h2>&lt;b&gt;A &amp; B&lt;/b&gt;</h2>');
    expect(files.sharedItems[0].html).toContain('&lt;img src=x&gt;');
  });

  test.each([
    ['Spa', 'Dipwell-report-Spa-2027-07-14.pdf', 1],
    ['All pools', 'Dipwell-report-all-pools-2027-07-14.pdf', 2],
  ])(
    'the report of "%s" is %s with %d sections',
    async (selection, expectedName, expectedSectionCount) => {
      const { files } = await openSettings({ pools });

      await pressControls(/^Printable report/, selection, 'Create PDF');

      const [{ fileName, html }] = files.sharedItems;
      expect([fileName, html.match(/<section>/g).length]).toEqual([
        expectedName,
        expectedSectionCount,
      ]);
    },
  );

  test.each(['tests', 'treatments'])('a double tap exports %s once', async (subject) => {
    const { files } = await openSettings();

    await doublePressControl(new RegExp(`^Export ${subject}`));

    expect(files.sharedItems).toMatchObject([{ fileName: `Dipwell-${subject}-2027-07-14.csv` }]);
  });

  test('a backup holds the log, and its date is shown', async () => {
    const tests = [createTest({ ph: 7.4 })];
    const { files } = await openSettings({ tests });

    await pressControls(/^Back up/);

    expect(parseBackup(files.sharedItems[0].text).backup.data.tests).toEqual(tests);
    expect(screen.getByText('Last backup today, 10:00 AM')).toBeOnTheScreen();
  });

  test('a backup that cannot be shared is not counted', async () => {
    const { files } = await openSettings();
    files.shareFile = () => Promise.reject(new Error('Disk full'));

    await pressControls(/^Back up/);

    expect(screen.getByText(/could not be made/)).toBeOnTheScreen();
    expect(screen.getByText(/^No backup yet/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const backupData = createData({
    pools: [createPool({ id: 'pool-9', name: 'Lake house' })],
    tasks: [createTask({ poolId: 'pool-9', dueInDays: 1 })],
  });
  const backupText = serializeBackup(backupData, NOW);

  async function pickInSettings(file) {
    const app = await openSettings();
    app.files.fileToPick = file;
    await pressControls(RESTORE);
    return app;
  }

  test('previews what the file holds', async () => {
    await pickInSettings(createPickedFile(backupText));

    expect(
      screen.getByText(/1 pool \(Lake house\), 0 tests, 0 treatments, 1 reminder/),
    ).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const { readData } = await pickInSettings(createPickedFile(backupText));

    await pressControls('Cancel');

    expect((await readData()).pools).toEqual([createPool()]);
  });

  test('replaces the data and returns to the Dashboard', async () => {
    const { readData } = await pickInSettings(createPickedFile(backupText));

    await pressControls('Replace my data');

    expect((await readData()).pools).toEqual(backupData.pools);
    expect(
      screen.getByRole('button', { name: 'Lake house, switch or edit pool' }),
    ).toBeOnTheScreen();
  });

  test('changes nothing when the write fails', async () => {
    const { storage, readData } = await pickInSettings(createPickedFile(backupText));
    storage.failsWrites = true;

    await pressControls('Replace my data');

    expect(screen.getByText(/so nothing changed/)).toBeOnTheScreen();
    expect((await readData()).pools).toEqual([createPool()]);
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const readText = jest.fn();

    await pickInSettings({ sizeBytes: 100e6 + 1, readText });

    expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('from Welcome, reschedules the reminders', async () => {
    const { files, notifier } = await renderApp(null, { permission: 'undetermined' });
    files.fileToPick = createPickedFile(backupText);

    await pressControls(RESTORE, 'Restore');

    expect(notifier.listPending()).toHaveLength(2);
  });

  test('from the recovery screen, replaces unreadable data', async () => {
    const services = await createSeededServices({});
    services.storage.rows.set('dipwell:root', '{');
    services.files.fileToPick = createPickedFile(backupText);
    const { readData } = await launchApp(services);

    await pressControls(RESTORE, 'Replace my data');

    expect(screen.getByText('Lake house')).toBeOnTheScreen();
    expect((await readData()).pools).toEqual(backupData.pools);
  });
});
