import { dateSave } from '@sunday-school/core';
import { replyOf } from './tab';

/** The way to the real server. A read that it has answered is not put to it again until something changes. */
export function createFront({ world, schedule }) {
  const replies = new Map();
  const datedAt = new Map();
  const polls = [];

  function changed() {
    replies.clear();
    for (const { wake } of polls.splice(0)) schedule(wake, { slow: true });
  }

  async function deliver(token, input) {
    const reply = await replyOf(world, token, 'sendQueue', input);
    if (reply.status !== 200) return reply;
    const { entries, sentAt } = input.body;
    entries.forEach(({ saveId, updatedAt = sentAt }, index) => {
      if (!reply.data.results[index].error && !datedAt.has(saveId))
        datedAt.set(saveId, dateSave(world.now, Date.parse(updatedAt), Date.parse(sentAt)));
    });
    changed();
    return reply;
  }

  const keyOf = (token, name, input) =>
    JSON.stringify([token, name, name === 'pollChanges' ? input.query.cursor : input]);

  return {
    /** By `saveId`: when the server must take it to have been made, from its first delivery that worked. */
    datedAt,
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
