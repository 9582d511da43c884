import { readdirSync } from 'node:fs';
import path from 'node:path';
// These register hooks, which must apply to every file below.
import './support/app/testDevice.jsx';
import './support/app/userActions.js';

// Jest loads and warms up the whole app again for each test file, so `npm test` runs those in app/ as this one.
const appTestDirectory = path.join(path.dirname(expect.getState().testPath), 'app');

describe.each(readdirSync(appTestDirectory))('%s', (fileName) => {
  jest.requireActual(path.join(appTestDirectory, fileName));
});
