import type { Authorization, Language } from '@sunday-school/core';
import { errorBox, field, hidden, html, page, type Markup } from '../../support/page';
import { speaker } from '../../support/words';

export interface Attempt {
  email?: string;
  displayName?: string;
  /** By field; `form` is for the whole. */
  errors?: Record<string, string>;
}

export function signInView(
  language: Language,
  request: Authorization,
  attempt: Attempt = {},
): string {
  const say = speaker(language);
  const { redirect_uri, code_challenge, state, mode } = request;
  const { errors = {} } = attempt;
  const title = (of: Authorization['mode']): string =>
    say(of === 'signup' ? 'page.signUp' : 'page.signIn');
  const address = (to: Authorization['mode']): string =>
    `?${new URLSearchParams({ redirect_uri, code_challenge, state, lang: language, mode: to })}`;
  const tab = (to: Authorization['mode']): Markup =>
    html`<a href="${address(to)}" ${to === mode && html`aria-current="page"`}>${title(to)}</a>`;
  const isNew = mode === 'signup';
  return page(
    language,
    title(mode),
    html`<nav>${tab('signin')}${tab('signup')}</nav>
      <form method="post" action="${address(mode)}" novalidate>
        ${hidden('redirect_uri', redirect_uri)} ${hidden('code_challenge', code_challenge)}
        ${hidden('state', state)} ${hidden('mode', mode)} ${hidden('lang', language)}
        ${errorBox(errors.form)}
        ${
          isNew &&
          field({
            name: 'displayName',
            label: say('page.displayName'),
            type: 'text',
            autocomplete: 'name',
            value: attempt.displayName,
            error: errors.displayName,
          })
        }
        ${field({
          name: 'email',
          label: say('page.email'),
          type: 'email',
          autocomplete: 'username',
          value: attempt.email,
          error: errors.email,
        })}
        ${field({
          name: 'password',
          label: say('page.password'),
          type: 'password',
          autocomplete: isNew ? 'new-password' : 'current-password',
          hint: isNew ? say('page.passwordHint') : undefined,
          error: errors.password,
        })}
        <button>${title(mode)}</button>
      </form>
      ${!isNew && html`<p class="hint">${say('page.forgot')}</p>`}
      <footer><a href="../privacy?lang=${language}">${say('page.privacy')}</a></footer>`,
  );
}

export function newPasswordView(
  language: Language,
  token: string,
  email: string,
  error?: string,
): string {
  const say = speaker(language);
  return page(
    language,
    say('page.newPassword'),
    html`<p>${say('page.newPasswordFor', { email })}</p>
      <form method="post" action="?token=${encodeURIComponent(token)}" novalidate>
        ${hidden('token', token)}
        ${field({
          name: 'password',
          label: say('page.newPassword'),
          type: 'password',
          autocomplete: 'new-password',
          hint: say('page.passwordHint'),
          error,
        })}
        <button>${say('page.savePassword')}</button>
      </form>`,
  );
}

export function messageView(
  language: Language,
  message: 'badRedirect' | 'deadLink' | 'passwordSaved',
): string {
  const say = speaker(language);
  return page(
    language,
    say('page.signIn'),
    html`<p role="status">${say(`page.${message}`)}</p>
      <p><a href="/">${say('page.openApp')}</a></p>`,
  );
}
