const SERVER_URL_PATTERN = /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the address in its normal form, with https when it names no protocol, or null for invalid text. */
export function parseServerUrl(text) {
  const match = SERVER_URL_PATTERN.exec(String(text ?? '').trim());
  if (!match) return null;
  const [, protocol = 'https://', host, port = '', path] = match;
  return `${protocol}${host}${port}`.toLowerCase() + path;
}

export function getServerName(serverUrl) {
  return serverUrl.replace(/^https?:\/\//, '');
}
