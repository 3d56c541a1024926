import { addDays, covers, type Day } from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import type { PersonRow } from '../../access/people';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import type { Recount } from '../rolls/recount';
import { endByDefault } from './defaults';
import { endedBy, enrolOver } from './enrol';
import { reshapeClass } from './reshape';

/** Moves students from a chosen date on or, without one, from the next roll of each class. */
export async function moveStudents(
  write: Write,
  source: ClassRef,
  target: ClassRef,
  people: readonly PersonRow[],
  today: Day,
  chosen?: Day | null,
): Promise<Recount[]> {
  const date = chosen ?? today;
  const last = addDays(date, -1);
  const moving = new Set(people.map(({ key }) => key));
  // Whoever left the day before can still be moved, unless that was a move to a third class.
  const elsewhere = await write.db
    .selectFrom('enrollments')
    .select('personKey')
    .where(keyIn('personKey', moving))
    .where('classKey', '<>', target.key)
    .where('since', '=', date)
    .execute();
  const gone = new Set(elsewhere.map(({ personKey }) => personKey));
  const ending = chosen ? undefined : await endByDefault(write, source.key, today);
  const left = await reshapeClass(write, source, (all) => {
    const here = new Set(
      all
        .filter((one) => covers(one, date) || (covers(one, last) && !gone.has(one.personKey)))
        .map((one) => one.personKey),
    );
    const stranger = people.find(({ key }) => !here.has(key));
    if (stranger) throw new Refusal('not_enrolled', { name: stranger.fullName });
    return all.map((one) => (moving.has(one.personKey) ? endedBy(one, last, ending) : one));
  });
  const span = { since: date, until: null, movedInOn: date > today ? date : today };
  const at = chosen ? undefined : write.now;
  return [...left, ...(await enrolOver(write, target, [...moving], span, at))];
}
