import type { LedgerEntry } from '../../db/ledger';
import { unlessRefused, type Write } from '../../db/write';
import { retakeTurn } from '../attendance/retake';
import type { Turn } from '../attendance/turns';
import { removeObservation, tombstoneOf } from '../observations/records';
import type { Since } from './access';

/** The turns among a ledger's entries, oldest first. A move is noted at both of its places. */
export function turnsAmong(entries: Iterable<LedgerEntry>): Turn[] {
  const noted = [...entries].flatMap(({ kind, value }) => (kind === 'turn' && value) || []);
  return [...new Set(noted)].map((text) => JSON.parse(text) as Turn).sort((a, b) => a.at - b.at);
}

/** Deletes, restores and moves a school's sheets as was done since the backup. */
export async function carryTurns(write: Write, turns: Turn[]): Promise<void> {
  const classes = await write.db
    .selectFrom('classes')
    .select('id')
    .where('schoolKey', '=', write.schoolKey)
    .execute();
  const own = new Set<unknown>(classes.map(({ id }) => id));
  for (const turn of turns) {
    if (!own.has(turn.classId) && !own.has(turn.move?.to.classId)) continue;
    // A class that is full in the backup must not stop the restore.
    await unlessRefused(write, () => retakeTurn(write, turn));
  }
}

export async function carryDeletedObservations(
  write: Write,
  schoolId: string,
  since: Since,
): Promise<void> {
  const observations = await write.db
    .selectFrom('classes')
    .innerJoin('observations', 'observations.classKey', 'classes.key')
    .select(['observations.id', 'saveId', 'classes.id as classId'])
    .where('classes.schoolKey', '=', write.schoolKey)
    .execute();
  for (const one of observations)
    if (since('observation', tombstoneOf(schoolId, one.saveId)))
      await removeObservation(write, one);
}
