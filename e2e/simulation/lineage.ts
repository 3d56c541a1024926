import assert from 'node:assert/strict';

/** What the server stored of a history, each save joined to what a phone was told to save. */
export async function storedEvents(history) {
  const { world, classes, made, datedAt, movesSheets } = history;
  const phones = [...history.phones, ...history.lostPhones];
  const events = await world.db
    .selectFrom('sheetEvents')
    .innerJoin('sheets', 'sheets.key', 'sheetKey')
    .innerJoin('classes', 'classes.key', 'classKey')
    .select(['classes.id as classId', 'date', 'sheetKey', 'kind', 'saveId', 'receivedAt'])
    .select(['sheetEvents.revision', 'skipped', 'detail', 'startsOver', 'queueId'])
    .where(
      'classes.id',
      'in',
      classes.map(({ id }) => id),
    )
    .orderBy('sheetEvents.revision')
    .execute();
  // A moved sheet's history is copied to its new place, without the ids.
  const moves = events
    .filter(({ kind, saveId }) => kind === 'moveOut' && saveId)
    .map((from) => ({ from, ...JSON.parse(from.detail).forward }));
  const isCopy = ({ sheetKey, revision }) =>
    moves.some(
      (move) =>
        move.sheetKey === sheetKey &&
        revision >= move.first + move.shift &&
        revision < move.arrivedIn,
    );

  /** The latest time that the server can give a save. One after a move ranks above all that the move saw. */
  function madeBy(phone, { sequence }, receivedAt) {
    if (phone.clockMoved || movesSheets) return receivedAt;
    const upToIt = [...phone.stored.values()].filter((other) => other.sequence <= sequence);
    return Math.min(receivedAt, Math.max(...upToIt.map(({ saveId }) => datedAt.get(saveId) ?? 0)));
  }

  return events
    .filter((event) => !isCopy(event))
    .map((event) => {
      const { kind, saveId, sheetKey, revision } = event;
      if (kind === 'moveIn')
        return {
          ...event,
          move: moves.find((one) => one.sheetKey === sheetKey && one.arrivedIn === revision),
        };
      // After a restore, a fresh start and a put-back's values are saves of no queue.
      if (kind !== 'save' || !event.queueId) return event;
      const phone = phones.find(({ stored }) => stored.has(saveId));
      assert(phone, 'applied twice: the server holds a save that no phone stored');
      const entry = phone.stored.get(saveId);
      const { marks, visitors } = entry.change.edits;
      const skipped = JSON.parse(event.skipped).map(({ personId }) => personId);
      const values = Object.entries({ ...marks, visitors }).filter(
        ([subject, value]) => value !== undefined && !skipped.includes(subject),
      );
      return {
        ...event,
        ...{ phone, entry, label: entry.className, values: new Map(values) },
        madeAt: made.find(({ label }) => label === entry.className)?.madeAt,
        madeBy: madeBy(phone, entry, event.receivedAt),
        followed: entry.classId !== event.classId || entry.change.date !== event.date,
      };
    });
}

/** The saves that make up a sheet, wherever they were applied, and whether it is gone. */
export function lineageOf(events, { classId, date }, before = Infinity) {
  const blank = { saves: [], joined: false, crossed: false };
  let sheet = blank;
  let goneIn;
  for (const event of events) {
    if (event.classId !== classId || event.date !== date || event.revision >= before) continue;
    if (event.kind === 'moveIn') {
      const { from } = event.move;
      const source = lineageOf(events, from, from.revision);
      const target = goneIn ? blank : sheet;
      sheet = {
        saves: [...target.saves, ...source.saves],
        joined: source.joined || target.saves.length > 0,
        crossed: source.crossed || target.crossed || from.classId !== classId,
      };
    } else if (event.kind === 'save') {
      // Someone who saw the sheet deleted started it over.
      const sawItGo = event.followed ? event.startsOver : event.entry.change.baseRevision >= goneIn;
      if (goneIn && sawItGo) sheet = blank;
      sheet = { ...sheet, saves: [...sheet.saves, event] };
    } else if (event.kind === 'moveOut') sheet = blank;
    goneIn = event.kind === 'delete' || event.kind === 'moveOut' ? event.revision : undefined;
  }
  return { ...sheet, deleted: !!goneIn };
}
