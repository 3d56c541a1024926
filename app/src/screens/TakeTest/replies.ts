import { followOption, type TestQuestion } from '@sunday-school/core';
import type { TestDraft } from '../../state/drafts';

/** `among` is the options as they read when one was chosen. */
export type Given = TestDraft[string] & { among?: string[] };

export interface Reply {
  questionId: string;
  choice?: number;
  text?: string;
}

/** The draft's answer to a question as it reads today. A choice follows its option through edits. */
export function replyTo({ id, kind, options }: TestQuestion, draft: TestDraft): Reply {
  const { choice, text, among = options }: Given = draft[id] ?? {};
  if (kind === 'text') return { questionId: id, text };
  return {
    questionId: id,
    choice: choice === undefined ? choice : followOption(choice, among, options),
  };
}

export const isBlank = ({ choice, text }: Reply): boolean => choice === undefined && !text?.trim();

export const saysTheSame = (typed: Reply, stored?: Reply): boolean =>
  typed.choice === stored?.choice && (typed.text?.trim() ?? '') === (stored?.text ?? '');
