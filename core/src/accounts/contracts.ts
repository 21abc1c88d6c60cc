import { z } from 'zod';

import { nothing, type Contract } from '../contract';
import { languageSchema } from '../languages';
import { profileSchema, userSchema } from '../profile';
import { emailSchema, newPasswordSchema, passwordSchema, signInCodeSchema } from './credentials';

const MAX_IDENTITY_TOKEN_LENGTH = 8192;

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;

export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

const signedInSchema = z.object({ token: z.string(), user: userSchema });

/** The reply to every way of signing in. */
export type SignedIn = z.infer<typeof signedInSchema>;

/** What the server offers besides a password. */
export const signInMethodsContract = {
  method: 'get',
  path: '/auth/methods',
  access: 'public',
  input: nothing,
  reply: z.object({ emailCode: z.boolean(), providers: z.array(z.enum(IDENTITY_PROVIDERS)) }),
} satisfies Contract;

export const registerContract = {
  method: 'post',
  path: '/auth/register',
  access: 'public',
  input: z.object({ email: emailSchema, password: newPasswordSchema, profile: profileSchema }),
  reply: signedInSchema,
} satisfies Contract;

export const loginContract = {
  method: 'post',
  path: '/auth/login',
  access: 'public',
  input: z.object({ email: emailSchema, password: passwordSchema }),
  reply: signedInSchema,
} satisfies Contract;

export const requestCodeContract = {
  method: 'post',
  path: '/auth/code',
  access: 'public',
  input: z.object({ email: emailSchema }),
  reply: nothing,
} satisfies Contract;

export const codeLoginContract = {
  method: 'post',
  path: '/auth/code/login',
  access: 'public',
  input: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    newPassword: newPasswordSchema.optional(),
  }),
  reply: signedInSchema,
} satisfies Contract;

/** The app hands the nonce to Apple or Google, who sign it into the identity token. */
export const platformNonceContract = {
  method: 'post',
  path: '/auth/platform/nonce',
  access: 'public',
  input: nothing,
  reply: z.object({ nonce: z.string() }),
} satisfies Contract;

export const platformLoginContract = {
  method: 'post',
  path: '/auth/platform',
  access: 'public',
  input: z.object({
    provider: z.enum(IDENTITY_PROVIDERS),
    identityToken: z.string().max(MAX_IDENTITY_TOKEN_LENGTH),
    /** Used only if this sign-in creates the account. */
    profile: profileSchema,
  }),
  reply: signedInSchema,
} satisfies Contract;

export const logoutContract = {
  method: 'post',
  path: '/auth/logout',
  access: 'user',
  input: nothing,
  reply: nothing,
} satisfies Contract;

export const deleteAccountContract = {
  method: 'delete',
  path: '/account',
  access: 'user',
  input: nothing,
  reply: nothing,
} satisfies Contract;

export const privacyPageContract = {
  method: 'get',
  path: '/privacy',
  access: 'public',
  input: z.object({ lang: languageSchema.optional() }),
  reply: 'file',
} satisfies Contract;
