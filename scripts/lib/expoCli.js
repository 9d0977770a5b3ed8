const { execFileSync, spawn } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
// With these, the CLI needs neither a network nor a terminal.
const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI to its end and returns its output. */
function runExpo(args) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
}

function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
    stdio,
  });
}

module.exports = { PROJECT_DIRECTORY, runExpo, spawnExpo };
