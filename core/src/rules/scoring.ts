export interface Scorable {
  id: string;
  kind: 'choice' | 'text';
  correctIndex?: number | null;
  points: number;
}

export interface Reply {
  questionId: string;
  choice?: number;
  /** The points that a teacher gave a text answer. */
  awarded?: number;
}

export function maxScoreOf(questions: readonly Scorable[]): number {
  return questions.reduce((sum, question) => sum + question.points, 0);
}

/** Points for correct choices plus those given for text. Null while any text is unmarked. */
export function scoreOf(questions: readonly Scorable[], replies: readonly Reply[]): number | null {
  let score = 0;
  for (const question of questions) {
    const reply = replies.find(({ questionId }) => questionId === question.id);
    if (question.kind === 'choice') {
      if (reply?.choice === question.correctIndex) score += question.points;
    } else if (reply?.awarded === undefined) {
      return null;
    } else {
      score += reply.awarded;
    }
  }
  return score;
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
