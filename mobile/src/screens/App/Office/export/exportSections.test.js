import { COLLECTIONS } from '@wrenchbook/server/routes/collections.js';
import { EXPORT_SECTIONS } from './exportSections.js';

test('the export screen lists each collection of the API once', () => {
  expect(Object.values(EXPORT_SECTIONS).flatMap(Object.keys).sort()).toEqual([...COLLECTIONS.keys()].sort());
});
