import { object, string } from 'yup';
import * as types from '../schemas/fieldTypes.js';

export const MIN_PASSWORD_LENGTH = 8;

const secret = string().typeError('must be a string').max(200, 'must have at most ${max} characters');
const newPassword = secret.required().min(MIN_PASSWORD_LENGTH, 'must have at least ${min} characters');

export const signUpSchema = object({
  companyName: types.shortText.required(),
  name: types.shortText.required(),
  email: types.email.required(),
  password: newPassword,
  timeZone: types.timeZone,
  currency: types.currency,
  language: types.language,
});

export const signInSchema = object({ email: types.email.required(), password: secret.required() });
export const magicLinkSchema = object({ email: types.email.required() });
export const linkTokenSchema = object({ token: secret.required() });
export const passwordSchema = object({ password: newPassword, currentPassword: secret.nullable() });
