import type { ReactElement } from 'react';
import { FormScreen } from '../../components/page/FormScreen';
import { useAccount } from '../../hooks/useAccount';
import { useClass } from '../../hooks/useClasses';
import { useForm } from '../../hooks/useForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { ObservationFields, observationUpTo } from './components/ObservationFields';

export function ObservationFormScreen({
  route: {
    params: { classId },
  },
}: ScreenProps<'ObservationForm'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { session, today } = useAccount();
  const className = useClass(classId).data?.name ?? '';
  const form = useForm({
    schema: observationUpTo(today),
    draft: `observation:${classId}`,
    initial: { date: today, text: '', personId: '' },
    onSubmit: ({ personId = null, ...written }) =>
      session.outbox
        .add({ classId, className, change: { kind: 'observation', personId, ...written } })
        .then(navigation.goBack),
  });
  return (
    <FormScreen form={form} title={t('class.observe')} subtitle={className}>
      <ObservationFields classId={classId} form={form} />
    </FormScreen>
  );
}
