import { DownloadTask, File, Paths } from 'expo-file-system';
import { deviceFiles } from './deviceFiles.js';

// These tests run expo-file-system on the in-memory native module that it ships for Jest.

const SOURCE = { uri: 'https://service.example.com/report.pdf', headers: { Authorization: 'Bearer token' } };
const createDownloadTask = jest.spyOn(File, 'createDownloadTask');

function receiveResponse(content, errorMessage) {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementationOnce(async () => {
    const [, file] = createDownloadTask.mock.lastCall;
    file.create();
    file.write(content);
    if (errorMessage) throw new Error(errorMessage);
    return file;
  });
}

test('a download stores what a download task, with its longer timeout, received', async () => {
  receiveResponse('%PDF');

  const uri = await deviceFiles.downloadFile(SOURCE, 'exports/report.pdf');

  expect(await new File(uri).text()).toBe('%PDF');
});

test('a download sends its headers in a foreground session', async () => {
  receiveResponse('%PDF');

  await deviceFiles.downloadFile(SOURCE, 'exports/order.pdf');

  const expectedOptions = { headers: SOURCE.headers, sessionType: 'foreground' };
  expect(createDownloadTask).toHaveBeenLastCalledWith(SOURCE.uri, expect.any(File), expectedOptions);
});

test('an interrupted download leaves no partial file', async () => {
  receiveResponse('%P', 'Unable to download a file: timeout');

  await expect(deviceFiles.downloadFile(SOURCE, 'exports/partial.pdf')).rejects.toThrow('timeout');

  expect([Paths.cache.list(), deviceFiles.findFileUri('exports/partial.pdf')]).toEqual([[], null]);
});
