import { isDense, isMinor, keyWords, nameWords } from './nameWords';
import { vocabularyOf, type Reading, type Vocabulary } from './vocabulary';

/** Names, made ready to be found. The search and the suggestions both read through it. */
export interface NameIndex<T> {
  items: readonly T[];
  words: readonly string[];
  vocabulary: Vocabulary;
  /** Every name's words in a row, as places in `words`. Name `n` starts at `starts[n]`. */
  spelling: Int32Array;
  starts: Int32Array;
}

/** `keyOf` gives an item's folded name. */
export function indexNames<T>(items: readonly T[], keyOf: (item: T) => string): NameIndex<T> {
  const places = new Map<string, number>();
  const spelling: number[] = [];
  const starts = new Int32Array(items.length + 1);
  items.forEach((item, n) => {
    for (const word of keyWords(keyOf(item))) {
      if (!places.has(word)) places.set(word, places.size);
      spelling.push(places.get(word) ?? 0);
    }
    starts[n + 1] = spelling.length;
  });
  const words = [...places.keys()];
  const vocabulary = vocabularyOf(words);
  return { items, words, vocabulary, spelling: Int32Array.from(spelling), starts };
}

export function wordsAt({ words, spelling, starts }: NameIndex<unknown>, n: number): string[] {
  const name: string[] = [];
  for (let at = starts[n] ?? 0; at < (starts[n + 1] ?? 0); at++)
    name.push(words[spelling[at] ?? 0] ?? '');
  return name;
}

/** More words, and more ways to space them, than any name has; the rest would only cost time. */
const MOST_WORDS = 12;
const MOST_SPACINGS = 6;
const MOST_RUN_TOGETHER = 4;

/** The ways to cut a word into known ones, of which the last may be unfinished. */
function cuts(word: string, known: Vocabulary, most: number, unfinished: boolean): string[][] {
  const found: string[][] = [];
  const shortest = isDense(word) ? 1 : 2;
  for (let at = word.length - shortest; at >= shortest && most > 1; at--) {
    const [head, rest] = [word.slice(0, at), word.slice(at)];
    if (!known.has(head)) continue;
    if (unfinished ? known.hasStart(rest) : known.has(rest)) found.push([head, rest]);
    else found.push(...cuts(rest, known, most - 1, unfinished).map((tail) => [head, ...tail]));
  }
  return found;
}

/** The typed words, and then the same letters spaced as these names space them. */
export function spacingsOf({ vocabulary }: NameIndex<unknown>, text: string): string[][] {
  const typed = nameWords(text).slice(0, MOST_WORDS);
  const found = [typed];
  for (const word of [...typed].sort()) {
    const at = typed.indexOf(word);
    for (const parts of cuts(word, vocabulary, MOST_RUN_TOGETHER, !vocabulary.hasStart(word)))
      found.push([...typed.slice(0, at), ...parts, ...typed.slice(at + 1)]);
    typed.forEach((next, other) => {
      const joined = word + next;
      if (other === at || (joined.length < 4 && !isDense(joined)) || !vocabulary.hasStart(joined))
        return;
      found.push(typed.map((one, n) => (n === at ? joined : one)).filter((_, n) => n !== other));
    });
  }
  return found.slice(0, MOST_SPACINGS);
}

/** The words that must be found. One that is often left out counts only where there is no other. */
export function neededOf(words: readonly string[]): boolean[] {
  const allMinor = words.every(isMinor);
  return words.map((word) => allMinor || !isMinor(word));
}

export type Readings = readonly (readonly (Reading | undefined)[])[];

/** Whether a typed word can be read as some word of name `n`. */
export function touches(
  { spelling, starts }: NameIndex<unknown>,
  n: number,
  readings: Readings[number],
): boolean {
  for (let at = starts[n] ?? 0; at < (starts[n + 1] ?? 0); at++)
    if (readings[spelling[at] ?? 0]) return true;
  return false;
}

export interface Pair {
  /** The places of the two words, each in its own name. */
  typed: number;
  stored: number;
  reading: Reading;
}

/** Pairs typed words with those of name `n`, the closest first, and each word at most once. */
export function pairUp(
  { spelling, starts }: NameIndex<unknown>,
  n: number,
  readings: Readings,
  isCloser: (a: Reading, b: Reading) => boolean,
): Pair[] {
  const from = starts[n] ?? 0;
  const length = Math.min((starts[n + 1] ?? 0) - from, 31);
  const pairs: Pair[] = [];
  let [typedTaken, storedTaken] = [0, 0];
  while (pairs.length < readings.length) {
    let best: Pair | undefined;
    for (let typed = 0; typed < readings.length; typed++) {
      for (let stored = 0; stored < length && !(typedTaken & (1 << typed)); stored++) {
        const reading = readings[typed]?.[spelling[from + stored] ?? 0];
        if (!reading || storedTaken & (1 << stored)) continue;
        if (!best || isCloser(reading, best.reading)) best = { typed, stored, reading };
      }
    }
    if (!best) break;
    pairs.push(best);
    typedTaken |= 1 << best.typed;
    storedTaken |= 1 << best.stored;
  }
  return pairs;
}
