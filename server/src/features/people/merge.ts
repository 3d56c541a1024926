import { sql } from 'kysely';
import type { ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { ownPerson, requireUnerased, type PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { readRoll } from '../rolls/packed';
import { classesOf } from '../enrollments/enrol';
import { reshapeClass } from '../enrollments/reshape';
import { recordDecision } from '../history/decisions';
import { requireLinkable } from './erasure';
import { activeMembershipOf } from './records';

export interface MergePlan {
  gone: PersonRow;
  survivor: PersonRow;
  /** The survivor's details afterwards: their own, with the blanks filled from the other. */
  details: Pick<PersonRow, 'birthDate' | 'phone' | 'archived'>;
  classes: ClassRef[];
  movesAccount: boolean;
  hasAccount: boolean;
}

export async function planMerge(
  db: Db,
  member: Pick<Member, 'schoolKey'>,
  id: string,
  intoId: string,
): Promise<MergePlan> {
  const gone = await ownPerson(db, member.schoolKey, id);
  const survivor = await ownPerson(db, member.schoolKey, intoId);
  if (gone.key === survivor.key) throw new Refusal('same_person');
  // Somebody merged this one meanwhile. Going on would merge away a person whom nobody chose.
  if (gone.id !== id) throw new Refusal('person_merged', { name: gone.fullName });
  [gone, survivor].forEach(requireUnerased);
  const movesAccount = !!(await activeMembershipOf(db, gone.key));
  const keepsAccount = !!(await activeMembershipOf(db, survivor.key));
  if (movesAccount && keepsAccount) throw new Refusal('both_have_accounts');
  return {
    gone,
    survivor,
    details: {
      birthDate: survivor.birthDate ?? gone.birthDate,
      phone: survivor.phone ?? gone.phone,
      archived: gone.archived && survivor.archived,
    },
    classes: await classesOf(db, gone.key),
    movesAccount,
    hasAccount: movesAccount || keepsAccount,
  };
}

const digitsOf = (phone: string | null): string | undefined => phone?.replace(/\D/g, '');

/** The details of the merged person that the survivor would not have. */
export function droppedBy({ gone, details }: MergePlan): Pick<PersonRow, 'birthDate' | 'phone'> {
  return {
    birthDate: gone.birthDate === details.birthDate ? null : gone.birthDate,
    phone: digitsOf(gone.phone) === digitsOf(details.phone) ? null : gone.phone,
  };
}

export async function countMoved(
  db: Db,
  { gone, survivor, classes }: MergePlan,
): Promise<Record<'presentMarks' | 'sharedSheets' | 'observations', number>> {
  const sheets = await db
    .selectFrom('sheets')
    .select('roll')
    .where(
      keyIn(
        'classKey',
        classes.map(({ key }) => key),
      ),
    )
    .where('deletedIn', 'is', null)
    .execute();
  const rolls = sheets.map(({ roll }) => readRoll(roll));
  const observations = await db
    .selectFrom('observations')
    .select('key')
    .where('personKey', '=', gone.key)
    .execute();
  return {
    presentMarks: rolls.filter((roll) => roll.get(gone.key)).length,
    sharedSheets: rolls.filter((roll) => roll.has(gone.key) && roll.has(survivor.key)).length,
    observations: observations.length,
  };
}

async function moveMarks(db: Db, classKey: number, from: number, to: number): Promise<void> {
  const theirs = sql`"personKey" = ${from}
    and "sheetKey" in (select key from sheets where "classKey" = ${classKey})`;
  const precedence = (
    mark: string,
  ): unknown => sql`(${sql.ref(`${mark}.present`)}, (select rank from "sheetEvents" e
    where e."sheetKey" = marks."sheetKey" and e.revision = ${sql.ref(`${mark}.revision`)}))`;
  // Present wins; of two equal marks, the one that was set later.
  await sql`insert into marks ("sheetKey", "personKey", present, revision)
    select "sheetKey", cast(${to} as integer), present, revision from marks where ${theirs}
    on conflict ("sheetKey", "personKey") do update
    set present = excluded.present, revision = excluded.revision
    where ${precedence('excluded')} > ${precedence('marks')}`.execute(db);
  await sql`delete from marks where ${theirs}`.execute(db);
  await sql`delete from disagreements where ${theirs}`.execute(db);
  await sql`delete from disagreements where "personKey" = ${to} and kept = 0 and exists (
    select 1 from marks join sheets on sheets.key = marks."sheetKey"
    where marks."sheetKey" = disagreements."sheetKey" and marks."personKey" = ${to}
      and marks.present = 1 and "classKey" = ${classKey})`.execute(db);
}

/** The survivor goes with a deleted sheet only if sheets created both records. */
async function moveNewcomers(db: Db, from: number, to: number): Promise<void> {
  const both = sql`"personKey" in (${from}, ${to})`;
  await sql`update newcomers set created = 0 where ${both} and 2 >
    (select count(distinct "personKey") from newcomers where ${both} and created = 1)`.execute(db);
  await sql`delete from newcomers where "personKey" = ${from}
    and "sheetKey" in (select "sheetKey" from newcomers where "personKey" = ${to})`.execute(db);
  await sql`update newcomers set "personKey" = ${to}, "likeKey" = null, "likeIn" = null
    where "personKey" = ${from}`.execute(db);
  const ofSheets = sql`"sheetKey" in (select "sheetKey" from newcomers where "personKey" = ${to})`;
  await sql`update newcomers set "likeKey" = ${to} where ${ofSheets} and "likeKey" = ${from}`.execute(
    db,
  );
  await sql`update newcomers set "likeKey" = null, "likeIn" = null
    where "personKey" = ${to} and "likeKey" = ${to}`.execute(db);
}

/** Classes where a person has marks: their own, and those that they left with a deleted sheet. */
async function classesWithMarks(db: Db, { gone, classes }: MergePlan): Promise<Set<number>> {
  const left = await db
    .selectFrom('newcomers')
    .innerJoin('sheets', 'sheets.key', 'newcomers.sheetKey')
    .select('classKey as key')
    .where('personKey', '=', gone.key)
    .execute();
  return new Set([...classes, ...left].map(({ key }) => key));
}

/** A person has one submission to a test. Where both had one, the first counts. */
async function moveSubmissions(db: Db, from: number, to: number): Promise<void> {
  await sql`delete from submissions where "personKey" in (${from}, ${to}) and exists (
    select 1 from submissions first where first."testKey" = submissions."testKey"
      and first."personKey" in (${from}, ${to}) and first.key < submissions.key)`.execute(db);
  await db
    .updateTable('submissions')
    .set({ personKey: to })
    .where('personKey', '=', from)
    .execute();
}

/** `consent` comes from a caller that can ask the secretary about a pending erasure. */
export async function mergePeople(
  write: Write,
  member: Pick<Member, 'key'>,
  plan: MergePlan,
  consent?: { keepDetails?: boolean },
): Promise<void> {
  const { db, schoolKey, changed } = write;
  for (const person of [plan.gone, plan.survivor]) {
    if (person.eraseAt !== null && !consent) throw new Refusal('merge_in_people');
    await requireLinkable(write, person, consent?.keepDetails);
  }
  const [from, to] = [plan.gone.key, plan.survivor.key];
  const paused = (one: { paused: 0 | 1 }): 0 | 1 => plan.details.archived && one.paused;
  for (const classKey of await classesWithMarks(db, plan)) await moveMarks(db, classKey, from, to);
  await moveNewcomers(db, from, to);
  const all = new Map([...plan.classes, ...(await classesOf(db, to))].map((one) => [one.key, one]));
  for (const klass of all.values()) {
    await reshapeClass(write, klass, (enrolments) =>
      enrolments.map((one) =>
        one.personKey === from || one.personKey === to
          ? { ...one, personKey: to, paused: paused(one) }
          : one,
      ),
    );
    changed('attendance', klass.id);
  }
  await moveSubmissions(db, from, to);
  await db
    .updateTable('observations')
    .set({ personKey: to })
    .where('personKey', '=', from)
    .execute();
  const relinked = await db
    .updateTable('memberships')
    .set({ personKey: to })
    .where('schoolKey', '=', schoolKey)
    .where('personKey', '=', from)
    .returning('id')
    .execute();
  await db.updateTable('people').set(plan.details).where('key', '=', to).execute();
  await db
    .updateTable('people')
    .set({ mergedIntoKey: to })
    .where('schoolKey', '=', schoolKey)
    .where((eb) => eb.or([eb('key', '=', from), eb('mergedIntoKey', '=', from)]))
    .execute();
  await recordDecision(write, member.key, { kind: 'merged', personKey: to, mergedPersonKey: from });
  for (const { id } of relinked) changed('me', id);
  for (const topic of ['people', 'observations', 'tests'] as const) changed(topic);
}
