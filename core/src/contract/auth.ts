import { z } from 'zod';
import { addresses } from './addresses';
import { done, id, line } from './fields';
import type { RouteTable } from './route';

export const user = z.object({
  id,
  authSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
});
export type User = z.output<typeof user>;

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const displayName = line(1, 80);
export const newPassword = z.string().min(8).max(200);

export const signInForm = z.object({ email, password: z.string().min(1).max(200) });
export const signUpForm = z.object({ email, password: newPassword, displayName });
export const passwordForm = z.object({ currentPassword: signInForm.shape.password, newPassword });

const authorization = z.object({
  redirect_uri: z.string().max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
  state: line(1, 500),
  mode: z.enum(['signin', 'signup']).default('signin'),
  lang: z.string().max(35).optional(),
});
export type Authorization = z.output<typeof authorization>;

const passwordLink = z.object({ token: z.string().max(200).default('') });

export const authRoutes = {
  showSignInPage: {
    ...addresses.showSignInPage,
    summary: 'The page on which a user signs in or creates an account',
    who: 'anyone',
    query: authorization,
    answer: z.string(),
  },
  submitSignInPage: {
    ...addresses.submitSignInPage,
    summary:
      'Redirects (303) to redirect_uri with code, state and iss, or shows the page with the error',
    who: 'anyone',
    // What the user typed is checked by the page, which shows each problem beside its field.
    body: authorization.extend({
      email: z.string().default(''),
      password: z.string().default(''),
      displayName: z.string().default(''),
    }),
    answer: z.string(),
  },
  showPasswordPage: {
    ...addresses.showPasswordPage,
    summary: 'The page behind a one-time password link',
    who: 'anyone',
    query: passwordLink,
    answer: z.string(),
  },
  submitPasswordPage: {
    ...addresses.submitPasswordPage,
    summary: 'Sets a new password, and signs the account out everywhere',
    who: 'anyone',
    body: passwordLink.extend({ password: z.string().default('') }),
    answer: z.string(),
  },
  signIn: {
    ...addresses.signIn,
    summary: 'Trades a single-use code and its PKCE verifier for a session token',
    who: 'anyone',
    body: z.object({ code: z.string().max(200), codeVerifier: z.string().max(128) }),
    answer: z.object({ token: z.string(), user }),
  },
  changePassword: {
    ...addresses.changePassword,
    summary: "Changes the caller's password, and ends the account's other sign-ins and its links",
    who: 'account',
    body: passwordForm,
    answer: done,
  },
  signOut: {
    ...addresses.signOut,
    summary: 'Revokes the token that calls it',
    who: 'account',
    answer: done,
  },
} as const satisfies RouteTable;
