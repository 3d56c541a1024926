import type { ReactElement } from 'react';
import { CheckRow, Stack, Txt } from '../../components/UI';

interface Props {
  label: string;
  options: string[];
  value: string;
  show?(value: string): string;
  onChange(value: string): void;
}

/** A detail that two merging records both have, of which one stays. */
export function DetailChoice({
  label,
  options,
  value,
  show = String,
  onChange,
}: Props): ReactElement {
  return (
    <Stack gap={8} role="radiogroup" aria-label={label}>
      <Txt kind="label">{label}</Txt>
      {options.map((one) => (
        <CheckRow
          key={one}
          single
          title={show(one)}
          checked={one === value}
          onPress={() => onChange(one)}
        />
      ))}
    </Stack>
  );
}
