import {
  linkTokenSchema,
  magicLinkSchema,
  passwordSchema,
  signInSchema,
  signUpSchema,
} from '@wrenchbook/domain/users/accountSchemas.js';
import { convertInputSchema } from '../convertYupSchema.js';
import { allowNull, describeObject, INSTANT, referToSchema, TEXT } from '../jsonSchemas.js';
import { describeJsonBody, describeJsonResponses, describeResponses, ID_PARAMETER } from '../operationParts.js';

const PUBLIC_OPERATION = { tags: ['accounts'], security: [] };

const SESSION_RESPONSES = describeJsonResponses(
  200,
  'A new session. It ends after 90 days without use.',
  describeObject({ token: TEXT, user: referToSchema('user') }),
);

export const ACCOUNT_PATHS = {
  '/health': {
    get: {
      ...PUBLIC_OPERATION,
      operationId: 'getHealth',
      summary: 'Check that the server reaches its database',
      responses: describeJsonResponses(200, 'The database answers.', describeObject({ status: TEXT })),
    },
  },
  '/auth/signup': {
    post: {
      ...PUBLIC_OPERATION,
      operationId: 'signUp',
      summary: 'Create a company with its first admin',
      requestBody: describeJsonBody(convertInputSchema(signUpSchema)),
      responses: SESSION_RESPONSES,
    },
  },
  '/auth/login': {
    post: {
      ...PUBLIC_OPERATION,
      operationId: 'signInWithPassword',
      summary: 'Sign in with a password',
      requestBody: describeJsonBody(convertInputSchema(signInSchema)),
      responses: SESSION_RESPONSES,
    },
  },
  '/auth/magic': {
    post: {
      ...PUBLIC_OPERATION,
      operationId: 'requestMagicLink',
      summary: 'Email a sign-in link',
      requestBody: describeJsonBody(convertInputSchema(magicLinkSchema)),
      responses: describeResponses(202, 'Accepted, for an unknown address too.'),
    },
  },
  '/auth/magic/verify': {
    post: {
      ...PUBLIC_OPERATION,
      operationId: 'signInWithLink',
      summary: 'Redeem the token of a magic link or an invitation',
      requestBody: describeJsonBody(convertInputSchema(linkTokenSchema)),
      responses: SESSION_RESPONSES,
    },
  },
  '/auth/password': {
    post: {
      tags: ['accounts'],
      operationId: 'setPassword',
      summary: 'Set the password',
      description: 'Needs `currentPassword`, unless the session is fresh from a link.',
      requestBody: describeJsonBody(convertInputSchema(passwordSchema)),
      responses: describeResponses(204, "The password is set, and the user's other sessions have ended."),
    },
  },
  '/auth/logout': {
    post: {
      tags: ['accounts'],
      operationId: 'signOut',
      summary: 'End the session',
      responses: describeResponses(204, 'The token is no longer valid.'),
    },
  },
  '/api/v1/users/{id}/invitation': {
    parameters: [ID_PARAMETER],
    post: {
      tags: ['users'],
      operationId: 'createInvitation',
      summary: 'Invite a user who has never signed in',
      description: 'Roles: admin. Earlier invitations of the user are revoked.',
      responses: describeJsonResponses(200, 'The link, which is also emailed.', describeObject({ url: TEXT })),
    },
  },
  '/api/v1/users/{id}/activity': {
    parameters: [ID_PARAMETER],
    get: {
      tags: ['users'],
      operationId: 'getUserActivity',
      summary: 'Read when a device of the user last reached the server',
      description: 'Roles: admin, dispatcher.',
      responses: describeJsonResponses(200, 'The activity.', describeObject({ lastSyncedAt: allowNull(INSTANT) })),
    },
  },
};
