import { waitUntil } from '../../test/support/waitUntil.js';
import { startPreviewMetro } from '../launcher/startMetro.js';

const PORT = Number(process.env.PREVIEW_PORT || 8082);
const START_TIMEOUT_MS = 120_000;

/** Uses the browser preview of a running `npm run dev`, or starts one. Returns `{ url, stop }`. */
export async function openPreview() {
  const url = `http://localhost:${PORT}`;
  const isRunning = () =>
    fetch(`${url}/status`).then(
      (response) => response.ok,
      () => false,
    );
  if (await isRunning()) return { url, stop: async () => {} };

  const { stop } = startPreviewMetro({ port: PORT, serverUrl: '' });
  await waitUntil(isRunning, START_TIMEOUT_MS);
  return { url, stop };
}
