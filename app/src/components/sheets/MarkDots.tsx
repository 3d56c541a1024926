import type { ReactElement } from 'react';
import { Txt } from '../UI';

/** Marks from oldest to newest: filled where present, hollow where absent. One text, since a sheet has many. */
export function MarkDots({
  marks,
  label,
}: {
  marks: readonly boolean[];
  label?: string;
}): ReactElement {
  return (
    <Txt
      kind="small"
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      maxFontSizeMultiplier={1.3}
      style={{ letterSpacing: 2 }}
    >
      {marks.map((present) => (present ? '●' : '○')).join('')}
    </Txt>
  );
}
