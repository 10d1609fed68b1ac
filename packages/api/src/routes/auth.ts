import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { emailSchema } from '../schemas/contact';
import { idSchema } from '../schemas/id';
import { tokenSchema } from '../schemas/text';
import { localeSchema, userSchema } from './users';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = type({
  email: emailSchema,
  /** The language of the e-mail, and of the account if it is new. */
  locale: localeSchema.default('nl'),
});

const signInRequestSchema = codeRequestSchema.merge({
  code: type('string')
    .pipe((code) => code.replace(/\s/g, ''))
    .pipe(type('string.digits').exactlyLength(SIGN_IN_CODE_LENGTH)),
});

const refreshTokenBodySchema = type({ refreshToken: tokenSchema });

const refreshRequestSchema = refreshTokenBodySchema.merge({
  /** If `refreshToken` is refused and this user no longer exists, the response is `account_deleted`. */
  'userId?': idSchema,
});

const sessionSchema = type({ accessToken: 'string', refreshToken: 'string', user: userSchema });

export type CodeRequest = typeof codeRequestSchema.infer;
export type SignInRequest = typeof signInRequestSchema.infer;
export type RefreshRequest = typeof refreshRequestSchema.infer;
export type Session = typeof sessionSchema.infer;

export const authRoutes = {
  'POST /api/auth/codes': { access: 'public', body: codeRequestSchema },
  'POST /api/auth/sessions': { access: 'public', body: signInRequestSchema, response: sessionSchema },
  'POST /api/auth/refresh': { access: 'public', body: refreshRequestSchema, response: sessionSchema },
  'POST /api/auth/sign-out': { access: 'public', body: refreshTokenBodySchema },
} satisfies RouteDefinitions;
