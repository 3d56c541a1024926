import type { ImportChoices, ImportResult, Language } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { speaker, type Say } from '../../support/words';
import { readKnown, stampOf } from './known';
import { linesOf } from './likeness';
import { placeOf, planImport, type ImportPlan } from './plan';
import { readPeopleFile } from './read';
import { storeImport } from './store';

export interface PreparedImport {
  preview: ImportResult;
  /** Stores it, unless it rests on a guess or is no longer the `plan` that was shown. */
  commit(write: Write, terms: { plan?: string; skipProblems: boolean }): Promise<ImportResult>;
}

function requireNoGuess({ tabs, ambiguousDate, rows }: ImportResult, say: Say): void {
  const unsure = tabs.find(({ isRead, question }) => question && (isRead || rows.length === 0));
  if (unsure) {
    const question = [tabs.length > 1 && unsure.name, unsure.question].filter(Boolean).join(': ');
    throw new Refusal('import_unsure_columns', { question });
  }
  if (ambiguousDate) throw new Refusal('ambiguous_dates', { value: ambiguousDate });
  const row = rows.find(({ doubt }) => doubt?.answer === null);
  if (row)
    throw new Refusal('import_unsure_row', { place: placeOf(say, tabs, row), name: row.fullName });
}

function requireNoProblem({ tabs, rows }: ImportResult, say: Say): void {
  const row = rows.find(({ status }) => status === 'problem');
  if (row)
    throw new Refusal('file_has_problems', {
      place: placeOf(say, tabs, row),
      cause: row.notes[0] ?? '',
    });
}

/** Reads and plans outside the write, which plans again only if the school changed meanwhile. */
export async function prepareImport(
  db: Db,
  member: Member,
  language: Language,
  bytes: Buffer,
  choices: ImportChoices,
): Promise<PreparedImport> {
  const say = speaker(language);
  const known = await readKnown(db, member);
  const reading = await readPeopleFile(bytes, choices.tabs ?? {}, {
    order: choices.dateOrder,
    today: member.today,
    language,
    knownClasses: known.classes.filter(({ archivedOn }) => !archivedOn).map(({ name }) => name),
  });
  const lines = linesOf(reading.entries);
  const first = planImport(reading, lines, known, choices, say);
  const current = async (write: Write): Promise<ImportPlan> =>
    (await stampOf(write.db, member.schoolKey)) === known.stamp
      ? first
      : planImport(reading, lines, await readKnown(write.db, member), choices, say);
  return {
    preview: first.result,
    async commit(write, { plan: shown, skipProblems }) {
      const plan = await current(write);
      if (shown !== undefined && shown !== plan.result.plan) throw new Refusal('import_changed');
      requireNoGuess(plan.result, say);
      if (!skipProblems) requireNoProblem(plan.result, say);
      await storeImport(write, plan, member.today);
      return { ...plan.result, committed: true };
    },
  };
}
