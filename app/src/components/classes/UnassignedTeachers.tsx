import { LEADERS, LIMITS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useClasses } from '../../hooks/useClasses';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { Notice } from '../UI';

const MOST_NAMED = 5;

/** Tells a leader which teachers have no class. */
export function UnassignedTeachers(): ReactElement | null {
  const t = useText();
  const classes = useClasses().data;
  const staff = useRead(
    'listStaff',
    { query: { limit: LIMITS.pageSize } },
    { enabled: useSchool().is(LEADERS), optional: true },
  ).data?.items;
  const assigned = new Set(classes?.flatMap(({ teacherMembershipIds }) => teacherMembershipIds));
  const idle = staff?.filter(({ id, role }) => role === 'teacher' && !assigned.has(id));
  if (!classes || !idle?.length) return null;
  const names = idle
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .concat(idle.length > MOST_NAMED ? '…' : [])
    .join(', ');
  return <Notice mood="warning" text={t('class.unassigned', { count: idle.length, names })} />;
}
