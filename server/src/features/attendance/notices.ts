import { groupBy, type Disagreement, type LookAlike, type Sheet } from '@sunday-school/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Member } from '../../access/gate';
import type { Db, Tables } from '../../db/schema';
import { keyIn, memberName } from '../../db/sql';

/* What asks for a look on a sheet, until someone has had one. */

export type Notices = Pick<Sheet, 'disagreements' | 'revived' | 'lookAlikes'>;
type Noticed = Pick<Selectable<Tables['sheets']>, 'key' | 'revision' | 'deletedIn' | 'revivedIn'>;

export const NO_NOTICES: Notices = { disagreements: [], revived: false, lookAlikes: [] };

const isShownTo = (member: Member): RawBuilder<boolean> =>
  sql`(looked = 0 or "otherByKey" = ${member.key})`;

/** Whether the sheet in scope has a notice for this member. */
export const isFlagged = (member: Member): RawBuilder<boolean | number> =>
  sql`(sheets."deletedIn" is null and (sheets."revivedIn" is not null
    or exists (select 1 from disagreements where "sheetKey" = sheets.key and ${isShownTo(member)})
    or exists (select 1 from newcomers where "sheetKey" = sheets.key and "likeIn" is not null)))`;

type DisagreementRow = Pick<Disagreement, 'field' | 'personId' | 'fullName'> &
  Record<'sheetKey' | 'kept' | 'other' | 'unticked', number> &
  Record<'keptBy' | 'otherBy', string | null>;

/** Several takers can lose one row. A member is shown their own loss first. */
function oneForEach(rows: DisagreementRow[]): Disagreement[] {
  return [...groupBy(rows, ({ field, personId }) => field + personId).values()].flatMap((same) =>
    same.slice(0, 1).map(({ field, personId, fullName, kept, keptBy, other, otherBy }) => ({
      field,
      personId,
      fullName,
      kept: { value: kept, by: keptBy },
      other: { value: other, by: otherBy },
      unticked: same.some(({ unticked }) => unticked === 1),
    })),
  );
}

/** By sheet key, the notices that each sheet has. */
export async function loadNotices(
  db: Db,
  member: Member,
  sheets: readonly Noticed[],
): Promise<Map<number, Partial<Notices>>> {
  // It takes two saves to make any of them.
  const open = sheets.filter(({ revision, deletedIn }) => revision > 1 && deletedIn === null);
  if (open.length === 0) return new Map();
  const ofSheets = keyIn(
    'sheetKey',
    open.map(({ key }) => key),
  );
  const { rows: disagreements } = await sql<DisagreementRow>`
    select "sheetKey", field, p.id as "personId", p."fullName", kept, other, unticked,
      ${memberName('keptByKey')} as "keptBy", ${memberName('otherByKey')} as "otherBy"
    from disagreements d left join people p on p.key = d."personKey"
    where ${ofSheets} and ${isShownTo(member)}
    order by field, p."nameKey", d."personKey", "otherByKey" <> ${member.key}, unticked desc,
      d.revision desc`.execute(db);
  const { rows: pairs } = await sql<LookAlike & { sheetKey: number }>`
    select "sheetKey", p.id as "personId", q.id as "intoPersonId" from newcomers n
    join people p on p.key = n."personKey" join people q on q.key = n."likeKey"
    where ${ofSheets} and "likeIn" is not null order by p."nameKey", p.key`.execute(db);
  return new Map(
    open.map(({ key, revivedIn }) => {
      const own = oneForEach(disagreements.filter(({ sheetKey }) => sheetKey === key));
      const lookAlikes = pairs
        .filter(({ sheetKey }) => sheetKey === key)
        .map(({ personId, intoPersonId }) => ({ personId, intoPersonId }));
      const notices = {
        ...(own.length > 0 && { disagreements: own }),
        ...(revivedIn !== null && { revived: true }),
        ...(lookAlikes.length > 0 && { lookAlikes }),
      };
      return [key, notices];
    }),
  );
}

/** A member has looked at a sheet's notices up to a revision. Gives what is left of `revivedIn`. */
export async function reviewNotices(
  db: Db,
  member: Member,
  { key, revivedIn }: Noticed,
  upTo: number,
): Promise<number | null> {
  const seen = sql`"sheetKey" = ${key} and revision <= ${upTo}`;
  await sql`delete from disagreements where ${seen} and "otherByKey" = ${member.key}`.execute(db);
  await sql`update disagreements set looked = 1 where ${seen}`.execute(db);
  await sql`update newcomers set "likeIn" = null
    where "sheetKey" = ${key} and "likeIn" <= ${upTo}`.execute(db);
  if (revivedIn === null || revivedIn > upTo) return revivedIn;
  await db.updateTable('sheets').set({ revivedIn: null }).where('key', '=', key).execute();
  return null;
}
