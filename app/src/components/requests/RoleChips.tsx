import { ROLES, type Role } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { Chips } from '../UI';

/** Every role that a secretary can grant, the one with the fewest rights first. */
export function RoleChips(choice: { value: Role; onChange(role: Role): void }): ReactElement {
  const t = useText();
  const options = ROLES.map((value) => ({ value, label: t(`term.${value}`) })).reverse();
  return <Chips labelled label={t('member.role')} options={options} {...choice} />;
}
