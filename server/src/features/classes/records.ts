import { randomUUID } from 'node:crypto';
import {
  fold,
  groupBy,
  holds,
  isSameValue,
  LEADERS,
  STAFF,
  type SchoolClass,
  type View,
} from '@sunday-school/core';
import { sql, type Selectable, type SqlBool } from 'kysely';
import { inOwnClasses, inView, ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db, Tables } from '../../db/schema';
import { enrolledBetween, insertAll, keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';
import { dropUnsendable } from '../announcements/rights';
import { currentUnits } from '../units/current';

type ClassRow = Selectable<Tables['classes']>;
type StaffDetails = Pick<
  SchoolClass,
  'teacherMembershipIds' | 'teacherNames' | 'teacherPhones' | 'studentCount' | 'currentUnit'
>;

async function staffDetails(
  db: Db,
  member: Member,
  classKeys: number[],
): Promise<(key: number) => StaffDetails> {
  const teachers = await db
    .selectFrom('classTeachers')
    .innerJoin('memberships', 'memberships.key', 'classTeachers.membershipKey')
    .innerJoin('users', 'users.key', 'memberships.userKey')
    .leftJoin('people', 'people.key', 'memberships.personKey')
    .select(['classKey', 'memberships.id', 'displayName', 'phone'])
    .where(keyIn('classKey', classKeys))
    .orderBy('searchKey')
    .execute();
  const counts = await db
    .selectFrom('enrollments')
    .select(['classKey', db.fn.countAll<number>().as('count')])
    .where(keyIn('classKey', classKeys))
    .where(enrolledBetween(member.today, member.today))
    .groupBy('classKey')
    .execute();
  const unitOf = await currentUnits(db, classKeys, member.today);
  const teachersOf = groupBy(teachers, (teacher) => teacher.classKey);
  const countOf = new Map(counts.map(({ classKey, count }) => [classKey, count]));
  return (key) => ({
    teacherMembershipIds: teachersOf.get(key)?.map(({ id }) => id) ?? [],
    teacherNames: teachersOf.get(key)?.map(({ displayName }) => displayName) ?? [],
    teacherPhones: teachersOf.get(key)?.map(({ phone }) => phone) ?? [],
    studentCount: countOf.get(key) ?? 0,
    currentUnit: unitOf.get(key),
  });
}

export async function showClasses(
  db: Db,
  member: Member,
  rows: ClassRow[],
  runsThem: boolean,
): Promise<SchoolClass[]> {
  const keys = rows.map(({ key }) => key);
  const details = runsThem ? await staffDetails(db, member, keys) : undefined;
  return rows.map(({ key, id, name, ageGroup, room, archivedOn }) => ({
    id,
    schoolId: member.schoolId,
    name,
    ageGroup,
    room,
    archived: archivedOn !== null,
    ...(archivedOn && { archivedOn }),
    ...(details?.(key) ?? { teacherMembershipIds: [], teacherNames: [] }),
  }));
}

export async function viewClass(
  db: Db,
  member: Member,
  id: string,
  view?: View,
): Promise<SchoolClass> {
  const row = permitted(
    await db
      .selectFrom('classes')
      .selectAll()
      .select(sql<SqlBool>`${inOwnClasses(member, 'classes')}`.as('isOwn'))
      .where('id', '=', id)
      .where(inView(member, 'classes', view))
      .executeTakeFirst(),
  );
  return permitted((await showClasses(db, member, [row], !!row.isOwn))[0]);
}

export const readClass = (db: Db, member: Member, id: string): Promise<SchoolClass> =>
  viewClass(db, member, id, 'staff');

/** Undefined where a class with this id exists already. */
export async function addClass(
  { db, schoolKey, changed }: Write,
  {
    id = randomUUID(),
    name,
    ageGroup,
    room,
  }: { id?: string; name: string; ageGroup: string; room?: string | null },
): Promise<Pick<ClassRow, 'key' | 'id'> | undefined> {
  changed('classes');
  return db
    .insertInto('classes')
    .values({ id, schoolKey, name, nameKey: fold(name), ageGroup, room })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['key', 'id'])
    .executeTakeFirst();
}

export async function setTeachers(
  { db, schoolKey, changed }: Write,
  classKey: number,
  membershipIds: readonly string[],
): Promise<void> {
  const ids = [...new Set(membershipIds)];
  const members =
    ids.length === 0
      ? []
      : await db
          .selectFrom('memberships')
          .select(['key', 'role', 'status'])
          .where('schoolKey', '=', schoolKey)
          .where('id', 'in', ids)
          .execute();
  permitted(members.length === ids.length);
  if (members.some(({ role, status }) => status !== 'active' || !STAFF.includes(role))) {
    throw new Refusal('not_a_teacher');
  }
  await db.deleteFrom('classTeachers').where('classKey', '=', classKey).execute();
  await insertAll(
    db,
    'classTeachers',
    members.map(({ key }) => ({ classKey, membershipKey: key })),
  );
  changed('classes');
}

type Edit = Partial<
  Pick<SchoolClass, 'name' | 'ageGroup' | 'room' | 'teacherMembershipIds' | 'archived'>
>;

export async function editClass(
  write: Write,
  member: Member,
  stored: SchoolClass,
  { teacherMembershipIds, archived, ...details }: Edit,
): Promise<void> {
  const { key, name, archivedOn } = await ownClass(write.db, member, stored.id);
  if (teacherMembershipIds && !isSameValue(teacherMembershipIds, stored.teacherMembershipIds)) {
    permitted(holds(member.role, LEADERS));
    await setTeachers(write, key, teacherMembershipIds);
    await dropUnsendable(write);
  }
  await write.db
    .updateTable('classes')
    .set({
      ...details,
      nameKey: fold(details.name ?? name),
      archivedOn: (archived ?? archivedOn) ? (archivedOn ?? member.today) : null,
    })
    .where('key', '=', key)
    .execute();
  write.changed('classes');
}
