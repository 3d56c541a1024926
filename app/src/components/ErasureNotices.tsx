import type { ReactElement } from 'react';
import { useErasures } from '../hooks/useErasures';
import { useGo } from '../hooks/useGo';
import { useText } from '../hooks/useText';
import { Notice } from './UI';

/** Tells a secretary whose erasure was asked for, and leads to each. */
export function ErasureNotices(): ReactElement[] {
  const t = useText();
  const go = useGo();
  return useErasures().map(({ id, fullName: name }) => (
    <Notice
      key={id}
      mood="warning"
      icon="trash"
      text={t('people.erasureNotice', { name })}
      onPress={() => go.navigate('Person', { personId: id })}
    />
  ));
}
