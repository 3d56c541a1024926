import type { Day, ImportChoices, ImportResult, Language } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { speaker, type Say } from '../../support/words';
import { knownOf } from './known';
import { linesOf } from './likeness';
import { bytesOf, ordersOf, type Orders } from './orders';
import { placeOf, planImport } from './plan';
import { readPeopleFile } from './read';
import type { Snapshot } from './snapshot';

/* The part of an import that runs in a worker: all but its reading from and writing to the database. */

export interface ImportRequest {
  bytes: Buffer;
  choices: ImportChoices;
  language: Language;
  /** The caller cannot answer questions, so even a preview refuses a date that reads two ways. */
  needsDateOrder?: boolean;
  /** Stores it, unless it rests on a guess or is no longer the `plan` that was shown. */
  commit?: { id?: string; plan?: string; skipProblems: boolean };
}

interface Circumstances {
  school: Snapshot;
  today: Day;
  /** This very commit was stored before. */
  isRepeat: boolean;
}

interface Prepared {
  /** An `ImportResult` as JSON. */
  answer: Buffer;
  /** At most so much would be added to the database. */
  newBytes: number;
  /** What to store, for a commit that is no repeat. */
  orders?: Orders;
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

const asJson = (result: ImportResult): Buffer => Buffer.from(JSON.stringify(result));

async function prepare(
  { bytes, choices, language, needsDateOrder, commit }: ImportRequest,
  { school, today, isRepeat }: Circumstances,
): Promise<Prepared> {
  const say = speaker(language);
  const known = knownOf(school, today);
  const reading = await readPeopleFile(bytes, choices.tabs ?? {}, {
    order: choices.dateOrder,
    today,
    language,
    knownClasses: school.classes.filter(({ archivedOn }) => !archivedOn).map(({ name }) => name),
    knownEnrolments: [...known.places.values()].flat().length,
  });
  const plan = planImport(reading, linesOf(reading.entries), known, choices, say);
  const { result } = plan;
  if (needsDateOrder && result.ambiguousDate)
    throw new Refusal('ambiguous_dates', { value: result.ambiguousDate });
  const newBytes = bytesOf(plan);
  if (!commit) return { answer: asJson(result), newBytes };
  if (isRepeat)
    return { answer: asJson({ ...result, committed: true, repeated: true }), newBytes: 0 };
  if (commit.plan !== undefined && commit.plan !== result.plan) throw new Refusal('import_changed');
  requireNoGuess(result, say);
  if (!commit.skipProblems) requireNoProblem(result, say);
  return { answer: asJson({ ...result, committed: true }), newBytes, orders: ordersOf(plan) };
}

/** A refusal is returned, since one that is thrown would lose its class on the way. */
export function prepareImport(
  request: ImportRequest,
  given: Circumstances,
): Promise<Prepared | { refusal: Pick<Refusal, 'code' | 'values'> }> {
  return prepare(request, given).catch((error: unknown) => {
    if (error instanceof Refusal) return { refusal: { code: error.code, values: error.values } };
    throw error;
  });
}
