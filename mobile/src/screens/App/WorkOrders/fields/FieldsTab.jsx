export function FieldsTab() {
  return null;
}
