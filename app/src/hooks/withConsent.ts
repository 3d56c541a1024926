import { failedWith } from '../api/failure';
import { translate as t } from '../i18n';
import { confirm, type Confirmation } from '../state/prompts';
import { CalledOff, explain } from './useAction';

/**
 * For a request that the server refuses with `code` until the user has heard what it would cost.
 * It asks in the server's words, and on a yes sends it again as agreed.
 */
export async function withConsent<Answer>(
  code: string,
  question: Confirmation,
  send: (isAgreed: boolean) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await send(false);
  } catch (error) {
    if (!failedWith(error, code)) throw error;
    if (!(await confirm({ ...question, message: explain(error) }))) throw new CalledOff();
    return send(true);
  }
}

/** A change of enrolment that recounts saved sheets says first which. */
export function askBeforeRecount<Answer>(
  send: (askFirst: boolean) => Promise<Answer>,
): Promise<Answer> {
  const question = { title: t('class.recountTitle'), action: t('class.recount'), danger: true };
  return withConsent('recounts_sheets', question, (isAgreed) => send(!isAgreed));
}
