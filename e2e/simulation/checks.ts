import assert from 'node:assert/strict';
import { viewSheet } from '../../app/src/state/roll';
import { DATES } from './history';

/** What the server stored of a history, joined to what the phones were told to save. */
async function storedSaves({ world, klass, phones, made }) {
  const events = await world.db
    .selectFrom('sheetEvents')
    .innerJoin('sheets', 'sheets.key', 'sheetKey')
    .innerJoin('classes', 'classes.key', 'classKey')
    .select(['date', 'kind', 'saveId', 'sheetEvents.revision', 'receivedAt', 'skipped'])
    .where('classes.id', '=', klass.id)
    .orderBy('sheetEvents.revision')
    .execute();
  const entries = new Map(phones.flatMap((phone) => [...phone.stored]));
  return events.map((event) => {
    if (event.kind !== 'save') return event;
    const entry = entries.get(event.saveId);
    assert(entry, 'applied twice: the server holds a save that no phone stored');
    const { marks, visitors } = entry.change.edits;
    const skipped = JSON.parse(event.skipped).map(({ personId }) => personId);
    const values = Object.entries({ ...marks, visitors }).filter(
      ([subject, value]) => value !== undefined && !skipped.includes(subject),
    );
    return {
      ...event,
      ...made.find(({ label }) => label === entry.className),
      entry,
      values: new Map(values),
    };
  });
}

/** Orders that are certain, worked out without the server's ranks. */
function mustBeat(later, earlier) {
  if (later.phone === earlier.phone) return later.entry.sequence > earlier.entry.sequence;
  const hadSeenIt = later.entry.change.baseRevision >= earlier.revision;
  return hadSeenIt || (!later.phone.clockMoved && later.madeAt > earlier.receivedAt + 1);
}

function checkValues(events, sheet, merge) {
  // Someone who saw the sheet deleted started it over.
  const start = events.findLastIndex(
    (event, index) =>
      events[index - 1]?.kind === 'delete' &&
      event.entry?.change.baseRevision >= events[index - 1].revision,
  );
  const saves = events.slice(Math.max(0, start)).filter(({ entry }) => entry);
  const shown = new Map([
    ...sheet.students.map(({ personId, present }) => [personId, present]),
    ['visitors', sheet.session?.visitors],
  ]);
  const survivorOf = (subject) => (subject === merge?.gone ? merge.kept : subject);
  const claims = saves.flatMap((save) =>
    [...save.values].map(([subject, value]) => ({ save, subject, value })),
  );
  for (const subject of new Set(claims.map((claim) => survivorOf(claim.subject)))) {
    const rivals = claims.filter((claim) => survivorOf(claim.subject) === subject);
    // Until the merge, the two records are marked apart, and a mark on one corrects none on the other.
    const corrects = (a, b) =>
      (a.subject === b.subject || a.save.receivedAt > merge.at) && mustBeat(a.save, b.save);
    const allowed = rivals
      .filter((claim) => !rivals.some((other) => corrects(other, claim)))
      .map(({ value }) => value);
    const markedUnderBoth = rivals.some(
      (a) => a.value && rivals.some((b) => b.save === a.save && b.subject !== a.subject),
    );
    assert(
      allowed.includes(shown.get(subject)) || (markedUnderBoth && shown.get(subject)),
      'a correction lost to an earlier save',
    );
  }
}

/** Throws unless every promise of the queue held in a history. Returns how many saves it checked. */
export async function checkHistory(played) {
  const { secretary, klass, phones, made, merge } = played;
  const events = await storedSaves(played);
  const observations = (await secretary.listObservations({ params: klass })).items;
  const [register] = (await secretary.listRegisters({ query: { classIds: klass.id } })).items;

  for (const { label, change, saidSaved } of made) {
    const applied = events.filter((event) => event.label === label);
    const times = {
      sheet: () => [
        applied.length && 1,
        ...Object.keys(change.edits.marks).map(
          (id) => applied.filter(({ values }) => values.has(id)).length,
        ),
      ],
      observation: () => [observations.filter(({ text }) => text === change.text).length],
      student: () => [
        register.students.filter(({ personId }) => personId === change.personId).length,
      ],
    }[change.kind]();
    assert(
      times.every((count) => count <= 1),
      `applied twice: ${label}`,
    );
    assert(!saidSaved || times.every((count) => count === 1), `lost: ${label}`);
  }
  for (const phone of phones)
    assert.deepEqual(
      [...phone.disk.keys()].filter((key) => key.includes(':entry:')),
      [],
      'still waiting',
    );

  for (const date of DATES) {
    const own = events.filter((event) => event.date === date);
    const params = { id: klass.id, date };
    const sheet = await secretary.getSheet({ params });
    assert.equal(
      sheet.deleted,
      own.at(-1)?.kind === 'delete',
      'a queued save did not revive its sheet',
    );
    for (const phone of phones) {
      // Each phone has the new register, and still its own last copy of the sheet.
      const view = viewSheet(
        register,
        date,
        merge ? undefined : phone.seen.get(date),
        phone.contents.entries,
      );
      const rows = view.rows.map(({ personId, fullName, present }) => ({
        personId,
        fullName,
        present,
      }));
      assert.deepEqual(
        [rows, view.visitors],
        [sheet.students, sheet.session?.visitors ?? 0],
        'the phones disagree',
      );
    }
    checkValues(own, sheet.deleted ? await secretary.restoreSheet({ params }) : sheet, merge);
  }
  return made.filter(({ saidSaved }) => saidSaved).length;
}
