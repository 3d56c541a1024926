import type { Test } from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { wasDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { ownTest } from './records';

/** The drafts in a member's other classes that say just what this test says. An edit takes one out. */
export function draftCopiesOf(
  db: Db,
  member: Member,
  test: Test,
): Promise<NonNullable<Test['draftCopies']>> {
  // Each question names its test, and in that alone the copies differ.
  const questions = sql<string>`replace(questions, tests.id, ${test.id})`;
  return db
    .selectFrom('tests')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['tests.id', 'name as className'])
    .where(inOwnClasses(member, 'tests'))
    .where('classes.id', '<>', test.classId)
    .where('archivedOn', 'is', null)
    .where('status', '=', 'draft')
    .where('title', '=', test.title)
    .where('opensAt', '=', Date.parse(test.opensAt))
    .where('closesAt', '=', Date.parse(test.closesAt))
    .where(questions, '=', JSON.stringify(test.questions))
    .orderBy('nameKey')
    .execute();
}

/** A copy that is no longer a draft stays as it is, so a late repeat reopens none. */
export async function publishDrafts(
  write: Write,
  member: Member,
  test: Test,
  copyIds: string[],
): Promise<void> {
  const { db, schoolKey, now } = write;
  const alike = [test, ...(await draftCopiesOf(db, member, test))].map(({ id }) => id);
  for (const id of [test.id, ...copyIds]) {
    if (await wasDeleted(db, schoolKey, id)) throw new Refusal('copies_changed');
    const { key, classId, status } = await ownTest(db, member, id, now);
    if (status !== 'draft') continue;
    if (!alike.includes(id)) throw new Refusal('copies_changed');
    await db.updateTable('tests').set({ status: 'published' }).where('key', '=', key).execute();
    write.changed('tests', classId);
  }
}
