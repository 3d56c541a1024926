import { card, chip, sees } from '../../support/screen';
import { leaves, named, NEW_RECORD, save, shows, types } from './steps';

const people = {
  arrange: async (school) => ({ ana: await school.addPerson('Ana Souza') }),
  stored: async ({ secretary }) =>
    (await secretary.listPeople({ query: { hasAccount: 'false' } })).items.map((one) =>
      [one.fullName, one.phone, one.birthDate].filter(Boolean).join(', '),
    ),
};
const page = {
  ...people,
  file: 'screens/Person/index.tsx',
  path: ({ ana }) => `/people/${ana.id}`,
};

export const PEOPLE_ROWS = [
  {
    name: 'Add person',
    file: 'screens/Person/PersonForm.tsx',
    route: 'createPerson',
    also: ['enroll'],
    arrange: async (school) => ({ klass: await school.addClass('Juniors') }),
    path: ({ klass }) => `/edit-person?classId=${klass.id}`,
    fill: types('Full name', 'Ana Suoza'),
    leave: 'Back',
    control: save,
    stored: people.stored,
    saved: ['Ana Suoza'],
    retry: { correct: types('Full name', 'Ana Souza'), saved: ['Ana Souza'] },
    ends: leaves('Add person'),
    colleague: NEW_RECORD,
  },
  {
    ...people,
    name: 'Edit person',
    file: 'screens/Person/PersonForm.tsx',
    route: 'updatePerson',
    path: ({ ana }) => `/edit-person?personId=${ana.id}`,
    fill: types(/^Phone/, '111'),
    leave: 'Back',
    control: save,
    saved: ['Ana Souza, 111'],
    retry: { correct: types(/^Phone/, '222'), saved: ['Ana Souza, 222'] },
    ends: leaves('Edit person'),
    colleague: {
      acts: ({ secretary, ana }) =>
        secretary.updatePerson({ params: ana, body: { phone: '999', birthDate: '2015-11-02' } }),
      clash: /Saved: 999\s+Yours: 111/,
      saved: ['Ana Souza, 111, 2015-11-02'],
    },
  },
  {
    ...page,
    name: 'Archive person',
    route: 'updatePerson',
    control: (screen) => card(screen, 'Archive'),
    asks: 'Archive',
    saved: [],
    ends: (screen) => sees(screen, 'Restore'),
    colleague: {
      acts: ({ secretary, ana }) =>
        secretary.updatePerson({ params: ana, body: { archived: true } }),
    },
  },
  {
    ...page,
    name: 'Erase person',
    route: 'erasePerson',
    control: (screen) => card(screen, /Erase/),
    asks: /^Erase/,
    saved: [],
    ends: shows('Removed person'),
    colleague: { acts: ({ secretary, ana }) => secretary.erasePerson({ params: ana }) },
  },
  {
    name: 'Call off an erasure',
    file: 'screens/Person/ErasureRequest.tsx',
    route: 'callOffErasure',
    async arrange(school) {
      const member = await school.admit('Ana Souza', 'student');
      await member.requestDeletion({ body: { erasePerson: true } });
      return { ana: { id: member.membership.personId } };
    },
    path: page.path,
    control: named('It was the wrong person'),
    asks: 'Keep the details',
    stored: async ({ secretary }) => (await secretary.listErasures()).items.length,
    saved: 0,
    ends: (screen) => sees(screen, 'The erasure is called off'),
    colleague: {
      acts: ({ secretary, ana }) => secretary.erasePerson({ params: ana }),
      says: /details were erased/,
    },
  },
  {
    ...people,
    name: 'Merge people',
    file: 'screens/Person/MergePeople.tsx',
    route: 'mergePeople',
    arrange: async (school) => ({
      ana: await school.addPerson('Ana Souza'),
      twin: await school.addPerson('Ana Sousa'),
      other: await school.addPerson('Ben'),
    }),
    path: ({ twin }) => `/people/${twin.id}/merge`,
    fill: (screen) => chip(screen, /Ana Souza/).click(),
    control: named('Merge'),
    saved: ['Ana Souza', 'Ben'],
    ends: leaves(/^Merge/),
    colleague: {
      acts: ({ secretary, twin, other }) =>
        secretary.mergePeople({ params: twin, body: { intoPersonId: other.id } }),
      says: /merged/,
    },
  },
];
