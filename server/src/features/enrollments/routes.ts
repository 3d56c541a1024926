import {
  addDays,
  covers,
  isEmptySpan,
  routes,
  type Enrollment,
  type Page,
  type Span,
} from '@sunday-school/core';
import { inOwnClasses, ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople, type PersonRow } from '../../access/people';
import { readPage, type PageRequest } from '../../db/paging';
import { doOnce, noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn } from '../../db/sql';
import { firstTime, type Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { InvalidInput, permitted, Refusal } from '../../support/refusal';
import { readRegister } from '../attendance/registers';
import type { Feature } from '../feature';
import { addPerson } from '../people/records';
import { endedBy, enrol, openClass, requireUnarchived } from './enrol';
import { reshapeClass } from './reshape';

const EVERY_ROW: PageRequest = { limit: 1_000_000 };
const NO_DAYS: Span = { since: '1900-01-02', until: '1900-01-01' };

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

async function enrollable({ db, schoolKey }: Write, ids: string[]): Promise<PersonRow[]> {
  const found = await findPeople(db, schoolKey, ids);
  const people = ids.map((id) => permitted(found.get(id)));
  people.forEach(requireUnarchived);
  return people;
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

  serve(routes.enroll, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const { personIds, since, until } = body;
      const klass = await openClass(tx.db, caller, params.id);
      const keys = (await enrollable(tx, personIds)).map(({ key }) => key);
      await doOnce(tx, caller, body, () => enrol(tx, klass, keys, caller.today, { since, until }));
      return listEnrolments(tx.db, klass, EVERY_ROW, keys);
    }),
  );

  serve(routes.updateEnrollment, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const found = await ownEnrolment(tx.db, caller, params.id);
      const dates = { id: params.id, since: found.since, until: found.until };
      const span = { since: found.since, until: found.until, ...requireNoClash(dates, body) };
      if (isEmptySpan(span)) throw new InvalidInput({ until: { key: 'endBeforeStart' } });
      if (span.until === null || span.until > caller.today) requireUnarchived(found);
      // The edited one goes first, so that it keeps its id if it now joins another.
      await reshapeClass(tx, found, (all) => [
        ...all.filter(({ id }) => id === params.id).map((one) => ({ ...one, ...span })),
        ...all.filter(({ id }) => id !== params.id),
      ]);
      const { items } = await listEnrolments(tx.db, found, EVERY_ROW, [found.personKey]);
      return permitted(items.find(({ id }) => id === params.id));
    }),
  );

  serve(routes.deleteEnrollment, ({ caller, params }) =>
    write(caller, async (tx) => {
      await reshapeClass(tx, await ownEnrolment(tx.db, caller, params.id), (all) =>
        all.map((one) => (one.id === params.id ? { ...one, ...NO_DAYS, paused: 0 } : one)),
      );
      await noteDeleted(tx, params.id);
      return {};
    }),
  );

  serve(routes.moveStudents, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const { personIds, toClassId, date } = body;
      const source = await ownClass(tx.db, caller, params.id);
      const target = await openClass(tx.db, caller, toClassId);
      if (source.key === target.key) throw new InvalidInput({ toClassId: { key: 'invalid' } });
      const people = await enrollable(tx, personIds);
      const moving = new Set(people.map(({ key }) => key));
      await doOnce(tx, caller, body, async () => {
        // Whoever left the day before can still be moved, unless that was a move to a third class.
        const elsewhere = await tx.db
          .selectFrom('enrollments')
          .select('personKey')
          .where(keyIn('personKey', moving))
          .where('classKey', '<>', target.key)
          .where('since', '=', date)
          .execute();
        const gone = new Set(elsewhere.map(({ personKey }) => personKey));
        await reshapeClass(tx, source, (all) => {
          const here = new Set(
            all
              .filter(
                (one) =>
                  covers(one, date) || (covers(one, addDays(date, -1)) && !gone.has(one.personKey)),
              )
              .map((one) => one.personKey),
          );
          const stranger = people.find(({ key }) => !here.has(key));
          if (stranger) throw new Refusal('not_enrolled', { name: stranger.fullName });
          return all.map((one) =>
            moving.has(one.personKey) ? endedBy(one, addDays(date, -1)) : one,
          );
        });
        await enrol(tx, target, [...moving], caller.today, { since: date });
      });
      return listEnrolments(tx.db, target, EVERY_ROW, [...moving]);
    }),
  );

  // This comes from a phone's queue, so an archived class still takes it.
  serve(routes.addStudent, ({ caller, params, body: { saveId, personId, fullName, since } }) =>
    write(caller, async (tx) => {
      const klass = await ownClass(tx.db, caller, params.id);
      if (await firstTime(tx, saveId)) {
        if (fullName) await addPerson(tx, { id: personId, fullName }, caller.today);
        const keys = (await enrollable(tx, [personId])).map(({ key }) => key);
        await enrol(tx, klass, keys, caller.today, { since });
      }
      const register = await readRegister(tx.db, {
        ...klass,
        classId: klass.id,
        version: tx.revision,
      });
      return { ...register, saveId };
    }),
  );
};
