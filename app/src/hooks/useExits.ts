import { JOURNAL_DAYS } from '@sunday-school/core';
import { failedWith } from '../api/failure';
import { useContact } from '../state/contact';
import { useOutbox } from '../state/outbox';
import { countHeld } from '../state/outbox/entries';
import { confirm } from '../state/prompts';
import { eraseAccount, signOut } from '../state/session';
import { paragraphs } from '../utils/paragraphs';
import { useAccount } from './useAccount';
import { explain, useAction } from './useAction';
import { sheetDraftIds } from './useSheetDrafts';
import { useText } from './useText';

/** What is in the queue, and the sheets with unsaved taps. */
export const countHeldChanges = (): number =>
  countHeld(useOutbox.getState()) + sheetDraftIds().length;

/** The two ways out that every signed-in user has. */
export function useExits(): { signOut(): void; deleteData(erasePerson: boolean): void } {
  const t = useText();
  const { session } = useAccount();
  const { run } = useAction();

  async function erase(erasePerson: boolean): Promise<void> {
    try {
      await eraseAccount(session, { eraseSchool: false, erasePerson });
    } catch (error) {
      if (!failedWith(error, 'confirm_school_erasure')) throw error;
      const question = {
        title: t('profile.eraseSchoolTitle'),
        message: explain(error),
        action: t('profile.eraseSchool'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      await eraseAccount(session, { eraseSchool: true, erasePerson });
    }
  }

  async function leave(): Promise<void> {
    const count = countHeldChanges();
    const unsaved = sheetDraftIds().length;
    // A server that does not answer may be lost, which makes the journal the only copy.
    const isAtRisk = !useContact.getState().reachable && (await session.outbox.hasJournal());
    const warning = {
      title: count > 0 ? t('sync.signOutTitle', { count }) : t('sync.signOutOffline'),
      message: paragraphs(
        count > unsaved && t('sync.signOutText'),
        unsaved > 0 && t('sync.signOutUnsaved', { count: unsaved }),
        isAtRisk && t('sync.signOutJournal', { days: JOURNAL_DAYS }),
      ),
      action: t('profile.signOut'),
    };
    if ((count === 0 && !isAtRisk) || (await confirm(warning))) await signOut();
  }

  return {
    signOut: () => run(leave),
    deleteData: (erasePerson) => run(() => erase(erasePerson)),
  };
}
