import type { Change, RouteName, Topic } from '@sunday-school/core';

interface Freshness {
  /** A change to any of these makes the answer stale. */
  on: Topic[];
  /** How much it is worth keeping on disk: when room runs out, the lowest go first. */
  keep?: number;
  /** The input's `id` is a class's, so a change to another class leaves it alone. */
  ofClass?: true;
  /** It also changes as time passes, of which the feed says nothing. */
  ticks?: true;
}

/** Never dropped for room: without these the app cannot start offline. */
export const ESSENTIAL = 9;

const MEMBERS: Freshness = { on: ['members'] };
const MATCHES: Freshness = { on: ['members', 'people', 'classes'] };

/** Every answer that the app holds. The last five are no single route's. */
export const READS = {
  health: { on: [], ticks: true },
  getMe: { on: ['me', 'school'], keep: ESSENTIAL },
  getFirstSteps: { on: ['people', 'classes', 'members', 'attendance'] },
  getClass: { on: ['classes'] },
  listStaff: { on: ['staff'] },
  listEnrollments: { on: ['attendance'], ofClass: true },
  listMoveCandidates: { on: ['classes', 'people'] },
  getSheet: { on: ['attendance'], ofClass: true },
  listSheets: { on: ['attendance'], ofClass: true },
  getRollBook: { on: ['attendance'], ofClass: true },
  listSheetHistory: { on: ['attendance'], ofClass: true },
  getDaySheets: { on: ['attendance'], keep: 1 },
  listObservations: { on: ['observations'], ofClass: true, keep: 1 },
  previewDeletion: { on: ['me'] },
  listPeople: { on: ['people', 'classes'] },
  listErasures: { on: ['people'] },
  getPerson: { on: ['people', 'attendance'] },
  listPersonMarks: { on: ['people', 'attendance', 'classes'] },
  listPersonObservations: { on: ['observations', 'classes'] },
  listSimilarPeople: MATCHES,
  listSuggestions: MATCHES,
  previewMerge: { on: [] },
  previewRelink: { on: ['members', 'people', 'classes', 'tests', 'results'] },
  listMemberships: MEMBERS,
  getMembership: MEMBERS,
  countMemberships: MEMBERS,
  listDecisions: MEMBERS,
  getDashboard: { on: ['attendance', 'classes', 'units'] },
  getAttendanceReport: { on: ['attendance', 'classes'] },
  getDayReport: { on: ['attendance', 'classes', 'announcements'], keep: 1 },
  getMyAttendance: { on: ['attendance', 'classes'], keep: 2 },
  getMyAgenda: { on: ['classes', 'units', 'tests', 'announcements', 'inbox'], keep: 2 },
  listMyMarks: { on: ['attendance'], ofClass: true },
  listAbsentees: { on: ['attendance', 'classes', 'people', 'observations'], keep: 1 },
  listUnits: { on: ['units', 'classes'] },
  getUnit: { on: ['units'] },
  listTests: { on: ['tests', 'results', 'classes'], ticks: true },
  getTest: { on: ['tests', 'results'], ticks: true },
  listTestResults: { on: ['tests', 'results', 'classes'] },
  listFinance: { on: ['finance'] },
  getFinanceSummary: { on: ['finance', 'attendance'] },
  listUnrecordedOfferings: { on: ['finance', 'attendance'] },
  listAnnouncements: { on: ['announcements', 'scheduled', 'inbox', 'classes'], keep: 1 },
  listRegions: { on: [] },
  classes: { on: ['classes', 'people', 'units'], keep: ESSENTIAL },
  register: { on: [], ofClass: true, keep: 3 },
  registerCheck: { on: [] },
  lastCheck: { on: [], keep: 3 },
  directory: { on: ['people'], keep: 2 },
} satisfies Partial<
  Record<
    RouteName | 'classes' | 'register' | 'registerCheck' | 'lastCheck' | 'directory',
    Freshness
  >
>;

export type ReadName = keyof typeof READS;

/** A name, the input and, for a list that is read page by page, a mark of that. */
export type ReadKey = readonly [name: ReadName, input?: unknown, paged?: 'paged'];

export const freshnessOf = (key: readonly unknown[]): Freshness => READS[key[0] as ReadName];

export function classOf(key: readonly unknown[]): string | undefined {
  return freshnessOf(key).ofClass && (key[1] as { params: { id: string } }).params.id;
}

export function isStaleAfter(key: readonly unknown[], changes: Change[]): boolean {
  const [{ on }, own] = [freshnessOf(key), classOf(key)];
  return changes.some(
    ({ topic, classId }) => on.includes(topic) && (!own || !classId || classId === own),
  );
}
