import { hash } from 'node:crypto';
import { LIMITS } from '@sunday-school/core';
import type { Expression, SqlBool } from 'kysely';
import { ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { createOnce } from '../../db/repeats';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';

interface Creation<Stored> {
  table: 'units' | 'tests';
  body: { id?: string; classId: string; otherClassIds?: string[] };
  /** Holds for a stored record that this one would double. */
  isDouble: Expression<SqlBool>;
  /** Makes one class's record. Gives nothing where the id is taken already. */
  insert(id: string, classKey: number): Promise<unknown>;
  read(id: string): Promise<Stored>;
  isOut?(stored: Stored): boolean;
}

type WithCopies<Stored> = Stored & { copies?: Stored[] };

const everyOneOf = <Stored>(first: WithCopies<Stored>): Stored[] => [
  first,
  ...(first.copies ?? []),
];

/** A copy's id follows from the first record's, so that a repeated request finds the whole set. */
const copyId = (id: string, place: number): string =>
  hash('sha256', `${id} ${place}`).replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** Creates a unit or a test once, in each of the classes or in none. */
export async function createForClasses<Stored extends { id: string; classId: string }>(
  write: Write,
  caller: Member,
  {
    table,
    body: { id, ...request },
    isDouble,
    insert,
    read,
    isOut = () => false,
  }: Creation<Stored>,
): Promise<WithCopies<Stored>> {
  const { db } = write;
  const first = await ownClass(db, caller, request.classId);
  const others: ClassRef[] = [];
  for (const classId of new Set(request.otherClassIds))
    if (classId !== first.id) others.push(await ownClass(db, caller, classId));
  const archived = others.length > 0 && [first, ...others].find((one) => one.archivedOn);
  if (archived) throw new Refusal('copy_to_archived', { name: archived.name });
  for (const one of [first, ...others]) write.changed(table, one.id);

  /** Doubles in many classes would have to be deleted one by one. */
  async function requireNoDouble(id: string): Promise<void> {
    const classes = [first, ...others];
    const keys = classes.map(({ key }) => key);
    const doubles = await db
      .selectFrom(table)
      .select('classKey')
      .where(keyIn('classKey', keys))
      .where('id', '<>', id)
      .where(isDouble)
      .execute();
    const holders = classes.filter(({ key }) => doubles.some(({ classKey }) => classKey === key));
    if (holders.length > 0)
      throw new Refusal('copy_exists', { names: holders.map(({ name }) => name).join(', ') });
  }

  async function insertEach(id: string): Promise<boolean> {
    if (!(await insert(id, first.key))) return false;
    if (others.length > 0) await requireNoDouble(id);
    for (const [place, { key }] of others.entries())
      permitted(await insert(copyId(id, place), key));
    return true;
  }

  return createOnce<WithCopies<Stored>>(write, caller, {
    id,
    request,
    insert: insertEach,
    async read(id) {
      const stored = await read(id);
      const ids = Array.from({ length: LIMITS.classesAtOnce }, (_, place) => copyId(id, place));
      const found = db.selectFrom(table).select('id').where('id', 'in', ids).orderBy('key');
      const copies = [];
      for (const copy of await found.execute()) copies.push(await read(copy.id));
      return copies.length > 0 ? { ...stored, copies } : stored;
    },
    async replace(stored) {
      for (const one of everyOneOf(stored)) {
        await db.deleteFrom(table).where('id', '=', one.id).execute();
        write.changed(table, one.classId);
      }
      await insertEach(stored.id);
    },
    isOut: (stored) => everyOneOf(stored).some(isOut),
  });
}
