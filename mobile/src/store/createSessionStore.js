import { createStore } from 'zustand/vanilla';
import { createApiClient } from '#services/api/createApiClient.js';
import { createMutex } from '#sync/createMutex.js';
import { openSession } from './openSession.js';

const CREDENTIALS_KEY = 'credentials';
const LOGOUT_TIMEOUT_MS = 10_000;

/** Holds the signed-in account's session, or null. The credentials stay in secure storage between launches. */
export function createSessionStore(adapters) {
  const { secureStorage } = adapters;
  const runWithLock = createMutex();

  return createStore((setState, getState) => {
    async function endSession({ isUnsentWorkDiscarded = false, isExpired = false } = {}) {
      const { session } = getState();
      if (!session) return;
      await secureStorage.removeItem(CREDENTIALS_KEY);
      setState({ session: null, isExpired, shouldOfferPassword: false });
      await session.close();
      await session.clearLocalData({ isUnsentWorkDiscarded });
    }

    function expireSession(token) {
      return runWithLock(() => getState().session?.token === token && endSession({ isExpired: true }));
    }

    function openCredentials(credentials) {
      return openSession(credentials, adapters, () => expireSession(credentials.token));
    }

    async function restoreSession() {
      const credentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
      setState({ session: credentials && (await openCredentials(credentials)) });
    }

    async function startSession({ serverUrl, token, user }, { shouldOfferPassword = false } = {}) {
      await endSession();
      // Secure storage is meant for small values, and the rest of the user's row arrives with the first pull.
      const { id, companyId, role, name, email } = user;
      const credentials = { serverUrl, token, user: { id, companyId, role, name, email } };
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      setState({ session: await openCredentials(credentials), isExpired: false, shouldOfferPassword });
    }

    /** Works offline too: a token that the server is not told about is gone from the device and expires unused. */
    async function signOut(options) {
      if (!getState().session) return;
      const { serverUrl, token } = getState().session;
      await runWithLock(() => endSession(options));
      await Promise.allSettled([
        createApiClient({ serverUrl, token, timeoutMs: LOGOUT_TIMEOUT_MS }).post('/auth/logout'),
      ]);
    }

    return {
      session: null,
      // The server refused the last session.
      isExpired: false,
      // The session came from a link, so it may set a password without the current one.
      shouldOfferPassword: false,
      restoreSession: () => runWithLock(restoreSession),
      startSession: (credentials, options) => runWithLock(() => startSession(credentials, options)),
      dismissPasswordOffer: () => setState({ shouldOfferPassword: false }),
      signOut,
      closeSession: () => runWithLock(() => getState().session?.close()),
    };
  });
}
