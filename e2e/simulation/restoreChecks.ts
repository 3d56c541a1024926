import assert from 'node:assert/strict';
import { unpack } from '../../app/src/state/outbox/records';
import { checkDeliveries, checkValues, readSheets } from './checks';
import { checkCopies, checkScreens } from './copyChecks';
import { storedEvents } from './lineage';

async function checkForgotten({ world, phones, erased, deletedNotes }) {
  for (const { text } of await world.db.selectFrom('observations').select('text').execute())
    assert(!deletedNotes.includes(text), 'a deleted observation came back');
  for (const { id, fullName } of await world.db.selectFrom('people').selectAll().execute())
    assert(!erased.includes(id) || fullName === 'Removed person', 'an erased person came back');
  for (const { disk, tabs } of phones) {
    for (const [key, text] of disk) {
      if (!key.startsWith('journal:')) continue;
      const { classId, change } = unpack(text);
      const known = tabs[0].register(classId).students.map(({ personId }) => personId);
      for (const { personId, fullName } of [
        change,
        change.roll ?? [],
        change.newcomers ?? [],
      ].flat())
        assert(
          !(fullName && erased.includes(personId) && known.includes(personId)),
          'a journal names an erased person',
        );
    }
  }
}

/** Whether a save may be missing: its phone need not have kept it, or it was deleted for good. */
function mayBeGone(history, events, { phone, label, classId, change, madeAt }) {
  const { lostPhones, forgotten, deletedNotes, movesSheets } = history;
  if (lostPhones.includes(phone) || forgotten.has(label)) return true;
  if (change.kind === 'observation') return deletedNotes.includes(change.text);
  const isReplaced = (deletion) =>
    events.some(
      ({ sheetKey, revision, kind, startsOver }) =>
        sheetKey === deletion.sheetKey &&
        revision > deletion.revision &&
        startsOver &&
        kind !== 'putBack',
    );
  return (
    change.kind === 'sheet' &&
    events
      .filter(({ kind, receivedAt }) => kind === 'delete' && receivedAt >= madeAt)
      .filter((one) => movesSheets || (one.classId === classId && one.date === change.date))
      .some(isReplaced)
  );
}

/** Throws unless a history's restores lost nothing and revived nothing. Returns how many saves came back. */
export async function checkRestored(history) {
  await checkForgotten(history);
  await checkCopies(history);
  const events = await storedEvents(history);
  await checkDeliveries(history, events, (save) => mayBeGone(history, events, save));
  const sheets = await readSheets(history);
  checkScreens(history, sheets);

  // Values that moves, merges and put-backs have mixed are checked in the server's own tests.
  for (const sheet of history.movesSheets || history.merge ? [] : sheets) {
    const own = events.filter((one) => one.classId === sheet.classId && one.date === sheet.date);
    if (sheet.deleted || own.some(({ kind }) => kind === 'putBack')) continue;
    const began = own.findLast(({ startsOver }) => startsOver)?.revision ?? 0;
    const saves = own.filter(({ entry, revision }) => entry && revision >= began);
    // Revisions of different epochs say nothing of each other, as after a move.
    checkValues({ saves: saves.map((save) => ({ ...save, followed: true })) }, sheet);
  }
  return history.replayed.size;
}
