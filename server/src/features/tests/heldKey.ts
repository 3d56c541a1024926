import { hasKey, isSameValue, type Test, type TestQuestion } from '@sunday-school/core';
import { inAttendedClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';

/** An id alone says nothing: a copy keeps its ids even when every question is written anew. */
const isSameChoice = (a: TestQuestion, b: TestQuestion): boolean =>
  a.kind === 'choice' &&
  a.prompt === b.prompt &&
  (a.id === b.id || isSameValue(a.options, b.options));

/** The last closing, from `from` on, of a student's other tests that this test's key would answer. */
export async function keyHeldUntil(
  db: Db,
  student: Member,
  { id, questions }: Test,
  from: number,
): Promise<number | undefined> {
  if (!hasKey(questions)) return undefined;
  const others = await db
    .selectFrom('tests')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['questions', 'closesAt'])
    .where(inAttendedClasses(student, 'tests', student.today))
    .where('archivedOn', 'is', null)
    .where('tests.id', '<>', id)
    .where('status', '=', 'published')
    .where('closesAt', '>=', from)
    .orderBy('closesAt', 'desc')
    .execute();
  const isAskedHere = (other: TestQuestion): boolean =>
    questions.some((one) => isSameChoice(one, other));
  return others.find((other) => (JSON.parse(other.questions) as TestQuestion[]).some(isAskedHere))
    ?.closesAt;
}
