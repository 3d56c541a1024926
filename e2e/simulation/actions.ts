import { sheetDraftId } from '../../app/src/state/drafts';
import { addedBy, withAdded } from '../../app/src/state/sheetView';
import {
  afterSaving,
  moveOf,
  reviewOf,
  saveOf,
  withMarks,
  withPerson,
  withTyped,
} from '../../app/src/state/sheetDraft';

/** What a teacher does on a sheet that their phone can show. Each gets the tab's `screenOf`. */
export function sheetActions(history) {
  const { random, made, world, classes, places } = history;

  /** `className` labels the entry, so that the checks can find it in storage. */
  function add({ phone, tab, classId }, change, then) {
    const label = `save ${made.length}`;
    const save = { phone, classId, change, label, madeAt: world.now, saidSaved: false };
    made.push(save);
    tab.outbox.add({ classId, className: label, change }).then(
      () => {
        save.saidSaved = true;
        then?.();
      },
      () => undefined,
    );
  }

  function tap({ view, draft, edit }) {
    const rows = withAdded(view, addedBy(draft(), view)).rows.filter(() => random.chance(0.5));
    const marks = Object.fromEntries(rows.map(({ personId }) => [personId, random.chance(0.5)]));
    edit(withMarks(draft(), marks, view.revision));
  }

  const type = ({ view, draft, edit }) =>
    edit(withTyped(draft(), 'visitors', String(1 + random.below(1_000)), view.revision));

  function save(screen, figuresOnly = false) {
    const { view, date, draft, edit } = screen;
    const saved = draft();
    const figures = saved?.typed.visitors ? { visitors: Number(saved.typed.visitors) } : {};
    add(screen, saveOf(saved, view, date, { figures, figuresOnly }), () =>
      edit(afterSaving(draft(), saved)),
    );
  }

  return {
    tap,
    type,
    save: (screen) => save(screen),
    takeRoll(screen) {
      tap(screen);
      if (random.chance(0.5)) type(screen);
      save(screen);
    },
    saveFigures: (screen) => {
      type(screen);
      return save(screen, true);
    },
    discard: ({ edit }) => edit(undefined),
    addNewcomer(screen) {
      const { view, draft, edit } = screen;
      const person = { personId: history.newId(), fullName: `Guest ${made.length}`, isNew: true };
      edit(withPerson(draft(), person, view));
      if (random.chance(0.7)) save(screen);
    },
    addFormerStudent({ view, draft, edit }) {
      if (view.others.length > 0) edit(withPerson(draft(), random.pick(view.others), view));
    },
    review: (screen) => screen.view.revision > 0 && add(screen, reviewOf(screen.view, screen.date)),
    moveSheet(screen) {
      const { view, classId, date } = screen;
      if (!history.movesSheets || !['waiting', 'synced'].includes(view.status)) return;
      const to = random.pick(places.filter((one) => one.classId !== classId || one.date !== date));
      add(screen, moveOf(view, date, { ...to, className: '' }, random.chance(0.5)));
    },
    observe: (screen) =>
      add(screen, {
        kind: 'observation',
        date: screen.date,
        text: `save ${made.length}`,
        personId: random.pick([null, ...classes.find(({ id }) => id === screen.classId).students]),
      }),
    /** As a queue that 0.1.0 left holds them. */
    addStudent: (screen) =>
      add(screen, {
        kind: 'student',
        date: screen.date,
        personId: history.newId(),
        fullName: `Early ${made.length}`,
        isNew: true,
      }),
  };
}

/** Opens a sheet in one of a phone's tabs. Undefined where the phone has nothing to show of it. */
export function screenOf({ random }, phone, { classId, date }) {
  const tab = random.pick(phone.tabs);
  if (!tab) return undefined;
  const leave = tab.leaveSheet;
  tab.leaveSheet = tab.watch({ classId, date });
  leave?.();
  const view = tab.view(classId, date);
  const id = sheetDraftId(classId, date);
  const draft = () => tab.mirrors.drafts.getState().drafts[id];
  return (
    view && { phone, tab, classId, date, view, draft, edit: (next) => tab.drafts.set(id, next) }
  );
}

export function phoneActions({ random, world }) {
  return {
    reconnect: (phone) => phone.reconnect(),
    loseSignal: (phone) => (phone.offline = true),
    putAway: (phone) => phone.putAway(),
    kill: (phone) => phone.kill(),
    wait: () => (world.now += random.pick([60_000, 3_600_000])),
    resetClock: (phone) =>
      Object.assign(phone, {
        skew: random.pick([0, 1, -1]) * random.below(400 * 86_400_000),
        clockMoved: true,
      }),
    expireToken: (phone) => (phone.expired = !phone.expired),
  };
}

/** What the secretary does meanwhile, straight on the server. */
export function officeActions(history) {
  const { random, world, school, classes, phones } = history;
  const { secretary } = school;

  /** Enrols with the default date, which must leave every saved sheet's counts as they are. */
  async function byDefault(personId, classId, act) {
    const before = await history.counts();
    history.enrolled.push({ personId, classId, at: ++world.now });
    await act();
    history.recounts.push([before, await history.counts()]);
  }

  return {
    reassign: () =>
      history.assign(
        random.pick(classes),
        phones.filter(({ role }) => role !== 'student' && random.chance(0.6)),
      ),
    changeRole: (phone) =>
      history.setRole(phone, random.pick(['teacher', 'coordinator', 'student'])),
    deleteSheet: (_, { classId: id, date }) =>
      secretary.try('deleteSheet', { params: { id, date } }),
    async enrol(_, { classId }) {
      const { id } = await school.addPerson(`Late ${history.enrolled.length}`);
      await byDefault(id, classId, () =>
        secretary.enroll({ params: { id: classId }, body: { personIds: [id] } }),
      );
    },
    async moveStudent() {
      if (history.movedStudent) return;
      const [from, to] = classes;
      const personId = (history.movedStudent = from.students.at(-1));
      await byDefault(personId, to.id, () =>
        secretary.moveStudents({ params: from, body: { personIds: [personId], toClassId: to.id } }),
      );
    },
    async mergePeople() {
      if (history.merge) return;
      const [gone, kept] = classes[0].students;
      await secretary.mergePeople({ params: { id: gone }, body: { intoPersonId: kept } });
      history.merge = { gone, kept, at: world.now++ };
    },
  };
}
