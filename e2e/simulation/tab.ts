import { QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { ME } from '../../app/src/state/cache';
import { openCopy } from '../../app/src/state/copy';
import { EMPTY_OUTBOX } from '../../app/src/state/outbox';
import { layOver } from '../../app/src/state/overlay';
import { heldRegister } from '../../app/src/state/registers';
import { viewSheet } from '../../app/src/state/sheetView';
import { requestOf } from '../../server/test/support/client';

/** The app's storage over a map. `step` runs each access, and `changed` hears of each key. */
export function storageOver(disk, step = async (effect) => effect(), changed = () => {}) {
  const remove = (key) => void (disk.delete(key) && changed(key));
  return {
    read: (key) => step(() => disk.get(key) ?? null),
    readMany: async (keys) =>
      keys.length ? step(() => keys.map((key) => disk.get(key) ?? null)) : [],
    keys: (prefix) => step(() => [...disk.keys()].filter((key) => key.startsWith(prefix))),
    write: (key, text) =>
      step(() => {
        disk.set(key, text);
        changed(key, text);
      }),
    remove: (key) => step(() => remove(key)),
    // In two halves, since a browser removes them one by one.
    async removeMany(keys) {
      const half = Math.floor(keys.length / 2);
      for (const some of [keys.slice(half), keys.slice(0, half)])
        if (some.length > 0) await step(() => some.forEach(remove));
    },
  };
}

/** The real server's reply, as the app's client would see it. A poll does not wait. */
export async function replyOf({ app }, token, name, input) {
  const asked = name === 'pollChanges' ? { query: { ...input.query, wait: 0 } } : input;
  const request = requestOf(name, asked);
  const { statusCode, headers, body } = await app.inject({
    ...request,
    headers: { ...request.headers, authorization: `Bearer ${token}` },
  });
  return { status: statusCode, contentType: headers['content-type'], data: JSON.parse(body) };
}

/** The app's real copy of the school, with the little that its shell and its hooks add. */
export async function openTab(parts) {
  const outbox = createStore(() => EMPTY_OUTBOX);
  const drafts = createStore(() => ({ drafts: {}, unkept: false }));
  let stops = [];
  const leave = () => stops.forEach((stop) => stop());

  function enter() {
    leave();
    const me = new QueryObserver(copy.cache().client, {
      queryKey: ME,
      queryFn: ({ signal }) => parts.call('getMe', undefined, { signal }),
    });
    stops = [me.subscribe(() => {}), copy.follow(() => {})];
  }

  const copy = await openCopy(
    { account: 'user', forbiddenText: () => 'Forbidden', ...parts },
    { outbox, drafts, onNewCache: () => queueMicrotask(enter) },
  );
  enter();
  const register = (classId) => heldRegister(copy.cache().client, classId);
  return {
    ...copy,
    register,
    entries: () => outbox.getState().entries,
    mirrors: { outbox, drafts },
    view: (classId, date) =>
      register(classId) &&
      viewSheet(layOver(register, outbox.getState().entries), register(classId), date),
    signOut: () => {
      leave();
      return copy.close();
    },
  };
}
