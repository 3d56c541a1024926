import { SECRETARY } from '@sunday-school/core';
import { call } from '../../api/client';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { countHeldChanges } from '../../hooks/useExits';
import { sumOf } from '../../hooks/usePendingCount';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { confirm, flash } from '../../state/prompts';
import { paragraphs } from '../../utils/paragraphs';

/** Leaves the school. Its only member has nobody to hand over to, and deletes it instead. */
export function useLeaving(): { isAlone: boolean; leave(): void } {
  const t = useText();
  const send = useSend();
  const { run } = useAction();
  const { school, membership, is } = useSchool();
  const counts = useRead('countMemberships', undefined, {
    enabled: is(SECRETARY),
    optional: true,
  }).data;

  async function leave(): Promise<void> {
    const count = countHeldChanges();
    const question = {
      title: t('profile.leaveTitle', { school: school.name }),
      message: paragraphs(t('profile.leaveText'), count > 0 && t('sync.unsentOnLeave', { count })),
      action: t('profile.leave'),
      danger: true,
    };
    if (await confirm(question)) await send('endMembership', { params: { id: membership.id } });
  }

  async function deleteSchool(waiting: number): Promise<void> {
    const question = {
      title: t('profile.deleteSchoolTitle', { school: school.name }),
      message: paragraphs(
        t('profile.deleteSchoolText'),
        waiting > 0 && t('profile.dropsRequests', { count: waiting }),
      ),
      action: t('profile.deleteSchool'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await send('deleteSchool', { params: { id: school.id } });
    flash(t('profile.schoolDeleted'));
  }

  async function start(): Promise<void> {
    const members = counts ?? (is(SECRETARY) ? await call('countMemberships') : undefined);
    await (sumOf(members?.active) === 1 ? deleteSchool(sumOf(members?.pending)) : leave());
  }

  return { isAlone: sumOf(counts?.active) === 1, leave: () => run(start) };
}
