import { dayIn } from '@sunday-school/core';
import type { PersonRow } from '../../access/people';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';

/**
 * For whatever gives a person's details a new use. Where their erasure was asked for, the secretary
 * hears of it first, and going on with `keepDetails` calls it off.
 */
export async function requireLinkable(
  { db, schoolKey, changed }: Write,
  person: PersonRow,
  keepDetails = false,
): Promise<void> {
  if (person.erased) throw new Refusal('person_erased');
  if (person.eraseAt === null) return;
  if (!keepDetails) {
    const { timeZone } = await db
      .selectFrom('schools')
      .select('timeZone')
      .where('key', '=', schoolKey)
      .executeTakeFirstOrThrow();
    const date = Date.parse(dayIn(timeZone, person.eraseAt));
    throw new Refusal('erasure_requested', { name: person.fullName, date });
  }
  await db.updateTable('people').set({ eraseAt: null }).where('key', '=', person.key).execute();
  changed('people');
}
