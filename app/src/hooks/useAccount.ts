import {
  holds,
  type Day,
  type Me,
  type Membership,
  type Role,
  type School,
} from '@sunday-school/core';
import { createContext, useContext, type ContextType } from 'react';
import type { Session } from '../state/session';

/** Provided around every screen that comes after signing in. */
export const AccountContext = createContext<{ session: Session; me?: Me; today: Day } | undefined>(
  undefined,
);

export function useAccount(): NonNullable<ContextType<typeof AccountContext>> {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in user');
  return account;
}

export interface Place {
  school: School;
  membership: Membership;
  today: Day;
  is(group: readonly Role[]): boolean;
}

/** The user's place in their school, for screens that only active members reach. */
export function useSchool(): Place {
  const { me, today } = useAccount();
  const { school, membership } = me ?? {};
  if (!school || !('id' in school) || !membership)
    throw new Error('This screen needs an active member');
  return { school, membership, today, is: (group) => holds(membership.role, group) };
}
