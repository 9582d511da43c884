import { serializeRow } from '@wrenchbook/domain/mutations/serializeRow.js';

const SESSION_TOKEN_PREFIX = 'session-';
const LINK_TOKEN_PREFIX = 'link-';

/** The users of `companies`, a Map by id, with fixed tokens: `session-<email>` and `link-<email>`. */
export function createAccounts(companies) {
  const sessionsByToken = new Map();
  const emailsByLinkToken = new Map();

  function findUser(email) {
    return [...companies.values()].flatMap((company) => company.getLatestSnapshot().listRows('user', { email }))[0];
  }

  function findActiveUser(email) {
    const user = findUser(email);
    return user?.active ? user : null;
  }

  return {
    passwordsByUserId: new Map(),
    findUser,
    findActiveUser,

    /** Returns `{ token, user }`. A session with `canResetPassword` may set a password without the current one. */
    createSession(user, { canResetPassword = false } = {}) {
      const token = SESSION_TOKEN_PREFIX + user.email;
      sessionsByToken.set(token, { email: user.email, canResetPassword });
      return { token, user: { ...serializeRow('user', user, user.role), email: user.email } };
    },

    findActor(token) {
      const session = sessionsByToken.get(token);
      const user = findActiveUser(session?.email);
      return user && { ...user, ...session, token };
    },

    endSession: (token) => sessionsByToken.delete(token),

    createLinkToken(user) {
      const token = LINK_TOKEN_PREFIX + user.email;
      emailsByLinkToken.set(token, user.email);
      return token;
    },

    /** Returns the user of an unused link token, or null. */
    redeemLinkToken(token) {
      const user = findActiveUser(emailsByLinkToken.get(token));
      emailsByLinkToken.delete(token);
      return user;
    },
  };
}
