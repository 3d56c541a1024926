import { check, moment, queueEntry, routes, type QueueResult } from '@sunday-school/core';
import { z } from 'zod';
import { ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { onItsOwn, type Write } from '../../db/write';
import { readReceipt } from '../../support/receipts';
import { InvalidInput, Refusal } from '../../support/refusal';
import { wordRefusal } from '../../support/words';
import { addStudent } from '../attendance/addStudent';
import { redoSheet, takeMove, takeSave } from '../attendance/arrivals';
import { readRegisters, registerVersions } from '../attendance/registers';
import { madeAtOf } from '../attendance/ranks';
import type { Feature } from '../feature';
import { editQueuedObservation, isOfObservation, redoObservation } from '../observations/edits';
import { addObservation } from '../observations/records';

type Entry = z.output<typeof queueEntry>;

interface Batch {
  member: Member;
  sentAt: string;
  /** One of the member's classes, whose register then goes into the answer. */
  classOf(id: string): Promise<ClassRef>;
  /** The ids of the classes that were named or reached. */
  touched: Set<string>;
}

type Applied = Pick<QueueResult, 'skipped'> & { receipt: string };

const additionReceipt = z.object({ madeAt: moment.int() });

/** A phone reads `forbidden` as the loss of a class, so an unknown person gets another code. */
function unknownPerson(error: unknown): never {
  throw error instanceof Refusal && error.code === 'forbidden' ? new Refusal('no_person') : error;
}

async function apply(write: Write, batch: Batch, entry: Entry): Promise<Applied> {
  const { member, sentAt } = batch;
  const klass = await batch.classOf(entry.classId);
  switch (entry.kind) {
    case 'sheet': {
      const saved = await takeSave(
        write,
        member,
        { klass, date: entry.date },
        { ...entry, sentAt },
      );
      batch.touched.add(saved.place.klass.id);
      return saved;
    }
    case 'move': {
      const from = { klass, date: entry.date };
      const to = { klass: await batch.classOf(entry.toClassId), date: entry.toDate };
      return takeMove(write, member, from, to, { ...entry, sentAt });
    }
    case 'student': {
      const { updatedAt = sentAt } = entry;
      const receipt =
        entry.receipt ?? JSON.stringify({ madeAt: madeAtOf(write.now, { updatedAt, sentAt }) });
      const madeAt = Math.min(write.now, readReceipt(additionReceipt, receipt).madeAt);
      const made = { madeAt, isReplay: !!entry.receipt };
      await addStudent(write, klass, entry, made).catch(unknownPerson);
      return { receipt };
    }
    case 'observation':
      await addObservation(write, member, klass, entry).catch(unknownPerson);
      // Its own fields say all there is to it.
      return { receipt: '{}' };
    case 'observationEdit':
      return {
        receipt: await editQueuedObservation(write, member, klass, entry).catch(unknownPerson),
      };
    case 'redo': {
      const { receipt } = entry;
      if (!isOfObservation(receipt))
        return { receipt, skipped: await redoSheet(write, member, receipt) };
      await redoObservation(write, member, klass, receipt).catch(unknownPerson);
      return { receipt };
    }
  }
}

function saveIdOf(sent: unknown): string {
  const { saveId } = (sent ?? {}) as { saveId?: unknown };
  return typeof saveId === 'string' ? saveId : '';
}

/** A write takes no further entry after this long, so that other schools get their turn. */
const TURN_MS = 100;

async function applySome(
  write: Write,
  batch: Omit<Batch, 'classOf'>,
  entries: unknown[],
  say: Parameters<typeof wordRefusal>[0],
): Promise<QueueResult[]> {
  const began = performance.now();
  const classes = new Map<string, ClassRef>();
  async function classOf(id: string): Promise<ClassRef> {
    const klass = classes.get(id) ?? (await ownClass(write.db, batch.member, id));
    classes.set(id, klass);
    batch.touched.add(id);
    return klass;
  }
  const results: QueueResult[] = [];
  for (const sent of entries) {
    const saveId = saveIdOf(sent);
    try {
      const { value, problems } = check(queueEntry, sent);
      if (problems) throw new InvalidInput(problems);
      const step = (): Promise<Applied> => apply(write, { ...batch, classOf }, value);
      const { skipped, receipt } = await onItsOwn(write, step);
      results.push({ saveId, receipt, ...(!!skipped?.length && { skipped }) });
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof InvalidInput)) throw error;
      const { code, message } = wordRefusal(say, error);
      results.push({ saveId, error: { code, message } });
    }
    if (performance.now() - began > TURN_MS) break;
  }
  return results;
}

export const queue: Feature = ({ serve, write, db }) => {
  serve(routes.sendQueue, async ({ caller, body: { sentAt, entries, date }, say }) => {
    const touched = new Set<string>();
    const results: QueueResult[] = [];
    while (results.length < entries.length) {
      const rest = entries.slice(results.length);
      const batch = { member: caller, sentAt, touched };
      results.push(...(await write(caller, (tx) => applySome(tx, batch, rest, say))));
    }
    const versions = await registerVersions(db, caller, [...touched]);
    return { results, registers: await readRegisters(db, caller, versions, date) };
  });
};
