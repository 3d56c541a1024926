import { randomUUID } from 'node:crypto';
import { seeded } from '../../scripts/sample/random';
import { START } from '../../server/test/support/world';
import { createPhone } from './phone';

export const DATES = ['2027-02-28', '2027-03-07'];
const USER_ACTIONS = 36;

const settle = () => new Promise(setImmediate);

/** Plays one seeded history of three phones against the real server, heals all, and returns what happened. */
export async function playHistory(
  { world, school, teachers },
  seed,
  tamper = (send, delivery) => send(delivery),
) {
  world.now = START;
  const random = seeded(seed);
  const { secretary } = school;
  const klass = await school.addClass(`Class ${seed}`, ['Ana', 'Anna', 'Ben']);
  const assign = (members) =>
    secretary.updateClass({
      params: klass,
      body: { teacherMembershipIds: members.map((one) => one.membership.id) },
    });
  await assign(teachers);

  const steps = [];
  const history = {
    world,
    random,
    tamper,
    healed: false,
    schedule: (run, { slow } = {}) => steps.push({ run, slow }),
  };
  const phones = teachers.map((user, index) =>
    createPhone({ name: `phone${index}`, user, history, tabs: index === 0 ? 2 : 1 }),
  );
  const known = new Map(phones.map((phone) => [phone, [...klass.students]]));
  const made = [];
  const sheetAt = (date) => ({ params: { id: klass.id, date } });
  let merge;

  async function step() {
    const index = random.below(steps.length);
    if (steps[index].slow && !history.healed && random.chance(0.9)) return;
    world.now += random.pick([1, 5, 2_000]);
    await steps.splice(index, 1)[0].run();
    await settle();
  }

  /** `className` labels the entry, so that the checks can find it in storage. */
  function add(phone, change, then) {
    const save = {
      phone,
      change,
      label: `save ${made.length}`,
      madeAt: world.now,
      saidSaved: false,
    };
    made.push(save);
    const queue = phone.queue();
    queue.add({ classId: klass.id, className: save.label, change }).then(
      () => {
        save.saidSaved = true;
        then?.();
        return queue.drain();
      },
      () => undefined,
    );
  }

  const userActions = {
    save(phone, date) {
      const marks = Object.fromEntries(
        known
          .get(phone)
          .filter(() => random.chance(0.5))
          .map((id) => [id, random.chance(0.5)]),
      );
      const edits = { marks, ...(random.chance(0.5) && { visitors: made.length + 1 }) };
      add(phone, { kind: 'sheet', date, edits, baseRevision: phone.seen.get(date)?.revision ?? 0 });
    },
    observe: (phone, date) =>
      add(phone, {
        kind: 'observation',
        date,
        text: `save ${made.length}`,
        personId: random.pick([null, ...klass.students]),
      }),
    addStudent(phone) {
      const personId = randomUUID();
      add(
        phone,
        {
          kind: 'student',
          date: DATES[0],
          personId,
          fullName: `Guest ${made.length}`,
          isNew: true,
        },
        () => known.get(phone).push(personId),
      );
    },
    reconnect: (phone) => void phone.queue().drain(),
    look: async (phone, date) => phone.see(await secretary.getSheet(sheetAt(date))),
    kill(phone) {
      phone.kill();
      void phone.queue().drain();
    },
    wait: () => (world.now += random.pick([60_000, 3_600_000])),
    resetClock: (phone) =>
      Object.assign(phone, {
        skew: random.pick([0, 1, -1]) * random.below(400 * 86_400_000),
        clockMoved: true,
      }),
    expireToken: (phone) => (phone.expired = !phone.expired),
    reassign: () => assign(teachers.filter(() => random.chance(0.7))),
    deleteSheet: (_, date) => secretary.try('deleteSheet', sheetAt(date)),
    async mergePeople() {
      if (merge) return;
      const [gone, kept] = klass.students;
      await secretary.mergePeople({ params: { id: gone }, body: { intoPersonId: kept } });
      merge = { gone, kept, at: world.now++ };
    },
  };
  const often = [...Array(8).fill('save'), ...Array(4).fill('reconnect'), 'kill', 'look'];
  const menu = [...often, ...Object.keys(userActions)];

  for (let action = 0; action < USER_ACTIONS; action++) {
    await userActions[random.pick(menu)](
      random.pick(phones),
      random.pick([...DATES, DATES[1], DATES[1]]),
    );
    await settle();
    for (let count = random.below(22); count > 0 && steps.length > 0; count--) await step();
  }

  history.healed = true;
  await assign(teachers);
  async function finish(work) {
    const finished = work();
    for (await settle(); steps.length > 0;) await step();
    return finished;
  }
  for (const phone of phones) phone.expired = false;
  await finish(() => undefined);
  for (const phone of phones) {
    const [queue] = phone.queues;
    // The user taps "Try again" on whatever was parked.
    for (let round = 0; round < 2; round++) {
      await finish(async () => {
        for (const { key, parked } of (await queue.load()).entries)
          if (parked) await queue.retry(key);
        await queue.drain();
      });
    }
  }
  return { world, secretary, klass, phones, made, merge };
}
