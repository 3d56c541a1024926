import { routes } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { planImport, storeImport } from './import';

// The file libraries are large and seldom used, so they load at the first file and not at start.
export const peopleFile: Feature = ({ serve, write, db }) => {
  serve(routes.importPeople, async ({ caller, query, body, say }) => {
    if (!Buffer.isBuffer(body)) throw new Refusal('file_unreadable');
    const rows = await (await import('./table')).readTable(body);
    if (query.commit === 'false')
      return (await planImport(db, caller, rows, query.dateOrder, say)).result;
    return write(caller, async (tx) => {
      const plan = await planImport(tx.db, caller, rows, query.dateOrder, say);
      const problem = plan.result.rows.find(({ status }) => status === 'problem');
      if (problem && query.skipProblems === 'false') {
        throw new Refusal('file_has_problems', {
          line: problem.line,
          cause: problem.notes[0] ?? '',
        });
      }
      await storeImport(tx, caller, plan);
      return { ...plan.result, committed: true };
    });
  });

  serve(routes.exportPeople, async ({ caller, language, reply }) => {
    reply.header('content-disposition', 'attachment; filename="people.csv"');
    return (await import('./export')).exportPeople(db, caller, language);
  });
};
