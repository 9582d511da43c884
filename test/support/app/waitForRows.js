import { waitFor } from '@testing-library/react-native';

/** Resolves once the rows that `client` lists from `collection`, with the parameters `query`, match `expectedRows`. */
export function waitForRows(client, collection, expectedRows, query) {
  return waitFor(async () => expect(await client.list(collection, query)).toMatchObject(expectedRows));
}
