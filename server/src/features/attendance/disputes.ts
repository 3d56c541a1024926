import { weigh } from '@sunday-school/core';
import { sql } from 'kysely';
import { bit, type Db, type Tables } from '../../db/schema';
import { insertAll } from '../../db/sql';
import { DISPUTED, OVERRULED, readChanges, type StoredChange, type Subject } from './events';
import type { Held, HeldValues, Unseen } from './ranks';

export type Dispute = Omit<Tables['disagreements'], 'sheetKey'>;
type Side = Pick<Held, 'value' | 'byKey'>;

/** The revision that an author had on screen when they set a value; undefined where they do not say. */
export type Sight = (subject: Subject) => number | undefined;

export const subjectOf = ({ field, personKey }: Dispute): Subject =>
  field === 'present' ? personKey : field;

function dispute(
  subject: Subject,
  revision: number,
  kept: Side,
  other: Side,
  set: boolean,
): Dispute {
  const isMark = typeof subject === 'number';
  return {
    field: isMark ? 'present' : subject,
    personKey: isMark ? subject : 0,
    revision,
    kept: kept.value,
    keptByKey: kept.byKey,
    other: other.value,
    otherByKey: other.byKey,
    // An absence that was kept is always one that somebody set.
    unticked: bit(isMark && (set || kept.value === 0)),
    looked: 0,
  };
}

export interface Weighed {
  after: HeldValues;
  changes: StoredChange[];
  disputes: Dispute[];
}

/** Keeps the winner of each arriving value and the one held, and says what happened to each. */
export function weighValues(
  held: HeldValues,
  arriving: HeldValues,
  sight: Sight,
  revision: number,
): Weighed {
  const after = new Map(held);
  const changes: StoredChange[] = [];
  const disputes: Dispute[] = [];
  for (const [subject, claim] of arriving) {
    const before = held.get(subject);
    const { wins, disputed } = weigh(claim, before, sight(subject));
    if (wins) after.set(subject, claim);
    if (before?.value === claim.value) continue;
    const outcome = (wins ? 0 : OVERRULED) + (disputed ? DISPUTED : 0);
    changes.push([subject, claim.value, before?.value ?? null, outcome]);
    if (!disputed || !before) continue;
    const [kept, other] = wins ? [claim, before] : [before, claim];
    disputes.push(dispute(subject, revision, kept, other, true));
  }
  return { after, changes, disputes };
}

/** Rows that this save changes, and that colleagues whom it had not seen left as they were. */
export function leftByOthers(
  held: HeldValues,
  arriving: HeldValues,
  unseen: readonly Unseen[],
  sight: Sight,
  wasOnRoll: (personKey: number) => boolean,
): Dispute[] {
  const takers = unseen.filter(({ kind, rollAt }) => kind === 'save' && rollAt !== null);
  return [...arriving].flatMap(([subject, claim]) => {
    if (typeof subject !== 'number' || !wasOnRoll(subject)) return [];
    const seen = sight(subject) ?? Infinity;
    const { value = 0, revision = 0 } = held.get(subject) ?? {};
    if (value === claim.value || revision > seen) return [];
    return takers
      .filter((taker) => taker.revision > seen)
      .map(({ byKey }) => dispute(subject, claim.revision, claim, { value, byKey }, false));
  });
}

/** Rows that a taker left as they were on screen, and that colleagues had changed meanwhile. */
export function leftByAuthor(
  held: HeldValues,
  arriving: HeldValues,
  unseen: readonly Unseen[],
  author: Omit<Held, 'value'>,
  wasOnScreen: (personKey: number) => boolean,
): Dispute[] {
  const onScreen = new Map<number, number>();
  for (const [subject, , was, outcome] of unseen.flatMap(readChanges)) {
    if (typeof subject === 'number' && !(outcome & OVERRULED) && !onScreen.has(subject))
      onScreen.set(subject, was ?? 0);
  }
  return [...onScreen].flatMap(([personKey, value]) => {
    const kept = held.get(personKey);
    if (!kept || kept.value === value || arriving.has(personKey)) return [];
    if (value === 0 && !wasOnScreen(personKey)) return [];
    return [dispute(personKey, author.revision, kept, { value, byKey: author.byKey }, false)];
  });
}

export async function loadDisputes(db: Db, sheetKey: number): Promise<Dispute[]> {
  const { rows } = await sql<Dispute>`
    select * from disagreements where "sheetKey" = ${sheetKey}`.execute(db);
  return rows;
}

/** Adds fresh disagreements, and ends those whose value moved on or that `isSettled` names. */
export async function updateDisputes(
  db: Db,
  sheetKey: number,
  held: HeldValues,
  fresh: readonly Dispute[],
  isSettled: (dispute: Dispute) => boolean,
): Promise<void> {
  const open = await loadDisputes(db, sheetKey);
  const stands = (one: Dispute): boolean => held.get(subjectOf(one))?.value === one.kept;
  const staying = open.filter((one) => stands(one) && !isSettled(one));
  if (staying.length === open.length && fresh.length === 0) return;
  const rows = new Map<string, Tables['disagreements']>();
  for (const one of [...staying, ...fresh.filter(stands)]) {
    const key = `${subjectOf(one)}/${one.otherByKey}`;
    rows.set(key, { ...one, sheetKey, unticked: rows.get(key)?.unticked || one.unticked });
  }
  await db.deleteFrom('disagreements').where('sheetKey', '=', sheetKey).execute();
  await insertAll(db, 'disagreements', [...rows.values()]);
}
