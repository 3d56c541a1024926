import { useState, type ReactElement } from 'react';
import { byId, List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Button, CheckRow, DateField, IconButton, Notice, SearchField } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useClass, useStudentsOn } from '../../hooks/useClasses';
import { useGo } from '../../hooks/useGo';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { describePerson } from '../../utils/people';
import { toggled } from '../../utils/sets';

export function EnrolScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'Enrol'>): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const { today } = useSchool();
  const action = useAction({ quiet: true });
  const [query, setQuery] = useState('');
  const [personIds, setPersonIds] = useState<string[]>([]);
  const [since, setSince] = useState('');
  const enrolled = new Set(useStudentsOn(classId, today).data?.map(({ personId }) => personId));
  const people = usePeopleSearch(query);
  const add = {
    label: t('people.add'),
    icon: 'person-add-outline',
    onPress: () => go.navigate('PersonForm', { classId }),
  } as const;
  const enrol = (): Promise<void> =>
    send('enroll', {
      params: { id: classId },
      body: { personIds, since: since || undefined },
    }).then(go.goBack);

  return (
    <Screen
      list
      title={t('class.enrol')}
      subtitle={useClass(classId).data?.name}
      actions={<IconButton {...add} />}
      pinned={<SearchField label={t('people.search')} value={query} onChange={setQuery} />}
      dock={
        <>
          {!!action.error && <Notice mood="error" text={action.error} />}
          <Button
            kind="main"
            label={t('class.enrolCount', { count: personIds.length })}
            disabled={personIds.length === 0}
            busy={action.busy}
            onPress={() => action.run(enrol)}
          />
        </>
      }
    >
      <List
        reading={{ ...people, data: people.data?.filter(({ id }) => query || !enrolled.has(id)) }}
        keyOf={byId}
        header={
          !query && (
            <DateField
              optional
              label={t('class.firstDay')}
              hint={t('class.sinceHint')}
              value={since}
              onChange={setSince}
            />
          )
        }
        empty={{
          icon: 'people',
          title: t(query ? 'common.nothingFound' : 'class.everyoneIn'),
          action: add,
        }}
        renderItem={({ item }) => (
          <CheckRow
            title={item.fullName}
            detail={enrolled.has(item.id) ? t('class.alreadyIn') : describePerson(item, today)}
            disabled={enrolled.has(item.id)}
            checked={enrolled.has(item.id) || personIds.includes(item.id)}
            onPress={() => setPersonIds(toggled(personIds, item.id))}
          />
        )}
      />
    </Screen>
  );
}
