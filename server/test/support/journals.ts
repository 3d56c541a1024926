import { randomUUID } from 'node:crypto';
import { TODAY } from './world';

/** A user's phone, reduced to its journal: it sends changes, and sends them again on `comeBack`. */
export function journalling(world, user, classId) {
  const journal = [];
  const queueId = randomUUID();
  let [sequence, epoch] = [0, ''];
  const deliver = async (entries) =>
    (await user.sendQueue({ body: { sentAt: world.at(phone.skew), entries } })).results;

  const phone = {
    user,
    journal,
    deliver,
    skew: 0,
    /** An entry that is made now. */
    make: (change) => ({
      ...{ kind: 'sheet', saveId: randomUUID(), classId, date: TODAY, baseRevision: 0 },
      ...{ updatedAt: world.at(phone.skew), queueId, sequence: sequence++, epoch },
      ...change,
    }),
    async send(change) {
      world.now += 1_000;
      const entry = phone.make(change);
      const [result] = await deliver([entry]);
      const { receipt, skipped = [] } = result;
      const marks = entry.marks?.filter((one) => !skipped.some((s) => s.personId === one.personId));
      if (receipt) journal.push({ ...entry, marks, receipt });
      return { ...entry, ...result };
    },
    /** Calls a route that takes something back. */
    async online(name, input) {
      world.now += 1_000;
      const { receipt } = (await user.try(name, input)).body;
      if (receipt) journal.push(phone.make({ kind: 'redo', receipt }));
    },
    async signIn() {
      world.now += 1_000;
      ({ epoch } = await (await world.signInAgain(user)).getMe());
    },
    /** Gives what the phone would park. */
    async comeBack() {
      await phone.signIn();
      const results = await deliver(journal);
      return results.flatMap(({ error, skipped }, index) => {
        if (skipped)
          return { ...journal[index], kind: 'sheet', saveId: randomUUID(), marks: skipped };
        return error ? { ...journal[index], code: error.code } : [];
      });
    },
  };
  return phone;
}
