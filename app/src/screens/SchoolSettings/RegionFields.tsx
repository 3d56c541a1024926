import {
  cityOf,
  compareKeys,
  fold,
  nameSearch,
  readOffset,
  writeOffset,
  type Regions,
} from '@sunday-school/core';
import { useMemo, type ReactElement } from 'react';
import { SelectField } from '../../components/UI';
import type { Option } from '../../components/UI/SelectField';
import { useText } from '../../hooks/useText';
import type { Bound } from '../../types/forms';
import { dotted } from '../../utils/wording';

interface Props extends Bound<string> {
  regions: Regions | undefined;
}

/** The chosen one comes first, and is offered even where the list lacks it or has not arrived. */
function chosenFirst<T extends Option>(options: T[], chosen: T): T[] {
  const others = options.filter(({ id }) => id !== chosen.id);
  others.sort((a, b) => compareKeys(fold(a.name), fold(b.name)));
  return [options.find(({ id }) => id === chosen.id) ?? chosen, ...others];
}

const byAnyWord = <T extends Option>(options: T[]): ((query: string) => readonly T[]) =>
  nameSearch(options, ({ id, name, detail }) => dotted(name, id, detail));

export function ZoneField({ regions, ...field }: Props): ReactElement {
  const t = useText();
  const list = useMemo(() => {
    const options = chosenFirst<Option & { offset?: number }>(
      (regions?.timeZones ?? []).map(({ id, name, offset }) => ({
        id,
        offset,
        name: cityOf(id),
        detail: dotted(writeOffset(offset), !name.startsWith('GMT') && name),
      })),
      { id: field.value, name: cityOf(field.value) },
    );
    const byName = byAnyWord(options);
    // A search for names drops the sign, which would make GMT-3 and GMT+3 the same.
    function search(query: string): readonly Option[] {
      const typed = readOffset(query);
      return typed === undefined ? byName(query) : options.filter(({ offset }) => offset === typed);
    }
    return { options, search };
  }, [regions, field.value]);
  return (
    <SelectField
      label={t('profile.timeZone')}
      icon="globe-outline"
      hint={t('profile.timeZoneHint')}
      placeholder={t('common.choose')}
      {...list}
      {...field}
    />
  );
}

export function CurrencyField({ regions, ...field }: Props): ReactElement {
  const t = useText();
  const list = useMemo(() => {
    const options = chosenFirst(
      (regions?.currencies ?? []).map(({ id, name }) => ({ id, name: dotted(id, name) })),
      { id: field.value, name: field.value },
    );
    return { options, search: byAnyWord(options) };
  }, [regions, field.value]);
  return (
    <SelectField
      label={t('profile.currency')}
      icon="cash-outline"
      hint={t('profile.currencyHint')}
      placeholder={t('common.choose')}
      {...list}
      {...field}
    />
  );
}
