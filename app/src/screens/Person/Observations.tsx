import type { ReactElement } from 'react';
import { Button, ItemCard, SectionTitle, Txt } from '../../components/UI';
import { useClass } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useWaitingObservations, type ShownObservation } from '../../hooks/useWaitingObservations';
import { showDay } from '../../utils/dates';
import { dotted, showAuthor } from '../../utils/wording';

/** It opens its class's observations, where it can be edited. */
function ObservationCard({ observation }: { observation: ShownObservation }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { classId, date, text, authorName, contact, waiting } = observation;
  const className = useClass(classId).data?.name;
  return (
    <ItemCard
      title={showDay(date)}
      detail={dotted(
        className,
        showAuthor(authorName),
        contact && t('absent.contact'),
        waiting && t('sheet.waiting'),
      )}
      onPress={() => navigation.push('ClassDetail', { classId, tab: 'observations' })}
    >
      <Txt>{text}</Txt>
    </ItemCard>
  );
}

export function Observations({ personId }: { personId: string }): ReactElement {
  const t = useText();
  const { data, more } = usePages('listPersonObservations', {
    params: { id: personId },
    query: { limit: 10 },
  });
  const shown = useWaitingObservations(data).filter((one) => one.personId === personId);
  return (
    <>
      <SectionTitle>{t('people.observations')}</SectionTitle>
      {data && shown.length === 0 && <Txt kind="small">{t('people.noObservations')}</Txt>}
      {shown.map((one) => (
        <ObservationCard key={one.saveId} observation={one} />
      ))}
      {more && <Button kind="bare" label={t('common.showMore')} onPress={more} />}
    </>
  );
}
