import { LIMITS, routes, type ImportResult } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import type { Call, Feature } from '../feature';
import type { ImportRequest } from './prepare';

// This code is seldom used, so it loads at the first file and not at start.
export const peopleFile: Feature = (host) => {
  const { serve, db } = host;

  async function answer(
    { caller, language, reply }: Omit<Call<typeof routes.reviewImport>, 'body' | 'query'>,
    request: Omit<ImportRequest, 'language'>,
  ): Promise<ImportResult> {
    const { runImport } = await import('./import');
    const json = await runImport(host, caller, { ...request, language }, () => reply.raw.destroyed);
    // The worker has serialised the result, and Fastify sends bytes as they are.
    reply.type('application/json; charset=utf-8');
    return json as unknown as ImportResult;
  }

  serve(routes.importPeople, async ({ query, body, ...call }) => {
    if (!Buffer.isBuffer(body)) throw new Refusal('file_unreadable');
    const skipProblems = query.skipProblems === 'true';
    const commit = query.commit === 'true' ? { skipProblems } : undefined;
    return answer(call, {
      bytes: body,
      choices: { dateOrder: query.dateOrder },
      needsDateOrder: true,
      commit,
    });
  });

  serve(routes.reviewImport, async ({ body: { file, choices, commit }, ...call }) => {
    const bytes = Buffer.from(file, 'base64');
    if (bytes.length > LIMITS.peopleFileBytes)
      throw new Refusal('too_large', { megabytes: LIMITS.peopleFileBytes / 1e6 });
    return answer(call, { bytes, choices, commit: commit && { ...commit, skipProblems: true } });
  });

  serve(routes.exportPeople, async ({ caller, language, reply }) => {
    reply.header('content-disposition', 'attachment; filename="people.csv"');
    return (await import('./export')).exportPeople(db, caller, language);
  });
};
