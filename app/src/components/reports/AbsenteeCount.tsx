import { ABSENCES_TO_FLAG } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { ItemCard } from '../UI';

/** Says how many have stopped coming, and opens their list, which it has thereby put on the phone. */
export function AbsenteeCount(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const atLeast = ABSENCES_TO_FLAG;
  const options = { optional: true };
  const count = useRead('listAbsentees', { query: { atLeast } }, options).data?.items.length;
  return (
    <ItemCard
      lead="call"
      mood={count ? 'warning' : 'primary'}
      title={t('absent.title')}
      detail={
        count === undefined
          ? t('absent.uncounted', { atLeast })
          : t(count ? 'absent.counted' : 'absent.nobody', { count, atLeast })
      }
      onPress={() => navigation.navigate('Absentees')}
    />
  );
}
