import { compareKeys, moveForm, type MoveCandidate } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import type { Input } from '../../api/client';
import { FormScreen } from '../../components/page/FormScreen';
import { List } from '../../components/page/List';
import { Button, CheckRow, Chips, Icon, Notice, SelectField, Txt } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useClass, useClasses, useRegister } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { askBeforeRecount } from '../../hooks/withConsent';
import type { ScreenProps } from '../../types/routes';
import { showDay } from '../../utils/dates';
import { personTags } from '../../utils/namesakes';
import { toggled } from '../../utils/sets';
import { dotted, showAge } from '../../utils/wording';

const hasMoved = ({ justMovedIn, movesOn }: MoveCandidate): boolean => justMovedIn || !!movesOn;

/** Those without a birth date come last. */
const oldestFirst = (a: MoveCandidate, b: MoveCandidate): number =>
  compareKeys(a.birthDate ?? '9', b.birthDate ?? '9');

export function MoveStudentsScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'MoveStudents'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { today } = useSchool();
  const [byAge, setByAge] = useState(false);
  const candidates = useRead('listMoveCandidates', { params: { id: classId } });
  const students = candidates.data?.items;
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
    onSaved: navigation.goBack,
  });
  const chosen = form.field('personIds');
  const named = useRegister(classId).data?.students ?? [];
  chosen.describe?.(t('class.students'), (ids) =>
    named
      .flatMap(({ personId, fullName }) => (ids.includes(personId) ? [fullName] : []))
      .join(', '),
  );
  const tag = personTags(students);
  const unmoved = students?.filter((one) => !hasMoved(one)).map(({ personId }) => personId) ?? [];
  const unchosen = unmoved.filter((id) => !chosen.value.includes(id));
  const all = unchosen.length === 0 && chosen.value.length > 0;

  return (
    <FormScreen
      list
      form={form}
      title={t('class.move')}
      subtitle={useClass(classId).data?.name}
      action={t('class.moveCount', { count: chosen.value.length })}
    >
      <List
        reading={{
          ...candidates,
          data: students && byAge ? [...students].sort(oldestFirst) : students,
        }}
        keyOf={({ personId }) => personId}
        rowHeight={100}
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
            <Chips
              label={t('class.order')}
              options={[
                { value: false, label: t('class.byName') },
                { value: true, label: t('class.oldestFirst') },
              ]}
              value={byAge}
              onChange={setByAge}
            />
            <Button
              kind="bare"
              label={t(all ? 'common.selectNone' : 'common.selectAll')}
              disabled={!all && unchosen.length === 0}
              onPress={() => chosen.onChange(all ? [] : [...chosen.value, ...unchosen])}
            />
            {students?.some(hasMoved) && <Txt kind="small">{t('class.movedLeftOut')}</Txt>}
            {!!chosen.error && <Notice mood="error" text={t('class.chooseStudents')} />}
          </>
        }
        renderItem={({ item }) => (
          <CheckRow
            title={item.fullName}
            detail={dotted(
              item.justMovedIn && t('class.justMovedIn'),
              item.movesOn && t('class.movesOn', { date: showDay(item.movesOn, 'short') }),
              tag(item.personId),
              showAge(item.birthDate, today),
              item.birthDate && t('sheet.born', { date: showDay(item.birthDate) }),
            )}
            trail={hasMoved(item) && <Icon name="swap-horizontal" tone="warning" />}
            checked={chosen.value.includes(item.personId)}
            onPress={() => chosen.onChange(toggled(chosen.value, item.personId))}
          />
        )}
      />
    </FormScreen>
  );
}
