/** Returns the status and error code of a response, as in `401 link_invalid`, or the status alone on success. */
export function describeResponse({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

/** Returns, for each result of a push, `applied` or the code of its rejection. */
export function describeResults(results) {
  return results.map(({ status, error }) => error?.code ?? status);
}

/** Returns 200 while the client's token is valid, else 401. */
export async function getTokenStatus(client) {
  return (await client.request('GET', '/api/v1/company')).status;
}
