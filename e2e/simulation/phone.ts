import { setMaxListeners } from 'node:events';
import { Failure, readReply } from '../../app/src/api/failure';
import { createLock } from '../../app/src/kv/lock';
import { openTab, storageOver } from './tab';

const JSON_TYPE = 'application/json';
const GATEWAY = { status: 502, contentType: 'text/html', data: 'Bad gateway' };

/** What else may answer in the server's place. */
const IMPOSTORS = [
  { status: 200, contentType: 'text/html', data: '<h1>Church Wi-Fi</h1>' },
  { status: 403, contentType: 'text/html', data: 'Accept the terms' },
  GATEWAY,
  { status: 500, contentType: JSON_TYPE, data: { code: 'server_fault', message: '' } },
  { status: 429, contentType: JSON_TYPE, data: { code: 'too_many_tries', message: '' } },
];
const LOGIN_AS_JSON = { status: 200, contentType: JSON_TYPE, data: { login: 'required' } };

/** A request that has left goes on whatever happens to the phone, and may arrive late or twice. */
function lineOf(phone, history, whileAlive) {
  const { random, schedule, faulty } = history;
  const signedInWith = phone.user.token;
  return (name, input, { signal } = {}) =>
    new Promise((resolve, reject) => {
      const token = phone.expired ? 'expired' : signedInWith;
      const giveUp = () => reject(new Failure('offline'));
      const answer = (reply) => whileAlive(() => (reply ? resolve(reply) : giveUp()));
      const changes = name === 'sendQueue';
      const often = changes ? 0.1 : 0.02;
      if (signal?.aborted) return giveUp();
      if (signal) setMaxListeners(0, signal);
      signal?.addEventListener('abort', giveUp);
      if (phone.offline || faulty(often)) return answer();
      if (faulty(often))
        return answer(random.pick(changes ? [...IMPOSTORS, LOGIN_AS_JSON] : IMPOSTORS));

      const deliver = () => history.reach(token, name, input);
      if (changes && faulty(0.1)) schedule(deliver, { slow: true });
      const timesOut = changes && faulty(0.1);
      if (timesOut) answer();
      async function arrive() {
        if (!changes && (signal?.aborted || !whileAlive())) return;
        const reply = await deliver();
        // The server holds a poll that has nothing to say.
        if (name === 'pollChanges' && input.query.wait !== 0 && reply.data.changes?.length === 0)
          return history.holdPoll({ wake: arrive, end: () => answer(reply) });
        if (timesOut) return;
        const lost = faulty(1.5 * often);
        // An answer can be slow too, so that later ones could overtake it.
        whileAlive(() => answer(lost ? random.pick([undefined, GATEWAY]) : reply), {
          slow: faulty(0.15),
        });
      }
      schedule(arrive, { slow: timesOut || faulty(2 * often) });
    }).then((reply) => readReply(reply));
}

/**
 * The app's real cache, registers, queue, drafts and live updates, on storage, timers and a network whose
 * every step waits for the history's scheduler. Killing the phone abandons it between any two of them.
 */
export function createPhone({ user, history, tabCount }) {
  const { random, schedule, faulty, world } = history;
  const phone = {
    user,
    disk: new Map(),
    skew: random.pick([0, 0, 365, -365, -0.01]) * 86_400_000,
    offline: false,
    inFront: true,
    expired: false,
    /** Every entry that was ever stored, by its `saveId`. */
    stored: new Map(),
    /** Those that have started. */
    tabs: [],
  };
  let life = 0;
  let listeners;

  function boot() {
    const born = ++life;
    for (const tab of phone.tabs) tab.cache().client.clear();
    const tabs = (phone.tabs = []);
    listeners = { chance: new Set(), leaving: new Set() };
    const listen = (set) => (listener) => {
      set.add(listener);
      return () => set.delete(listener);
    };
    /** Without a step, it says whether the app still runs. */
    const whileAlive = (step, options) =>
      step ? schedule(() => born === life && step(), options) : born === life;
    /** The effect is one step and its result another, so a kill can fall between them. */
    const onDisk = (effect) =>
      new Promise((resolve, reject) =>
        whileAlive(() => {
          if (faulty(0.005)) {
            phone.diskFailed = true;
            return reject(new Error('Storage failed'));
          }
          const result = effect();
          whileAlive(() => resolve(result));
        }),
      );
    const line = lineOf(phone, history, whileAlive);
    const lock = createLock();
    const tellers = [];

    for (let index = 0; index < tabCount; index++) {
      let own;
      const unheard = [];
      const storage = storageOver(phone.disk, onDisk, (key, text) => {
        if (key.includes(':entry:') && text) {
          const entry = JSON.parse(text);
          if (!entry.parked) phone.stored.set(entry.saveId, entry);
        }
        if (text) history.onStored(phone, key, text);
        for (const tell of tellers) if (tell !== hear) tell(key);
      });
      // A browser tells the other tabs in order, in its own time.
      const hear = (key) => {
        unheard.push(key);
        if (own) whileAlive(() => void own.hear(unheard.shift()).catch(() => {}));
      };
      tellers.push(hear);
      void openTab({
        storage,
        lock,
        call: (name, input, options) => history.tamper(line, name, input, options),
        newId: history.newId,
        now: () => world.now + phone.skew,
        serverNow: () => world.now,
        after(_, run) {
          let isOff = false;
          whileAlive(() => isOff || run(), { slow: true });
          return () => (isOff = true);
        },
        inForeground: () => phone.inFront,
        onBetterChance: listen(listeners.chance),
        onLeaving: listen(listeners.leaving),
      }).then((tab) => {
        tabs.push((own = tab));
        unheard.splice(0).forEach(hear);
      });
    }
  }

  boot();
  return Object.assign(phone, {
    kill: boot,
    /** Comes to the front, with a network. */
    reconnect() {
      Object.assign(phone, { offline: false, inFront: true });
      [...listeners.chance].forEach((listener) => listener());
    },
    putAway() {
      phone.inFront = false;
      [...listeners.leaving].forEach((listener) => listener());
    },
    switchOff() {
      life++;
      for (const tab of phone.tabs) tab.cache().client.clear();
    },
  });
}
