import { routes, type Day, type Sheet } from '@sunday-school/core';
import { inOwnClasses, ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, wholeList } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { addStudent } from './addStudent';
import { takeMove, takeSave } from './arrivals';
import { readHistory } from './history';
import { mergeLookAlikes } from './lookAlikes';
import { isFlagged } from './notices';
import { readRegister, readRegisters, registerVersions } from './registers';
import { isMoved, readSheet, showSheet, type Place, type SheetRow } from './sheets';
import { putBackSheet, setSheetDeleted } from './undo';

async function ownPlace(db: Db, member: Member, at: { id: string; date: Day }): Promise<Place> {
  return { klass: await ownClass(db, member, at.id), date: at.date };
}

const SUMMARY = ['deletedIn', 'takenAt', 'present', 'expected'] as const;

function summaryOf({
  deletedIn,
  takenAt,
  present,
  expected,
}: Pick<SheetRow, (typeof SUMMARY)[number]>): {
  deleted: boolean;
  taken: boolean;
  present: number;
  expected: number;
} {
  return { deleted: deletedIn !== null, taken: takenAt !== null, present, expected };
}

export const attendance: Feature = ({ serve, write, db }) => {
  serve(routes.getSheet, async ({ caller, params }) =>
    readSheet(db, caller, await ownPlace(db, caller, params)),
  );

  serve(routes.saveSheet, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const place = await ownPlace(tx.db, caller, params);
      const { saveId, skipped, stored, ...saved } = await takeSave(tx, caller, place, body);
      const sheet =
        stored && saved.place === place
          ? await showSheet(tx.db, caller, place, stored.students, stored.sheet)
          : await readSheet(tx.db, caller, place);
      return { saveId, skipped, ...sheet };
    }),
  );

  serve(routes.moveSheet, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const from = await ownPlace(tx.db, caller, params);
      const to = await ownPlace(tx.db, caller, { id: body.toClassId, date: body.toDate });
      const { saveId, skipped } = await takeMove(tx, caller, from, to, body);
      return { ...(await readSheet(tx.db, caller, to)), saveId, skipped };
    }),
  );

  /** Changes a sheet, and answers with it and the change's receipt. */
  const changeSheet = (
    { caller, params }: { caller: Member; params: { id: string; date: Day } },
    change: (tx: Write, place: Place) => Promise<string | undefined>,
  ): Promise<Sheet & { receipt?: string }> =>
    write(caller, async (tx) => {
      const place = await ownPlace(tx.db, caller, params);
      const receipt = await change(tx, place);
      return { ...(await readSheet(tx.db, caller, place)), receipt };
    });

  serve(routes.deleteSheet, (call) =>
    changeSheet(call, (tx, place) => setSheetDeleted(tx, call.caller, place, true)),
  );

  serve(routes.restoreSheet, (call) =>
    changeSheet(call, (tx, place) => setSheetDeleted(tx, call.caller, place, false)),
  );

  serve(routes.putBackSheet, (call) =>
    changeSheet(call, (tx, place) => putBackSheet(tx, call.caller, place, call.body)),
  );

  serve(routes.mergeNewcomers, (call) =>
    changeSheet(call, (tx, place) => mergeLookAlikes(tx, call.caller, place, call.body)),
  );

  serve(routes.listSheetHistory, async ({ caller, params, query }) =>
    readHistory(db, (await ownClass(db, caller, params.id)).key, params.date, query),
  );

  serve(routes.listSheets, async ({ caller, params, query }) => {
    const sheets = db
      .selectFrom('sheets')
      .select(['date', 'movedIn', ...SUMMARY])
      .where('classKey', '=', (await ownClass(db, caller, params.id)).key);
    const order = { by: { date: 'text' }, descending: true } as const;
    return readPage(sheets, query, order, (rows) =>
      rows.map((row) => ({ date: row.date, ...summaryOf(row), moved: isMoved(row) })),
    );
  });

  serve(routes.getDaySheets, async ({ caller, params }) => {
    const sheets = await db
      .selectFrom('sheets')
      .innerJoin('classes', 'classes.key', 'sheets.classKey')
      .select(['classes.id as classId', 'revision', ...SUMMARY, isFlagged(caller).as('flagged')])
      .where(inOwnClasses(caller, 'sheets'))
      .where('date', '=', params.date)
      .execute();
    return wholeList(
      sheets.map(({ classId, revision, flagged, ...row }) => ({
        classId,
        revision,
        ...summaryOf(row),
        flagged: Boolean(flagged),
      })),
    );
  });

  serve(routes.listRegisterVersions, async ({ caller }) => {
    const versions = await registerVersions(db, caller);
    return wholeList(versions.map(({ classId, version }) => ({ classId, version })));
  });

  serve(routes.listRegisters, async ({ caller, query }) => {
    const versions = await registerVersions(db, caller, query.classIds);
    permitted(versions.length === new Set(query.classIds).size);
    return wholeList(await readRegisters(db, caller, versions, query.date));
  });

  serve(routes.addStudent, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const klass = await ownClass(tx.db, caller, params.id);
      await addStudent(tx, klass, body);
      const version = { key: klass.key, classId: klass.id, version: tx.revision };
      return { ...(await readRegister(tx.db, caller, version)), saveId: body.saveId };
    }),
  );
};
