import { nameSearch } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import type { Bound } from '../../types/forms';
import { toggled } from '../../utils/sets';
import { CheckRow } from './CheckRow';
import { Dialog } from './Dialog';
import { SearchField } from './Field';
import { FieldFrame, useFieldStyles, type FrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Option {
  id: string;
  name: string;
  detail?: string;
}

interface Shared extends FrameProps {
  options: readonly Option[];
  /** What it says while nothing is chosen. */
  placeholder: string;
  /** In place of the search by name. */
  search?(query: string): readonly Option[];
}

const SEARCH_FROM = 8;
const MOST_SHOWN = 40;

export const namesOf = (options: readonly Option[], ids: readonly string[]): string =>
  options
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');

interface ChoiceProps {
  chosen: readonly string[];
  onPick(id: string): void;
  single?: boolean;
}

function Choices({
  label,
  options,
  search,
  chosen,
  onPick,
  single,
}: Shared & ChoiceProps): ReactElement {
  const t = useText();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => search ?? nameSearch(options, ({ name }) => name),
    [search, options],
  )(query);
  return (
    <Stack gap={8} role={single ? 'radiogroup' : 'group'} aria-label={label}>
      {options.length >= SEARCH_FROM && (
        <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      )}
      {found.slice(0, MOST_SHOWN).map(({ id, name, detail }) => (
        <CheckRow
          key={id}
          single={single}
          title={name}
          detail={detail}
          checked={chosen.includes(id)}
          onPress={() => onPick(id)}
        />
      ))}
      {found.length === 0 && <Txt kind="small">{t('common.nothingFound')}</Txt>}
      {found.length > MOST_SHOWN && (
        <Txt kind="small">{t('common.searchForMore', { count: found.length - MOST_SHOWN })}</Txt>
      )}
    </Stack>
  );
}

function Opener(props: Shared & ChoiceProps): ReactElement {
  const t = useText();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const { label, options, chosen, placeholder, single, onPick } = props;
  const names = namesOf(options, chosen);
  return (
    <FieldFrame {...props}>
      <Tap
        onPress={() => setOpen(true)}
        aria-label={`${label}, ${names || placeholder}`}
        style={styles.opener}
      >
        <Txt tone={names ? 'text' : 'quiet'} style={styles.value}>
          {names || placeholder}
        </Txt>
        <Icon name="chevron-down" size={18} />
      </Tap>
      {open && (
        <Dialog
          title={label}
          onClose={() => setOpen(false)}
          closeLabel={t(single ? 'common.cancel' : 'common.done')}
        >
          <Choices
            {...props}
            onPick={(id) => {
              onPick(id);
              setOpen(!single);
            }}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}

/** One of a list. With `optional`, the placeholder is itself a choice, whose value is empty. */
export function SelectField({
  value,
  onChange,
  describe,
  optional,
  ...rest
}: Shared & Bound<string> & { optional?: boolean }): ReactElement {
  const { options: given, placeholder } = rest;
  const options = useMemo(
    () => (optional ? [{ id: '', name: placeholder }, ...given] : given),
    [optional, placeholder, given],
  );
  describe?.(rest.label, (id) => namesOf(options, [id]));
  return <Opener {...rest} single options={options} chosen={[value]} onPick={onChange} />;
}

export function MultiSelectField({
  value,
  onChange,
  describe,
  ...rest
}: Shared & Bound<string[]>): ReactElement {
  describe?.(rest.label, (ids) => namesOf(rest.options, ids));
  return <Opener {...rest} chosen={value} onPick={(id) => onChange(toggled(value, id))} />;
}
