export function PartsTab() {
  return null;
}
