import { parsePhone } from '@salon/domain/phone';
import { type } from 'arktype';
import { createTextSchema } from './text';
import { reportError } from './validation-reason';

const MAX_EMAIL_LENGTH = 254;
// Unlike arktype's `string.email`, this accepts an apostrophe and refuses an empty label such as `gmail..com`.
const EMAIL_PATTERN = /^[\w%+'&=-]+(\.[\w%+'&=-]+)*@([a-z\d-]+\.)+[a-z]{2,}$/;

export const nameSchema = createTextSchema(1, 100);

export const emailSchema = type('string').pipe((text, traversal) => {
  const email = text.trim().toLowerCase();
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? email : reportError(traversal, 'invalid_email');
});

export const phoneSchema = type('string').pipe(
  (text, traversal) => parsePhone(text) ?? reportError(traversal, 'invalid_phone'),
);

export const contactDetailsSchema = type({ name: nameSchema, phone: phoneSchema, email: emailSchema });

export type ContactDetails = typeof contactDetailsSchema.infer;
