import assert from 'node:assert/strict';

/* Backups and restores in mid-history, and what must not be undone by them. */

/** A place that a sheet was moved from is not among them, since another may have begun there. */
async function deletedSheets({ world }) {
  const sheets = await world.db
    .selectFrom('sheets')
    .select(['classKey', 'date', 'deletedIn', 'movedIn'])
    .where('deletedIn', 'is not', null)
    .execute();
  return sheets
    .filter(({ deletedIn, movedIn }) => deletedIn !== movedIn)
    .map(({ classKey, date }) => `${classKey} ${date}`);
}

/** Throws if `work` brings a deleted sheet back. */
export async function revivingNothing(history, work) {
  const before = await deletedSheets(history);
  const result = await work();
  const after = await deletedSheets(history);
  assert(
    before.every((sheet) => after.includes(sheet)),
    'a deleted sheet came back',
  );
  return result;
}

/** What a new sign-in lets a user do. */
async function accessOf({ world }, user) {
  const client = world.clientFor(await user.newSession());
  const { status, role } = (await client.getMe()).membership;
  const { items = [] } = (await client.try('listRegisterVersions')).body;
  return status === 'active' ? [role, ...items.map(({ classId }) => classId)] : [];
}

const assignments = ({ world }) =>
  world.db
    .selectFrom('classTeachers')
    .innerJoin('classes', 'classes.key', 'classKey')
    .innerJoin('memberships', 'memberships.key', 'membershipKey')
    .select(['classes.id as classId', 'memberships.id'])
    .execute();

const classesOf = ({ membership }, assigned) =>
  assigned.filter(({ id }) => id === membership.id).map(({ classId }) => classId);

async function restore(history) {
  const { world, random, school, phones, backups } = history;
  // Most of what was saved has reached the server by then, and some of it was taken back.
  for (const phone of phones) if (random.chance(0.7)) phone.reconnect();
  await history.run(random.below(600));
  const actions = restoreActions(history);
  for (const name of ['deleteOnline', 'deleteObservation', 'erasePerson']) {
    if (random.chance(0.4)) await actions[name](random.pick(phones), history.places[1]);
  }
  const users = phones.map(({ user }) => user);
  const before = await Promise.all(users.map((user) => accessOf(history, user)));
  const assigned = await assignments(history);
  world.now += random.pick([1_000, 600_000]);
  await revivingNothing(history, () => world.restore(random.pick(backups)));
  history.restored();
  for (const [index, user] of users.entries()) {
    assert.equal((await user.try('getMe')).status, 401, 'revoked access works: an old sign-in');
    // What an earlier restore took away was not revoked, and a later backup may have it.
    const unrevoked = [...before[index], ...(user.lostToRestore ?? [])];
    for (const right of await accessOf(history, user))
      assert(unrevoked.includes(right), 'revoked access works: a role or a class');
    const kept = classesOf(user, await assignments(history));
    user.lostToRestore = classesOf(user, assigned).filter((id) => !kept.includes(id));
  }
  await world.signInAgain(school.secretary);
  for (const phone of phones) phone.signedOut = true;
  if (phones.length === 3 && random.chance(0.2)) {
    const [lost] = phones.splice(random.below(3), 1);
    lost.switchOff();
    history.lostPhones.push(lost);
  }
}

/** By the number of the user action that they come before. A second restore may take an older backup. */
export function planRestores(history, actions) {
  const { world, random, backups } = history;
  const backUp = async () => backups.push(await world.backUp());
  const third = actions / 3;
  const first = third + random.below(1.5 * third);
  const plan = new Map([[random.below(third), backUp]]);
  if (random.chance(0.3)) {
    plan.set(random.below(actions), backUp);
    plan.set(first + 1 + random.below(actions - first - 1), () => restore(history));
  }
  return plan.set(first, () => restore(history));
}

/** The app has dropped its copy at the 401, or was closed before it heard of it. */
export async function signInAgain({ world, random, run }, phone) {
  if (!phone.signedOut) return;
  if (random.chance(0.5)) {
    for (const tab of phone.tabs) void tab.signOut().catch(() => {});
    await run(30);
  }
  await world.signInAgain(phone.user);
  // Versions start again from the backup's.
  Object.assign(phone, { signedOut: false, versions: undefined });
  phone.kill();
}

/** What else people do in a history with a restore. */
export function restoreActions(history) {
  const { world, random, school, phones } = history;
  const { secretary } = school;

  /** Through the phone, which journals it, if that is in reach; otherwise by an outside client. */
  async function takeBack(phone, classId, change, input) {
    const [tab] = phone.offline || phone.signedOut ? [] : phone.tabs;
    const { status, body } = await (tab ? phone.user : secretary).try(change.action, input);
    const record = { classId, className: 'redo', change: { kind: 'redo', ...change } };
    if (status === 200) tab?.outbox.record({ ...record, receipt: body.receipt }).catch(() => {});
    return status === 200;
  }

  const onSheet =
    (action, body = () => undefined) =>
    async (phone, { classId, date }) =>
      takeBack(phone, classId, { action, date }, { params: { id: classId, date }, body: body() });

  return {
    signIn: (phone) => signInAgain(history, phone),
    deleteOnline: onSheet('deleteSheet'),
    restoreOnline: onSheet('restoreSheet'),
    putBack: onSheet('putBackSheet', () => ({ revision: 1 + random.below(2) })),
    async deleteObservation(phone, { classId }) {
      const { items } = await secretary.listObservations({ params: { id: classId } });
      if (items.length === 0) return;
      const { id, saveId: of, date, text } = random.pick(items);
      const change = { action: 'deleteObservation', date, of };
      if (await takeBack(phone, classId, change, { params: { id } }))
        history.deletedNotes.push(text);
    },
    async erasePerson() {
      const people = await world.db.selectFrom('people').selectAll().orderBy('key').execute();
      const listed = people.filter(({ fullName }) => /^(Ben|Guest|Early|Late)/.test(fullName));
      if (listed.length === 0) return;
      const { id } = random.pick(listed);
      const { status } = await secretary.try('erasePerson', { params: { id } });
      if (status === 200) history.erased.push(id);
    },
    async removeMember(phone) {
      if (phones.some(({ removed }) => removed) || random.chance(0.5)) return;
      await secretary.endMembership({ params: phone.user.membership });
      phone.removed = true;
    },
  };
}

/** Notes the saves that a phone may now drop from its journal, since their class is lost. */
export async function noteLostClasses({ world, phones, applied, forgettable }) {
  const assigned = await assignments({ world });
  for (const { user, role, removed, stored } of phones) {
    if (role === 'coordinator' && !removed) continue;
    const own = assigned.filter(({ id }) => id === user.membership.id && role === 'teacher');
    for (const { saveId, classId, className } of stored.values())
      if (applied.has(saveId) && !own.some((one) => one.classId === classId))
        forgettable.add(className);
  }
}
