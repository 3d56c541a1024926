import { joinForm, REQUESTABLE_ROLES } from '@sunday-school/core';
import { useEffect, useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { Chips, Field } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { reportError } from '../../device/crashReports';
import { useAccount } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { readJson, writeJson } from '../../kv';
import { typedCodeKey } from '../../state/accounts';
import { useInvitation } from '../../state/invitation';
import { createsSchool } from '../../utils/links';
import { NewPassword, usePasswordStep } from './NewPassword';

function JoinForm({ typedCode }: { typedCode: string }): ReactElement {
  const t = useText();
  const send = useSend();
  const me = useRead('getMe');
  const { today, session, me: known } = useAccount();
  const earlier = known?.membership;
  const invited = useInvitation(({ code }) => (createsSchool(code) ? undefined : code));
  // Only the server knows whether the code is another school's.
  const password = usePasswordStep();
  const form = useForm({
    schema: joinForm,
    initial: {
      code: invited ?? (earlier ? typedCode : ''),
      role: REQUESTABLE_ROLES.find((role) => role === earlier?.role) ?? 'student',
      birthDate: earlier?.birthDate ?? '',
      note: earlier?.note ?? '',
      newPassword: '',
    },
    prepare: password.prepare,
    fieldOf: { unknown_code: 'code', same_password: 'newPassword' },
    async onSubmit(body) {
      // Kept first, because the request may be stored even if its answer is lost.
      await writeJson(typedCodeKey(session.account), body.code).catch(reportError);
      await send('joinSchool', { body }).catch(password.hear);
      await me.refetch();
      useInvitation.setState({ code: undefined });
    },
  });
  return (
    <FormScreen form={form} title={t('access.join')} action={t('access.askToJoin')}>
      {password.isAsked && <NewPassword {...form.field('newPassword')} />}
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

/** Asks to join. After a rejection or a removal, it starts from what was asked before. */
export function JoinSchoolScreen(): ReactElement | null {
  const { account } = useAccount().session;
  const [typedCode, setTypedCode] = useState<string>();
  useEffect(() => {
    void readJson<string>(typedCodeKey(account)).then((code) => setTypedCode(code ?? ''));
  }, [account]);
  return typedCode === undefined ? null : <JoinForm typedCode={typedCode} />;
}
