import { joinForm, REQUESTABLE_ROLES } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { Chips, DateField, Field } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useInvitation } from '../../state/invitation';

export function JoinSchoolScreen(): ReactElement {
  const t = useText();
  const send = useSend();
  const me = useRead('getMe');
  const { today } = useAccount();
  const form = useForm({
    schema: joinForm,
    initial: {
      code: useInvitation.getState().code ?? '',
      role: 'student',
      birthDate: '',
      note: '',
    },
    fieldOf: { unknown_code: 'code' },
    async onSubmit(body) {
      await send('joinSchool', { body });
      await me.refetch();
      useInvitation.setState({ code: undefined });
    },
  });
  return (
    <FormScreen form={form} title={t('access.join')} action={t('access.askToJoin')}>
      <Field
        label={t('member.joinCode')}
        icon="key-outline"
        hint={t('access.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...form.field('code')}
      />
      <Chips
        labelled
        label={t('access.joinAs')}
        options={REQUESTABLE_ROLES.map((value) => ({ value, label: t(`term.${value}`) }))}
        {...form.field('role')}
      />
      <DateField optional label={t('people.birthDate')} max={today} {...form.field('birthDate')} />
      <Field
        label={t('access.note')}
        icon="chatbubble-outline"
        hint={t('access.noteHint')}
        {...form.field('note')}
      />
    </FormScreen>
  );
}
