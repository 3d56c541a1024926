import { pickLanguage, routes } from '@sunday-school/core';
import { speaker } from '../../support/words';
import { html, page } from '../auth/page';
import type { Feature } from '../feature';

export const privacy: Feature = ({ serve }) => {
  serve(routes.showPrivacyPage, async ({ query, ...call }) => {
    const language = query.lang ? pickLanguage(query.lang) : call.language;
    const say = speaker(language);
    return page(language, say('page.privacy'), html`<p>${say('page.askSecretary')}</p>`);
  });
};
