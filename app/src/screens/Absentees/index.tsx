import { ABSENCES_TO_FLAG } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { PhoneLine } from '../../components/PhoneLine';
import { Screen } from '../../components/Screen';
import { ItemCard } from '../../components/UI';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

export function AbsenteesScreen(): ReactElement {
  const t = useText();
  const reading = useRead('listAbsentees', { query: { atLeast: ABSENCES_TO_FLAG } });
  return (
    <Screen list title={t('absent.title')}>
      <List
        reading={{ ...reading, data: reading.data?.items }}
        keyOf={({ personId }) => personId}
        renderItem={({ item: { fullName, absences, phone } }) => (
          <ItemCard title={fullName} detail={t('sheet.absencesInARow', { count: absences })}>
            {!!phone && <PhoneLine name={fullName} phone={phone} />}
          </ItemCard>
        )}
      />
    </Screen>
  );
}
