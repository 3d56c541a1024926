import { isCloseMatch, likeliest, type LookAlike } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { findPeople, type PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import { unlessRefused, type Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';
import { mergePeople, planMerge } from '../people/merge';
import { receiptOf } from './receipts';
import { findSheet, type Place } from './sheets';
import type { Stamp } from './ranks';
import { keyOfMember, noteTurn, type Turn } from './turns';

/* Two newcomers of one sheet who are likely one person. */

/** Flags those who are likely a newcomer that a colleague added unseen. The created one gives way. */
export async function flagLookAlikes(
  db: Db,
  sheetKey: number,
  arrived: readonly (PersonRow & { created: boolean })[],
  { seen, source, revision }: Stamp & { seen: number },
): Promise<void> {
  let others = await db
    .selectFrom('newcomers')
    .innerJoin('people', 'people.key', 'newcomers.personKey')
    .select(['key', 'nameKey', 'birthDate', 'created'])
    .where('sheetKey', '=', sheetKey)
    .where('revision', '>', seen)
    .where('source', '<>', source)
    .where('likeKey', 'is', null)
    .execute();
  others = others.filter(({ key }) => !arrived.some((person) => person.key === key));
  for (const person of arrived) {
    const [match] = likeliest({ name: person.fullName }, others, 1);
    if (!match || !isCloseMatch(match.reasons)) continue;
    const other = match.candidate;
    if (!person.created && !other.created) continue;
    const [gone, likeKey] = person.created ? [person.key, other.key] : [other.key, person.key];
    await db
      .updateTable('newcomers')
      .set({ likeKey, likeIn: revision })
      .where('sheetKey', '=', sheetKey)
      .where('personKey', '=', gone)
      .execute();
  }
}

/** Whether a sheet created `gone`, and has flagged the two as likely one person. */
async function areFlagged(db: Db, place: Place, gone: number, survivor: number): Promise<boolean> {
  const created = await db
    .selectFrom('newcomers')
    .select(['personKey', 'likeKey'])
    .where('sheetKey', '=', (await findSheet(db, place))?.key ?? 0)
    .where('created', '=', 1)
    .execute();
  const likes = new Map(created.map(({ personKey, likeKey }) => [personKey, likeKey]));
  // Which of two created people bears the flag depends on whose save arrived first.
  return likes.get(gone) === survivor || (likes.has(gone) && likes.get(survivor) === gone);
}

/** With `flaggedAt`, only a pair that its sheet has flagged. False where they are one already. */
async function mergePair(
  write: Write,
  byKey: number,
  { personId, intoPersonId }: LookAlike,
  flaggedAt?: Place,
): Promise<boolean> {
  const { db, schoolKey } = write;
  const people = await findPeople(db, schoolKey, [personId, intoPersonId]);
  const [gone, survivor] = [permitted(people.get(personId)), permitted(people.get(intoPersonId))];
  if (gone.key === survivor.key) return false;
  const isAllowed = !flaggedAt || (await areFlagged(db, flaggedAt, gone.key, survivor.key));
  const by = { key: byKey, schoolKey };
  const plan = isAllowed && (await planMerge(db, by, gone.id, survivor.id));
  // Only a secretary decides whose record an account is linked to.
  if (!plan || plan.movesAccount) throw new Refusal('not_look_alikes');
  await mergePeople(write, by, plan);
  return true;
}

/** Any of a class's staff may do this. Gives the receipt. */
export async function mergeLookAlikes(
  write: Write,
  member: Member,
  place: Place,
  pair: LookAlike,
): Promise<string | undefined> {
  const sheet = await findSheet(write.db, place);
  if (sheet?.deletedIn !== null) throw new Refusal('no_sheet');
  if (!(await mergePair(write, member.key, pair, place))) return undefined;
  const at = await noteTurn(write, member, [place], { kind: 'merge', pair });
  return receiptOf(write.db, [place], at);
}

/** After a restore the two come back in either order. Until both have, there is nothing to merge. */
export async function mergeAgain(write: Write, place: Place, turn: Turn): Promise<void> {
  const { pair, by, isHearsay } = turn;
  if (!pair) return;
  const byKey = await keyOfMember(write, by);
  await unlessRefused(write, () => mergePair(write, byKey, pair, isHearsay ? place : undefined));
}
