import type { MemberRecord } from '@sunday-school/core';
import { useClasses } from '../../hooks/useClasses';
import { useText } from '../../hooks/useText';
import type { Confirmation } from '../../state/prompts';

type Approval = Pick<MemberRecord, 'displayName' | 'role'> & { classIds: string[] };

/** Gives the question to ask before teachers are approved without a class, if there is any to give. */
export function useClasslessQuestion(): (approvals: Approval[]) => Confirmation | undefined {
  const t = useText();
  const hasClasses = !!useClasses().data?.length;
  return (approvals) => {
    const names = approvals
      .filter(({ role, classIds }) => role === 'teacher' && classIds.length === 0)
      .map(({ displayName }) => displayName)
      .join(', ');
    if (!names || !hasClasses) return undefined;
    return {
      title: t('member.classlessTitle'),
      message: t('member.classlessText', { names }),
      action: t('member.classlessAction'),
    };
  };
}
