export function createFileTasks() {
  return {};
}
