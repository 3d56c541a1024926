import type { ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';
import { Field } from '../UI';

export function SchoolFields({
  form,
}: {
  form: Form<Record<'name' | 'city', string>>;
}): ReactElement {
  const t = useText();
  return (
    <>
      <Field
        label={t('access.schoolName')}
        icon="home-outline"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <Field
        label={t('access.city')}
        icon="location-outline"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('city')}
      />
    </>
  );
}
