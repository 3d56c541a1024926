import { classForm, fold, LEADERS, type SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { LoadedScreen } from '../../components/page/Loaded';
import { Button, Field, MultiSelectField, Notice } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useClass, useClasses, useStaff } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';

function ClassForm({ existing }: { existing?: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const archiving = useAction();
  const leads = useSchool().is(LEADERS);
  const staff = useStaff(leads);
  const { id = '', name, archived } = existing ?? {};
  // After a lost answer, the list holds the very class that this form is adding.
  const [ownId, setOwnId] = useState(id);
  const form = useRecordForm({
    schema: leads ? classForm : classForm.omit({ teacherMembershipIds: true }),
    record: existing,
    valuesOf: (stored?: SchoolClass) => ({
      name: stored?.name ?? '',
      ageGroup: stored?.ageGroup ?? '',
      room: stored?.room ?? '',
      teacherMembershipIds: stored?.teacherMembershipIds ?? [],
    }),
    create(body) {
      setOwnId(body.id);
      return send('createClass', { body });
    },
    update: (id, body) => send('updateClass', { params: { id }, body }),
    onSaved: (saved) =>
      existing ? navigation.goBack() : navigation.replace('ClassDetail', { classId: saved.id }),
  });
  const typedName = fold(form.values.name);
  const others = [...(useClasses().data ?? []), ...(useClasses({ archived: true }).data ?? [])];
  const namesake = others.find((one) => one.id !== ownId && fold(one.name) === typedName);
  const question = {
    title: t('class.archiveTitle', { name }),
    message: t('class.archiveText'),
    action: t('common.archive'),
    danger: true,
  };
  return (
    <FormScreen form={form} title={t(existing ? 'class.edit' : 'class.add')}>
      <Field
        label={t('class.name')}
        icon="school-outline"
        autoCapitalize="words"
        {...form.field('name')}
      />
      {namesake && (
        <Notice
          mood="warning"
          text={t(namesake.archived ? 'class.sameNameArchived' : 'class.sameName', {
            name: namesake.name,
          })}
        />
      )}
      <Field label={t('class.ageGroup')} icon="people-outline" {...form.field('ageGroup')} />
      <Field label={t('class.room')} icon="location-outline" {...form.field('room')} />
      {leads && (
        <MultiSelectField
          label={t('class.teachers')}
          icon="person-outline"
          placeholder={t('class.noTeacher')}
          options={staff.map(({ role, ...member }) => ({ ...member, detail: t(`term.${role}`) }))}
          {...form.field('teacherMembershipIds')}
        />
      )}
      {existing && (
        <Button
          danger={!archived}
          icon="archive-outline"
          label={t(archived ? 'common.restore' : 'common.archive')}
          busy={archiving.busy}
          onPress={() =>
            archiving.run(
              () =>
                send('updateClass', { params: { id }, body: { archived: !archived } }).then(
                  () => form.dirty || navigation.goBack(),
                ),
              archived ? undefined : question,
            )
          }
        />
      )}
    </FormScreen>
  );
}

export function ClassFormScreen({ route: { params } }: ScreenProps<'ClassForm'>): ReactElement {
  const t = useText();
  const existing = useClass(params?.classId);
  if (!params?.classId) return <ClassForm />;
  return (
    <LoadedScreen title={t('class.edit')} reading={existing}>
      {(data) => <ClassForm existing={data} />}
    </LoadedScreen>
  );
}
