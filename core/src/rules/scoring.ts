export interface Scorable {
  id: string;
  kind: 'choice' | 'text';
  correctIndex?: number | null;
  points: number;
}

export interface Reply {
  questionId: string;
  choice?: number;
  /** The points that a teacher gave. On a choice, they stand in place of the key's. */
  awarded?: number;
}

export function maxScoreOf(questions: readonly Scorable[]): number {
  return questions.reduce((sum, question) => sum + question.points, 0);
}

export const hasKey = (questions: readonly Scorable[]): boolean =>
  questions.some(({ kind }) => kind === 'choice');

/** What one answer earns, which is never more than its question is worth. Null for unmarked text. */
export function markOf(question: Scorable, reply?: Omit<Reply, 'questionId'>): number | null {
  if (reply?.awarded !== undefined) return Math.min(reply.awarded, question.points);
  if (question.kind === 'text') return null;
  return reply?.choice === question.correctIndex ? question.points : 0;
}

/** The sum of the marks. Null while any text is unmarked. */
export function scoreOf(questions: readonly Scorable[], replies: readonly Reply[]): number | null {
  let score = 0;
  for (const question of questions) {
    const reply = replies.find(({ questionId }) => questionId === question.id);
    const mark = markOf(question, reply);
    if (mark === null) return null;
    score += mark;
  }
  // In binary, 0.1 + 0.2 is not 0.3.
  return Number(score.toPrecision(12));
}

/** The marks that a teacher gave, by question id. */
export function marksIn(replies: readonly Reply[] | null): Record<string, number | null> {
  return Object.fromEntries((replies ?? []).map((one) => [one.questionId, one.awarded ?? null]));
}

type Options = readonly string[];

/** Where an option stands after an edit: found by its words or, if only reworded, by its place. */
export function followOption(index: number, before: Options, after: Options): number | undefined {
  const [was = '', now = ''] = [before[index], after[index]];
  if (was === now) return index;
  const reworded = before.length === after.length && !before.includes(now);
  const moved = after.findIndex((option, at) => option === was && before[at] !== was);
  if (moved >= 0) return moved;
  return reworded ? index : undefined;
}

type Laid = Pick<Scorable, 'id' | 'kind'> & { options: Options };

/** Whether answers to `before` mean the same for `after`: nothing was added, removed or reordered. */
export function keepsStructure(before: readonly Laid[], after: readonly Laid[]): boolean {
  return (
    before.length === after.length &&
    before.every(({ id, kind, options }, order) => {
      const now = after[order];
      return (
        now?.id === id &&
        now.kind === kind &&
        now.options.length === options.length &&
        options.every((_, index) => followOption(index, options, now.options) === index)
      );
    })
  );
}

export const TEST_PHASES = ['draft', 'upcoming', 'open', 'closed'] as const;
export type TestPhase = (typeof TEST_PHASES)[number];

/** A test takes submissions only while it is `open`. Times are in milliseconds. */
export function phaseOf(
  test: { status: 'draft' | 'published' | 'closed'; opensAt: number; closesAt: number },
  now: number,
): TestPhase {
  if (test.status !== 'published') return test.status;
  if (now > test.closesAt) return 'closed';
  return now < test.opensAt ? 'upcoming' : 'open';
}
