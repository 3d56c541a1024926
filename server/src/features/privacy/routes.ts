import { pickLanguage, routes } from '@sunday-school/core';
import type { Feature } from '../feature';
import { privacyView } from './view';

export const privacy: Feature = ({ serve, settings }) => {
  serve(routes.showPrivacyPage, async ({ query, language }) =>
    privacyView(query.lang ? pickLanguage(query.lang) : language, settings),
  );
};
