import { isCloseMatch, personForm, type PersonMatch } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import type { Form } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';
import { useText } from '../../hooks/useText';
import { describeMatch } from '../../utils/people';
import { Avatar, Field, ItemCard, Notice } from '../UI';
import { DateField } from '../UI/DateField';

export type PersonValues = Record<'fullName' | 'birthDate' | 'phone', string>;

interface Props {
  form: Form<PersonValues>;
  /** For a new person: warns of those who may be the same, and says what a tap on one does. */
  onSimilar?(match: PersonMatch): void;
}

export function PersonFields({ form, onSimilar }: Props): ReactElement {
  const t = useText();
  const { today } = useSchool();
  const name = useSettled(
    personForm.shape.fullName.safeParse(form.values.fullName).data ?? '',
    300,
  );
  const similar = useRead(
    'listSimilarPeople',
    { query: { name } },
    { enabled: !!onSimilar && name.length > 2, steady: true },
  );
  const close =
    name.length > 2
      ? (similar.data?.items.filter(({ reasons }) => isCloseMatch(reasons)).slice(0, 3) ?? [])
      : [];
  return (
    <>
      <Field
        label={t('people.fullName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('fullName')}
      />
      <DateField optional label={t('people.birthDate')} max={today} {...form.field('birthDate')} />
      <Field
        label={t('people.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
        {...form.field('phone')}
      />
      {close.length > 0 && <Notice mood="warning" text={t('people.mayExist')} />}
      {close.map((match) => (
        <ItemCard
          key={match.id}
          lead={<Avatar name={match.fullName} />}
          title={match.fullName}
          detail={describeMatch(match, today)}
          onPress={() => onSimilar?.(match)}
        />
      ))}
    </>
  );
}
