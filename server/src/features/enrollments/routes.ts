import { isEmptySpan, routes, type Enrollment, type Page, type Span } from '@sunday-school/core';
import { inOwnClasses, ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import { readPage, wholeList, type PageRequest } from '../../db/paging';
import { doOnce, noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn } from '../../db/sql';
import { requireNoClash } from '../../support/clashes';
import { InvalidInput, permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { requireNoRecount } from './askFirst';
import { moveCandidates } from './candidates';
import { enrol, enrollable, openClass, requireUnarchived } from './enrol';
import { moveStudents } from './move';
import { NO_DAYS, redate } from './parts';
import { reshapeClass } from './reshape';

const EVERY_ROW: PageRequest = { limit: 1_000_000 };

function listEnrolments(
  db: Db,
  klass: Pick<ClassRef, 'key' | 'id'>,
  page: PageRequest,
  personKeys?: number[],
): Promise<Page<Enrollment>> {
  let rows = db
    .selectFrom('enrollments')
    .innerJoin('people', 'people.key', 'enrollments.personKey')
    .select(['enrollments.id', 'people.id as personId', 'fullName', 'birthDate', 'since', 'until'])
    .where('classKey', '=', klass.key)
    .where(enrolledBetween(''));
  if (personKeys) rows = rows.where(keyIn('personKey', personKeys));
  const order = { by: { nameKey: 'text', 'enrollments.key': 'number' } } as const;
  return readPage(rows, page, order, (found) =>
    found.map((row) => ({ ...row, classId: klass.id })),
  );
}

async function ownEnrolment(
  db: Db,
  member: Member,
  id: string,
): Promise<
  Span &
    Pick<ClassRef, 'key' | 'id'> &
    Pick<PersonRow, 'archived' | 'fullName'> & { personKey: number }
> {
  return permitted(
    await db
      .selectFrom('enrollments')
      .innerJoin('classes', 'classes.key', 'enrollments.classKey')
      .innerJoin('people', 'people.key', 'enrollments.personKey')
      .select(['classes.key', 'classes.id', 'personKey', 'since', 'until', 'archived', 'fullName'])
      .where('enrollments.id', '=', id)
      .where(inOwnClasses(member, 'classes'))
      .executeTakeFirst(),
  );
}

export const enrollments: Feature = ({ serve, write, db }) => {
  serve(routes.listEnrollments, async ({ caller, params, query }) =>
    listEnrolments(db, await ownClass(db, caller, params.id), query),
  );

  serve(routes.enroll, ({ caller, params, body: { askFirst, ...body }, language }) =>
    write(caller, async (tx) => {
      const { personIds, since, until } = body;
      const klass = await openClass(tx.db, caller, params.id);
      const keys = (await enrollable(tx, personIds)).map(({ key }) => key);
      await doOnce(tx, caller, body, async () => {
        const recounts = await enrol(tx, klass, keys, caller.today, { since, until });
        if (askFirst) requireNoRecount(recounts, [klass], language);
      });
      return listEnrolments(tx.db, klass, EVERY_ROW, keys);
    }),
  );

  serve(routes.updateEnrollment, ({ caller, params, body: { askFirst, ...body }, language }) =>
    write(caller, async (tx) => {
      const found = await ownEnrolment(tx.db, caller, params.id);
      const dates = { id: params.id, since: found.since, until: found.until };
      const span = { since: found.since, until: found.until, ...requireNoClash(dates, body) };
      if (isEmptySpan(span)) throw new InvalidInput({ until: { key: 'endBeforeStart' } });
      if (span.until === null || span.until > caller.today) requireUnarchived(found);
      // The edited one goes first, so that it keeps its id if it now joins another.
      const recounts = await reshapeClass(tx, found, (all) => [
        ...all
          .filter(({ id }) => id === params.id)
          .map((one) => ({ ...one, ...span, parts: redate(one.parts, one, span) })),
        ...all.filter(({ id }) => id !== params.id),
      ]);
      if (askFirst) requireNoRecount(recounts, [], language);
      const { items } = await listEnrolments(tx.db, found, EVERY_ROW, [found.personKey]);
      return permitted(items.find(({ id }) => id === params.id));
    }),
  );

  serve(routes.deleteEnrollment, ({ caller, params, query, language }) =>
    write(caller, async (tx) => {
      const recounts = await reshapeClass(tx, await ownEnrolment(tx.db, caller, params.id), (all) =>
        all.map((one) =>
          one.id === params.id
            ? { ...one, ...NO_DAYS, parts: [NO_DAYS], paused: 0, movedInOn: null }
            : one,
        ),
      );
      if (query.askFirst === 'true') requireNoRecount(recounts, [], language);
      await noteDeleted(tx, params.id);
      return {};
    }),
  );

  serve(routes.listMoveCandidates, async ({ caller, params }) => {
    const { key } = await ownClass(db, caller, params.id);
    return wholeList(await moveCandidates(db, key, caller.today));
  });

  serve(routes.moveStudents, ({ caller, params, body: { askFirst, ...body }, language }) =>
    write(caller, async (tx) => {
      const source = await ownClass(tx.db, caller, params.id);
      const target = await openClass(tx.db, caller, body.toClassId);
      if (source.key === target.key) throw new InvalidInput({ toClassId: { key: 'invalid' } });
      const people = await enrollable(tx, body.personIds);
      await doOnce(tx, caller, body, async () => {
        const recounts = await moveStudents(tx, source, target, people, caller.today, body.date);
        if (askFirst) requireNoRecount(recounts, [source, target], language);
      });
      return listEnrolments(
        tx.db,
        target,
        EVERY_ROW,
        people.map(({ key }) => key),
      );
    }),
  );
};
