import { createHash } from 'node:crypto';
import { fold, groupBy, LIMITS, type Day } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { classKey, type Entry } from './read';

/** A name as it is compared: `nameKey` without its accents, `spelling` with them. */
export interface Name {
  nameKey: string;
  spelling: string;
}

/** A row, with what it is recognised by. */
export interface Line extends Entry, Name {
  key: string;
  /** Of all that it says, so an unchanged repeat has the same. */
  digest: string;
  /** Of its name and the file's own id. */
  idDigest?: string;
}

export const digestOf = (facts: unknown): string =>
  createHash('sha256').update(JSON.stringify(facts)).digest('base64url').slice(0, 22);

export const digitsOf = (phone: string | null): string => phone?.replace(/\D/g, '') ?? '';

export const spellingOf = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();

/**
 * Whether two spellings of one `nameKey` differ only by accents that were left out, as Jose and
 * José do. Hùng and Hưng put different accents on a letter, and are two names.
 */
export function mayBeOneName(one: string, other: string): boolean {
  if (one === other) return true;
  const [these = [], those = []] = [one, other].map((name) => name.match(/\P{M}\p{M}*/gu) ?? []);
  if (these.length !== those.length) return true;
  const within = (few: string, many: string): boolean =>
    [...few].slice(1).every((mark) => many.includes(mark));
  return these.every((letter, at) => {
    const facing = those[at] ?? '';
    return within(letter, facing) || within(facing, letter);
  });
}

export const birthsDiffer = (one: Day | null, other: Day | null): boolean =>
  one !== null && other !== null && one !== other;

/** As an earlier import would have stored it with the day and the month mistaken. */
export const isTransposed = (one: Day | null, other: Day | null): boolean =>
  one?.replace(/(-\d\d)(-\d\d)$/, '$2$1') === other;

export function linesOf(entries: Entry[]): Line[] {
  const seen = new Map<string, number>();
  const lines = entries.map((entry): Line => {
    const { fullName, birthDate, phone, sourceId, classNames, tab, line } = entry;
    const spelling = spellingOf(fullName);
    const facts = [
      spelling,
      birthDate,
      digitsOf(phone),
      sourceId,
      ...classNames.map(classKey).sort(),
    ].join('\n');
    // Rows that are alike may be different people, so each has a digest of its own.
    const earlier = seen.get(facts) ?? 0;
    if (!entry.isProblem) seen.set(facts, earlier + 1);
    return {
      key: `${tab}:${line}`,
      nameKey: fold(fullName),
      spelling,
      digest: digestOf(['row', facts, earlier]),
      idDigest: sourceId ? digestOf(['id', spelling, sourceId]) : undefined,
      ...entry,
    };
  });
  const limit = LIMITS.peopleFileRowsOfOneName;
  const usable = lines.filter(({ isProblem }) => !isProblem);
  for (const namesakes of groupBy(usable, ({ nameKey }) => nameKey).values()) {
    const beyond = namesakes[limit];
    if (beyond) throw new Refusal('file_too_many_namesakes', { limit, name: beyond.fullName });
  }
  return lines;
}
