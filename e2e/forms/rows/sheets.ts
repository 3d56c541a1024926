import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { presentIn } from '../../../server/test/support/school';
import {
  button,
  card,
  chip,
  daysAgo,
  dialog,
  field,
  row,
  sees,
  sheetPath,
  today,
} from '../../support/screen';
import { addNewcomer } from '../../support/sheet';
import { dialogCloses, named, save } from './steps';

const MERGED = 'Queued changes are merged by the server, which the simulation tries';

const withClass = async (school) => ({ klass: await school.addClass('Juniors', ['Ana', 'Ben']) });
const at = ({ id }) => ({ params: { id, date: today() } });
const onSheet = ({ klass }) => sheetPath(klass);
const marked = async ({ klass }) => presentIn(await klass.sheet(today()));

const history = {
  file: 'screens/Sheet/History.tsx',
  path: ({ klass }) => `${sheetPath(klass)}/history`,
  stored: async ({ klass }) => (await klass.sheet(today())).deleted,
};

async function withSheet(school) {
  const { klass } = await withClass(school);
  await klass.mark(today(), klass.students);
  return { klass };
}

const review = {
  file: 'screens/Sheet/components/Review.tsx',
  path: onSheet,
  fill: (page) => card(page, /disagreed|listed twice/).click(),
};

/** Two takers save, neither having seen the other's. */
const withSaves = (bodies) => async (school) => {
  const { klass } = await withClass(school);
  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const [first, second] = bodies(klass.students);
  await klass.save(today(), { baseRevision: 0, ...first }, teacher);
  await klass.save(today(), { baseRevision: 0, ...second });
  return { klass, pair: (await klass.sheet(today())).lookAlikes[0] };
};

const withDisagreement = withSaves(([personId]) =>
  [false, true].map((present) => ({ marks: [{ personId, present }] })),
);

export const SHEET_ROWS = [
  {
    name: 'Save a sheet',
    file: 'screens/Sheet/useSaving.ts',
    isQueued: true,
    arrange: withClass,
    path: onSheet,
    fill: (page) => row(page, 'Ana').click(),
    control: save,
    async stored({ klass }) {
      const sheet = await klass.sheet(today());
      return [sheet.revision, ...presentIn(sheet)];
    },
    saved: [1, 'Ana'],
    colleague: MERGED,
  },
  {
    name: 'Save a sheet with a newcomer',
    file: 'screens/Sheet/useSaving.ts',
    isQueued: true,
    arrange: withClass,
    path: onSheet,
    fill: (page) => addNewcomer(page, 'Eva Reis'),
    control: save,
    stored: async ({ secretary }) =>
      (await secretary.listPeople({ query: { q: 'eva' } })).items.length,
    saved: 1,
    colleague: MERGED,
  },
  {
    ...review,
    name: 'Settle a disagreement',
    isQueued: true,
    arrange: withDisagreement,
    fill: (page) => review.fill(page).then(() => chip(dialog(page), /^Absent/).click()),
    control: named('Confirm'),
    stored: marked,
    saved: [],
    colleague: MERGED,
  },
  {
    ...review,
    name: "Keep everyone's absentees",
    isQueued: true,
    arrange: withDisagreement,
    control: named("Keep everyone's absentees"),
    stored: marked,
    saved: [],
    colleague: MERGED,
  },
  {
    ...review,
    name: 'Merge two newcomers',
    route: 'mergeNewcomers',
    arrange: withSaves(() =>
      [randomUUID(), randomUUID()].map((personId) => ({
        newcomers: [{ personId, fullName: 'Eva Reis' }],
        marks: [{ personId, present: true }],
      })),
    ),
    control: named(/^Merge/),
    stored: marked,
    saved: ['Eva Reis'],
    ends: dialogCloses,
    colleague: {
      acts: ({ secretary, klass, pair }) => secretary.mergeNewcomers({ ...at(klass), body: pair }),
    },
  },
  {
    name: "Mark the day's lesson done",
    file: 'screens/Sheet/useLessonNotice.ts',
    route: 'updateLesson',
    async arrange(school) {
      const { klass } = await withClass(school);
      const body = { classId: klass.id, title: 'Parables', startDate: today(), lessonCount: 1 };
      return { klass, unit: await school.secretary.createUnit({ body }) };
    },
    path: onSheet,
    control: (page) => card(page, 'Mark done'),
    stored: async ({ secretary, unit }) => (await secretary.getUnit({ params: unit })).doneCount,
    saved: 1,
    ends: (page) => sees(page, 'Lesson 1 · Done'),
    colleague: {
      acts: ({ secretary, unit }) =>
        secretary.updateLesson({ params: unit.lessons[0], body: { status: 'done' } }),
    },
  },
  {
    ...history,
    name: 'Move a sheet',
    file: 'screens/Sheet/components/MoveSheet.tsx',
    isQueued: true,
    arrange: withSheet,
    async fill(page) {
      await button(page, 'Move sheet').click();
      await field(page, 'Date').fill(daysAgo(1));
    },
    control: named('Move'),
    stored: async ({ klass }) => presentIn(await klass.sheet(daysAgo(1))),
    saved: ['Ana', 'Ben'],
    colleague: MERGED,
  },
  {
    ...history,
    name: 'Put back a version',
    route: 'putBackSheet',
    async arrange(school) {
      const { klass } = await withClass(school);
      for (const one of klass.students) await klass.mark(today(), [one]);
      return { klass };
    },
    control: (page) => button(page, /^Put back this version/).last(),
    asks: 'Put back',
    stored: marked,
    saved: ['Ana'],
    ends: (page) => sees(page, /^Earlier version put back/),
    colleague: {
      acts: ({ klass }) => klass.save(today(), { bibles: 2 }),
      says: /^Someone else changed this sheet/,
      saved: ['Ana', 'Ben'],
    },
  },
  {
    ...history,
    name: 'Delete a sheet',
    route: 'deleteSheet',
    arrange: withSheet,
    control: named('Delete sheet'),
    asks: 'Delete sheet',
    saved: true,
    ends: (page) => expect(button(page, 'Restore sheet')).toBeEnabled(),
    colleague: { acts: ({ secretary, klass }) => secretary.deleteSheet(at(klass)) },
  },
  {
    ...history,
    name: 'Restore a sheet',
    route: 'restoreSheet',
    async arrange(school) {
      const { klass } = await withSheet(school);
      await school.secretary.deleteSheet(at(klass));
      return { klass };
    },
    control: named('Restore sheet'),
    saved: false,
    ends: (page) => expect(button(page, 'Delete sheet')).toBeEnabled(),
    colleague: { acts: ({ secretary, klass }) => secretary.restoreSheet(at(klass)) },
  },
];
