import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/usePalette';
import type { Piece } from './splitAtLinks';

/** The browser's own, which takes the keyboard and can be copied. */
export function Link({ text, address }: Required<Piece>): ReactElement {
  return (
    <a href={address} target="_blank" rel="noreferrer" style={{ color: usePalette().primary }}>
      {text}
    </a>
  );
}
