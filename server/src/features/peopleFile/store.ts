import { randomUUID } from 'node:crypto';
import { chunks, fold, type Day } from '@sunday-school/core';
import { bit } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { permitted } from '../../support/refusal';
import { addClass } from '../classes/records';
import { enrol } from '../enrollments/enrol';
import type { Someone } from './identify';
import type { Outcome } from './outcome';
import type { ImportPlan } from './plan';

type KeyOf = (who: Someone) => number;

async function storePeople({ db, schoolKey }: Write, outcomes: Outcome[]): Promise<KeyOf> {
  const keys = new Map<Someone | undefined, number>();
  const touched = outcomes.filter(({ who, hasNewDetails }) => !who.stored || hasNewDetails);
  for (const chunk of chunks(touched, 2_000)) {
    const byId = new Map(chunk.map((one) => [one.who.stored?.id ?? randomUUID(), one]));
    const stored = await db
      .insertInto('people')
      .values(
        [...byId].map(([id, { details, archived }]) => ({
          id,
          schoolKey,
          ...details,
          nameKey: fold(details.fullName),
          archived: bit(archived),
        })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          fullName: ref('excluded.fullName'),
          nameKey: ref('excluded.nameKey'),
          birthDate: ref('excluded.birthDate'),
          phone: ref('excluded.phone'),
        })),
      )
      .returning(['id', 'key'])
      .execute();
    for (const { id, key } of stored) keys.set(byId.get(id)?.who, key);
  }
  return (who) => permitted(who.stored?.key ?? keys.get(who));
}

/** Notes whom each row became, in place of whomever its digests led to. */
async function remember(
  { db, schoolKey }: Write,
  { outcomes, known }: ImportPlan,
  keyOf: KeyOf,
): Promise<void> {
  const latest = new Map<string, number>();
  for (const { who } of outcomes) {
    for (const { digest, idDigest } of who.lines) {
      latest.set(digest, keyOf(who));
      if (idDigest) latest.set(idDigest, keyOf(who));
    }
  }
  const fresh = [...latest].filter(([digest, key]) => known.imported.get(digest) !== key);
  const replaced = fresh.map(([digest]) => digest).filter((one) => known.imported.has(one));
  for (const chunk of chunks(replaced, 10_000))
    await db
      .deleteFrom('importedRows')
      .where('schoolKey', '=', schoolKey)
      .where('digest', 'in', chunk)
      .execute();
  await insertAll(
    db,
    'importedRows',
    fresh.map(([digest, personKey]) => ({ schoolKey, digest, personKey })),
  );
}

export async function storeImport(write: Write, plan: ImportPlan, today: Day): Promise<void> {
  const keyOf = await storePeople(write, plan.outcomes);
  await remember(write, plan, keyOf);
  write.changed('people');
  for (const { who } of plan.outcomes.filter((one) => one.who.stored && one.hasNewDetails)) {
    write.changed('members');
    for (const { klass } of who.places) write.changed('attendance', klass.id);
  }
  for (const { name, klass, people } of plan.intakes) {
    const into = klass ?? permitted(await addClass(write, { name, ageGroup: '' }));
    await enrol(write, into, people.map(keyOf), today);
  }
}
