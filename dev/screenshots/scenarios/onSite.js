import sharp from 'sharp';
import { createImage } from '../../../test/support/testFiles.js';
import { getDemoId } from '../../demo/getDemoId.js';
import { SHOWCASE } from '../showcase.js';

const WITHOUT_FILES = /Deli case glass fogs up/;
const UPLOAD_DURATION_SECONDS = 20;
const PERMIT = { name: 'Roof access permit.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(1_260_000, 1) };

/** Drags the mouse over the area `name`. `getPoint(fraction)` returns the offset from the center of that area. */
async function drawStroke({ page }, name, getPoint) {
  const area = page.getByRole('img', { name });
  await area.hover();
  const { x, y, width, height } = await area.boundingBox();
  for (let step = 0; step <= 40; step += 1) {
    const [offsetX, offsetY] = getPoint(step / 40);
    await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** A press during the tab's slide would make the browser scroll the pager sideways. */
async function openFilesTab(app, workOrderTitle) {
  await app.press(workOrderTitle, 'Files');
  const heading = await app.page.getByRole('heading', { name: 'Photos' }).elementHandle();
  await app.page.waitForFunction((element) => element.getBoundingClientRect().left < 17, heading);
}

async function pressInFilesTab(app, ...names) {
  await openFilesTab(app, SHOWCASE);
  await app.press(...names);
}

async function drawSignature(app) {
  await app.press(SHOWCASE, 'Sign');
  await drawStroke(app, 'Signature pad', (fraction) => [
    -130 + 220 * fraction + 20 * Math.cos(fraction * 30),
    Math.sin(fraction * 30) * (55 - 45 * fraction),
  ]);
}

async function takePhoto(app) {
  await app.page.context().grantPermissions(['camera']);
  await app.press('Open camera');
  await app.page.waitForFunction(() => globalThis.document.querySelector('video')?.readyState === 4);
  await app.press('Take photo');
  await app.page.getByRole('img', { name: '1 photo taken' }).waitFor();
}

/** Presses `names` while the camera is allowed but cannot start. */
async function openBusyCamera(app, ...names) {
  await app.page.context().grantPermissions(['camera']);
  await app.page.evaluate(() => {
    // The permission request asks for any camera; the viewfinder names one.
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      if (video === true) return new globalThis.MediaStream();
      throw new DOMException('Device in use', 'NotReadableError');
    };
  });
  await app.press(...names);
  await app.waitForText('Another app may be using it');
}

/** Without a BarcodeDetector, expo-camera downloads a decoder. */
function stubBarcodeDetector({ page }) {
  return page.evaluate(() => {
    globalThis.BarcodeDetector = class {
      detect = async () => [];
    };
  });
}

function rejectUploads({ page }) {
  const details = { workOrderId: getDemoId('workOrder', 'past25') };
  const json = { error: { code: 'work_order_closed', message: 'work order is closed', details } };
  return page.route('**/attachments', (route) => route.fulfill({ status: 409, json }));
}

export const scenarios = [
  {
    name: 'files-waiting',
    login: 'technician',
    height: 1000,
    async run(app) {
      await pressInFilesTab(app);
      await app.page.locator('img').nth(2).waitFor();
      await app.goOffline();
      await takePhoto(app);
      await app.press('Done');
      await app.chooseFile('Add file', PERMIT);
    },
  },
  {
    name: 'files-uploading-document',
    login: 'technician',
    async run(app) {
      await openFilesTab(app, WITHOUT_FILES);
      await app.throttleUploads(PERMIT.buffer.length / UPLOAD_DURATION_SECONDS);
      await app.chooseFile('Add file', PERMIT);
      await app.waitForText(/^\d\d%$/);
    },
  },
  {
    name: 'files-uploading-photo',
    login: 'technician',
    async run(app) {
      const noise = { type: 'gaussian', mean: 128, sigma: 30 };
      const buffer = await sharp({ create: { width: 1600, height: 1200, channels: 3, noise } })
        .jpeg()
        .toBuffer();
      await openFilesTab(app, WITHOUT_FILES);
      await app.press('Add photo');
      await app.throttleUploads(buffer.length / UPLOAD_DURATION_SECONDS);
      await app.chooseFile('Choose from library', { name: 'coil.jpg', mimeType: 'image/jpeg', buffer });
      await app.waitForText(/^\d\d%$/);
    },
  },
  {
    name: 'files-closed',
    login: 'admin',
    run: (app) => app.press('Filter', 'Closed', 'Show results', /WO-\d+.*Closed/, 'Files'),
  },
  { name: 'files-tablet', login: 'technician', device: 'tablet', run: (app) => app.press(SHOWCASE, 'Files') },
  { name: 'photo-source', login: 'technician', run: (app) => pressInFilesTab(app, 'Add photo') },
  {
    name: 'document-failed',
    login: 'technician',
    async run(app) {
      await rejectUploads(app);
      await pressInFilesTab(app);
      await app.chooseFile('Add file', PERMIT);
      await app.press(`Options for ${PERMIT.name}`);
      await app.waitForText('Not uploaded.');
    },
  },
  {
    name: 'camera-shot',
    login: 'technician',
    async run(app) {
      await app.goOffline();
      await app.press(SHOWCASE);
      await takePhoto(app);
    },
  },
  {
    name: 'camera-denied',
    login: 'technician',
    async run(app) {
      await app.press(SHOWCASE, 'Open camera');
      await app.waitForText('The camera is turned off');
    },
  },
  { name: 'camera-failed', login: 'technician', run: (app) => openBusyCamera(app, SHOWCASE, 'Open camera') },
  {
    name: 'camera-retried',
    login: 'technician',
    async run(app) {
      await openBusyCamera(app, SHOWCASE, 'Open camera');
      await app.page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
      await app.press('Try again', 'Flash: automatic');
    },
  },
  {
    name: 'camera-scanner-failed',
    login: 'technician',
    run: (app) => stubBarcodeDetector(app).then(() => openBusyCamera(app, 'Scan a code')),
  },
  {
    name: 'camera-scanner',
    login: 'technician',
    async run(app) {
      await app.page.context().grantPermissions(['camera']);
      await stubBarcodeDetector(app);
      await app.press('Scan a code', 'Turn the light on');
    },
  },
  { name: 'viewer', login: 'admin', run: (app) => pressInFilesTab(app, /^Photo 2/) },
  {
    name: 'viewer-waiting',
    login: 'technician',
    async run(app) {
      const buffer = await createImage({ width: 4000, height: 3000, orientation: 6 });
      await pressInFilesTab(app, 'Add photo');
      await app.goOffline();
      await app.chooseFile('Choose from library', { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
      await app.page.waitForFunction(() =>
        [...globalThis.document.images].some((image) => image.naturalWidth === 1536 && image.naturalHeight === 2048),
      );
      await app.press(/^Photo 4/);
    },
  },
  {
    name: 'drawing',
    login: 'technician',
    async run(app) {
      await pressInFilesTab(app, /^Photo 1/, 'Draw on photo');
      await drawStroke(app, 'Drawing area', (fraction) => [
        70 * Math.cos(fraction * 6.5),
        60 * Math.sin(fraction * 6.5),
      ]);
    },
  },
  { name: 'signature-drawn', login: 'admin', run: drawSignature },
  {
    name: 'signature-blank-details',
    login: 'admin',
    height: 1500,
    run: (app) => app.press(SHOWCASE, 'Sign', 'Show all details', 'Save signature'),
  },
  {
    name: 'signature-saved',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await drawSignature(app);
      await app.press('Save signature');
    },
  },
  {
    name: 'signature-outdated',
    login: 'admin',
    height: 1100,
    async run(app) {
      await app.goOffline();
      await drawSignature(app);
      await app.press(
        'Save signature',
        'Back to work order',
        'Labor',
        'Add time by hand',
        'Save',
        'Files',
        /^Signed by/,
      );
    },
  },
  {
    name: 'report-email',
    login: 'technician',
    run: (app) => app.press(SHOWCASE, 'More actions', /^Email service report/),
  },
  {
    name: 'report-unsent-work',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await drawSignature(app);
      await app.press('Save signature', 'Back to work order', 'More actions', /^Share service report/);
    },
  },
];
