import Fuse from 'fuse.js';
import { fold, wordsOf } from './names';

/** Below this length a typed word resembles too many names to be read as a typo. */
const SHORTEST_TYPO = 4;

const swapped = (word: string, at: number): string =>
  word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);

/**
 * Builds a search over names that takes any case, accents and word order, and a typo. Names in
 * which each typed word starts a word come first; near spellings follow. Ties keep their order.
 */
export function nameSearch<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): (query: string) => readonly T[] {
  const entries = items.map((item) => ({ item, words: wordsOf(nameOf(item)) }));
  // Names share most of their words, so Fuse gets each distinct word once.
  const vocabulary = [...new Set(entries.flatMap((entry) => entry.words))];
  const fuse = new Fuse(vocabulary, { threshold: 0.3, isCaseSensitive: true, shouldSort: false });

  /** What it costs to read a typed word as each word that it may stand for. */
  function readings(typed: string): Map<string, number> {
    const costs = new Map<string, number>();
    if (typed.length >= SHORTEST_TYPO) {
      for (const { item } of fuse.search(typed)) costs.set(item, 100);
      // Fuse counts two swapped letters as two faults, which a short name cannot afford.
      for (let at = 0; at < typed.length - 1; at++) {
        const meant = swapped(typed, at);
        for (const word of vocabulary) if (word.startsWith(meant)) costs.set(word, 100);
      }
    }
    for (const word of vocabulary) {
      if (word.startsWith(typed)) costs.set(word, word === typed ? 0 : 2);
    }
    return costs;
  }

  return (query) => {
    if (fold(query) === '') return items;
    const typed = wordsOf(query).map(readings);
    const found: { item: T; cost: number }[] = [];
    for (const { item, words } of entries) {
      let cost = typed[0]?.has(words[0] ?? '') ? 0 : 1;
      for (const costs of typed) {
        cost += words.reduce(
          (least, word) => Math.min(least, costs.get(word) ?? Infinity),
          Infinity,
        );
      }
      if (cost < Infinity) found.push({ item, cost });
    }
    return found.sort((a, b) => a.cost - b.cost).map(({ item }) => item);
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
  const typed = wordsOf(query).sort((a, b) => b.length - a.length);
  const fits = found.flatMap((item) => {
    const left = wordsOf(nameOf(item));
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
