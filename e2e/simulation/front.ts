import { dateSave } from '@sunday-school/core';
import { revivingNothing } from './restores';
import { replyOf } from './tab';

/** The way to the real server. A read that it has answered is not put to it again until something changes. */
export function createFront({ world, schedule }) {
  const replies = new Map();
  const datedAt = new Map();
  const polls = [];
  const [applied, replayed, forgettable, forgotten] = [0, 1, 2, 3].map(() => new Set());

  function changed() {
    replies.clear();
    for (const { wake } of polls.splice(0)) schedule(wake, { slow: true });
  }

  async function deliver(token, input) {
    const { entries, sentAt } = input.body;
    const send = () => replyOf(world, token, 'sendQueue', input);
    const isOld = entries.every(({ saveId, receipt }) => receipt || applied.has(saveId));
    const reply = await (isOld ? revivingNothing({ world }, send) : send());
    if (reply.status !== 200) return reply;
    entries.forEach(({ saveId, receipt, updatedAt = sentAt }, index) => {
      if (reply.data.results[index].error) return;
      const dated = dateSave(world.now, Date.parse(updatedAt), Date.parse(sentAt));
      // Without its receipt, a save that a restore took away is dated anew.
      if (!(receipt ? datedAt : applied).has(saveId))
        datedAt.set(saveId, Math.max(dated, datedAt.get(saveId) ?? dated));
      applied.add(saveId);
      if (receipt) replayed.add(saveId);
    });
    changed();
    return reply;
  }

  const keyOf = (token, name, input) =>
    JSON.stringify([token, name, name === 'pollChanges' ? input.query.cursor : input]);

  return {
    /** By `saveId`: when the server must take it to have been made, from its first delivery that worked. */
    datedAt,
    /** The `saveId`s that were taken in this epoch, and those that ever came with a receipt. */
    ...{ applied, replayed },
    /** The labels of saves that a journal need not keep, and of those that then met a restore. */
    ...{ forgettable, forgotten },
    restored() {
      applied.clear();
      for (const label of forgettable) forgotten.add(label);
      changed();
    },
    /** To be called after each write that does not come this way. */
    changed,
    holdPoll: (poll) => polls.push(poll),
    /** As the server does after some seconds without a change. */
    endPolls: () => polls.splice(0).forEach(({ end }) => end()),
    async reach(token, name, input) {
      if (name === 'sendQueue') return deliver(token, input);
      const key = keyOf(token, name, input);
      const reply = replies.get(key) ?? (await replyOf(world, token, name, input));
      const { cursor } = reply.data;
      if (name === 'pollChanges' && cursor) {
        const nothing = { ...reply, data: { cursor, changes: [] } };
        replies.set(keyOf(token, name, { query: { cursor } }), nothing);
      }
      replies.set(key, reply);
      return reply;
    },
  };
}
