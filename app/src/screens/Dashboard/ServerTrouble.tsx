import { SECRETARY, TROUBLES } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Notice } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

/** Tells a secretary the worst that is wrong with the server, whose log may have no reader. */
export function ServerTrouble(): ReactElement | null {
  const t = useText();
  const enabled = useSchool().is(SECRETARY);
  const { data } = useRead('health', undefined, { enabled, optional: true });
  const worst = TROUBLES.find((trouble) => data?.troubles?.includes(trouble));
  if (!worst) return null;
  const contact = data?.operatorContact;
  const whom = contact ? t('trouble.tellAt', { contact }) : t('trouble.tell');
  return <Notice mood="error" text={`${t(`trouble.${worst}`)} ${whom}`} />;
}
