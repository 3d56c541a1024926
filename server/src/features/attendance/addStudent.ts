import type { Day } from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import { ownPerson } from '../../access/people';
import { firstTime, type Write } from '../../db/write';
import { enrollable, enrolOver } from '../enrollments/enrol';
import { addQueuedPerson, endAtErasure } from '../people/queued';
import { unhide } from '../people/withdrawn';

/** Enrols one person from a sheet's date, once. It may come from a queue, so an archived class takes it. */
export async function addStudent(
  write: Write,
  klass: ClassRef,
  {
    saveId,
    personId,
    fullName,
    since,
  }: { saveId: string; personId: string; fullName?: string; since: Day },
  { madeAt = write.now, isReplay = false } = {},
): Promise<void> {
  if (!(await firstTime(write, saveId))) return;
  await unhide(write, { ids: [personId] });
  const created = await addQueuedPerson(write, { personId, fullName });
  const person = await ownPerson(write.db, write.schoolKey, personId);
  const isStandIn = person.erased && (created || isReplay);
  if (!isStandIn) await enrollable(write, [personId]);
  await enrolOver(write, klass, [person.key], { since, until: null }, madeAt);
  if (isStandIn) await endAtErasure(write, person);
}
