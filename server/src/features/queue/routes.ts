import { check, queueEntry, routes, type QueueResult } from '@sunday-school/core';
import type { z } from 'zod';
import { ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { onItsOwn, type Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';
import { wordRefusal } from '../../support/words';
import { moveSheet } from '../attendance/move';
import { readRegisters, registerVersions } from '../attendance/registers';
import { saveSheet } from '../attendance/save';
import { madeAtOf } from '../attendance/standing';
import { addStudent } from '../enrollments/enrol';
import type { Feature } from '../feature';
import { addObservation, editQueuedObservation } from '../observations/records';

type Entry = z.output<typeof queueEntry>;

interface Batch {
  member: Member;
  sentAt: string;
  /** One of the member's classes, whose register then goes into the answer. */
  classOf(id: string): Promise<ClassRef>;
  /** The ids of the classes that were named or reached. */
  touched: Set<string>;
}

const nothingSkipped = (): undefined => undefined;

/** A phone reads `forbidden` as the loss of a class, so an unknown person gets another code. */
function unknownPerson(error: unknown): never {
  throw error instanceof Refusal && error.code === 'forbidden' ? new Refusal('no_person') : error;
}

async function apply(write: Write, batch: Batch, entry: Entry): Promise<QueueResult['skipped']> {
  const { member, sentAt } = batch;
  const klass = await batch.classOf(entry.classId);
  switch (entry.kind) {
    case 'sheet': {
      const saved = await saveSheet(
        write,
        member,
        { klass, date: entry.date },
        { ...entry, sentAt },
      );
      batch.touched.add(saved.place.klass.id);
      return saved.skipped;
    }
    case 'move': {
      const from = { klass, date: entry.date };
      const to = { klass: await batch.classOf(entry.toClassId), date: entry.toDate };
      return (await moveSheet(write, member, from, to, { ...entry, sentAt })).skipped;
    }
    case 'student': {
      const { updatedAt = sentAt } = entry;
      const madeAt = madeAtOf(write.now, { updatedAt, sentAt });
      return addStudent(write, member, klass, entry, madeAt).then(nothingSkipped, unknownPerson);
    }
    case 'observation':
      return addObservation(write, member, klass, entry).then(nothingSkipped, unknownPerson);
    case 'observationEdit':
      return editQueuedObservation(write, member, klass, entry).then(nothingSkipped, unknownPerson);
  }
}

function saveIdOf(sent: unknown): string {
  const { saveId } = (sent ?? {}) as { saveId?: unknown };
  return typeof saveId === 'string' ? saveId : '';
}

export const queue: Feature = ({ serve, write, db }) => {
  serve(routes.sendQueue, async ({ caller, body: { sentAt, entries, date }, say }) => {
    const touched = new Set<string>();
    const results = await write(caller, async (tx) => {
      const classes = new Map<string, ClassRef>();
      async function classOf(id: string): Promise<ClassRef> {
        const klass = classes.get(id) ?? (await ownClass(tx.db, caller, id));
        classes.set(id, klass);
        touched.add(id);
        return klass;
      }
      const batch = { member: caller, sentAt, classOf, touched };
      const results: QueueResult[] = [];
      for (const sent of entries) {
        const saveId = saveIdOf(sent);
        try {
          const { value, problems } = check(queueEntry, sent);
          if (problems) throw new InvalidInput(problems);
          const skipped = await onItsOwn(tx, () => apply(tx, batch, value));
          results.push({ saveId, ...(!!skipped?.length && { skipped }) });
        } catch (error) {
          if (!(error instanceof Refusal || error instanceof InvalidInput)) throw error;
          const { code, message } = wordRefusal(say, error);
          results.push({ saveId, error: { code, message } });
        }
      }
      return results;
    });
    const versions = await registerVersions(db, caller, [...touched]);
    return { results, registers: await readRegisters(db, caller, versions, date) };
  });
};
