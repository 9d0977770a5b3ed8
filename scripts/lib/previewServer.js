const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');

const { spawnExpo } = require('./expoCli');

const START_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 250;

/** Returns `preferredPort` when it is free, and otherwise one that the system assigns. */
async function findFreePort(preferredPort) {
  const server = net.createServer().listen(preferredPort, 'localhost');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort(0);
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilServing(url, serverProcess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  serverProcess.kill();
  throw new Error(`Preview server did not start at url=${url}; exitCode=${serverProcess.exitCode}`);
}

/** Serves the dev entry on the loopback interface. `isWatching` reloads on edits and shows logs. */
async function startPreviewServer({ preferredPort = 0, isWatching = false } = {}) {
  const port = await findFreePort(preferredPort);
  const serverProcess = spawnExpo(['start', 'dev', '--localhost', '--port', String(port)], {
    env: isWatching ? {} : { CI: '1' },
    stdio: ['ignore', isWatching ? 'inherit' : 'ignore', 'inherit'],
  });
  const url = `http://localhost:${port}`;
  await waitUntilServing(url, serverProcess);
  return { url, stopServer: () => serverProcess.kill() };
}

module.exports = { startPreviewServer };
