import {
  DAY,
  ERASURE_DAYS,
  JOURNAL_DAYS,
  LANGUAGES,
  type Language,
  type Translation,
} from '@sunday-school/core';
import { SESSION_IDLE_LIMIT } from '../../access/gate';
import { FAMILIAR_FOR } from '../../access/throttle';
import { BACKUPS_KEPT_FOR } from '../../db/backups';
import { html, page, type Markup } from '../../support/page';
import type { Settings } from '../../support/settings';
import { speaker } from '../../support/words';

type Topic = keyof Translation['privacy'];

/** Says only what holds for this server: its database, its relay and its operator. */
export function privacyView(
  language: Language,
  { databaseUrl, relay, operatorContact }: Settings,
): string {
  const say = speaker(language);
  const figures = {
    sessionDays: SESSION_IDLE_LIMIT / DAY,
    backupDays: BACKUPS_KEPT_FOR / DAY,
    erasureDays: ERASURE_DAYS,
    familiarDays: FAMILIAR_FOR / DAY,
    journalDays: JOURNAL_DAYS,
    removedUser: say('term.removedUser'),
  };
  const word = (topic: Topic): string => say(`privacy.${topic}`, figures);
  const section = (heading: Topic, ...topics: Topic[]): Markup =>
    html`<h3>${word(heading)}</h3>
      <ul>
        ${topics.map((topic) => html`<li>${word(topic)}</li>`)}
      </ul>`;
  const links = LANGUAGES.filter((other) => other !== language).map(
    (other) =>
      html`<a href="?lang=${other}" lang="${other}" hreflang="${other}"
        >${speaker(other)('locale.name')}</a
      >`,
  );
  return page(
    language,
    say('page.privacy'),
    html`<header>
        <h2>${say('page.privacy')}</h2>
        ${links}
      </header>
      ${[
        section('onServer', 'account', 'membership', 'people', 'records', 'technical'),
        section('onPhone', 'phoneCopy', 'phoneSignOut'),
        section('whoSees', 'secretaries', 'leaders', 'teachers', 'students', 'operator'),
        section('thirdParties', 'noTracking', 'crashReports', relay ? 'relay' : 'noRelay'),
        section('howLong', 'kept', 'sessions', databaseUrl ? 'operatorBackups' : 'backups'),
        section(
          'howToDelete',
          'deleteAccount',
          'whatStays',
          'deleteRecord',
          'deletePerson',
          'deleteSchool',
        ),
      ]}
      <h3>${word('contact')}</h3>
      <p>${word(operatorContact ? 'askOperator' : 'askSecretary')}</p>
      ${operatorContact && html`<p><strong>${operatorContact}</strong></p>`}`,
  );
}
