import assert from 'node:assert/strict';

function isListed({ client }, { id, ownerId }) {
  const { uploads, rejectedMutations } = client.store.getState();
  const upload = uploads.find((other) => other.id === id);
  const isOwnerRejected = rejectedMutations.some(
    ({ mutation }) => mutation.action === 'create' && mutation.rowId === ownerId,
  );
  return upload?.status === 'failed' || (upload?.status === 'waiting' && isOwnerRejected);
}

/** A cancelled file that reached the server is deleted once the device sees its row; the server may refuse that. */
function assertCancelled({ name, client, sentMutations }, { id }) {
  const isDeletionSent = [...sentMutations.values()].some(({ rowId }) => rowId === id);
  assert.ok(isDeletionSent || !client.database.getRow('attachment', id), `${name}: cancelled file ${id} is attached`);
}

async function getUploadOutcome({ devices: [admin] }, device, upload) {
  const { id, ownerId, content, cancellation } = upload;
  if (cancellation === 'confirmed') assertCancelled(device, upload);
  if (cancellation) return 'cancelled';
  if (device.discardedMutations.some(({ action, rowId }) => action === 'create' && rowId === ownerId))
    return 'discarded';

  const attachment = admin.client.database.getRow('attachment', id);
  if (attachment) {
    assert.equal(String(await admin.httpClient.get(attachment.fileUrl)), content);
    return 'stored';
  }
  assert.ok(
    isListed(device, upload) && device.files.findFileUri(`uploads/${id}`),
    `${device.name}: file ${id} is lost`,
  );
  return 'rejected';
}

/** Every confirmed file is stored with its content, or listed with its local copy, unless its user removed it. */
export async function assertUploadsKept(simulation, device) {
  const outcomes = [];
  for (const upload of device.confirmedUploads)
    outcomes.push(`file ${await getUploadOutcome(simulation, device, upload)}`);

  const storedFiles = simulation.devices[0].client.database.listRows('attachment', {
    createdBy: device.httpClient.user.id,
  });
  assert.deepEqual(
    storedFiles.filter(({ id }) => !device.confirmedUploads.some((upload) => upload.id === id)),
    [],
  );
  return outcomes;
}
