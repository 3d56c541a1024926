import { isSameValue, type TestQuestion } from '@sunday-school/core';
import { randomUUID } from 'expo-crypto';
import { translate as t } from '../../i18n';
import { dotted } from '../../utils/wording';

export interface QuestionValues {
  id: string;
  kind: 'choice' | 'text';
  prompt: string;
  options: string[];
  /** -1 until one is picked. */
  correctIndex: number;
  points: string;
}

export function blankQuestion(kind: QuestionValues['kind']): QuestionValues {
  return {
    id: randomUUID(),
    kind,
    prompt: '',
    options: kind === 'choice' ? ['', ''] : [],
    correctIndex: -1,
    points: '1',
  };
}

export function toValues({
  id,
  kind,
  prompt,
  options,
  correctIndex,
  points,
}: TestQuestion): QuestionValues {
  return { id, kind, prompt, options, correctIndex: correctIndex ?? -1, points: String(points) };
}

export function showQuestions(questions: QuestionValues[]): string {
  const lines = questions.map(({ prompt, options, correctIndex, points }, index) => {
    const offered = options.map((option, at) => (at === correctIndex ? `${option} ✓` : option));
    const worth = t('test.worth', { count: Number(points) });
    return `\n${index + 1}. ${dotted(prompt, offered.join(' / '), worth)}`;
  });
  return lines.join('');
}

/** Joins two people's edits question by question. Undefined where both changed or removed the same one. */
export function mergeQuestions(
  ...sides: [before: QuestionValues[], mine: QuestionValues[], theirs: QuestionValues[]]
): QuestionValues[] | undefined {
  const merged: QuestionValues[] = [];
  for (const id of new Set([...sides[2], ...sides[1]].map((one) => one.id))) {
    const [before, mine, theirs] = sides.map((side) => side.find((one) => one.id === id));
    const changed = [mine, theirs].filter((one) => !isSameValue(one, before));
    if (changed.length === 2 && !isSameValue(mine, theirs)) return undefined;
    const kept = changed.length > 0 ? changed[0] : before;
    if (kept) merged.push(kept);
  }
  return merged;
}
