import { sees, today } from '../../support/screen';
import { named } from './steps';

export const DAY_REPORT_ROWS = [
  {
    name: 'Remind the teachers',
    file: 'screens/DayReport/RemindButton.tsx',
    route: 'remindTeachers',
    async arrange(school) {
      const klass = await school.addClass('Juniors');
      return { klass, tom: await school.admit('Tom', 'teacher', { classIds: [klass.id] }) };
    },
    path: () => `/day-report/${today()}`,
    control: named('Remind the teachers'),
    stored: async ({ tom }) => (await tom.listAnnouncements()).items.map(({ title }) => title),
    saved: ['Please take the roll: Juniors'],
    ends: (page) => sees(page, /Already reminded:\s+Juniors \(Tom\)/),
    colleague: {
      acts: ({ secretary, klass }) =>
        secretary.remindTeachers({ params: { date: today() }, body: { classIds: [klass.id] } }),
    },
  },
];
