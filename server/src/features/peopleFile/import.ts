import { randomUUID } from 'node:crypto';
import {
  chunks,
  fold,
  groupBy,
  LIMITS,
  type DateOrder,
  type ImportResult,
} from '@sunday-school/core';
import { ownClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';
import type { Say } from '../../support/words';
import { addClass } from '../classes/records';
import { enrol } from '../enrollments/enrol';
import type { Row } from './rows';
import { readEntries, type Entry } from './entries';

/** One person of a file, who may stand on several rows. */
interface Listed {
  entry: Entry;
  nameKey: string;
  classNames: string[];
  /** Set once they are matched to a person or stored as one. */
  person?: Pick<PersonRow, 'key' | 'archived'>;
}

export interface ImportPlan {
  result: ImportResult;
  listed: Listed[];
  classes: Map<string, Pick<ClassRef, 'key' | 'id'>>;
}

type Likeness = Pick<PersonRow, 'nameKey' | 'birthDate' | 'phone'>;
const digits = (phone: string | null): string => phone?.replace(/\D/g, '') ?? '';

/** From the surest sign that two records are one person to the weakest. */
const SIGNS: ((one: Likeness) => string)[] = [
  ({ nameKey, birthDate, phone }) => [nameKey, birthDate, digits(phone)].join('\n'),
  ({ nameKey, birthDate }) => [nameKey, birthDate].join('\n'),
];

function gather(entries: Entry[], say: Say): Listed[] {
  const listed = new Map<string, Listed>();
  for (const entry of entries.filter(({ status }) => status !== 'problem')) {
    const nameKey = fold(entry.fullName);
    const identity = [entry.sourceId, nameKey, entry.birthDate, digits(entry.phone)].join('\n');
    const first = listed.get(identity);
    if (first) {
      first.classNames.push(...entry.classNames);
      entry.status = 'existing';
      entry.notes.push(say('import.sameAsLine', { line: first.entry.line }));
    } else {
      listed.set(identity, { entry, nameKey, classNames: [...entry.classNames] });
    }
  }
  return [...listed.values()];
}

/** Pairs the file's people with the school's. Each stored person is taken once, so namesakes stay two. */
function matchExisting(listed: Listed[], people: PersonRow[]): void {
  const byKey = new Map(people.map((person) => [person.key, person]));
  // Someone who is hidden with a deleted sheet leads to nobody.
  const free = new Set(
    people.filter((one) => byKey.get(one.mergedIntoKey ?? one.key)?.mergedIntoKey === null),
  );
  function pair(
    stored: (person: PersonRow) => string | null,
    sought: (one: Listed) => string,
  ): void {
    const groups = groupBy([...free].reverse(), stored);
    for (const one of listed) {
      const person = one.person ? undefined : groups.get(sought(one))?.pop();
      if (!person) continue;
      free.delete(person);
      one.person = byKey.get(person.mergedIntoKey ?? person.key);
      one.entry.status = 'existing';
    }
  }
  pair(
    ({ id }) => id,
    ({ entry }) => entry.sourceId,
  );
  for (const sign of SIGNS) pair(sign, ({ entry, nameKey }) => sign({ ...entry, nameKey }));
  // The same name, where one side has no birth date to say otherwise.
  pair(
    (person) => (person.birthDate ? null : person.nameKey),
    ({ nameKey }) => nameKey,
  );
  pair(
    ({ nameKey }) => nameKey,
    ({ entry, nameKey }) => (entry.birthDate ? '\n' : nameKey),
  );
}

export async function planImport(
  db: Db,
  member: Member,
  rows: Row[],
  order: DateOrder | undefined,
  say: Say,
): Promise<ImportPlan> {
  const open = (await ownClasses(db, member)).filter(({ archivedOn }) => !archivedOn);
  const classes = new Map(open.reverse().map((klass) => [fold(klass.name), klass]));
  const { entries, ignoredColumns } = readEntries(rows, {
    order,
    today: member.today,
    say,
    knownClasses: new Set(classes.keys()),
  });
  const listed = gather(entries, say);
  matchExisting(
    listed,
    await db
      .selectFrom('people')
      .selectAll()
      .where('schoolKey', '=', member.schoolKey)
      .orderBy('key')
      .execute(),
  );

  const newClasses = new Map<string, string>();
  for (const one of listed) {
    if ((one.person?.archived ?? one.entry.archived) && one.classNames.length > 0) {
      one.classNames = [];
      one.entry.notes.push(say('import.notEnrolled'));
    }
    for (const name of one.classNames) {
      const key = fold(name);
      if (!classes.has(key) && !newClasses.has(key)) newClasses.set(key, name);
    }
  }
  if (newClasses.size > LIMITS.peopleFileClasses)
    throw new Refusal('file_too_many_classes', { limit: LIMITS.peopleFileClasses });
  const counts = { new: 0, existing: 0, problem: 0 };
  for (const { status } of entries) counts[status]++;
  const shown = entries.map(({ sourceId: _, archived: __, ...row }) => row);
  return {
    listed,
    classes,
    result: {
      committed: false,
      counts,
      newClasses: [...newClasses.values()],
      ignoredColumns,
      rows: shown,
    },
  };
}

export async function storeImport(
  write: Write,
  member: Member,
  { listed, classes, result }: ImportPlan,
): Promise<void> {
  const { db, schoolKey } = write;
  for (const chunk of chunks(
    listed.filter(({ person }) => !person),
    2_000,
  )) {
    const byId = new Map(chunk.map((one) => [randomUUID() as string, one]));
    const rows = [...byId].map(([id, { nameKey, entry }]) => {
      const { fullName, birthDate, phone, archived } = entry;
      return { id, schoolKey, fullName, nameKey, birthDate, phone, archived: bit(archived) };
    });
    const stored = await db
      .insertInto('people')
      .values(rows)
      .returning(['id', 'key', 'archived'])
      .execute();
    for (const person of stored) permitted(byId.get(person.id)).person = person;
  }
  for (const name of result.newClasses)
    classes.set(fold(name), permitted(await addClass(write, { name, ageGroup: '' })));
  const places = listed.flatMap(({ person, classNames }) =>
    classNames.map((name) => ({ classKey: fold(name), personKey: permitted(person).key })),
  );
  for (const [name, students] of groupBy(places, ({ classKey }) => classKey)) {
    await enrol(
      write,
      permitted(classes.get(name)),
      students.map(({ personKey }) => personKey),
      member.today,
    );
  }
  write.changed('people');
}
