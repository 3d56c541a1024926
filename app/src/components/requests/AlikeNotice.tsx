import type { Suggestions } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { dotted, showAge } from '../../utils/wording';
import { Notice } from '../UI';

const MOST_NAMED = 3;

/** Names the other waiting requests that may be from the same person. */
export function AlikeNotice({ alike = [] }: { alike?: Suggestions['alike'] }): ReactElement | null {
  const t = useText();
  const { today } = useSchool();
  const names = alike
    .slice(0, MOST_NAMED)
    .map(({ name, birthDate, email }) => `${name} (${dotted(showAge(birthDate, today), email)})`)
    .concat(alike.length > MOST_NAMED ? '…' : [])
    .join(', ');
  return alike.length === 0 ? null : (
    <Notice mood="warning" icon="copy" text={t('member.alike', { count: alike.length, names })} />
  );
}
