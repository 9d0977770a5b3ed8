// Each entry is [file name, scenario, ...steps]. A step is the label of a control to press,
// `[label, text]` to fill a field, or `{ press, upload }` to answer a file chooser.

const path = require('node:path');

const PLAN = /\. Tested /;
const PUMP = /^Run the pump/;
const SWITCHER = /switch or edit pool$/;
const BACKUP_PATH = path.join(__dirname, '../tests/fixtures/backup-v1.json');
const RESTORE = /^Restore a backup/;

module.exports = [
  ['welcome', 'empty'],
  ['welcome-restore', 'empty', { press: RESTORE, upload: BACKUP_PATH }],
  ['startup-loading', 'loading'],
  ['startup-read-error', 'read-error'],
  ['startup-render-error', 'render-error'],

  ['pool-new', 'empty', 'Add your pool'],
  ['pool-errors', 'empty', 'Add your pool', ['Water volume', '12'], 'Save pool'],
  [
    'pool-round',
    'empty',
    'Add your pool',
    'Dimensions',
    'Round',
    ['Diameter', '24'],
    ['Average depth', '4'],
  ],
  ['pool-location-denied', 'denied', SWITCHER, 'Edit pool', 'Use my location'],
  ['pool-location-loading', 'slow', SWITCHER, 'Edit pool', 'Use my location'],
  ['pool-delete', 'long-names', SWITCHER, 'Edit pool', 'Delete pool'],
  ['pool-ranges', 'salt-metric', 'Settings', /^Target ranges/],

  ['dashboard', 'season'],
  ['dashboard-empty', 'new-pool'],
  ['dashboard-salt', 'salt-metric'],
  ['dashboard-winter', 'winter'],
  ['dashboard-long-names', 'long-names'],
  ['dashboard-switcher', 'long-names', SWITCHER],
  ['dashboard-write-error', 'write-error'],

  ['test', 'season', 'New test', 'Free chlorine 1', 'Total chlorine 1'],
  [
    'test-halfway',
    'salt-metric',
    'New test',
    'Skip Total chlorine',
    'Stabilizer (CYA) 40',
    /^Use 70/,
    'Salt 3.000',
  ],
  ['test-empty-error', 'season', 'New test', 'Save test'],
  ['test-manual-error', 'season', 'New test', 'Type numbers', ['pH', '9.5'], 'Save test'],
  ['test-discard', 'season', 'New test', 'Free chlorine 1', 'Back'],
  ['test-strip-layout', 'salt-metric', 'Settings', /^Strip layout/, 'Show Hardness'],

  ['plan', 'season', PLAN, 'Mark as done'],
  ['plan-blocked', 'season', PLAN, /^Step 2/],
  ['plan-balanced', 'balanced', PLAN, /^Remind me/],
  ['plan-misread', 'misread', PLAN],
  ['plan-expired', 'expired', PLAN],
  ['plan-salt', 'salt-metric', PLAN],
  ['plan-small-pool', 'small-pool', PLAN],
  ['plan-long-names', 'long-names', PLAN],
  ['plan-explanation', 'season', PLAN, 'Mark as done', 'Why this amount?'],
  ['plan-amount', 'season', PLAN, 'Change amount'],
  ['plan-products', 'long-names', PLAN, /change product$/],

  ['inventory', 'season', 'Inventory'],
  ['inventory-empty', 'new-pool', 'Inventory'],
  ['inventory-needed', 'small-pool', 'Inventory', /^Needed/],
  ['inventory-long-names', 'long-names', 'Inventory'],
  ['inventory-restock', 'long-names', 'Inventory', /^Restock/],
  ['inventory-form', 'season', 'Inventory', 'Add chemical', 'Save chemical'],

  ['tasks', 'season', 'Tasks'],
  ['tasks-empty', 'salt-metric', 'Tasks'],
  ['tasks-denied', 'denied', 'Tasks', 'Complete Brush walls'],
  ['tasks-schedule-error', 'schedule-error', 'Tasks'],
  ['tasks-winter', 'winter', 'Tasks'],
  ['tasks-menu', 'long-names', 'Tasks', /^Empty the skimmer/],
  ['tasks-pause', 'season', 'Tasks', 'Pause reminders'],
  ['tasks-form', 'season', 'Tasks', 'Add reminder', 'Other', 'Save reminder'],

  ['treatment', 'season', 'Log treatment', 'Choose a chemical', /^Liquid chlorine 10%/],
  ['treatment-error', 'season', 'Log treatment', 'Save entry'],

  ['pump', 'season', PUMP],
  ['pump-calendar', 'new-pool', PUMP],
  ['pump-smart', 'salt-metric', PUMP],
  ['pump-loading', 'slow', PUMP, 'Refresh forecast'],
  ['pump-offline', 'offline', PUMP, 'Refresh forecast'],
  [
    'pump-override',
    'season',
    PUMP,
    /^Start time/,
    ['Picked time', '20:00'],
    'Set time',
    'Set my hours',
    ['Hours today', '10'],
    'Save',
  ],
  ['pump-energy', 'new-pool', PUMP, /^See what it costs/, 'Save'],
  ['pump-peak-hours', 'salt-metric', PUMP, /^Peak-price hours/],
  ['pump-typed-high', 'new-pool', PUMP, /^Season from/],
  ['pump-winter', 'winter', /^Closed for winter/],

  ['history', 'season', 'History'],
  ['history-empty', 'new-pool', 'History'],
  ['history-one-point', 'long-names', 'History'],
  ['history-no-points', 'long-names', 'History', 'Cleanings', 'Alkalinity'],
  ['history-year', 'daily-tests', 'History', '365 days'],
  ['history-ai', 'balanced', 'History', 'Free chlorine', '90 days'],
  ['history-salt', 'salt-metric', 'History', 'Salt'],
  ['history-usage', 'season', 'History', 'Chemical use'],
  ['history-ranges', 'season', 'History', 'All readings'],
  ['history-edit-test', 'salt-metric', 'History', /^Strip test/, 'Type numbers'],
  ['history-delete-dose', 'long-names', 'History', /^Added/, 'Delete entry'],

  ['settings', 'denied', 'Settings'],
  ['settings-no-ai', 'new-pool', 'Settings'],
  ['settings-report', 'long-names', 'Settings', /^Printable report/],
  ['settings-report-loading', 'slow', 'Settings', /^Printable report/, 'Create PDF'],
  ['settings-restore', 'season', 'Settings', { press: RESTORE, upload: BACKUP_PATH }],
  ['settings-restore-error', 'season', 'Settings', { press: RESTORE, upload: __filename }],
];
