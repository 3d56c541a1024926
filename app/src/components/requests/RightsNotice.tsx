import type { Role } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { Notice } from '../UI';

/** Says what a staff role opens, before it is granted. */
export function RightsNotice({ role }: { role: Role }): ReactElement | null {
  const t = useText();
  return role === 'student' ? null : (
    <Notice mood="warning" icon="key" text={t(`member.${role}Rights`)} />
  );
}
