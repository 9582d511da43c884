import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '../support/app/createTestMedia.jsx';
import { setUpAssignedWorkOrder } from '../support/app/setUpAssignedWorkOrder.js';
import { launchSignedIn, waitUntilSynced } from '../support/app/testDevice.jsx';
import { createJpeg, decodeImage, drawStroke } from '../support/app/testDrawings.js';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { extractPdfText } from '../support/testFiles.js';
import { addLabor } from '../support/testWork.js';

async function openFilesTab() {
  const company = await setUpAssignedWorkOrder();
  const device = await launchSignedIn(company.technician);
  const { media, sharing } = device.adapters;
  media.takePicture.mockImplementation(async () => createTestFile(createJpeg()));
  await press('Cooler is warm', 'Files');
  return { ...company, device, media, sharing };
}

async function takePhoto() {
  await press('Add photo', 'Take photos', 'Take photo', 'Done');
}

async function drawSignature() {
  await press('Not signed yet');
  await type('Name of signer', 'Dana Whitlock');
  drawStroke([20, 50], [70, 50], [120, 50]);
}

async function signWorkOrder() {
  await drawSignature();
  await press('Save signature', 'Back to work order');
  await screen.findByText('Signed by Dana Whitlock');
}

async function readBytes(uri) {
  return Buffer.from(await (await fetch(uri)).arrayBuffer());
}

/** Returns the server's attachments, oldest first, once there are `count` of them. */
function waitForAttachments(client, count) {
  return waitFor(async () => {
    const attachments = await client.list('attachments');
    expect(attachments).toHaveLength(count);
    return attachments;
  });
}

describe('photos', () => {
  test('acceptance check 11: a note and a photo added in airplane mode reach another device', async () => {
    const { admin, device } = await openFilesTab();
    device.setOnline(false);
    await takePhoto();
    await press('Notes', 'Add note');
    await type('Note', 'Rear door code is 4411.');
    await press('Save');
    await screen.findByText('Offline · 2 changes saved on this phone');

    device.setOnline(true);
    await waitUntilSynced();
    const { shareFile } = (await launchSignedIn(admin)).adapters.sharing;

    await press('Cooler is warm', 'Notes');
    expect(await screen.findByText('Rear door code is 4411.')).toBeOnTheScreen();
    await press('Files', 'Photo 1', 'Share');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(await readBytes(shareFile.mock.calls[0][0])).toEqual(createJpeg());
  });

  test('shots are uploaded after a restart that came while the camera was still open', async () => {
    const { admin, device } = await openFilesTab();
    device.setOnline(false);
    await press('Open camera', 'Take photo', 'Take photo');
    await screen.findByLabelText('2 photos taken');

    device.launch();
    device.setOnline(true);

    expect(await waitForAttachments(admin, 2)).toMatchObject([{ kind: 'photo' }, { kind: 'photo' }]);
  });

  test('a denied camera is explained, and the file picker attaches the photo instead', async () => {
    const { admin, media } = await openFilesTab();
    media.cameraPermission.granted = false;
    media.pickDocuments.mockResolvedValue([createTestFile(createJpeg())]);

    await press('Open camera');
    await screen.findByText('The camera is turned off');
    await press('Choose a file');

    expect(await waitForAttachments(admin, 1)).toMatchObject([{ kind: 'photo', mime: 'image/jpeg' }]);
  });

  test('a photo can be made visible to the customer while it waits to upload', async () => {
    const { admin, device } = await openFilesTab();
    device.setOnline(false);
    await takePhoto();

    await press('Photo 1 · Waiting', 'Visible to customer');
    await screen.findByRole('switch', { checked: true });
    device.setOnline(true);

    expect(await waitForAttachments(admin, 1)).toMatchObject([{ isCustomerVisible: true }]);
  });

  test('drawing saves a copy of the photo with the strokes that were not undone', async () => {
    const { admin } = await openFilesTab();
    await takePhoto();
    await press('Photo 1', 'Draw on photo');
    fireEvent(screen.getByTestId('photo-viewport'), 'layout', { nativeEvent: { layout: { width: 50, height: 50 } } });
    await screen.findByLabelText('Drawing area');

    drawStroke([5, 5], [45, 5]);
    drawStroke([5, 20], [45, 20]);
    await press('Undo', 'Save a copy');

    const [, copy] = await waitForAttachments(admin, 2);
    const { getPixel } = decodeImage(await admin.get(copy.fileUrl));
    const isRed = ([red, , blue]) => red > blue;
    expect([getPixel(100, 20), getPixel(100, 80)].map(isRed)).toEqual([true, false]);
  });
});

describe('documents', () => {
  const MANUAL = { fileName: 'manual.pdf', mime: 'application/pdf' };

  test('a file over 25 MB is refused by name, and is not queued', async () => {
    const { media } = await openFilesTab();
    media.pickDocuments.mockResolvedValue([createTestFile(Buffer.alloc(25 * 1024 * 1024 + 1), MANUAL)]);

    await press('Add file');

    expect(await screen.findByText('manual.pdf was not added. This file is larger than 25 MB.')).toBeOnTheScreen();
    expect(screen.queryByText('manual.pdf')).toBeNull();
  });

  test('a document that was opened once opens again offline', async () => {
    const { admin, media } = await openFilesTab();
    media.pickDocuments.mockResolvedValue([createTestFile('%PDF-1.7 wiring', MANUAL)]);
    await press('Add file');
    await waitForAttachments(admin, 1);
    const device = await launchSignedIn(admin);
    const { openFile } = device.adapters.sharing;
    await press('Cooler is warm', 'Files', 'manual.pdf');
    await screen.findByText('1 KB · Available offline');

    device.setOnline(false);
    await press('manual.pdf');

    await waitFor(() => expect(openFile).toHaveBeenCalledTimes(2));
    expect(String(await readBytes(openFile.mock.calls[1][0]))).toBe('%PDF-1.7 wiring');
  });

  test('deleting a document removes it from the server', async () => {
    const { admin, media } = await openFilesTab();
    media.pickDocuments.mockResolvedValue([createTestFile('%PDF-1.7', MANUAL)]);
    await press('Add file');
    await waitForAttachments(admin, 1);

    await press('Options for manual.pdf', 'Delete', 'Delete');

    await waitFor(async () => expect(await admin.list('attachments')).toEqual([]));
  });
});

describe('signature', () => {
  test("a signature is stored as a PNG with its signer's name", async () => {
    const { admin } = await openFilesTab();

    await signWorkOrder();

    await waitForRows(admin, 'attachments', [{ kind: 'signature', mime: 'image/png', signerName: 'Dana Whitlock' }]);
  });

  test('the stored strokes are dark on white, and the image is cropped to them', async () => {
    const { admin } = await openFilesTab();

    await signWorkOrder();

    const [signature] = await waitForAttachments(admin, 1);
    const { width, height, getPixel } = decodeImage(await admin.get(signature.fileUrl));
    expect([width, height]).toEqual([372, 72]);
    expect(getPixel(186, 36)).toEqual([17, 24, 39]);
    expect(getPixel(186, 10)).toEqual([255, 255, 255]);
  });

  test("after saving, the customer sees a thank-you instead of the work order's tabs", async () => {
    await openFilesTab();
    await drawSignature();

    await press('Save signature');

    await screen.findByText(/Please hand this device back/);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('a signature being drawn while the office unassigns the work order is kept', async () => {
    const { admin, workOrder } = await openFilesTab();
    await drawSignature();
    await admin.update('work-orders', workOrder.id, { assigneeIds: [] });
    await screen.findByText('Nothing assigned to you', { includeHiddenElements: true });

    await press('Save signature', 'Back to work order');

    await waitFor(() => expect(screen.getByText('1 change needs attention')).toBeOnTheScreen());
  });

  test('a dot is refused', async () => {
    await openFilesTab();
    await press('Not signed yet');
    await type('Name of signer', 'Dana Whitlock');

    drawStroke([50, 50], [51, 51]);
    await press('Save signature');

    expect(await screen.findByRole('alert')).toHaveTextContent('Sign above the line before saving.');
  });

  test('closing the screen with unsaved strokes asks first', async () => {
    await openFilesTab();
    await press('Not signed yet');
    await screen.findByLabelText('Signature pad');
    drawStroke([20, 50], [120, 50]);

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('hours added after a signature that still waits to upload get a warning', async () => {
    const { device } = await openFilesTab();
    device.setOnline(false);
    await signWorkOrder();

    await press('Labor', 'Add time by hand', 'Save', 'Overview');

    expect(await screen.findByText('Hours changed after Dana Whitlock signed.')).toBeOnTheScreen();
  });

  test("a colleague's earlier hours that had not reached the signing phone get a warning", async () => {
    const { admin, device, workOrder } = await openFilesTab();
    device.setOnline(false);
    await addLabor(admin, workOrder);
    await signWorkOrder();

    device.setOnline(true);
    await waitForAttachments(admin, 1);
    await waitUntilSynced();
    await press('Overview');

    expect(await screen.findByText('Hours changed after Dana Whitlock signed.')).toBeOnTheScreen();
  });

  test('unsent hours that the signer was shown get no warning in the report', async () => {
    const { admin, device, workOrder } = await openFilesTab();
    device.setOnline(false);
    await press('Labor', 'Add time by hand', 'Save', 'Files');
    await signWorkOrder();

    device.setOnline(true);
    await waitForAttachments(admin, 1);
    await waitForRows(admin, 'labor-entries', [{ workOrderId: workOrder.id }]);

    const report = await admin.get(`/api/v1/work-orders/${workOrder.id}/report.pdf`);
    expect(extractPdfText(report)).not.toContain('changed after');
  });
});

describe('service report', () => {
  test('sharing waits for the unsent signature, and the PDF then holds its image', async () => {
    const { device, sharing } = await openFilesTab();
    device.setOnline(false);
    await signWorkOrder();
    await press('Share service report');
    await screen.findByText("The report isn't up to date yet");

    device.setOnline(true);

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
    const [uri, file] = sharing.shareFile.mock.calls[0];
    expect(file).toEqual({ fileName: 'Service report WO-00001.pdf', mime: 'application/pdf' });
    expect((await readBytes(uri)).includes('/Width 372')).toBe(true);
  });

  test('the report is emailed to a typed address', async () => {
    await openFilesTab();

    await press('Email service report');
    await type('Send to', 'Dana@Example.com');
    await press('Send');

    expect(await screen.findByText('The report is on its way to dana@example.com')).toBeOnTheScreen();
  });
});
