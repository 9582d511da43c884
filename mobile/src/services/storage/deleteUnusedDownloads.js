/** Deletes the exports, which are downloaded anew for each share, and the copies of attachments that have no row. */
export async function deleteUnusedDownloads(files, downloadDirectory, database) {
  await files.deleteDirectory(`${downloadDirectory}/exports`);
  for (const attachmentId of files.listDirectory(`${downloadDirectory}/attachments`)) {
    if (database.getRow('attachment', attachmentId)) continue;
    await files.deleteDirectory(`${downloadDirectory}/attachments/${attachmentId}`);
  }
}
