import { cityOf, schoolForm, type School } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { SchoolFields } from '../../components/school/SchoolFields';
import { Button } from '../../components/UI';
import { phoneSettings } from '../../device/region';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { CurrencyField, ZoneField } from './RegionFields';

export function SchoolSettingsScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { school } = useSchool();
  const { data: regions } = useRead('listRegions');
  const form = useRecordForm({
    // A phone knows fewer zones than the server, which judges that field alone.
    schema: schoolForm.extend({ timeZone: schoolForm.shape.city }),
    record: school,
    valuesOf: ({ name, city, timeZone, currency }: School = school) => ({
      name,
      city,
      timeZone,
      currency,
    }),
    update: (id, body) => send('updateSchool', { params: { id }, body }),
    onSaved: navigation.goBack,
  });
  const zone = form.field('timeZone');
  const here = phoneSettings().timeZone;
  return (
    <FormScreen form={form} title={t('profile.schoolSettings')}>
      <SchoolFields form={form} />
      <ZoneField regions={regions} {...zone} />
      {!!here && here !== zone.value && (
        <Button
          label={t('profile.usePhoneZone', { zone: cityOf(here) })}
          onPress={() => zone.onChange(here)}
        />
      )}
      <CurrencyField regions={regions} {...form.field('currency')} />
    </FormScreen>
  );
}
