import { id, LIMITS, problem } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useClasses } from '../../hooks/useClasses';
import { useText } from '../../hooks/useText';
import { translate } from '../../i18n';
import { flash } from '../../state/prompts';
import type { Bound } from '../../types/forms';
import { Button, MultiSelectField, Stack } from '../UI';

type Made = { classId: string; copies?: { classId: string }[] };

/** Reads the field as a create names its classes. */
export const chosenClasses = z
  .array(id)
  .max(LIMITS.classesAtOnce)
  .refine((ids) => ids.length > 0, problem('required'))
  .transform(([classId = '', ...otherClassIds]) => ({ classId, otherClassIds }));

export const classIdsOf = (made: Made): string[] =>
  [made, ...(made.copies ?? [])].map(({ classId }) => classId);

/** The next screen shows only the first class's. */
export function flashCopies({ copies }: Made): void {
  if (copies) flash(translate('class.savedIn', { count: copies.length + 1 }));
}

interface Props extends Bound<string[]> {
  /** The class that the form was opened from. A copy's original is there already. */
  from: string;
}

/** The classes that a new unit or test is made for. */
export function ClassesField({ from, ...field }: Props): ReactElement {
  const t = useText();
  const inUse = useClasses().data ?? [];
  const archived = useClasses({ archived: true }).data ?? [];
  const options = [...inUse, ...archived.filter((one) => field.value.includes(one.id))];
  const others = inUse.map((one) => one.id).filter((one) => one !== from);
  const all = [...new Set([...field.value, ...others])];
  const offersAll = all.length > field.value.length && all.length <= LIMITS.classesAtOnce;
  return (
    <Stack gap={0}>
      <MultiSelectField
        label={t('class.title')}
        icon="school-outline"
        placeholder={t('common.choose')}
        hint={field.value.length > 1 ? t('class.ownCopy') : undefined}
        options={options}
        {...field}
      />
      {offersAll && (
        <Button kind="bare" label={t('class.chooseOthers')} onPress={() => field.onChange(all)} />
      )}
    </Stack>
  );
}
