import { indexNames, neededOf, pairUp, spacingsOf, touches, type NameIndex } from './nameIndex';
import { fold } from './names';
import { nameWords } from './nameWords';
import type { Reading } from './vocabulary';

/** What else moves a name down, on the scale of a reading's cost. */
const COSTS = { moreWords: 1, notFirstName: 2, otherSpacing: 36, wordLeftOut: 38 };

const isCheaper = (a: Reading, b: Reading): boolean => a.cost < b.cost;

/**
 * The names in which every typed word can be read, in any order, the lowest cost first: whole
 * words, starts of words, other spellings, familiar names, parts of words, typos. Ties keep their
 * order.
 */
export function searchNames<T>(index: NameIndex<T>, query: string): { item: T; cost: number }[] {
  const { items, vocabulary, starts } = index;
  const costs = new Map<number, number>();
  spacingsOf(index, query).forEach((spacing, nth) => {
    // The longest go first, so that a short one does not take the only word that fits a long one.
    const typed = [...spacing].sort().sort((a, b) => b.length - a.length);
    const needed = neededOf(typed);
    const readings = typed.map((word) => {
      const all = vocabulary.read(word, 'cost');
      const isPlain = typed.length === 1 && vocabulary.hasStart(word);
      return isPlain ? all.map((reading) => (reading?.isGuess ? undefined : reading)) : all;
    });
    const required = readings.filter((_, at) => needed[at]);
    const optional = typed.length - required.length;
    for (let n = 0; n < items.length; n++) {
      let fits = true;
      for (let at = 0; fits && at < required.length; at++)
        fits = touches(index, n, required[at] ?? []);
      if (!fits) continue;
      const pairs = pairUp(index, n, readings, isCheaper);
      let cost = COSTS.notFirstName + optional * COSTS.wordLeftOut;
      let missing = required.length;
      for (const pair of pairs) {
        cost += pair.reading.cost;
        if (pair.stored === 0) cost -= COSTS.notFirstName;
        if (needed[pair.typed]) missing--;
        else cost -= COSTS.wordLeftOut;
      }
      if (nth > 0) cost += COSTS.otherSpacing;
      const isWhole = cost === 0 && pairs.length === (starts[n + 1] ?? 0) - (starts[n] ?? 0);
      if (!isWhole) cost += COSTS.moreWords;
      if (missing === 0 && cost < (costs.get(n) ?? Infinity)) costs.set(n, cost);
    }
  });
  return Array.from(costs, ([n, cost]) => ({ n, cost, item: items[n] as T })).sort(
    (a, b) => a.cost - b.cost || a.n - b.n,
  );
}

/** Builds a search over a list, which gives its items as `searchNames` ranks them. */
export function nameSearch<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): (query: string) => readonly T[] {
  let index: NameIndex<T> | undefined;
  return (query) => {
    if (nameWords(query).length === 0) return items;
    index ??= indexNames(items, (item) => fold(nameOf(item)));
    return searchNames(index, query).map(({ item }) => item);
  };
}

/**
 * The one item that Enter may choose unseen: the only one of that very name, else the only one
 * with those whole words, else the only one whose words start so. Never a near or familiar name.
 * Pass all that the search found, before any filter, so that a hidden namesake still counts.
 */
export function soleMatch<T>(
  found: readonly T[],
  nameOf: (item: T) => string,
  query: string,
): T | undefined {
  // The longest go first, so that a short one does not take the only word that fits a long one.
  const typed = nameWords(query).sort((a, b) => b.length - a.length);
  const fits = found.flatMap((item) => {
    const left = nameWords(nameOf(item));
    let whole = true;
    for (const word of typed) {
      const same = left.indexOf(word);
      const at = same >= 0 ? same : left.findIndex((one) => one.startsWith(word));
      if (at < 0) return [];
      whole &&= same >= 0;
      left.splice(at, 1);
    }
    return { item, doubt: whole ? Math.min(left.length, 1) : 2 };
  });
  const [best, next] = fits.sort((a, b) => a.doubt - b.doubt);
  return typed.length > 0 && best?.doubt !== next?.doubt ? best?.item : undefined;
}
