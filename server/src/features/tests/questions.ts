import { createHash, randomUUID } from 'node:crypto';
import { maxScoreOf, type QuestionDraft, type TestQuestion } from '@sunday-school/core';

const wordingOf = ({ kind, prompt, options }: Omit<TestQuestion, 'id'>): string =>
  JSON.stringify([kind, prompt, options]);

/** A question without an id takes that of an earlier one in the very same words, or a new one. */
export function questionsFrom(
  testId: string,
  drafts: QuestionDraft[],
  before: TestQuestion[] = [],
): TestQuestion[] {
  const unclaimed = before.filter(({ id }) => !drafts.some((draft) => draft.id === id));
  function claim(wording: string): string {
    const at = unclaimed.findIndex((one) => wordingOf(one) === wording);
    return (at >= 0 && unclaimed.splice(at, 1)[0]?.id) || randomUUID();
  }
  return drafts.map((draft, order) => {
    const { kind, prompt, points } = draft;
    const { options = [], correctIndex = null } = kind === 'choice' ? draft : {};
    const worded = { testId, order, kind, prompt, options, correctIndex, points };
    return { id: draft.id ?? claim(wordingOf(worded)), ...worded };
  });
}

export function storeQuestions(questions: TestQuestion[]): { questions: string; maxScore: number } {
  return { questions: JSON.stringify(questions), maxScore: maxScoreOf(questions) };
}

/** Students are sent this, so the key has no part in it. */
export function editionOf(questions: TestQuestion[]): string {
  const layout = questions.map(({ id, kind, options }) => [id, kind, options]);
  return createHash('sha256').update(JSON.stringify(layout)).digest('base64url').slice(0, 16);
}
