export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const padNumber = (value) => String(value).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
}
