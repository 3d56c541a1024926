import { personForm, type Person } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { LoadedScreen } from '../../components/page/Loaded';
import { PersonFields } from '../../components/people/PersonFields';
import { useSend } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import type { ScreenProps } from '../../types/routes';

/** With a `classId`, a new person is enrolled in that class too. */
function PersonForm({ existing, classId }: { existing?: Person; classId?: string }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const form = useRecordForm({
    schema: personForm,
    record: existing,
    valuesOf: (stored?: Person) => ({
      fullName: stored?.fullName ?? '',
      birthDate: stored?.birthDate ?? '',
      phone: stored?.phone ?? '',
    }),
    create: (body) => send('createPerson', { body }),
    update: (id, body) => send('updatePerson', { params: { id }, body }),
    async onSaved({ id, fullName: name }) {
      if (classId) {
        await send('enroll', { params: { id: classId }, body: { personIds: [id] } });
        flash(t('class.enrolled', { name }));
      }
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(existing ? 'people.edit' : 'people.add')}
      subtitle={useClass(classId).data?.name}
    >
      <PersonFields
        form={form}
        onSimilar={existing ? undefined : ({ id }) => navigation.push('Person', { personId: id })}
      />
    </FormScreen>
  );
}

export function PersonFormScreen({ route: { params } }: ScreenProps<'PersonForm'>): ReactElement {
  const t = useText();
  const id = params?.personId ?? '';
  const existing = useRead('getPerson', { params: { id } }, { enabled: !!id });
  if (!id) return <PersonForm classId={params?.classId} />;
  return (
    <LoadedScreen title={t('people.edit')} reading={existing}>
      {(data) => <PersonForm existing={data} />}
    </LoadedScreen>
  );
}
