import { chunks, fold, type Day } from '@sunday-school/core';
import { insertAll, keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { permitted } from '../../support/refusal';
import { enrolMany } from '../enrollments/enrolMany';
import type { Orders } from './orders';
import { unpack } from './packed';

/** Fills in the keys of the new, and gives those of the others. */
async function storePeople({ db, schoolKey }: Write, { people, keys }: Orders): Promise<number[]> {
  const updated: number[] = [];
  for (const piece of people) {
    const rows = unpack(piece);
    const stored = await db
      .insertInto('people')
      .values(rows.map(([, person]) => Object.assign(person, { schoolKey })))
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
    const byId = new Map(stored.map(({ id, key }) => [id, key]));
    for (const [slot, { id }] of rows) {
      if (keys[slot]) updated.push(keys[slot]);
      keys[slot] = permitted(byId.get(id));
    }
  }
  return updated;
}

/** Notes whom each row became, in place of whomever its digests led to. */
async function remember(
  { db, schoolKey }: Write,
  { forgotten, digests, keys }: Orders,
): Promise<void> {
  for (const piece of forgotten)
    await db
      .deleteFrom('importedRows')
      .where('schoolKey', '=', schoolKey)
      .where('digest', 'in', unpack(piece))
      .execute();
  for (const piece of digests)
    await insertAll(
      db,
      'importedRows',
      unpack(piece).map(([digest, slot]) => ({
        schoolKey,
        digest,
        personKey: permitted(keys[slot]),
      })),
    );
}

async function announceDetails({ db, changed }: Write, personKeys: number[]): Promise<void> {
  if (personKeys.length === 0) return;
  changed('members');
  const theirs = db
    .selectFrom('enrollments')
    .select('classKey')
    .where(keyIn('personKey', personKeys));
  const classes = await db.selectFrom('classes').select('id').where('key', 'in', theirs).execute();
  for (const { id } of classes) changed('attendance', id);
}

/** Gives their keys by id. */
async function addClasses(
  { db, schoolKey }: Write,
  classes: Orders['intakes'],
): Promise<Map<string, number>> {
  const keys = new Map<string, number>();
  for (const some of chunks(classes, 100)) {
    const added = await db
      .insertInto('classes')
      .values(
        some.map(({ id, name }) => ({ id, schoolKey, name, nameKey: fold(name), ageGroup: '' })),
      )
      .returning(['id', 'key'])
      .execute();
    for (const { id, key } of added) keys.set(id, key);
  }
  return keys;
}

export async function storeImport(write: Write, orders: Orders, today: Day): Promise<void> {
  await announceDetails(write, await storePeople(write, orders));
  await remember(write, orders);
  write.changed('people');
  const keys = await addClasses(
    write,
    orders.intakes.filter(({ key }) => !key),
  );
  const joinings = orders.intakes.map(({ id, key, people }) => ({
    klass: { id, key: permitted(key ?? keys.get(id)) },
    personKeys: people.map((slot) => permitted(orders.keys[slot])),
  }));
  await enrolMany(write, joinings, today);
}
