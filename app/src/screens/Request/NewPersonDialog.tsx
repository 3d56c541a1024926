import { personForm, type PersonDetails } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/page/FormScreen';
import { PersonFields } from '../../components/people/PersonFields';
import type { Link } from '../../components/requests/links';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../hooks/useText';

interface Props {
  details: PersonDetails;
  onLink(link: Link): void;
  onClose(): void;
}

/** Describes the person whom the approval will create. Nothing is stored until then. */
export function NewPersonDialog({
  details: { fullName, birthDate, phone },
  onLink,
  onClose,
}: Props): ReactElement {
  const t = useText();
  const finish = (link: Link): void => {
    onLink(link);
    onClose();
  };
  const form = useForm({
    schema: personForm,
    initial: { fullName, birthDate: birthDate ?? '', phone: phone ?? '' },
    onSubmit: async (newPerson) => finish({ newPerson }),
  });
  return (
    <FormDialog
      form={form}
      title={t('member.newPerson')}
      action={t('member.useNewPerson')}
      onClose={onClose}
    >
      <PersonFields form={form} onSimilar={(match) => finish({ person: match })} />
    </FormDialog>
  );
}
