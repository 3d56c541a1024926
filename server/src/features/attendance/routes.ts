import { lastSheetDay, routes } from '@sunday-school/core';
import { inOwnClasses, ownClass } from '../../access/classes';
import { readPage, wholeList } from '../../db/paging';
import { permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { readHistory, setSheetDeleted } from './history';
import { readRegister, registerVersions } from './registers';
import { saveSheet } from './save';
import { readSheet } from './sheets';

const withDeleted = <T extends { deletedIn: number | null }>({
  deletedIn,
  ...sheet
}: T): Omit<T, 'deletedIn'> & { deleted: boolean } => ({ ...sheet, deleted: deletedIn !== null });

export const attendance: Feature = ({ serve, write, db }) => {
  serve(routes.getSheet, async ({ caller, params }) =>
    readSheet(db, await ownClass(db, caller, params.id), params.date),
  );

  serve(routes.saveSheet, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const klass = await ownClass(tx.db, caller, params.id);
      if (params.date > lastSheetDay(caller.today)) throw new Refusal('sheet_in_future');
      return saveSheet(tx, caller, klass, params.date, body);
    }),
  );

  for (const route of [routes.deleteSheet, routes.restoreSheet]) {
    serve(route, ({ caller, params }) =>
      write(caller, async (tx) => {
        const klass = await ownClass(tx.db, caller, params.id);
        await setSheetDeleted(tx, caller, klass, params.date, route === routes.deleteSheet);
        return readSheet(tx.db, klass, params.date);
      }),
    );
  }

  const { moveSheet, putBackSheet, mergeNewcomers, sendQueue, updateObservation } = routes;
  for (const route of [moveSheet, putBackSheet, mergeNewcomers, sendQueue, updateObservation]) {
    serve(route, () => Promise.reject(new Refusal('server_fault')));
  }

  serve(routes.listSheetHistory, async ({ caller, params, query }) =>
    readHistory(db, (await ownClass(db, caller, params.id)).key, params.date, query),
  );

  serve(routes.listSheets, async ({ caller, params, query }) => {
    const sheets = db
      .selectFrom('sheets')
      .select(['date', 'deletedIn', 'present', 'expected'])
      .where('classKey', '=', (await ownClass(db, caller, params.id)).key);
    const order = { by: { date: 'text' }, descending: true } as const;
    return readPage(sheets, query, order, (rows) => rows.map(withDeleted));
  });

  serve(routes.getDaySheets, async ({ caller, params }) => {
    const sheets = await db
      .selectFrom('sheets')
      .innerJoin('classes', 'classes.key', 'sheets.classKey')
      .select(['classes.id as classId', 'revision', 'deletedIn', 'present', 'expected'])
      .where(inOwnClasses(caller, 'sheets'))
      .where('date', '=', params.date)
      .execute();
    return wholeList(sheets.map(withDeleted));
  });

  serve(routes.listRegisterVersions, async ({ caller }) => {
    const versions = await registerVersions(db, caller);
    return wholeList(versions.map(({ classId, version }) => ({ classId, version })));
  });

  serve(routes.listRegisters, async ({ caller, query }) => {
    // The versions are read first, so a register is never older than the version that it bears.
    const versions = await registerVersions(db, caller, query.classIds);
    permitted(versions.length === new Set(query.classIds).size);
    const registers = [];
    for (const version of versions) registers.push(await readRegister(db, version));
    return wholeList(registers);
  });
};
