import { enrolForm } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import type { Input } from '../../api/client';
import { FormScreen } from '../../components/page/FormScreen';
import { byId, List } from '../../components/page/List';
import { CheckRow, IconButton, SearchField } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useClass, useStudentsOn } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { askBeforeRecount } from '../../hooks/withConsent';
import type { ScreenProps } from '../../types/routes';
import { personTags } from '../../utils/namesakes';
import { describePerson } from '../../utils/people';
import { toggled } from '../../utils/sets';
import { dotted } from '../../utils/wording';

export function EnrolScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'Enrol'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { today } = useSchool();
  const [query, setQuery] = useState('');
  const form = useRecordForm({
    schema: enrolForm,
    valuesOf: (asked?: Input<'enroll'>['body']) => ({
      personIds: asked?.personIds ?? [],
      since: asked?.since ?? '',
    }),
    prepare: ({ personIds, since }) => ({ personIds, since: since || undefined }),
    create: (body) =>
      askBeforeRecount((askFirst) =>
        send('enroll', { params: { id: classId }, body: { ...body, askFirst } }),
      ),
    onSaved: navigation.goBack,
  });
  const chosen = form.field('personIds');
  // A search hides those who were ticked under another, and a message may still have to name them.
  const [names] = useState(() => new Map<string, string>());
  chosen.describe?.(t('class.students'), (ids) => ids.map((id) => names.get(id)).join(', '));
  const enrolled = new Set(useStudentsOn(classId, today).data?.map(({ personId }) => personId));
  const people = usePeopleSearch(query);
  const tag = personTags(people.data);
  const add = {
    label: t('people.add'),
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('PersonForm', { classId }),
  } as const;

  return (
    <FormScreen
      list
      form={form}
      action={t('class.enrolCount', { count: chosen.value.length })}
      title={t('class.enrol')}
      subtitle={useClass(classId).data?.name}
      actions={<IconButton {...add} />}
      pinned={<SearchField label={t('people.search')} value={query} onChange={setQuery} />}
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
              {...form.field('since')}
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
            detail={dotted(
              tag(item.id),
              enrolled.has(item.id) ? t('class.alreadyIn') : describePerson(item, today),
            )}
            disabled={enrolled.has(item.id)}
            checked={enrolled.has(item.id) || chosen.value.includes(item.id)}
            onPress={() => {
              names.set(item.id, item.fullName);
              chosen.onChange(toggled(chosen.value, item.id));
            }}
          />
        )}
      />
    </FormScreen>
  );
}
