import { schoolForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { SchoolFields } from '../../components/SchoolFields';
import { Txt } from '../../components/UI';
import { phoneSettings } from '../../device/region';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

export function CreateSchoolScreen(): ReactElement {
  const t = useText();
  const send = useSend();
  const me = useRead('getMe');
  const form = useForm({
    schema: schoolForm,
    initial: { name: '', city: '' },
    onSubmit: (school, { id }) =>
      send('createSchool', { body: { ...school, ...phoneSettings(), id } }).then(me.refetch),
  });
  return (
    <FormScreen form={form} title={t('access.create')} action={t('access.create')}>
      <SchoolFields form={form} />
      <Txt kind="small">{t('access.createHint')}</Txt>
    </FormScreen>
  );
}
