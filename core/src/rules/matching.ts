import type { Day } from './dates';
import {
  indexNames,
  neededOf,
  pairUp,
  spacingsOf,
  touches,
  wordsAt,
  type NameIndex,
  type Pair,
} from './nameIndex';
import { sameWords } from './nameWords';
import { READINGS, type Reading } from './vocabulary';

/** Why a person is offered for a name. */
export const MATCH_REASONS = [
  'sameName',
  'otherOrder',
  'partOfName',
  'similarSpelling',
  'familiarName',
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

export interface Sought {
  name: string;
  birthDate?: Day | null;
}

/** Below this score, two names share no more than strangers do. */
const LIKELY = 0.5;
const OTHER_SPACING = 0.92;
/** Enough to put Minh Le before Minh Do. */
const SAME_PARTICLE = 0.01;
const SAME_BIRTH = 0.4;

const isLiker = (a: Reading, b: Reading): boolean => a.likeness > b.likeness;

interface Comparison {
  score: number;
  pairs: Pair[];
  /** Every word of the shorter name has its pair. */
  covers: boolean;
  respaced: boolean;
}

/** From 0 to 1. People drop middle names far more often than the first or the last. */
function compare(all: Pair[], typed: number, stored: string[], respaced: boolean): Comparison {
  const needed = neededOf(stored);
  const pairs = all.filter((pair) => needed[pair.stored] || pair.reading === READINGS.same);
  const [first, last] = [needed.indexOf(true), needed.lastIndexOf(true)];
  const length = needed.filter(Boolean).length;
  let score = 0;
  for (const pair of pairs) {
    const ends = (pair.stored === first ? 0.24 : 0) + (pair.stored === last ? 0.08 : 0);
    score += pair.reading.likeness * (0.5 / typed + 0.15 / length + ends);
    if (pair.stored === first && pair.typed === 0) score += 0.03;
  }
  if (respaced) score *= OTHER_SPACING;
  // Whom a search for this name finds is always offered.
  if (all.length === typed) score = Math.max(score, LIKELY + score / 100);
  return { score, pairs, covers: pairs.length >= Math.min(typed, length), respaced };
}

function reasonFor(typed: string[], stored: string[], found: Comparison): MatchReason {
  const same = sameWords(typed, stored);
  if (same) return same === 'inOrder' ? 'sameName' : 'otherOrder';
  const readings = found.pairs.map(({ reading }) => reading);
  if (!found.covers || readings.includes(READINGS.inside)) return 'sharedWords';
  if (readings.includes(READINGS.familiar) || readings.includes(READINGS.familiarTypo))
    return 'familiarName';
  const isExact = !found.respaced && readings.every((reading) => reading === READINGS.same);
  return isExact ? 'partOfName' : 'similarSpelling';
}

/**
 * The people whom a typed name most likely means, best first. Accents, word order, middle names,
 * initials, particles, familiar names and typos lower a score without hiding the match. Someone
 * born on the same day needs only one word in common, as a twin or a bride has.
 */
export function likeliestIn<T extends Candidate>(
  index: NameIndex<T>,
  sought: Sought,
  count: number,
): Match<T>[] {
  const spacings = spacingsOf(index, sought.name);
  const best = new Map<number, Comparison>();
  spacings.forEach((spacing, nth) => {
    const needed = neededOf(spacing);
    const readings = spacing
      .filter((_, at) => needed[at])
      .map((word) => index.vocabulary.read(word, 'likeness'));
    const minor = spacing.filter((_, at) => !needed[at]);
    for (let n = 0; n < index.items.length; n++) {
      if (!readings.some((one) => touches(index, n, one))) continue;
      const pairs = pairUp(index, n, readings, isLiker);
      const stored = wordsAt(index, n);
      const found = compare(pairs, readings.length, stored, nth > 0);
      if (nth > 0 && !found.covers) continue;
      if (minor.some((word) => stored.includes(word))) found.score += SAME_PARTICLE;
      const birthDate = sought.birthDate && index.items[n]?.birthDate;
      if (birthDate && birthDate === sought.birthDate) found.score += SAME_BIRTH;
      else if (birthDate && found.score >= LIKELY)
        found.score = LIKELY + (found.score - LIKELY) * 0.6;
      if (found.score >= LIKELY && found.score > (best.get(n)?.score ?? 0)) best.set(n, found);
    }
  });
  return [...best]
    .sort(([m, a], [n, b]) => b.score - a.score || m - n)
    .slice(0, count)
    .map(([n, found]) => {
      const candidate = index.items[n] as T;
      const reasons = [reasonFor(spacings[0] ?? [], wordsAt(index, n), found)];
      if (sought.birthDate && candidate.birthDate)
        reasons.push(sought.birthDate === candidate.birthDate ? 'sameBirthDate' : 'otherBirthDate');
      return { candidate, score: found.score, reasons };
    });
}

/** The same, for a list that is asked once. */
export function likeliest<T extends Candidate>(
  sought: Sought,
  candidates: readonly T[],
  count: number,
): Match<T>[] {
  return likeliestIn(
    indexNames(candidates, ({ nameKey }) => nameKey),
    sought,
    count,
  );
}

/** Whether a match bears that very name. No other may be chosen on a person's behalf. */
export function isSameName(reasons: readonly MatchReason[]): boolean {
  return reasons.includes('sameName') || reasons.includes('otherOrder');
}

/** Whether a match is close enough to warn that a new person may already exist. */
export function isCloseMatch(reasons: readonly MatchReason[]): boolean {
  return !reasons.includes('sharedWords') || reasons.includes('sameBirthDate');
}
