import { randomUUID } from 'node:crypto';
import { addDays, dayIn, fold, weekdayOf, type Day, type Role } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Connection } from '../../server/src/db/connection';
import type { Db } from '../../server/src/db/schema';
import { insertAll } from '../../server/src/db/sql';
import { writeToSchool, type Write } from '../../server/src/db/write';
import { ROLL_ENTRIES, takeRoll } from '../../server/src/features/rolls/packed';
import { startSession } from '../../server/src/features/auth/accounts';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { openMembership, ownMembership } from '../../server/src/features/members/records';
import { foundSchool } from '../../server/src/features/schools/records';
import { sampleName } from './names';
import { seeded, type Random } from './random';

export interface SchoolPlan {
  students: number;
  classSize: number;
  weeks: number;
  seed: number;
  password: string;
  timeZone?: string;
}

export interface SampleClass {
  key: number;
  id: string;
  students: { key: number; id: string; fullName: string }[];
}

export interface SampleAccount {
  email: string;
  token: string;
  membershipId: string;
  membershipKey: number;
}

export interface SampleSchool {
  schoolKey: number;
  today: Day;
  /** The dates of the sheets, oldest first. The latest is before today. */
  sundays: Day[];
  classes: SampleClass[];
  secretary: SampleAccount;
  addAccount(
    email: string,
    name: string,
    role: Role,
    place?: { personKey: number; teaches?: SampleClass },
  ): Promise<SampleAccount>;
}

const GROUPS = [
  ['Beginners', 4, 6],
  ['Juniors', 7, 11],
  ['Youth', 12, 17],
  ['Adults', 18, 70],
] as const;

async function addClass(
  { db, schoolKey }: Write,
  index: number,
  size: number,
  today: Day,
  random: Random,
): Promise<SampleClass> {
  const [group, youngest, oldest] = GROUPS[index % GROUPS.length] ?? GROUPS[0];
  const round = Math.floor(index / GROUPS.length);
  const name = round === 0 ? group : `${group} ${round + 1}`;
  const klass = await db
    .insertInto('classes')
    .values({
      id: randomUUID(),
      schoolKey,
      name,
      nameKey: fold(name),
      ageGroup: `${youngest}–${oldest}`,
      room: `Room ${index + 1}`,
    })
    .returning(['key', 'id'])
    .executeTakeFirstOrThrow();
  const people = Array.from({ length: size }, () => {
    const fullName = sampleName(random);
    const birthDate = addDays(
      today,
      -Math.ceil((youngest + random.next() * (oldest - youngest + 1)) * 365.25),
    );
    return {
      id: randomUUID(),
      schoolKey,
      fullName,
      nameKey: fold(fullName),
      birthDate,
      archived: 0 as const,
    };
  });
  const students = await db
    .insertInto('people')
    .values(people)
    .returning(['key', 'id', 'fullName'])
    .execute();
  const enrolments = students.map(({ key }) => ({
    id: randomUUID(),
    classKey: klass.key,
    personKey: key,
    paused: 0 as const,
  }));
  await insertAll(db, 'enrollments', enrolments);
  return { ...klass, students };
}

/** Writes the sheets in bulk, with the marks and history rows that saving each would leave. */
async function addSheets(
  { db, schoolKey }: Write,
  classes: SampleClass[],
  sundays: Day[],
  takenByKey: number,
  random: Random,
): Promise<void> {
  const always = [{ since: null, until: null }];
  const rosters = classes.map(({ students }) =>
    students.map(({ key }) => ({ key, spans: always })),
  );
  const habit = new Map(rosters.flat().map(({ key }) => [key, 0.98 - 0.6 * random.next() ** 2]));
  for (const date of sundays) {
    const weather = 1 - 0.15 * random.next();
    const sheets = classes.map(({ key: classKey }, index) => {
      const roster = rosters[index] ?? [];
      const came = new Set(
        roster
          .map(({ key }) => key)
          .filter((key) => random.chance(weather * (habit.get(key) ?? 0))),
      );
      const takenAt = Date.parse(`${date}T12:00:00Z`);
      return {
        ...takeRoll(roster, { date, takenAt }, (key) => Number(came.has(key))),
        id: randomUUID(),
        schoolKey,
        classKey,
        date,
        visitors: random.below(3),
        bibles: random.below(came.size + 1),
        offeringCents: 25 * random.below(160),
        revision: 1,
        figureRevisions: '{"visitors":1,"bibles":1,"offeringCents":1}',
        takenByKey,
        takenAt,
        updatedAt: takenAt,
        beganIn: 1,
      };
    });
    await insertAll(db, 'sheets', sheets);
  }
  const { from, personKey, present } = ROLL_ENTRIES;
  await sql`insert into marks ("sheetKey", "personKey", present, revision)
    select sheets.key, ${personKey}, ${present}, 1 from sheets, ${from} order by sheets.key`.execute(
    db,
  );
  await sql`insert into "sheetEvents" ("sheetKey", revision, kind, "byKey", "saveId", rank,
      "peakRank", "receivedAt", "rollAt", changes, skipped)
    select sheets.key, 1, 'save', "takenByKey", sheets.id, "takenAt", "takenAt", "takenAt", "takenAt",
      (select json_group_array(json_array(${personKey}, ${present}, null, 0)) from ${from}), '[]'
    from sheets`.execute(db);
}

/** Fills an empty embedded database with a made-up school. */
export async function generateSchool(
  connection: Connection,
  plan: SchoolPlan,
): Promise<SampleSchool> {
  const { timeZone = 'UTC' } = plan;
  const random = seeded(plan.seed);
  const now = Date.now();
  const today = dayIn(timeZone, now);
  const lastSunday = addDays(today, -(weekdayOf(today) || 7));
  const sundays = Array.from({ length: plan.weeks }, (_, week) =>
    addDays(lastSunday, 7 * (week + 1 - plan.weeks)),
  );
  const passwordHash = await hashPassword(plan.password);

  async function addUser(
    db: Db,
    email: string,
    displayName: string,
  ): Promise<{ userKey: number; token: string }> {
    const { key } = await db
      .insertInto('users')
      .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: now })
      .returning('key')
      .executeTakeFirstOrThrow();
    return { userKey: key, token: await startSession(db, key, now) };
  }

  const email = 'secretary@example.org';
  const { userKey, token } = await addUser(connection.db, email, 'Sample Secretary');
  const schoolKey = await foundSchool(
    connection,
    userKey,
    { name: 'Sample Church', city: 'Made-up data', timeZone },
    now,
  );
  const founder = await connection.db
    .selectFrom('memberships')
    .select(['id', 'key'])
    .executeTakeFirstOrThrow();
  const classes: SampleClass[] = [];
  await writeToSchool(connection, schoolKey, now, async (write) => {
    for (let placed = 0; placed < plan.students; placed += plan.classSize) {
      classes.push(
        await addClass(
          write,
          classes.length,
          Math.min(plan.classSize, plan.students - placed),
          today,
          random,
        ),
      );
    }
    await addSheets(write, classes, sundays, founder.key, random);
  });

  return {
    schoolKey,
    today,
    sundays,
    classes,
    secretary: { email, token, membershipId: founder.id, membershipKey: founder.key },
    addAccount: (address, name, role, place) =>
      writeToSchool(connection, schoolKey, now, async (write) => {
        const user = await addUser(write.db, address, name);
        const status = place ? 'active' : 'pending';
        const membershipId = await openMembership(write, user.userKey, {
          role,
          status,
          personKey: place?.personKey,
        });
        const { key: membershipKey } = await ownMembership(write.db, schoolKey, membershipId);
        if (place?.teaches)
          await insertAll(write.db, 'classTeachers', [
            { membershipKey, classKey: place.teaches.key },
          ]);
        return { email: address, token: user.token, membershipId, membershipKey };
      }),
  };
}
