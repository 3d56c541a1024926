import {
  DAY,
  dayIn,
  ERASURE_DAYS,
  fold,
  LANGUAGES,
  pickLanguage,
  TRANSLATIONS,
  type Language,
  type Person,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import { requireUnerased, type PersonRow } from '../../access/people';
import { recordErasure } from '../../db/erasures';
import { forgetRequests } from '../../db/repeats';
import type { Db, Tables } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { OF_LIVE_SCHOOL, type Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { speaker } from '../../support/words';
import { BY_NOBODY, recordDecision } from '../history/decisions';
import { editPerson } from './edit';
import { forgetFormerAccounts } from './formerAccounts';
import { activeMembershipOf, HAS_ACCOUNT, showPerson } from './records';

type Region = Pick<Tables['schools'], 'timeZone' | 'currency'>;

/** A school has no language of its own, so where no caller has one, its region decides. */
function languageOf({ timeZone, currency }: Region): Language {
  const isSpoken = (language: Language): boolean =>
    TRANSLATIONS[language].locale.regions
      .split(', ')
      .some((one) => [currency, timeZone].includes(one));
  return pickLanguage(LANGUAGES.find(isSpoken));
}

const regionOf = ({ db, schoolKey }: Write): Promise<Region> =>
  db
    .selectFrom('schools')
    .select(['timeZone', 'currency'])
    .where('key', '=', schoolKey)
    .executeTakeFirstOrThrow();

/** Erases a person's details, and those of everyone merged into them. Their marks still count. */
export async function erasePerson(
  write: Write,
  person: PersonRow,
  language?: Language,
): Promise<void> {
  const { db, schoolKey, now } = write;
  if (person.erased) return;
  const region = await regionOf(write);
  const fullName = speaker(language ?? languageOf(region))('term.removedPerson');
  const blank = { fullName, birthDate: null, phone: null };
  await editPerson(write, person, { ...blank, archived: true }, dayIn(region.timeZone, now));
  const erased = await db
    .updateTable('people')
    .set({ ...blank, nameKey: fold(fullName), erased: 1, eraseAt: null })
    .where('schoolKey', '=', schoolKey)
    .where((eb) => eb.or([eb('key', '=', person.key), eb('mergedIntoKey', '=', person.key)]))
    .returning(['key', 'id'])
    .execute();
  const keys = erased.map(({ key }) => key);
  await db.deleteFrom('importedRows').where(keyIn('personKey', keys)).execute();
  await forgetFormerAccounts(write, keys);
  for (const { id } of erased) {
    await forgetRequests(write, id);
    await recordErasure(db, 'person', id, now);
  }
  write.changed('observations');
}

/** Sets the date for erasing the people whom an account is or was linked to. An earlier date stays. */
export async function askForErasure(write: Write, userKey: number): Promise<void> {
  const { db, schoolKey, now, changed } = write;
  const linked = db
    .selectFrom('memberships')
    .select('personKey')
    .where('userKey', '=', userKey)
    .where('schoolKey', '=', schoolKey);
  const asked = await db
    .updateTable('people')
    .set({ eraseAt: now + ERASURE_DAYS * DAY })
    .where('key', 'in', linked)
    .where('erased', '=', 0)
    .where('eraseAt', 'is', null)
    .returning('key')
    .execute();
  if (asked.length === 0) return;
  await recordDecision(write, BY_NOBODY, { kind: 'erasureAsked' });
  changed('people');
}

export async function callOffErasure({ db, changed }: Write, person: PersonRow): Promise<void> {
  await db.updateTable('people').set({ eraseAt: null }).where('key', '=', person.key).execute();
  changed('people');
}

/**
 * For whatever gives a person's details a new use. Where their erasure was asked for, the secretary
 * hears of it first, and going on with `keepDetails` calls it off.
 */
export async function requireLinkable(
  write: Write,
  person: PersonRow,
  keepDetails = false,
): Promise<void> {
  requireUnerased(person);
  if (person.eraseAt === null) return;
  if (keepDetails) return callOffErasure(write, person);
  const date = Date.parse(dayIn((await regionOf(write)).timeZone, person.eraseAt));
  throw new Refusal('erasure_requested', { name: person.fullName, date });
}

/** The school's people whose erasure was asked for, the soonest first. */
export async function listErasures(db: Db, member: Member): Promise<Person[]> {
  const rows = await db
    .selectFrom('people')
    .selectAll()
    .select(HAS_ACCOUNT.as('linked'))
    .where('eraseAt', '>', 0)
    // The sum keeps SQLite on the index of the few to erase, and off that of the whole school.
    .where(sql`"schoolKey" + 0`, '=', member.schoolKey)
    .orderBy('eraseAt')
    .orderBy('key')
    .execute();
  return rows.map((row) => showPerson(member, row, Boolean(row.linked)));
}

export function dueErasures(db: Db, now: number): Promise<{ key: number; schoolKey: number }[]> {
  return db
    .selectFrom('people')
    .select(['key', 'schoolKey'])
    .where('eraseAt', '<=', now)
    .where(OF_LIVE_SCHOOL)
    .execute();
}

/**
 * Looks again under the school's lock, since a secretary or another process may have come first.
 * A person whom another account uses waits for the secretary. Says whether it erased.
 */
export async function eraseIfDue(write: Write, key: number): Promise<boolean> {
  const person = await write.db
    .selectFrom('people')
    .selectAll()
    .where('key', '=', key)
    .where('eraseAt', '<=', write.now)
    .executeTakeFirst();
  if (!person || (await activeMembershipOf(write.db, key))) return false;
  await erasePerson(write, person);
  await recordDecision(write, BY_NOBODY, { kind: 'erased', personKey: key });
  return true;
}
