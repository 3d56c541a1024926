import { randomUUID } from 'node:crypto';

/**
 * A teacher's storage as release 0.1.0 writes it: signed in, with the first student marked in a queued
 * save for one date, and the second in a draft for another.
 */
export function storedByFirstRelease({ token, user }, klass, { queuedFor, draftFor }) {
  const [queueId, saveId] = [randomUUID(), randomUUID()];
  const [first, second] = klass.students;
  return {
    session: { token, account: user.id },
    [`outbox:${user.id}:head`]: { queueId, next: 2 },
    [`outbox:${user.id}:entry:0000000001:${saveId}`]: {
      format: 1,
      saveId,
      queueId,
      sequence: 1,
      updatedAt: new Date().toISOString(),
      classId: klass.id,
      className: 'Juniors',
      change: {
        kind: 'sheet',
        date: queuedFor,
        baseRevision: 0,
        edits: { marks: { [first]: true }, offeringCents: 1250 },
      },
    },
    [`draft:${user.id}:sheet:${klass.id}:${draftFor}`]: {
      marks: { [second]: true },
      typed: { visitors: '3' },
      baseRevision: 0,
    },
  };
}
