import {
  APP_SCHEME,
  check,
  pickLanguage,
  routes,
  SIGNED_IN_PATH,
  signInForm,
  signUpForm,
} from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { STATUS_OF } from '../../support/statuses';
import { speaker, wordProblems } from '../../support/words';
import type { Feature } from '../feature';
import { checkPassword, createAccount } from './accounts';
import { issueCode, redeemCode } from './codes';
import { visitorOf } from './guesses';
import { linkEmail, redeemPasswordLink } from './passwordLinks';
import { changePassword } from './passwords';
import { messageView, newPasswordView, signInView } from './views';

export const auth: Feature = ({ serve, db, connection, connectionOf, settings }) => {
  const leadsToApp = (uri: string, origin: string): boolean =>
    uri === `${APP_SCHEME}://${SIGNED_IN_PATH}` ||
    uri === `${origin}/${SIGNED_IN_PATH}` ||
    uri === settings.phoneTrial?.redirectUri;

  serve(routes.showSignInPage, async ({ query, origin, reply, ...call }) => {
    const language = query.lang ? pickLanguage(query.lang) : call.language;
    if (leadsToApp(query.redirect_uri, origin)) return signInView(language, query);
    reply.code(400);
    return messageView(language, 'badRedirect');
  });

  serve(routes.submitSignInPage, async ({ body, origin, now, reply, ...call }) => {
    const language = body.lang ? pickLanguage(body.lang) : call.language;
    const say = speaker(language);
    const again = (status: number, errors: Record<string, string>): string => {
      reply.code(status);
      return signInView(language, body, {
        email: body.email,
        displayName: body.displayName,
        errors,
      });
    };
    if (!leadsToApp(body.redirect_uri, origin)) {
      reply.code(400);
      return messageView(language, 'badRedirect');
    }
    const { value, problems } = check(body.mode === 'signup' ? signUpForm : signInForm, body);
    if (problems) return again(400, wordProblems(say, problems));
    try {
      const visitor = visitorOf(reply.request);
      const proven =
        body.mode === 'signup'
          ? await createAccount(db, signUpForm.parse(body), visitor, now)
          : await checkPassword(db, value, visitor, now);
      const code = await issueCode(connection, proven, body.code_challenge, visitor, now);
      // Another server can send a phone here with its own challenge. By `iss` (RFC 9207), which no
      // field of the form can set, the app knows not to hand the code to that server.
      const answer = new URLSearchParams({ code, state: body.state, iss: origin });
      reply.code(303).header('location', `${body.redirect_uri}?${answer}`);
      return '';
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const place = error.code === 'email_taken' ? 'email' : 'form';
      return again(STATUS_OF[error.code], {
        [place]: say(`refusal.${error.code}`, error.values),
      });
    }
  });

  serve(routes.signIn, async ({ body, now }) => {
    const signedIn = await redeemCode(connection, body, now);
    if (!signedIn) throw new Refusal('signed_out');
    return signedIn;
  });

  serve(routes.changePassword, async ({ caller, body, now, reply }) => {
    await changePassword(connectionOf(caller), caller, body, visitorOf(reply.request), now);
    return {};
  });

  serve(routes.signOut, async ({ caller }) => {
    await connectionOf(caller).transact((trx) =>
      trx.deleteFrom('sessions').where('tokenHash', '=', caller.sessionHash).execute(),
    );
    return {};
  });

  serve(routes.showPasswordPage, async ({ query: { token }, language, now, reply }) => {
    const email = await linkEmail(db, token, now);
    if (email) return newPasswordView(language, token, email);
    reply.code(404);
    return messageView(language, 'deadLink');
  });

  serve(routes.submitPasswordPage, async ({ body, language, say, now, reply }) => {
    const email = await linkEmail(db, body.token, now);
    const { problems } = check(signUpForm.pick({ password: true }), body);
    if (email && problems) {
      reply.code(400);
      return newPasswordView(language, body.token, email, wordProblems(say, problems).password);
    }
    if (email && (await redeemPasswordLink(connection, body, visitorOf(reply.request), now))) {
      return messageView(language, 'passwordSaved');
    }
    reply.code(404);
    return messageView(language, 'deadLink');
  });
};
