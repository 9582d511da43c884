import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { createUnreachableError } from './apiErrors.js';
import { sendImport } from './importRequests.js';

const files = { appendFile: async () => {} };
const REQUEST = { collection: 'parts', file: { sizeBytes: 100 }, isDryRun: false, importId: 'import-1' };

const failUpload = () => Promise.reject(createUnreachableError('socket closed'));

test('reads the result from the server when the response to the upload is lost', async () => {
  const api = { upload: failUpload, get: async () => ({ result: { createdCount: 3 } }) };

  await expect(sendImport({ api, files }, REQUEST)).resolves.toEqual({ createdCount: 3 });
});

test('reports the connection error when the upload never arrived', async () => {
  const api = { upload: failUpload, get: () => Promise.reject(new DomainError('not_found', 'no such import')) };

  await expect(sendImport({ api, files }, REQUEST)).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('refuses a file over 10 MB before uploading it', async () => {
  const request = { ...REQUEST, file: { sizeBytes: 10 * 1024 * 1024 + 1 } };

  await expect(sendImport({ api: { upload: failUpload }, files }, request)).rejects.toMatchObject({
    details: { cause: 'tooLarge' },
  });
});
