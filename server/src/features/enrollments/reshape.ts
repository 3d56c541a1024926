import { randomUUID } from 'node:crypto';
import {
  chunks,
  groupBy,
  isEmptySpan,
  joinSpans,
  LIMITS,
  touches,
  type Day,
  type Span,
} from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import type { Tables } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { recountSheets, type Recount } from '../rolls/recount';
import { canCount, packParts, prune, readParts, type Part } from './parts';

type Row = Omit<Tables['enrollments'], 'key' | 'classKey'>;
export type Enrolment = Omit<Row, 'parts'> & { parts: Part[] };

export function newEnrolment(personKey: number, part: Part): Enrolment {
  const { since, until } = part;
  return {
    id: randomUUID(),
    personKey,
    since,
    until,
    paused: 0,
    pausedUntil: null,
    movedInOn: null,
    parts: [part],
  };
}

/** What is left of an enrolment when each of its parts is replaced. It may fall apart, or go. */
export function withParts(one: Enrolment, replace: (part: Part) => Part[]): Enrolment[] {
  const parts = one.parts.flatMap(replace);
  if (parts.length === one.parts.length && parts.every((part, at) => part === one.parts[at]))
    return [one];
  return parts.map((part, index) => ({
    ...newEnrolment(one.personKey, part),
    movedInOn: one.movedInOn,
    ...(index === 0 && { id: one.id }),
    ...(part.until === one.until && { paused: one.paused, pausedUntil: one.pausedUntil }),
  }));
}

/**
 * One person's enrolments, with those that overlap or meet joined into the first of them. An empty
 * one stays while a sheet counts it, or while it is the person's last tie to the class, which lets
 * their marks apply.
 */
function tidy(enrolments: Enrolment[]): Enrolment[] {
  let joined: Enrolment[] = [];
  for (const next of enrolments.filter((one) => !isEmptySpan(one))) {
    const touching = [...joined.filter((one) => touches(one, next)), next];
    const [first = next] = touching;
    const { paused, pausedUntil } = touching.find((one) => one.paused) ?? first;
    const span = touching.reduce<Span>(joinSpans, next);
    const moves = touching.flatMap((one) => one.movedInOn ?? []).sort();
    joined = [
      ...joined.filter((one) => !touching.includes(one)),
      {
        ...first,
        ...span,
        paused,
        pausedUntil,
        movedInOn: moves.at(-1) ?? null,
        parts: prune(touching.flatMap((one) => one.parts)),
      },
    ];
  }
  const empty = enrolments.filter(isEmptySpan);
  const kept = [...joined, ...empty.filter((one) => one.paused || one.parts.some(canCount))];
  return kept.length > 0 ? kept : empty.slice(0, 1);
}

const fingerprint = (one: Row): string =>
  [
    one.id,
    one.personKey,
    one.since,
    one.until,
    one.paused,
    one.pausedUntil,
    one.movedInOn,
    one.parts,
  ].join();

/**
 * Every change to a class's enrolments goes through here: `change` gets them all and returns what
 * they should be. This stores the difference and recounts the sheets that it can affect,
 * and gives those whose counts changed.
 */
export async function reshapeClass(
  { db, changed }: Write,
  klass: Pick<ClassRef, 'key' | 'id'>,
  change: (enrolments: Enrolment[]) => Enrolment[],
): Promise<Recount[]> {
  const before = await db
    .selectFrom('enrollments')
    .select(['id', 'personKey', 'since', 'until', 'paused', 'pausedUntil', 'movedInOn', 'parts'])
    .where('classKey', '=', klass.key)
    .orderBy('key')
    .execute();
  const wanted = change(before.map((row) => ({ ...row, parts: readParts(row) })));
  const students = [...groupBy(wanted, (one) => one.personKey)].map(([key, all]) => {
    const rows = tidy(all).map((one): Row => ({ ...one, parts: packParts(one.parts) }));
    return { key, rows, spans: rows.flatMap(readParts) };
  });
  if (students.length > LIMITS.marksPerSheet) {
    throw new Refusal('sheet_too_large', { limit: LIMITS.marksPerSheet });
  }
  const after = students.flatMap(({ rows }) => rows);
  const lacking = (these: Row[], those: Row[]): Row[] => {
    const known = new Set(those.map(fingerprint));
    return these.filter((one) => !known.has(fingerprint(one)));
  };
  const gone = lacking(before, after);
  const added = lacking(after, before);
  if (gone.length + added.length === 0) return [];

  for (const chunk of chunks(gone, 10_000)) {
    const ids = chunk.map(({ id }) => id);
    await db.deleteFrom('enrollments').where('id', 'in', ids).execute();
  }
  await insertAll(
    db,
    'enrollments',
    added.map((one) => ({ ...one, classKey: klass.key })),
  );
  // A merge takes a person out altogether, and their marks may lie outside their enrolments.
  const stays = new Set(students.map(({ key }) => key));
  const starts = [...gone, ...added].map(
    (one): Day => (stays.has(one.personKey) && one.since) || '',
  );
  changed('attendance', klass.id);
  changed('classes');
  return recountSheets(
    db,
    klass.key,
    students,
    starts.reduce((a, b) => (a < b ? a : b)),
  );
}
