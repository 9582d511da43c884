import { createApiClient } from '#services/api/createApiClient.js';
import { usePreference, useServerUrl, useSessionStore } from '../useEnvironment.js';

const AUTH_TIMEOUT_MS = 15_000;

/** The calls that need no session, to the chosen server or to `otherServerUrl`. */
export function useAuthRequests(otherServerUrl) {
  const [chosenServerUrl, setServerUrl] = useServerUrl();
  const [, setLastEmail] = usePreference('lastEmail');
  const [, setUsedLinkToken] = usePreference('usedLinkToken');
  const startSession = useSessionStore((state) => state.startSession);
  const serverUrl = otherServerUrl ?? chosenServerUrl;

  const post = (path, body) => createApiClient({ serverUrl, timeoutMs: AUTH_TIMEOUT_MS }).post(path, body);

  async function requestSession(path, body, options) {
    const { token, user } = await post(path, body);
    setLastEmail(user.email);
    if (serverUrl !== chosenServerUrl) setServerUrl(serverUrl);
    await startSession({ serverUrl, token, user }, options);
  }

  async function signInWithLink(token) {
    await requestSession('/auth/magic/verify', { token }, { shouldOfferPassword: true });
    setUsedLinkToken(token);
  }

  return {
    signIn: (credentials) => requestSession('/auth/login', credentials),
    signUp: (details) => requestSession('/auth/signup', details),
    signInWithLink,
    requestMagicLink: (email) => post('/auth/magic', { email }),
  };
}
