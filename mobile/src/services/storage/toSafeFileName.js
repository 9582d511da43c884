// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_CHARACTER_COUNT = 63;
const SUFFIX_CHARACTER_COUNT = 12;

/** Returns `fileName` as one path segment that is valid in a file URI. A long name loses its middle. */
export function toSafeFileName(fileName) {
  const characters = [...fileName.replace(/[\\/:*?"<>|%#[\]{}^`]|[^\S ]|^\./g, '-')];
  if (characters.length <= MAX_CHARACTER_COUNT) return characters.join('');
  const prefix = characters.slice(0, MAX_CHARACTER_COUNT - SUFFIX_CHARACTER_COUNT);
  return [...prefix, ...characters.slice(-SUFFIX_CHARACTER_COUNT)].join('');
}
