import { schoolForm } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { SchoolFields } from '../../components/SchoolFields';
import { Button, Field } from '../../components/UI';
import { phoneSettings } from '../../device/region';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { useText } from '../../hooks/useText';

export function SchoolSettingsScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const { id, name, city, timeZone, currency } = useSchool().school;
  const form = useForm({
    // A phone knows fewer zones than the server, which judges that field alone.
    schema: schoolForm.extend({ timeZone: schoolForm.shape.city }),
    initial: { name, city, timeZone, currency },
    onSubmit: (body) => send('updateSchool', { params: { id }, body }).then(go.goBack),
  });
  const zone = form.field('timeZone');
  const here = phoneSettings().timeZone;
  return (
    <FormScreen form={form} title={t('profile.schoolSettings')}>
      <SchoolFields form={form} />
      <Field
        label={t('profile.timeZone')}
        icon="globe-outline"
        hint={t('profile.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...zone}
      />
      {!!here && here !== zone.value && (
        <Button
          label={t('profile.usePhoneZone', { zone: here })}
          onPress={() => zone.onChange(here)}
        />
      )}
      <Field
        label={t('profile.currency')}
        icon="cash-outline"
        hint={t('profile.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('currency')}
      />
    </FormScreen>
  );
}
