/** Returns `path` with those of `parameters` that have a value as its query string. */
export function buildUrl(path, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return query.size > 0 ? `${path}?${query}` : path;
}
