/**
 * Which save wins. Every save of a sheet gets a rank, a time on the server's clock, and each
 * mark and each number keeps the value of the highest-ranked save that touched it.
 */

export const SHEET_FIGURES = ['visitors', 'bibles', 'offeringCents'] as const;
export type SheetFigure = (typeof SHEET_FIGURES)[number];

/** Far less than a millisecond, and exact in a double at the size of today's timestamps. */
const NUDGE = 1 / 64;

/**
 * When a save was made, on the server's clock. `updatedAt` and `sentAt` come from one phone,
 * so their difference is right even when its clock is not.
 */
export function dateSave(now: number, updatedAt: number, sentAt?: number): number {
  return sentAt === undefined ? Math.min(now, updatedAt) : now - Math.max(0, sentAt - updatedAt);
}

/** Ranks of the saves whose order against this one is known, whatever the clocks say. */
export interface Neighbours {
  /** The highest among the revisions that the author had seen. */
  seen: number | null;
  /** The save made just before it in the same queue. */
  earlier: number | null;
  /** The save made just after it in the same queue, where that arrived first. */
  later: number | null;
}

export function rankSave(madeAt: number, { seen, earlier, later }: Neighbours): number {
  const floor = Math.max(seen ?? -Infinity, earlier ?? -Infinity);
  const rank = Math.max(madeAt, floor + NUDGE);
  if (later === null || rank < later) return rank;
  // The order within one queue is certain, so it holds even against a revision that was seen.
  const bottom = floor < later ? floor : (earlier ?? -Infinity);
  return Math.max(later - NUDGE, (bottom + later) / 2);
}

/** A value with the save that set it. `source` names the queue or, without one, the author. */
export interface Claim {
  value: number;
  rank: number;
  revision: number;
  source: string;
}

export interface Verdict {
  wins: boolean;
  /** Two people set different values, and neither had seen the other's. */
  disputed: boolean;
}

/** Weighs an arriving value against the one held. Of equal ranks, the later arrival wins. */
export function weigh(arriving: Claim, held: Claim | undefined, baseRevision?: number): Verdict {
  if (!held) return { wins: true, disputed: false };
  const wins = arriving.rank >= held.rank;
  const unseen = baseRevision === undefined ? !wins : held.revision > baseRevision;
  return {
    wins,
    disputed: unseen && arriving.value !== held.value && arriving.source !== held.source,
  };
}

/** What a user touched on a sheet. Marks are keyed by person id. */
export interface SheetEdits extends Partial<Record<SheetFigure, number>> {
  marks: Record<string, boolean>;
}

/** Lays edits over one another, oldest first: the last value of each mark and number stays. */
export function layer(...edits: SheetEdits[]): SheetEdits {
  const result: SheetEdits = { marks: {} };
  for (const edit of edits) {
    Object.assign(result.marks, edit.marks);
    for (const figure of SHEET_FIGURES) {
      if (edit[figure] !== undefined) result[figure] = edit[figure];
    }
  }
  return result;
}
