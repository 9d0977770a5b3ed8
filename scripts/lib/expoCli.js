const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Process options under which the Expo CLI needs neither a network nor a terminal. */
const EXPO_PROCESS_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

module.exports = { EXPO_CLI_PATH, EXPO_PROCESS_OPTIONS, PROJECT_DIRECTORY };
