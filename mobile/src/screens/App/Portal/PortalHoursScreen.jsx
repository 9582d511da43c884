export function PortalHoursScreen() {
  return null;
}
