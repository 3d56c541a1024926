import { pickLanguage, routes, type RefusalCode, type Route } from '@sunday-school/core';
import type { FastifyRequest } from 'fastify';
import { signInView } from '../features/auth/views';
import { errorBox, html, page } from '../support/page';
import { speaker } from '../support/words';

const SIGN_IN_ROUTES: Route[] = [routes.showSignInPage, routes.submitSignInPage];

/** What a route that answers with a page shows when it fails, with a way to go on. */
export function failurePage(route: Route, request: FastifyRequest, code: RefusalCode): string {
  // A form posts to its page's own address, so the query is left even of a body that was not read.
  const posted = request.headers['content-type']?.startsWith(routes.submitSignInPage.consumes);
  const sent: Record<string, unknown> = Object.assign({}, request.query, posted && request.body);
  const language = pickLanguage(
    (typeof sent.lang === 'string' && sent.lang) || request.headers['accept-language'],
  );
  const say = speaker(language);
  if (code === 'https_required') {
    const message = say('refusal.https_required');
    return page(language, message, html`${errorBox(message)}`);
  }

  const isSignIn = SIGN_IN_ROUTES.includes(route);
  const message = say(isSignIn ? 'page.signInFailed' : 'page.failed');
  const form = isSignIn && routes.submitSignInPage.body.safeParse(sent).data;
  if (form) {
    const { email, displayName } = form;
    return signInView(language, form, { email, displayName, errors: { form: message } });
  }
  const retry = code !== 'invalid_input' && html`<p><a href="">${say('page.tryAgain')}</a></p>`;
  return page(
    language,
    message,
    html`${errorBox(message)} ${retry}
      <p><a href="/">${say('page.openApp')}</a></p>`,
  );
}
