export function AttachmentsSection() {
  return null;
}
