import { newSchoolForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { SchoolFields } from '../../components/school/SchoolFields';
import { Screen } from '../../components/page/Screen';
import { Button, Card, EmptyState, Txt } from '../../components/UI';
import { phoneSettings } from '../../device/region';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useInvitation } from '../../state/invitation';
import type { ScreenProps } from '../../types/routes';
import { createsSchool } from '../../utils/links';
import { NewPassword, usePasswordStep } from './NewPassword';

function WhomToAsk({ contact }: { contact: string | null }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  return (
    <Screen title={t('access.create')}>
      <Card>
        <EmptyState icon="link" title={t('access.linkNeeded')} text={t('access.linkNeededText')} />
        {!!contact && (
          <Txt kind="strong" centred selectable>
            {contact}
          </Txt>
        )}
      </Card>
      <Button label={t('access.join')} onPress={() => navigation.navigate('JoinSchool')} />
    </Screen>
  );
}

export function CreateSchoolScreen({ route }: ScreenProps<'CreateSchool'>): ReactElement {
  const t = useText();
  const send = useSend();
  const me = useRead('getMe');
  const link = useInvitation(({ code }) => (createsSchool(code) ? code : route.params?.link));
  const password = usePasswordStep(me.data?.needsNewPassword);
  const form = useForm({
    schema: newSchoolForm,
    initial: { name: '', city: '', newPassword: '' },
    prepare: password.prepare,
    fieldOf: { same_password: 'newPassword' },
    async onSubmit(school, { id }) {
      await send('createSchool', { body: { ...school, ...phoneSettings(), id, link } }).catch(
        password.hear,
      );
      await me.refetch();
      useInvitation.setState({ code: undefined });
    },
  });
  if (me.data?.needsSchoolLink && !link) return <WhomToAsk {...me.data.needsSchoolLink} />;
  return (
    <FormScreen form={form} title={t('access.create')} action={t('access.create')}>
      {password.isAsked && <NewPassword {...form.field('newPassword')} />}
      <SchoolFields form={form} />
      <Txt kind="small">{t('access.createHint')}</Txt>
    </FormScreen>
  );
}
