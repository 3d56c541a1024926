import assert from 'node:assert/strict';
import { isReview } from '../../app/src/state/overlay';
import { checkCopies, checkScreens } from './copyChecks';
import { lineageOf, storedEvents } from './lineage';

/** What only its user can decide: marks of people outside the class, and a move that cannot be made. */
const FOR_THE_USER = ['skipped_marks', 'sheet_exists', 'sheet_changed', 'sheet_moved', 'no_sheet'];

/** Orders that are certain, worked out without the server's ranks. */
function mustBeat(later, earlier, { joined }) {
  const oneSheet = later.sheetKey === earlier.sheetKey;
  if (later.phone === earlier.phone && (oneSheet || !joined))
    return later.entry.sequence > earlier.entry.sequence;
  const hadSeenIt =
    oneSheet && !later.followed && later.entry.change.baseRevision >= earlier.revision;
  return hadSeenIt || (!later.phone.clockMoved && later.madeAt > earlier.madeBy + 1);
}

export function checkValues(lineage, sheet, merge) {
  const shown = new Map([
    ...sheet.students.map(({ personId, present }) => [personId, present]),
    ['visitors', sheet.session?.visitors],
  ]);
  const survivorOf = (subject) => (subject === merge?.gone ? merge.kept : subject);
  const claims = lineage.saves
    .flatMap((save) => [...save.values].map(([subject, value]) => ({ save, subject, value })))
    // A sheet that went to another class left the marks of the first one's students behind.
    .filter(({ subject }) => subject === 'visitors' || !lineage.crossed);
  for (const subject of new Set(claims.map((claim) => survivorOf(claim.subject)))) {
    const rivals = claims.filter((claim) => survivorOf(claim.subject) === subject);
    // Until the merge, the two records are marked apart, and a mark on one corrects none on the other.
    const corrects = (a, b) =>
      (a.subject === b.subject || a.save.receivedAt > merge.at) &&
      mustBeat(a.save, b.save, lineage);
    const allowed = rivals
      .filter((claim) => !rivals.some((other) => corrects(other, claim)))
      .map(({ value }) => value);
    const markedUnderBoth = rivals.some(
      (a) => a.value && rivals.some((b) => b.save === a.save && b.subject !== a.subject),
    );
    const value = shown.get(subject) ?? false;
    assert(
      allowed.includes(value) || (markedUnderBoth && value),
      'a correction lost to an earlier save',
    );
  }
}

const enrols = (change) => (change.kind === 'student' ? [change] : (change.newcomers ?? []));

/** Nobody who was enrolled by default after a roll was taken is absent from it, unless someone said so. */
function checkAbsentees({ enrolled, made, datedAt }, { saves }, { classId, students, session }) {
  if (!session?.taken) return;
  const rolls = saves.filter(({ entry }) => !entry.change.figuresOnly);
  const takenAt = Math.min(...rolls.map(({ saveId }) => datedAt.get(saveId)));
  for (const { personId, present } of students) {
    if (present || saves.some(({ entry }) => personId in entry.change.edits.marks)) continue;
    const times = [
      ...enrolled.filter((one) => one.personId === personId && one.classId === classId),
      ...made
        .filter(({ change }) => enrols(change).some((one) => one.personId === personId))
        .map(({ phone, madeAt }) => ({ at: phone.clockMoved ? -Infinity : madeAt })),
    ];
    assert(
      times.length === 0 || times.some(({ at }) => at <= takenAt),
      'a saved sheet gained an absentee',
    );
  }
}

/** Each change that a phone called saved was applied once, or is still there for its user to read. */
export async function checkDeliveries(history, events, mayBeGone = () => false) {
  const { school, classes, phones, made, datedAt, leftParked } = history;
  const held = phones.flatMap(({ tabs: [tab] }) => tab.entries());
  for (const { parked } of [...leftParked, ...held])
    assert(FOR_THE_USER.includes(parked?.code), `still waiting: ${parked?.code ?? 'in line'}`);
  const [observations, students] = [[], []];
  for (const { id } of classes) {
    observations.push(...(await school.secretary.listObservations({ params: { id } })).items);
    students.push(...phones[0].tabs[0].register(id).students);
  }

  for (const save of made) {
    const { phone, label, change, saidSaved } = save;
    const applied = events.filter((event) => event.label === label);
    const left = held.filter(({ className }) => className === label);
    const reached = () =>
      Number(
        [...phone.stored.values()].some(
          (one) => one.className === label && datedAt.has(one.saveId),
        ),
      );
    const times = {
      sheet: () => [
        isReview(change) ? reached() : applied.length && 1,
        ...Object.keys(change.edits.marks).map(
          (id) =>
            applied.filter(({ values }) => values.has(id)).length ||
            left.filter((entry) => id in entry.change.edits.marks).length,
        ),
      ],
      move: () => [reached() || left.length],
      observation: () => [observations.filter(({ text }) => text === change.text).length],
      student: () => [Number(students.some(({ personId }) => personId === change.personId))],
    }[change.kind]();
    assert(
      times.every((count) => count <= 1),
      `applied twice: ${label}`,
    );
    assert(!saidSaved || times.every((count) => count === 1) || mayBeGone(save), `lost: ${label}`);
  }
  const saved = JSON.stringify(made.map(({ change }) => enrols(change)));
  for (const { personId, fullName } of students)
    assert(
      !fullName.startsWith('Guest') || saved.includes(personId),
      'an unsaved newcomer left a trace',
    );
}

export async function readSheets({ school, places }) {
  const sheets = [];
  for (const { classId: id, date } of places)
    sheets.push(await school.secretary.getSheet({ params: { id, date } }));
  return sheets;
}

/** Throws unless every promise of syncing held in a history. Returns how many saves it checked. */
export async function checkHistory(history) {
  const { school, made, merge, recounts } = history;
  for (const [before, after] of recounts)
    assert.deepEqual(after, before, 'a saved sheet gained an absentee, or lost one');
  await checkCopies(history);
  const events = await storedEvents(history);
  await checkDeliveries(history, events);

  const sheets = await readSheets(history);
  checkScreens(history, sheets);
  for (const sheet of sheets) {
    const lineage = lineageOf(events, sheet);
    assert.equal(sheet.deleted, lineage.deleted, 'a queued save did not revive its sheet');
    checkAbsentees(history, lineage, sheet);
    if (sheet.movedTo) continue;
    const params = { id: sheet.classId, date: sheet.date };
    checkValues(
      lineage,
      sheet.deleted ? await school.secretary.restoreSheet({ params }) : sheet,
      merge,
    );
  }
  return made.filter(({ saidSaved }) => saidSaved).length;
}
