import type { ReactElement } from 'react';
import { useErasures } from '../../hooks/useErasures';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { Notice } from '../UI';

/** Tells a secretary whose erasure was asked for, and leads to each. */
export function ErasureNotices(): ReactElement[] {
  const t = useText();
  const navigation = useStackNavigation();
  return useErasures().map(({ id, fullName: name }) => (
    <Notice
      key={id}
      mood="warning"
      icon="trash"
      text={t('people.erasureNotice', { name })}
      onPress={() => navigation.navigate('Person', { personId: id })}
    />
  ));
}
