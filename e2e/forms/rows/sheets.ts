import { expect } from '@playwright/test';
import { presentIn } from '../../../server/test/support/school';
import { button, field, row, sheetPath, today } from '../../support/screen';
import { named, save } from './steps';

const MERGED = 'Queued changes are merged by the server, which the simulation tries';

const withClass = async (school) => ({ klass: await school.addClass('Juniors', ['Ana', 'Ben']) });
const at = ({ id }) => ({ params: { id, date: today() } });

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

export const SHEET_ROWS = [
  {
    name: 'Save a sheet',
    file: 'screens/Sheet/components/SaveDock.tsx',
    route: 'saveSheet',
    isQueued: true,
    arrange: withClass,
    path: ({ klass }) => sheetPath(klass),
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
    name: 'Add a newcomer',
    file: 'screens/Sheet/components/AddStudent.tsx',
    route: 'addStudent',
    isQueued: true,
    arrange: withClass,
    path: ({ klass }) => sheetPath(klass),
    async fill(page) {
      await field(page, 'Find a student').fill('Eva Reis');
      await button(page, /Eva Reis/).click();
    },
    control: named('Add as a new person'),
    stored: async ({ secretary }) =>
      (await secretary.listPeople({ query: { q: 'eva' } })).items.length,
    saved: 1,
    colleague: MERGED,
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
