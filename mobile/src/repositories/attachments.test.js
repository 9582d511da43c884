import { groupAttachments } from './attachments.js';

const ROW = { id: 'a', kind: 'photo', mime: 'image/jpeg', createdAt: '2027-01-11T09:00:00.000Z' };
const buildUpload = (status) => ({ id: 'a', status, fields: { kind: 'photo' }, mime: 'image/jpeg' });

test('lists an upload once when its row has arrived', () => {
  expect(groupAttachments([ROW], [buildUpload('uploaded')], 'marco').photos).toEqual([ROW]);
});

test('hides the row of a cancelled upload', () => {
  expect(groupAttachments([ROW], [buildUpload('cancelled')], 'marco').photos).toEqual([]);
});

test('does not list a confirmed upload whose row was deleted', () => {
  expect(groupAttachments([], [buildUpload('confirmed')], 'marco').photos).toEqual([]);
});

test('lists a HEIC photo as a document', () => {
  const { photos, documents } = groupAttachments([{ ...ROW, mime: 'image/heic' }], [], 'marco');

  expect([photos.length, documents.length]).toEqual([0, 1]);
});
