import { randomUUID } from 'node:crypto';
import { Failure, readReply } from '../../app/src/api/failure';
import { createLock } from '../../app/src/kv/turns';
import { createQueue } from '../../app/src/state/outbox/queue';
import { requestOf } from '../../server/test/support/client';

const JSON_TYPE = 'application/json';

/** What else may answer in the server's place. */
const IMPOSTORS = [
  { status: 200, contentType: 'text/html', data: '<h1>Church Wi-Fi</h1>' },
  { status: 200, contentType: JSON_TYPE, data: { login: 'required' } },
  { status: 403, contentType: 'text/html', data: 'Accept the terms' },
  { status: 502, contentType: 'text/html', data: 'Bad gateway' },
  { status: 500, contentType: JSON_TYPE, data: { code: 'server_fault', message: '' } },
  { status: 429, contentType: JSON_TYPE, data: { code: 'too_many_tries', message: '' } },
];

/**
 * The app's real queue, on storage and a network whose every step waits for the history's
 * scheduler. Killing the phone abandons it between any two of them.
 */
export function createPhone({ name, user, history, tabs }) {
  const { random, schedule, world } = history;
  const disk = new Map();
  const phone = {
    name,
    disk,
    skew: random.pick([0, 0, 365, -365, -0.01]) * 86_400_000,
    seen: new Map(),
    expired: false,
    stored: new Map(),
  };
  const faulty = (probability) => !history.healed && random.chance(probability);
  let life = 0;

  function boot() {
    const born = ++life;
    const whileAlive = (step) => schedule(() => born === life && step());
    /** The effect is one step and its result another, so a kill can fall between them. */
    const onDisk = (effect) =>
      new Promise((resolve, reject) =>
        whileAlive(() => {
          if (faulty(0.01)) return reject(new Error('Storage failed'));
          const result = effect();
          whileAlive(() => resolve(result));
        }),
      );
    const storage = {
      read: (key) => onDisk(() => disk.get(key) ?? null),
      keys: (prefix) => onDisk(() => [...disk.keys()].filter((key) => key.startsWith(prefix))),
      remove: (key) => onDisk(() => disk.delete(key)),
      write: (key, text) =>
        onDisk(() => {
          disk.set(key, text);
          const entry = JSON.parse(text);
          if (entry.saveId) phone.stored.set(entry.saveId, entry);
        }),
    };

    async function reachServer({ name: route, input }, token) {
      const request = requestOf(route, input);
      const response = await world.app.inject({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      });
      return {
        status: response.statusCode,
        contentType: response.headers['content-type'],
        data: response.json(),
      };
    }

    // A request that has left goes on whatever happens to the phone, and may arrive late or twice.
    const send = (delivery) =>
      new Promise((resolve, reject) => {
        const token = phone.expired ? 'expired' : user.token;
        const answer = (reply) =>
          whileAlive(() => (reply ? resolve(reply) : reject(new Failure('offline'))));
        if (faulty(0.1)) return answer();
        if (faulty(0.1)) return answer(random.pick(IMPOSTORS));
        if (faulty(0.1)) schedule(() => reachServer(delivery, token), { slow: true });
        const timesOut = faulty(0.1);
        if (timesOut) answer();
        schedule(
          async () => {
            const reply = await reachServer(delivery, token);
            if (!timesOut) answer(faulty(0.15) ? random.pick([undefined, IMPOSTORS[3]]) : reply);
          },
          { slow: timesOut || faulty(0.2) },
        );
      }).then((reply) => readReply(reply));

    const lock = createLock();
    phone.queues = Array.from({ length: tabs }, () =>
      createQueue({
        account: name,
        storage,
        lock,
        newId: randomUUID,
        now: () => world.now + phone.skew,
        send: (delivery) => history.tamper(send, delivery),
        keepReceipt: async (_, receipt) => 'session' in receipt && phone.see(receipt),
        show: (contents) => (phone.contents = contents),
      }),
    );
  }

  boot();
  return Object.assign(phone, {
    kill: boot,
    queue: () => random.pick(phone.queues),
    see(sheet) {
      if (sheet.revision >= (phone.seen.get(sheet.date)?.revision ?? 0))
        phone.seen.set(sheet.date, sheet);
    },
  });
}
