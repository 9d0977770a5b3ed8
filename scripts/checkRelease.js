// Exports both phone bundles, then checks them and the native configuration.

const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./lib/expoCli');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5.5e6;
// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|benchmarks|scripts|node_modules\/react-native-web)\//;
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];

function checkBundle(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  const byteCount = fs.statSync(bundlePath).size;

  assert.ok(
    sources.includes('/src/index.js'),
    `Bundle for platform=${platform} lacks the production entry`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.ok(
    byteCount < MAX_BYTECODE_BYTES,
    `Bundle for platform=${platform} has byteCount=${byteCount}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'}, no development code`,
  );
}

function checkNativeConfiguration() {
  const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.ok(android.gradleProperties.some(({ key }) => key === 'AsyncStorage_db_size_in_MB'));
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocationWhenInUseUsageDescription'],
  );
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(ios.entitlements, {});
  console.log('Native configuration: coarse location and notifications only');
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
PLATFORMS.forEach(checkBundle);
checkNativeConfiguration();
