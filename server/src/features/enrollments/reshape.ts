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
import { recountSheets } from '../attendance/roll';

export type Enrolment = Omit<Tables['enrollments'], 'key' | 'classKey'>;

export function newEnrolment(personKey: number, span: Span): Enrolment {
  return { id: randomUUID(), personKey, ...span, paused: 0, pausedUntil: null };
}

/**
 * One person's enrolments, with those that overlap or meet joined into the first of them. An empty
 * one stays only while it is the person's last tie to the class: it lets their marks apply.
 */
function tidy(enrolments: Enrolment[]): Enrolment[] {
  let joined: Enrolment[] = [];
  for (const next of enrolments.filter((one) => !isEmptySpan(one))) {
    const touching = [...joined.filter((one) => touches(one, next)), next];
    const [first = next] = touching;
    const { paused, pausedUntil } = touching.find((one) => one.paused) ?? first;
    const span = touching.reduce<Span>(joinSpans, next);
    joined = [
      ...joined.filter((one) => !touching.includes(one)),
      { ...first, ...span, paused, pausedUntil },
    ];
  }
  const empty = enrolments.filter(isEmptySpan);
  const kept = [...joined, ...empty.filter((one) => one.paused)];
  return kept.length > 0 ? kept : empty.slice(0, 1);
}

const fingerprint = (one: Enrolment): string =>
  [one.id, one.personKey, one.since, one.until, one.paused, one.pausedUntil].join();

/**
 * Every change to a class's enrolments goes through here: `change` gets them all and returns what
 * they should be. This stores the difference and recounts the sheets that it can affect.
 */
export async function reshapeClass(
  { db, changed }: Write,
  klass: Pick<ClassRef, 'key' | 'id'>,
  change: (enrolments: Enrolment[]) => Enrolment[],
): Promise<void> {
  const before = await db
    .selectFrom('enrollments')
    .select(['id', 'personKey', 'since', 'until', 'paused', 'pausedUntil'])
    .where('classKey', '=', klass.key)
    .orderBy('key')
    .execute();
  const students = [...groupBy(change(before), (one) => one.personKey)].map(([key, all]) => ({
    key,
    spans: tidy(all),
  }));
  if (students.length > LIMITS.marksPerSheet) {
    throw new Refusal('sheet_too_large', { limit: LIMITS.marksPerSheet });
  }
  const after = students.flatMap(({ spans }) => spans);
  const lacking = (these: Enrolment[], those: Enrolment[]): Enrolment[] => {
    const known = new Set(those.map(fingerprint));
    return these.filter((one) => !known.has(fingerprint(one)));
  };
  const gone = lacking(before, after);
  const added = lacking(after, before);
  if (gone.length + added.length === 0) return;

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
  await recountSheets(
    db,
    klass.key,
    students,
    starts.reduce((a, b) => (a < b ? a : b)),
  );
  changed('attendance', klass.id);
  changed('classes');
}
