import { randomUUID } from 'node:crypto';
import {
  dateSave,
  rankSave,
  SHEET_FIGURES,
  weigh,
  type Answer,
  type Day,
  type routes,
  type SheetSave,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import { bit, type Db, type Tables } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { DISPUTED, OVERRULED, type StoredChange } from './history';
import { takeRoll } from './roll';
import { findSheet, loadStudents, showSheet, type SheetRow, type Student } from './sheets';
import {
  loadHeld,
  loadSurroundings,
  NO_SURROUNDINGS,
  sourceOf,
  type Held,
  type Subject,
} from './standing';

type Saved = Answer<typeof routes.saveSheet>;
type Dispute = Omit<Tables['disputes'], 'sheetKey'>;

/** Turns a save into values by subject. A mark for someone who was never in the class is skipped. */
async function readValues(
  { db, schoolKey }: Write,
  students: readonly Student[],
  save: SheetSave,
): Promise<{ values: Map<Subject, number>; skipped: Saved['skipped'] }> {
  const keys = new Map(students.map(({ personId, key }) => [personId, key]));
  const marks = save.marks ?? [];
  const strangers = marks.map(({ personId }) => personId).filter((id) => !keys.has(id));
  for (const [id, survivor] of await findPeople(db, schoolKey, strangers)) {
    if (keys.has(survivor.id)) keys.set(id, survivor.key);
  }
  const values = new Map<Subject, number>();
  for (const { personId, present } of marks) {
    const key = keys.get(personId);
    // Two marks lead to one person after a merge, and present wins.
    if (key !== undefined) values.set(key, present ? 1 : (values.get(key) ?? 0));
  }
  for (const figure of SHEET_FIGURES) {
    if (save[figure] !== undefined) values.set(figure, save[figure]);
  }
  return { values, skipped: marks.filter(({ personId }) => !keys.has(personId)) };
}

const placeOf = (subject: Subject): Pick<Dispute, 'field' | 'personKey'> =>
  typeof subject === 'number'
    ? { field: 'present', personKey: subject }
    : { field: subject, personKey: 0 };

/** Puts each winning value into `held`, and says what happened to each. */
function applyValues(
  held: Map<Subject, Held>,
  values: Map<Subject, number>,
  stamp: Omit<Held, 'value'>,
  baseRevision: number | undefined,
): { changes: StoredChange[]; disputes: Dispute[] } {
  const changes: StoredChange[] = [];
  const disputes: Dispute[] = [];
  for (const [subject, value] of values) {
    const arriving = { ...stamp, value };
    const before = held.get(subject);
    const { wins, disputed } = weigh(arriving, before, baseRevision);
    if (wins) held.set(subject, arriving);
    if (before?.value === value) continue;
    const outcome = (wins ? 0 : OVERRULED) + (disputed ? DISPUTED : 0);
    changes.push([subject, value, before?.value ?? null, outcome]);
    if (disputed && before) {
      const [kept, other] = wins ? [arriving, before] : [before, arriving];
      disputes.push({
        ...placeOf(subject),
        revision: stamp.revision,
        kept: kept.value,
        keptByKey: kept.byKey,
        other: other.value,
        otherByKey: other.byKey,
      });
    }
  }
  return { changes, disputes };
}

/** A disagreement ends when someone who has seen it sets the value, or when the value moves on. */
async function updateDisputes(
  db: Db,
  sheetKey: number,
  held: Map<Subject, Held>,
  { revision, seen }: { revision: number; seen: number },
  fresh: Dispute[],
): Promise<void> {
  const { rows: open } = await sql<Tables['disputes']>`
    select * from disputes where "sheetKey" = ${sheetKey}`.execute(db);
  const renewed = new Set(fresh.map(({ field, personKey }) => field + personKey));
  const staying = open.filter((dispute) => {
    const now = held.get(dispute.field === 'present' ? dispute.personKey : dispute.field);
    const settled = now?.revision === revision && seen >= dispute.revision;
    return (
      !settled && now?.value === dispute.kept && !renewed.has(dispute.field + dispute.personKey)
    );
  });
  if (staying.length === open.length && fresh.length === 0) return;
  await db.deleteFrom('disputes').where('sheetKey', '=', sheetKey).execute();
  await insertAll(db, 'disputes', [...staying, ...fresh.map((one) => ({ ...one, sheetKey }))]);
}

/** Applies one save to a sheet, once, together with its history row. */
export async function saveSheet(
  write: Write,
  member: Member,
  klass: ClassRef,
  date: Day,
  save: SheetSave,
): Promise<Saved> {
  const { db, now } = write;
  const { saveId = randomUUID(), baseRevision } = save;
  const students = await loadStudents(db, klass.key);
  const before = await findSheet(db, klass.key, date);
  const around = before ? await loadSurroundings(db, before, save) : NO_SURROUNDINGS;
  if (around.repeat !== null) {
    const skipped = JSON.parse(around.repeat) as Saved['skipped'];
    return { ...(await showSheet(db, klass, date, students, before)), saveId, skipped };
  }

  const sentAt = save.sentAt === undefined ? undefined : Date.parse(save.sentAt);
  const rank = rankSave(dateSave(now, Date.parse(save.updatedAt), sentAt), around);
  // Whoever saw the sheet deleted saw it blank, and must not inherit its marks. Any other save
  // was made for the sheet as it stood, and revives it.
  const startsOver =
    before?.deletedIn != null &&
    (baseRevision === undefined
      ? rank >= (around.deletedAt ?? 0)
      : baseRevision >= before.deletedIn);
  if (startsOver) await db.deleteFrom('marks').where('sheetKey', '=', before.key).execute();

  const revision = (before?.revision ?? 0) + 1;
  const held = before && !startsOver ? await loadHeld(db, before) : new Map<Subject, Held>();
  const { values, skipped } = await readValues(write, students, save);
  const stamp = { rank, revision, byKey: member.key, source: sourceOf(save.queueId, member.key) };
  const { changes, disputes } = applyValues(held, values, stamp, baseRevision);

  const isLatest = !before || rank >= (around.peak ?? 0);
  const state = {
    ...takeRoll(students, date, (key) => held.get(key)?.value === 1),
    visitors: held.get('visitors')?.value ?? 0,
    bibles: held.get('bibles')?.value ?? 0,
    offeringCents: held.get('offeringCents')?.value ?? 0,
    figureRevisions: JSON.stringify(
      Object.fromEntries(SHEET_FIGURES.map((figure) => [figure, held.get(figure)?.revision])),
    ),
    revision,
    deletedIn: null,
    takenByKey: isLatest ? member.key : before.takenByKey,
    updatedAt: isLatest ? Math.floor(rank) : before.updatedAt,
  };
  const takenBy = isLatest ? member.id : before.takenBy;
  let sheet: SheetRow;
  if (before) {
    await db.updateTable('sheets').set(state).where('key', '=', before.key).execute();
    await updateDisputes(
      db,
      before.key,
      held,
      { revision, seen: baseRevision ?? revision },
      disputes,
    );
    sheet = { ...before, ...state, takenBy };
  } else {
    const columns = {
      ...state,
      id: randomUUID(),
      schoolKey: write.schoolKey,
      classKey: klass.key,
      date,
    };
    const { key } = await db
      .insertInto('sheets')
      .values(columns)
      .returning('key')
      .executeTakeFirstOrThrow();
    sheet = { ...columns, key, takenBy };
  }

  const won = [...held].flatMap(([personKey, { value, revision: setIn }]) =>
    typeof personKey === 'number' && setIn === revision
      ? [{ sheetKey: sheet.key, personKey, present: bit(value === 1), revision }]
      : [],
  );
  if (won.length > 0) {
    await db
      .insertInto('marks')
      .values(won)
      .onConflict((conflict) =>
        conflict
          .columns(['sheetKey', 'personKey'])
          .doUpdateSet({ present: sql`excluded.present`, revision }),
      )
      .execute();
  }
  await db
    .insertInto('sheetEvents')
    .values({
      sheetKey: sheet.key,
      revision,
      kind: 'save',
      byKey: member.key,
      saveId,
      queueId: save.queueId ?? null,
      sequence: save.sequence ?? null,
      rank,
      peakRank: Math.max(rank, around.peak ?? rank),
      receivedAt: now,
      changes: JSON.stringify(changes),
      skipped: JSON.stringify(skipped),
    })
    .execute();
  write.changed('attendance', klass.id);
  return { ...(await showSheet(db, klass, date, students, sheet)), saveId, skipped };
}
