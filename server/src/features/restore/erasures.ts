import { randomUUID } from 'node:crypto';
import type { LedgerEntry } from '../../db/ledger';
import type { Db, Tables } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { digest } from '../../support/secrets';
import { erasePerson } from '../people/erasure';
import { erasedAt } from '../people/queued';
import type { Since } from './access';

export const erasedAmong = <Row extends { id: string }>(rows: Row[], since: Since): Row[] =>
  rows.filter(({ id }) => since('erased', digest(id)));

/** Erases people again. An erasure that was asked for since stays so, and one called off stays off. */
export async function carryErasedPeople(write: Write, since: Since): Promise<void> {
  const { db, schoolKey } = write;
  const people = await db
    .selectFrom('people')
    .selectAll()
    .where('schoolKey', '=', schoolKey)
    .where('erased', '=', 0)
    .execute();
  for (const { id, key, mergedIntoKey } of people) {
    const noted = since('eraseAt', id);
    if (noted === undefined || mergedIntoKey !== null) continue;
    const eraseAt = noted === null ? null : Number(noted);
    await db.updateTable('people').set({ eraseAt }).where('key', '=', key).execute();
  }
  for (const person of erasedAmong(people, since)) {
    await db
      .updateTable('memberships')
      .set({ personKey: null })
      .where('personKey', '=', person.key)
      .where('status', '=', 'active')
      .execute();
    // As of its first time, or the rolls that phones bring back would gain an absentee.
    const now = Math.min(write.now, (await erasedAt(db, person.id)) ?? write.now);
    await erasePerson({ ...write, now }, person);
  }
  write.changed('people');
}

/** Keeps the erasure of what the backup never held, for the phones that still do. */
export async function carryErasureNotes(db: Db, later: LedgerEntry[]): Promise<void> {
  const stored = await db.selectFrom('erasures').select('subjectHash').execute();
  const known = new Set(stored.map(({ subjectHash }) => subjectHash));
  await insertAll(
    db,
    'erasures',
    later
      .filter(({ kind, subject }) => kind === 'erased' && !known.has(subject))
      .map(({ subject, value, version }) => ({
        id: value === 'session' ? subject : randomUUID(),
        kind: value as Tables['erasures']['kind'],
        subjectHash: subject,
        erasedAt: version,
      })),
  );
}
