import { moveForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import type { Input } from '../../api/client';
import { FormScreen } from '../../components/FormScreen';
import { List } from '../../components/List';
import { Button, CheckRow, DateField, Notice, SelectField } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useClass, useClasses, useRegister, useStudentsOn } from '../../hooks/useClasses';
import { useGo } from '../../hooks/useGo';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { askBeforeRecount } from '../../hooks/withConsent';
import type { ScreenProps } from '../../types/routes';
import { personTags } from '../../utils/namesakes';
import { toggled } from '../../utils/sets';
import { dotted, showAge } from '../../utils/wording';

export function MoveStudentsScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'MoveStudents'>): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const { today } = useSchool();
  const students = useStudentsOn(classId, today);
  const others = useClasses().data?.filter(({ id }) => id !== classId) ?? [];
  const form = useRecordForm({
    schema: moveForm,
    valuesOf: (moved?: Input<'moveStudents'>['body']) => ({
      personIds: moved?.personIds ?? [],
      toClassId: moved?.toClassId ?? '',
      date: moved?.date ?? '',
    }),
    create: (body) =>
      askBeforeRecount((askFirst) =>
        send('moveStudents', { params: { id: classId }, body: { ...body, askFirst } }),
      ),
    onSaved: go.goBack,
  });
  const chosen = form.field('personIds');
  const named = useRegister(classId).data?.students ?? [];
  chosen.describe?.(t('class.students'), (ids) =>
    named
      .flatMap(({ personId, fullName }) => (ids.includes(personId) ? [fullName] : []))
      .join(', '),
  );
  const tag = personTags(students.data);
  const everyone = students.data?.map(({ personId }) => personId) ?? [];
  const all = chosen.value.length === everyone.length;

  return (
    <FormScreen
      list
      form={form}
      title={t('class.move')}
      subtitle={useClass(classId).data?.name}
      action={t('class.moveCount', { count: chosen.value.length })}
    >
      <List
        reading={students}
        keyOf={({ personId }) => personId}
        header={
          <>
            <SelectField
              label={t('class.moveTo')}
              icon="school-outline"
              placeholder={t('common.choose')}
              options={others}
              {...form.field('toClassId')}
            />
            <DateField
              optional
              label={t('class.moveDay')}
              hint={t('class.moveHint')}
              {...form.field('date')}
            />
            <Button
              kind="bare"
              label={t(all ? 'common.selectNone' : 'common.selectAll')}
              onPress={() => chosen.onChange(all ? [] : everyone)}
            />
            {!!chosen.error && <Notice mood="error" text={t('class.chooseStudents')} />}
          </>
        }
        renderItem={({ item: { personId, fullName, birthDate } }) => (
          <CheckRow
            title={fullName}
            detail={dotted(tag(personId), showAge(birthDate, today))}
            checked={chosen.value.includes(personId)}
            onPress={() => chosen.onChange(toggled(chosen.value, personId))}
          />
        )}
      />
    </FormScreen>
  );
}
