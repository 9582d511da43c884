export function VisitsSection() {
  return null;
}
