import { distance } from 'fastest-levenshtein';
import type { Day } from './dates';
import { wordsOf } from './names';

/** Why a person is offered for a name. */
export const MATCH_REASONS = [
  'sameName',
  'otherOrder',
  'partOfName',
  'similarSpelling',
  'sharedWords',
  'sameBirthDate',
  'otherBirthDate',
] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

export interface Candidate {
  /** The folded name. */
  nameKey: string;
  birthDate: Day | null;
}

export interface Match<T> {
  candidate: T;
  score: number;
  reasons: MatchReason[];
}

const PARTICLES = new Set(
  'da das de del della der di do dos du e la le van von y dr dra mr mrs ms pr pastor'.split(' '),
);

/** Spellings that sound alike in English and Portuguese names get one key. */
const sound = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/(?<![cln])h/g, '')
    .replace(/y/g, 'i')
    .replace(/z/g, 's')
    .replace(/w/g, 'v')
    .replace(/k/g, 'c')
    .replace(/(.)\1/g, '$1');

const letters = (word: string): string => [...word].sort().join('');

/** From 0 to 1: how surely a typed word stands for a word of a stored name. */
function likeness(typed: string, typedSound: string, stored: string): number {
  if (typed === stored) return 1;
  const [short, long] = typed.length < stored.length ? [typed, stored] : [stored, typed];
  if (short.length === 1) return long.startsWith(short) ? 0.7 : 0;
  const faults = long.length - short.length > 2 ? 3 : distance(typed, stored);
  if (faults <= 2 && typedSound === sound(stored)) return 0.92;
  if (faults === 1 && long.length >= 4) return 0.82;
  if (faults === 2 && letters(typed) === letters(stored)) return 0.8;
  if (short.length >= 3 && long.startsWith(short)) return 0.72;
  if (faults === 1 && long.length === 3) return 0.6;
  return faults === 2 && long.length >= 6 ? 0.55 : 0;
}

function meaningful(words: string[]): string[] {
  const kept = words.filter((word) => !PARTICLES.has(word));
  return kept.length > 0 ? kept : words;
}

/** More words than any name has; the rest would only cost time. */
const MOST_WORDS = 10;
/** Below this score, two names share no more than strangers do. */
const LIKELY = 0.5;

function reasonFor(typed: string[], stored: string[], exact: number, paired: number): MatchReason {
  if (paired < Math.min(typed.length, stored.length)) return 'sharedWords';
  if (exact < paired) return 'similarSpelling';
  if (typed.length !== stored.length) return 'partOfName';
  return typed.every((word, index) => word === stored[index]) ? 'sameName' : 'otherOrder';
}

/**
 * The people whom a typed name most likely means, best first. Accents, word order, middle names,
 * initials, particles and typos lower a score without hiding the match.
 */
export function likeliest<T extends Candidate>(
  sought: { name: string; birthDate?: Day | null },
  candidates: readonly T[],
  count: number,
): Match<T>[] {
  const typed = meaningful(wordsOf(sought.name)).slice(0, MOST_WORDS);
  const sounds = typed.map(sound);
  const joined = typed.join('');
  const known = new Map<string, number[] | null>();
  const likenesses = (stored: string): number[] | null => {
    let row = known.get(stored);
    if (row === undefined) {
      const all = typed.map((word, index) => likeness(word, sounds[index] ?? '', stored));
      row = all.some(Boolean) || joined.startsWith(stored) ? all : null;
      known.set(stored, row);
    }
    return row;
  };

  function compare(candidate: T): Match<T> | undefined {
    const words = candidate.nameKey.split(' ');
    const sameBirth = !!sought.birthDate && sought.birthDate === candidate.birthDate;
    if (!words.some(likenesses)) return undefined;
    const stored = meaningful(words);
    const pairs = stored
      .flatMap((word, s) => (likenesses(word) ?? []).map((like, t) => ({ like, s, t })))
      .filter(({ like }) => like > 0)
      .sort((a, b) => b.like - a.like);
    const taken: typeof pairs = [];
    for (const pair of pairs) {
      if (!taken.some(({ s, t }) => s === pair.s || t === pair.t)) taken.push(pair);
    }
    const total = taken.reduce((sum, { like }) => sum + like, 0);
    const at = (s: number): number => taken.find((pair) => pair.s === s)?.like ?? 0;
    const inOrder = taken.some(({ s, t }) => s === 0 && t === 0);
    // People drop middle names far more often than the first or the last.
    let score =
      (0.5 * total) / typed.length +
      (0.15 * total) / stored.length +
      0.24 * at(0) +
      0.08 * at(stored.length - 1) +
      (inOrder ? 0.03 : 0);
    const exact = taken.filter(({ like }) => like === 1).length;
    let reason = reasonFor(typed, stored, exact, taken.length);
    const runTogether = [stored.join(''), words.join(''), `${stored[0]}${stored.at(-1)}`];
    if (score < 0.9 && typed.length !== stored.length && runTogether.includes(joined)) {
      if (reason !== 'partOfName') [score, reason] = [0.9, 'similarSpelling'];
    }
    const reasons = [reason];
    if (sameBirth) {
      score += 0.3;
      reasons.push('sameBirthDate');
    } else if (score >= LIKELY && sought.birthDate && candidate.birthDate) {
      score = LIKELY + (score - LIKELY) * 0.6;
      reasons.push('otherBirthDate');
    }
    return score >= LIKELY ? { candidate, score, reasons } : undefined;
  }

  const matches: Match<T>[] = [];
  for (const candidate of candidates) {
    const match = compare(candidate);
    if (match) matches.push(match);
  }
  return matches.sort((a, b) => b.score - a.score).slice(0, count);
}

/** Whether a match is close enough to warn that a new person may already exist. */
export function isCloseMatch(reasons: readonly MatchReason[]): boolean {
  return !reasons.includes('sharedWords') || reasons.includes('sameBirthDate');
}
