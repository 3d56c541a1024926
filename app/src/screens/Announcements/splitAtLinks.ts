import { tokenize } from 'linkifyjs';

export interface Piece {
  text: string;
  /** Where a link leads: always an http or https address. */
  address?: string;
}

/** A bare name is no link, since a missing space, as in "culto.No domingo", would make one. */
const START = /https?:\/\/|www\./i;
/** What a phone's keyboard adds and the library takes for part of a path: curly quotes, "…", emoji. */
const ORNAMENTS = /([«»\u2010-\u2bff\ud800-\udfff]+)/;

function piecesOf(part: string): Piece[] {
  // The library takes long to start, and most announcements have no link.
  if (!START.test(part)) return [{ text: part }];
  return tokenize(part).map((token) => {
    const text = token.toString();
    if (token.t !== 'url' || text.search(START) !== 0) return { text };
    return {
      text,
      address: token.toHref('https').replace(/^\w+/, (scheme) => scheme.toLowerCase()),
    };
  });
}

export const splitAtLinks = (written: string): Piece[] =>
  written.split(ORNAMENTS).flatMap(piecesOf);
