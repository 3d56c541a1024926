import { expect } from '@playwright/test';
import { button, card, chip, daysAgo, field, row, sees, today } from '../../support/screen';
import { dialogCloses, leaves, named, NEW_RECORD, save, shows, types } from './steps';

const withClass = async (school) => ({ klass: await school.addClass('Juniors', ['Ana', 'Ben']) });

const classes = {
  file: 'screens/Classes/ClassForm.tsx',
  stored: async ({ secretary }) =>
    (await secretary.listClasses()).items.map((one) => [one.name, one.room, ...one.teacherNames]),
};

async function withUnit(school) {
  const { klass } = await withClass(school);
  const body = { classId: klass.id, title: 'Acts', startDate: today(), lessonCount: 2 };
  return { klass, unit: await school.secretary.createUnit({ body }) };
}

const units = {
  file: 'screens/Unit/UnitForm.tsx',
  stored: async ({ secretary }) =>
    (await secretary.listUnits()).items.map(({ title, lessonCount }) => [title, lessonCount]),
};

const enrolments = ({ secretary }, klass) =>
  secretary.listEnrollments({ params: klass }).then(({ items }) => items);

const enrolment = {
  file: 'screens/ClassDetail/components/EnrolmentDialog.tsx',
  async arrange(school) {
    const klass = await school.addClass('Juniors', ['Ana']);
    return { klass, enrolment: (await enrolments(school, klass))[0] };
  },
  path: ({ klass }) => `/classes/${klass.id}`,
  stored: async (world) =>
    (await enrolments(world, world.klass)).map(({ since, until }) => [since, until]),
  ends: dialogCloses,
};

async function withObservation(school) {
  const { klass } = await withClass(school);
  const body = { date: today(), text: 'A lively hour' };
  return { klass, note: await school.secretary.addObservation({ params: klass, body }) };
}

const observations = async ({ secretary, klass }) =>
  (await secretary.listObservations({ params: klass })).items.map(({ text }) => text);

export const CLASS_ROWS = [
  {
    ...classes,
    name: 'Add class',
    route: 'createClass',
    path: () => '/edit-class',
    fill: types('Class name', 'Junors'),
    leave: 'Back',
    control: save,
    saved: [['Junors', null]],
    retry: { correct: types('Class name', 'Juniors'), saved: [['Juniors', null]] },
    ends: shows('Juniors'),
    colleague: NEW_RECORD,
  },
  {
    ...classes,
    name: 'Edit class',
    route: 'updateClass',
    arrange: withClass,
    path: ({ klass }) => `/edit-class?classId=${klass.id}`,
    fill: types(/^Room/, '2'),
    leave: 'Back',
    control: save,
    saved: [['Juniors', '2']],
    retry: { correct: types(/^Room/, '3'), saved: [['Juniors', '3']] },
    ends: leaves('Edit class'),
    colleague: {
      acts: ({ admit, klass }) => admit('Tom', 'teacher', { classIds: [klass.id] }),
      saved: [['Juniors', '2', 'Tom']],
    },
  },
  {
    ...classes,
    name: 'Archive class',
    route: 'updateClass',
    arrange: withClass,
    path: ({ klass }) => `/edit-class?classId=${klass.id}`,
    control: named('Archive'),
    asks: 'Archive',
    saved: [],
    ends: leaves('Edit class'),
    colleague: {
      acts: ({ secretary, klass }) =>
        secretary.updateClass({ params: klass, body: { archived: true } }),
    },
  },
  {
    ...units,
    name: 'Add unit',
    route: 'createUnit',
    arrange: withClass,
    path: ({ klass }) => `/classes/${klass.id}/edit-unit`,
    fill: types('Title', 'Acts'),
    leave: 'Back',
    control: save,
    saved: [['Acts', 13]],
    retry: { correct: types(/Number of lessons/, '4'), saved: [['Acts', 4]] },
    ends: (page) => sees(page, '0 of 4 lessons done'),
    colleague: NEW_RECORD,
  },
  {
    ...units,
    name: 'Edit unit',
    route: 'updateUnit',
    arrange: withUnit,
    path: ({ klass, unit }) => `/classes/${klass.id}/edit-unit?unitId=${unit.id}`,
    fill: types('Title', 'Luke'),
    leave: 'Back',
    control: save,
    saved: [['Luke', 2]],
    retry: { correct: types('Title', 'Mark'), saved: [['Mark', 2]] },
    ends: leaves('Edit unit'),
    colleague: {
      acts: ({ secretary, unit }) =>
        secretary.updateUnit({ params: unit, body: { title: 'John', lessonCount: 5 } }),
      clash: /Saved: John\s+Yours: Luke/,
      saved: [['Luke', 5]],
    },
  },
  {
    ...units,
    name: "Paste a unit's titles",
    route: 'updateUnit',
    arrange: withUnit,
    path: ({ klass, unit }) => `/classes/${klass.id}/edit-unit?unitId=${unit.id}`,
    fill: types(/Lesson titles/, '• Eden\n• Babel\n• Ur'),
    leave: 'Back',
    control: save,
    stored: async ({ secretary, unit }) =>
      (await secretary.getUnit({ params: unit })).lessons.map(({ title }) => title),
    saved: ['Eden', 'Babel', 'Ur'],
    retry: { correct: types(/Lesson titles/, 'Ur\nEden\nBabel'), saved: ['Ur', 'Eden', 'Babel'] },
    ends: leaves('Edit unit'),
    colleague: {
      acts: ({ secretary, unit }) =>
        secretary.updateLesson({ params: unit.lessons[1], body: { title: 'Noah' } }),
      clash: /Saved: 2. Noah\s+Yours: • Eden/,
    },
  },
  {
    ...units,
    name: 'Copy unit',
    route: 'createUnit',
    arrange: (school) => school.addClass('Teens').then(() => withUnit(school)),
    path: ({ klass, unit }) => `/classes/${klass.id}/edit-unit?copyOf=${unit.id}`,
    fill: (page) => button(page, 'Choose all the other classes').click(),
    leave: 'Back',
    control: save,
    stored: async ({ secretary }) =>
      (await secretary.listUnits()).items.map(({ className, title }) => `${className}: ${title}`),
    saved: ['Teens: Acts', 'Juniors: Acts'],
    retry: { correct: types('Title', 'Luke'), saved: ['Teens: Luke', 'Juniors: Acts'] },
    ends: (page) => sees(page, '0 of 2 lessons done'),
    colleague: NEW_RECORD,
  },
  {
    ...units,
    name: 'Delete unit',
    file: 'screens/Unit/index.tsx',
    route: 'deleteUnit',
    arrange: withUnit,
    path: ({ unit }) => `/units/${unit.id}`,
    control: named('Delete'),
    asks: 'Delete',
    saved: [],
    ends: leaves('Unit'),
    colleague: { acts: ({ secretary, unit }) => secretary.deleteUnit({ params: unit }) },
  },
  {
    name: 'Edit lesson',
    file: 'screens/Unit/index.tsx',
    route: 'updateLesson',
    arrange: withUnit,
    path: ({ unit }) => `/units/${unit.id}`,
    async fill(page) {
      await card(page, 'Lesson 1').click();
      await field(page, 'Title').fill('Pentecost');
    },
    leave: 'Cancel',
    control: save,
    async stored({ secretary, unit }) {
      const [{ title, status }] = (await secretary.getUnit({ params: unit })).lessons;
      return [title, status];
    },
    saved: ['Pentecost', 'planned'],
    retry: { correct: (page) => chip(page, 'Skipped').click(), saved: ['Pentecost', 'skipped'] },
    ends: dialogCloses,
    colleague: {
      acts: ({ secretary, unit }) =>
        secretary.updateLesson({ params: unit.lessons[0], body: { status: 'done' } }),
      saved: ['Pentecost', 'done'],
    },
  },
  {
    name: 'Enrol',
    file: 'screens/ClassDetail/Enrol.tsx',
    route: 'enroll',
    arrange: async (school) => ({
      klass: await school.addClass('Juniors'),
      ana: await school.addPerson('Ana'),
      ben: await school.addPerson('Ben'),
    }),
    path: ({ klass }) => `/classes/${klass.id}/enrol`,
    fill: (page) => row(page, 'Ana').click(),
    leave: 'Back',
    control: named(/^Enrol \d/),
    stored: async (world) => (await enrolments(world, world.klass)).map((one) => one.fullName),
    saved: ['Ana'],
    retry: {
      correct: (page) =>
        row(page, 'Ana')
          .click()
          .then(() => row(page, 'Ben').click()),
      says: /Saved: Ana\s+Yours: Ben/,
    },
    ends: (page) => expect(button(page, /^Enrol \d/)).toBeHidden(),
    colleague: { acts: ({ klass, ana }) => klass.enrol([ana.id]) },
  },
  {
    name: 'Move students',
    file: 'screens/ClassDetail/MoveStudents.tsx',
    route: 'moveStudents',
    arrange: async (school) => ({
      ...(await withClass(school)),
      others: [await school.addClass('Teens'), await school.addClass('Youth')],
    }),
    path: ({ klass }) => `/classes/${klass.id}/move`,
    async fill(page) {
      await button(page, /Choose$/).click();
      await chip(page, 'Teens').click();
      await row(page, 'Ana').click();
    },
    leave: 'Back',
    control: named(/^Move \d/),
    stored: (world) =>
      Promise.all(world.others.map(async (one) => (await enrolments(world, one)).length)),
    saved: [1, 0],
    retry: {
      correct: (page) =>
        button(page, /Teens$/)
          .click()
          .then(() => chip(page, 'Youth').click()),
      says: /Saved: Teens\s+Yours: Youth/,
    },
    colleague: {
      acts: ({ secretary, klass, others }) =>
        secretary.moveStudents({
          params: klass,
          body: { personIds: [klass.students[0]], toClassId: others[1].id, date: today() },
        }),
      says: /^Ana is not/,
      saved: [0, 1],
    },
  },
  {
    ...enrolment,
    name: 'Edit enrolment',
    route: 'updateEnrollment',
    async fill(page) {
      await button(page, 'Enrolment dates: Ana').click();
      await field(page, /^First day/).fill(daysAgo(7));
    },
    leave: 'Cancel',
    control: save,
    saved: [[daysAgo(7), null]],
    retry: {
      correct: (page) => page.getByRole('textbox', { name: /^First day/ }).fill(daysAgo(14)),
      saved: [[daysAgo(14), null]],
    },
    colleague: {
      acts: ({ secretary, enrolment: params }) =>
        secretary.updateEnrollment({ params, body: { until: daysAgo(-7) } }),
      saved: [[daysAgo(7), daysAgo(-7)]],
    },
  },
  {
    ...enrolment,
    name: 'Take back an enrolment',
    route: 'deleteEnrollment',
    fill: (page) => button(page, 'Enrolment dates: Ana').click(),
    control: named(/mistake/),
    asks: 'Remove enrolment',
    saved: [],
    colleague: {
      acts: ({ secretary, enrolment: params }) => secretary.deleteEnrollment({ params }),
    },
  },
  {
    name: 'Write an observation',
    file: 'screens/ClassDetail/ObservationForm.tsx',
    route: 'sendQueue',
    isQueued: true,
    arrange: withClass,
    path: ({ klass }) => `/classes/${klass.id}/observe`,
    fill: types('Observation', 'A lively hour'),
    leave: 'Back',
    control: save,
    stored: observations,
    saved: ['A lively hour'],
    colleague: NEW_RECORD,
  },
  {
    name: 'Note a contact',
    file: 'screens/Absentees/ContactDialog.tsx',
    route: 'sendQueue',
    isQueued: true,
    async arrange(school) {
      const { klass } = await withClass(school);
      for (const days of [7, 14, 21]) await klass.mark(daysAgo(days), []);
      return { klass };
    },
    path: () => '/absentees',
    async fill(page) {
      await button(page, 'Note a contact: Ana').click();
      await field(page, /^What did you hear/).fill('Away until May');
    },
    leave: 'Cancel',
    control: save,
    stored: observations,
    saved: ['Away until May'],
    colleague: NEW_RECORD,
  },
  {
    name: 'Edit an observation',
    file: 'screens/ClassDetail/components/ObservationDialog.tsx',
    route: 'sendQueue',
    isQueued: true,
    arrange: withObservation,
    path: ({ klass }) => `/classes/${klass.id}?tab=observations`,
    async fill(page) {
      await button(page, 'Edit observation').click();
      await field(page, 'Observation').fill('A quiet hour');
    },
    leave: 'Cancel',
    control: save,
    stored: observations,
    saved: ['A quiet hour'],
    colleague: 'A clash is parked in the queue, which unsent.spec.ts tries',
  },
  {
    name: 'Delete an observation',
    file: 'screens/ClassDetail/components/ObservationsTab.tsx',
    route: 'deleteObservation',
    arrange: withObservation,
    path: ({ klass }) => `/classes/${klass.id}?tab=observations`,
    control: named('Delete'),
    asks: 'Delete',
    stored: observations,
    saved: [],
    ends: (page) => sees(page, /^No observations/),
    colleague: { acts: ({ secretary, note }) => secretary.deleteObservation({ params: note }) },
  },
];
