import { z } from 'zod';
import { done, id, line } from './fields';
import type { RouteTable } from './route';

export const APP_SCHEME = 'sundayschool';
/** Where the sign-in page returns to: under the app's scheme, or on the server's own origin. */
export const SIGNED_IN_PATH = 'signed-in';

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
    method: 'GET',
    path: '/auth/authorize',
    summary: 'The page on which a user signs in or creates an account',
    who: 'anyone',
    query: authorization,
    answer: z.string(),
    produces: 'text/html',
  },
  submitSignInPage: {
    method: 'POST',
    path: '/auth/authorize',
    summary:
      'Redirects (303) to redirect_uri with code, state and iss, or shows the page with the error',
    who: 'anyone',
    // What the user typed is checked by the page, which shows each problem beside its field.
    body: authorization.extend({
      email: z.string().default(''),
      password: z.string().default(''),
      displayName: z.string().default(''),
    }),
    consumes: 'application/x-www-form-urlencoded',
    answer: z.string(),
    produces: 'text/html',
  },
  showPasswordPage: {
    method: 'GET',
    path: '/auth/password',
    summary: 'The page behind a one-time password link',
    who: 'anyone',
    query: passwordLink,
    answer: z.string(),
    produces: 'text/html',
  },
  submitPasswordPage: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Sets a new password, and signs the account out everywhere',
    who: 'anyone',
    body: passwordLink.extend({ password: z.string().default('') }),
    consumes: 'application/x-www-form-urlencoded',
    answer: z.string(),
    produces: 'text/html',
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Trades a single-use code and its PKCE verifier for a session token',
    who: 'anyone',
    body: z.object({ code: z.string().max(200), codeVerifier: z.string().max(128) }),
    answer: z.object({ token: z.string(), user }),
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: "Changes the caller's password, and ends the account's other sign-ins and its links",
    who: 'account',
    body: passwordForm,
    answer: done,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revokes the token that calls it',
    who: 'account',
    answer: done,
  },
} as const satisfies RouteTable;
