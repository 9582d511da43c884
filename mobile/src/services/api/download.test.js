import { normalizeDownloadError } from '../device/fileErrors.js';
import { createApiClient } from './createApiClient.js';

function downloadWithFailure(nativeMessage, { freeBytes = 1e9, onUnauthenticated } = {}) {
  const api = createApiClient({ serverUrl: 'https://service.example.com', token: 'token', onUnauthenticated });
  const files = { downloadFile: () => Promise.reject(normalizeDownloadError(new Error(nativeMessage), freeBytes)) };
  return api.downloadFile('/report.pdf', { files, path: 'report.pdf' });
}

test.each([
  ['Unable to download a file: HTTP 404', 'not_found'],
  ['Unable to download a file: server returned HTTP 429', 'rate_limited'],
  ['Unable to download a file: HTTP 502', 'server_unreachable'],
  ['Failed to connect to service.example.com:404', 'server_unreachable'],
])('a download that fails with "%s" reports %s', async (nativeMessage, expectedCode) => {
  await expect(downloadWithFailure(nativeMessage)).rejects.toMatchObject({ code: expectedCode });
});

test('a download that fails on a full disk reports storage_failed', async () => {
  await expect(downloadWithFailure('No queda espacio', { freeBytes: 0 })).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('a download that is refused with 401 calls onUnauthenticated', async () => {
  let callCount = 0;

  await Promise.allSettled([downloadWithFailure('HTTP 401', { onUnauthenticated: () => callCount++ })]);

  expect(callCount).toBe(1);
});
