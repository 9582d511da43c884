export async function enqueueFileDeletions() {}
