import { distance } from 'fastest-levenshtein';
import Fuse from 'fuse.js';
import { groupBy } from '../collections';
import { familiarKey, familiarNames, isDense, isMinor, soundOf } from './nameWords';

/** A way in which a typed word can stand for a word of a name. */
export interface Reading {
  /** How far down a search puts it. */
  cost: number;
  /** From 0 to 1: how surely the two are one word, where the typed one is complete. */
  likeness: number;
  /** Too far-fetched to list beside names that start with the only word typed. */
  isGuess?: true;
}

export const READINGS = {
  same: { cost: 0, likeness: 1 },
  start: { cost: 4, likeness: 0.72 },
  sound: { cost: 40, likeness: 0.92 },
  familiar: { cost: 50, likeness: 0.9 },
  inside: { cost: 60, likeness: 0.62 },
  typo: { cost: 100, likeness: 0.82 },
  shortTypo: { cost: 110, likeness: 0.6, isGuess: true },
  familiarTypo: { cost: 115, likeness: 0.65, isGuess: true },
  unfinishedTypo: { cost: 120, likeness: 0.56, isGuess: true },
  storedShorter: { cost: 130, likeness: 0.7, isGuess: true },
  twoTypos: { cost: 140, likeness: 0.55, isGuess: true },
} as const satisfies Record<string, Reading>;

/** The distinct words of some names. Names share most of them, so each is compared once. */
export interface Vocabulary {
  has(word: string): boolean;
  hasStart(start: string): boolean;
  /** The closest reading of `typed` as each word, by the word's place, where there is one. */
  read(typed: string, as: 'cost' | 'likeness'): (Reading | undefined)[];
}

/** A bit for each letter, by which most words are ruled out without comparing them. */
function lettersOf(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << word.charCodeAt(at);
  return bits;
}

const withoutLowest = (bits: number): number => bits & (bits - 1);

/** The word with each pair of neighbouring letters swapped, which is one slip and two edits. */
const swapsOf = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );

function misspelling(typed: string, swaps: string[], word: string): Reading | undefined {
  if (Math.abs(typed.length - word.length) > 2) return undefined;
  const longest = Math.max(typed.length, word.length);
  if (swaps.includes(word)) return READINGS.typo;
  const faults = distance(typed, word);
  if (faults === 1) return longest > 3 ? READINGS.typo : READINGS.shortTypo;
  return faults === 2 && longest >= 6 ? READINGS.twoTypos : undefined;
}

/** One fault in four letters, counted from the word's first letter. */
const UNFINISHED = { threshold: 0.25, distance: 0, isCaseSensitive: true, shouldSort: false };

export function vocabularyOf(words: readonly string[]): Vocabulary {
  const lines = `\n${words.join('\n')}\n`;
  const letters = Int32Array.from(words, lettersOf);
  const places = [...words.keys()].filter((place) => !isMinor(words[place] ?? ''));
  const bySound = groupBy(places, (place) => soundOf(words[place] ?? ''));
  const byFamiliarKey = groupBy(places, (place) => familiarKey(words[place] ?? ''));
  /** The words for which `name` is another form. */
  const formsOf = (name: string): number[] =>
    (familiarNames().others.get(familiarKey(name)) ?? []).flatMap(
      (key) => byFamiliarKey.get(key) ?? [],
    );
  const hasStart = (start: string): boolean => lines.includes(`\n${start}`);

  function read(typed: string, as: 'cost' | 'likeness'): (Reading | undefined)[] {
    const found = new Array<Reading | undefined>(words.length).fill(undefined);
    const offer = (place: number, reading: Reading | undefined): void => {
      const held = found[place];
      if (!reading) return;
      if (!held || (as === 'cost' ? reading.cost < held.cost : reading.likeness > held.likeness))
        found[place] = reading;
    };
    const dense = isDense(typed);
    const typedLetters = lettersOf(typed);
    // Another digit is another number, and another Chinese character another name.
    const mayBeMistyped = typed.length >= (dense ? 6 : 3) && !/\d/.test(typed);
    const mayBeUnfinished = mayBeMistyped && typed.length >= 4 && !hasStart(typed);
    const swaps = swapsOf(typed);
    const near: number[] = [];

    words.forEach((word, place) => {
      const lacking = typedLetters & ~(letters[place] ?? 0);
      const at = lacking === 0 ? word.indexOf(typed) : -1;
      if (at === 0) offer(place, word === typed ? READINGS.same : READINGS.start);
      else if (at > 0 && (dense || typed.length > 1)) offer(place, READINGS.inside);
      if (!mayBeMistyped) return;
      const isClipped = word.length >= 3 || (word.length === 1 && as === 'likeness');
      if (isClipped && typed.startsWith(word) && !isMinor(word))
        offer(place, READINGS.storedShorter);
      if (withoutLowest(withoutLowest(lacking)) !== 0 || word.length < 3 || isMinor(word)) return;
      offer(place, misspelling(typed, swaps, word));
      if (!mayBeUnfinished || found[place] || word.length <= typed.length) return;
      if (lacking === 0 && swaps.some((meant) => word.startsWith(meant)))
        offer(place, READINGS.unfinishedTypo);
      else if (typed.length >= 8 || withoutLowest(lacking) === 0) near.push(place);
    });

    if (near.length > 0) {
      const starts = near.map((place) => words[place] ?? '');
      for (const { refIndex } of new Fuse(starts, UNFINISHED).search(typed))
        offer(near[refIndex] ?? 0, READINGS.unfinishedTypo);
    }
    if (typed.length > 1 && !isMinor(typed)) {
      for (const place of bySound.get(soundOf(typed)) ?? []) {
        // "Hannah" has the key of "Ana", and is another name.
        if (distance(typed, words[place] ?? '') <= Math.max(2, typed.length / 2))
          offer(place, READINGS.sound);
      }
      for (const place of formsOf(typed)) offer(place, READINGS.familiar);
    }
    if (mayBeUnfinished && !familiarNames().others.has(familiarKey(typed))) {
      for (const name of familiarNames().spellings) {
        if (name[0] !== typed[0] || misspelling(typed, swaps, name) !== READINGS.typo) continue;
        for (const place of formsOf(name)) offer(place, READINGS.familiarTypo);
      }
    }
    return found;
  }

  return { has: (word) => hasStart(`${word}\n`), hasStart, read };
}
