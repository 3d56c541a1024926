import { seeded } from '../../scripts/sample/random';
import { START, TODAY } from '../../server/test/support/world';
import { officeActions, phoneActions, screenOf, sheetActions } from './actions';
import { createFront } from './front';
import { createPhone } from './phone';
import { noteLostClasses, planRestores, restoreActions, signInAgain } from './restores';

const USER_ACTIONS = 36;
/** More steps than this without coming to rest is a loop that never ends. */
const MOST_STEPS = 50_000;

const settle = () => new Promise(setImmediate);

/** Every step of every phone waits here, and the seed says which comes next. */
function createScheduler(history) {
  const { random, world } = history;
  const [quick, slow] = [[], []];

  async function step() {
    const isSlow =
      quick.length === 0 || random.below(20 * quick.length + slow.length) < slow.length;
    const steps = isSlow ? slow : quick;
    world.now += random.chance(0.02) ? 2_000 : 1;
    await steps.splice(random.below(steps.length), 1)[0]();
    await settle();
  }

  return {
    schedule: (run, options) => void (options?.slow ? slow : quick).push(run),
    /** What is slow often outlasts the pause between two of the users' actions. */
    async run(count) {
      await settle();
      for (; count > 0 && quick.length + slow.length > 0; count--) {
        if (quick.length === 0 && random.chance(0.5)) return;
        await step();
      }
    },
    async rest() {
      await settle();
      for (let count = 0; quick.length + slow.length > 0; count++) {
        if (count > MOST_STEPS) throw new Error('the phones never come to rest');
        await step();
      }
    },
  };
}

async function setUp(world, seed, tamper) {
  world.now = START;
  const random = seeded(seed);
  const school = await world.school();
  const { secretary } = school;
  const classes = [
    await school.addClass('Juniors', ['Ana', 'Anna', 'Ben', 'Cai']),
    await school.addClass('Youth', ['Dov']),
  ];
  const hex = (length) => Array.from({ length }, () => random.below(16).toString(16)).join('');
  const history = {
    ...{ world, random, school, classes, tamper },
    places: classes.flatMap(({ id }) =>
      ['2027-02-28', TODAY].map((date) => ({ classId: id, date })),
    ),
    healed: false,
    faulty: (probability) => !history.healed && random.chance(probability),
    newId: () => `${seed.toString(16).padStart(8, '0')}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
    // A move mixes two sheets' revisions, so histories without one are held to more.
    movesSheets: random.chance(0.5),
    /** What the users did, for the checks. */
    ...{ made: [], enrolled: [], recounts: [], setBacks: [] },
    ...{ backups: [], lostPhones: [], erased: [], deletedNotes: [] },
    assign: ({ id }, phones) =>
      secretary.updateClass({
        params: { id },
        body: {
          teacherMembershipIds: phones.flatMap(({ user, removed }) =>
            removed ? [] : user.membership.id,
          ),
        },
      }),
    async setRole(phone, role) {
      if (phone.removed) return;
      if (role !== phone.role)
        await secretary.updateMembership({ params: phone.user.membership, body: { role } });
      phone.role = role;
    },
    counts: () =>
      world.db
        .selectFrom('sheets')
        .innerJoin('classes', 'classes.key', 'classKey')
        .select(['classKey', 'date', 'present', 'expected'])
        .where(
          'classes.id',
          'in',
          classes.map(({ id }) => id),
        )
        .orderBy('sheets.key')
        .execute(),
    /** Notes a stored register that is older than the one which it replaces. */
    onStored(phone, key, text) {
      if (!key.includes('"register"')) return;
      const { standing, data } = JSON.parse(text);
      const versions = (phone.versions ??= new Map());
      // A write that failed is made again later, when another tab may have stored more.
      const mayLag = phone.diskFailed && phone.tabs.length > 1;
      if (data.version < versions.get(standing + key) && !mayLag) history.setBacks.push(key);
      versions.set(standing + key, data.version);
    },
  };
  Object.assign(history, createScheduler(history));
  Object.assign(history, createFront(history));

  history.phones = [];
  for (const [index, role] of ['teacher', 'teacher', 'coordinator'].entries()) {
    const classIds = role === 'teacher' ? classes.map(({ id }) => id) : undefined;
    const user = await school.admit(`Teacher ${index}`, role, { classIds });
    const tabCount = index === 0 && random.chance(0.5) ? 2 : 1;
    history.phones.push(Object.assign(createPhone({ user, history, tabCount }), { role }));
  }
  return history;
}

/** Gives the phones a sound line and a sound disk, and lets them finish. */
async function heal(history) {
  history.healed = true;
  for (const phone of history.phones) {
    await signInAgain(history, phone);
    const wasCutOff = phone.offline || phone.expired || !phone.inFront;
    phone.expired = false;
    // The others get no hint, and must catch up by themselves.
    if (wasCutOff || phone.diskFailed) phone.reconnect();
  }
  await history.rest();
  history.endPolls();
  await history.rest();
}

/** Gives everyone every class back. The users then insist on whatever is still parked. */
async function restoreRights(history) {
  const { school, phones, classes } = history;
  for (const phone of phones.filter(({ removed }) => removed)) {
    const { user } = Object.assign(phone, { removed: false, role: 'teacher' });
    const params = await user.joinSchool({ body: { code: school.joinCode, role: 'teacher' } });
    const body = { role: 'teacher', personId: user.membership.personId };
    user.membership = await school.secretary.approveMembership({ params, body });
  }
  for (const phone of phones) if (phone.role === 'student') await history.setRole(phone, 'teacher');
  for (const klass of classes) await history.assign(klass, phones);
  history.changed();
  await history.rest();
  const parked = () =>
    phones.flatMap(({ tabs: [tab] }) => tab.entries().map((entry) => ({ ...entry, tab })));
  history.leftParked = parked();
  for (let round = 0; round < 2; round++) {
    for (const { tab, key, change } of parked())
      void tab.outbox.retry(
        key,
        change.kind === 'move' ? { ...change, onto: true, anyway: true } : change,
      );
    await history.rest();
  }
}

/**
 * Plays one seeded history of three phones against the real server. `check.copies` is called once the
 * faults have ended, and `check.all` once everyone also has their classes back.
 */
export async function playHistory(
  world,
  seed,
  check,
  { tamper = (line, ...request) => line(...request), restores = false } = {},
) {
  const history = await setUp(world, seed, tamper);
  const { random, phones, places } = history;
  const [onSheet, onPhone, inOffice] = [sheetActions, phoneActions, officeActions].map((of) =>
    of(history),
  );
  const often = [...Array(10).fill('takeRoll'), ...Array(3).fill('reconnect'), 'moveSheet', 'tap'];
  if (restores) {
    Object.assign(inOffice, restoreActions(history));
    often.push(...Array(5).fill('signIn'), ...Array(4).fill('takeRoll'), 'addNewcomer');
    often.push('observe', 'observe', 'deleteObservation', 'reconnect', 'reconnect');
  }
  const plan = restores ? planRestores(history, USER_ACTIONS) : new Map();
  const menu = [...often, ...Object.keys({ ...onSheet, ...onPhone, ...inOffice })];

  try {
    // Most phones have been online before.
    history.healed = true;
    await history.rest();
    history.healed = false;
    for (const phone of phones) phone.offline = random.chance(0.4);

    for (let count = 0; count < USER_ACTIONS; count++) {
      await plan.get(count)?.();
      const [action, phone] = [random.pick(menu), random.pick(phones)];
      const place = random.pick([...places, places[0], ...Array(3).fill(places[1])]);
      if (action in onSheet) {
        const screen = screenOf(history, phone, place);
        if (screen) onSheet[action](screen);
      } else if (action in onPhone) onPhone[action](phone);
      else {
        await inOffice[action](phone, place).then(history.changed);
        if (restores) await noteLostClasses(history);
      }
      await history.run(random.below(60));
    }

    await heal(history);
    await check.copies(history);
    await restoreRights(history);
    return await check.all(history);
  } finally {
    for (const phone of phones) phone.switchOff();
  }
}
