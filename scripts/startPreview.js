const { startPreviewServer } = require('./lib/previewServer');

const DEFAULT_PORT = 8081;

async function startPreview() {
  const { url, stopServer } = await startPreviewServer({
    preferredPort: Number(process.env.PORT ?? DEFAULT_PORT),
    isWatching: true,
  });
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
  console.log(`Dipwell is running at ${url}`);
}

startPreview();
