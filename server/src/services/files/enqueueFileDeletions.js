import { enqueueJobs } from '../../repositories/jobQueue.js';

/** The files of deleted attachments are removed by a job, which runs only if the transaction commits. */
export function enqueueFileDeletions({ db, actor }, changes) {
  const payloads = changes
    .filter(({ entity, row }) => entity === 'attachment' && !row)
    .map(({ id }) => ({ companyId: actor.companyId, attachmentId: id }));
  return enqueueJobs(db, 'deleteAttachmentFiles', payloads);
}
