import { hasKey, type Test } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Notice } from '../../components/UI';
import { useText } from '../../hooks/useText';
import { showMoment } from '../../utils/dates';

/** Says when the right answers will show. */
export function KeyNotice({ test }: { test: Test }): ReactElement | null {
  const t = useText();
  const { phase, questions, closesAt, keyHeldUntil } = test;
  if (keyHeldUntil)
    return <Notice icon="time" text={t('test.keyHeld', { time: showMoment(keyHeldUntil) })} />;
  if (phase !== 'open' || !hasKey(questions)) return null;
  return <Notice icon="time" text={t('test.keyLater', { time: showMoment(closesAt) })} />;
}
