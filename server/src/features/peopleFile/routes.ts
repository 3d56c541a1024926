import { LIMITS, routes } from '@sunday-school/core';
import { firstTime } from '../../db/write';
import { Refusal } from '../../support/refusal';
import type { Feature } from '../feature';

// The file libraries are large and seldom used, so they load at the first file and not at start.
export const peopleFile: Feature = ({ serve, write, db }) => {
  serve(routes.importPeople, async ({ caller, query, body, language }) => {
    if (!Buffer.isBuffer(body)) throw new Refusal('file_unreadable');
    const { prepareImport } = await import('./import');
    const { dateOrder } = query;
    const { preview, commit } = await prepareImport(db, caller, language, body, { dateOrder });
    if (preview.ambiguousDate)
      throw new Refusal('ambiguous_dates', { value: preview.ambiguousDate });
    if (query.commit === 'false') return preview;
    return write(caller, (tx) => commit(tx, { skipProblems: query.skipProblems === 'true' }));
  });

  serve(routes.reviewImport, async ({ caller, body, language }) => {
    const bytes = Buffer.from(body.file, 'base64');
    if (bytes.length > LIMITS.peopleFileBytes)
      throw new Refusal('too_large', { megabytes: LIMITS.peopleFileBytes / 1e6 });
    const { prepareImport } = await import('./import');
    const { preview, commit } = await prepareImport(db, caller, language, bytes, body.choices);
    if (!body.commit) return preview;
    const { id, plan } = body.commit;
    return write(caller, async (tx) =>
      (await firstTime(tx, `${id}:${plan}`))
        ? commit(tx, { plan, skipProblems: true })
        : { ...preview, committed: true, repeated: true },
    );
  });

  serve(routes.exportPeople, async ({ caller, language, reply }) => {
    reply.header('content-disposition', 'attachment; filename="people.csv"');
    return (await import('./export')).exportPeople(db, caller, language);
  });
};
