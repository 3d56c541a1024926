import { PASSWORD, signInAt } from '../../../server/test/support/client';
import { button, card, chip, field, row, sees } from '../../support/screen';
import { dialogCloses, leaves, named, NEW_RECORD, save, shows, types } from './steps';

const listed =
  (scheduled) =>
  async ({ secretary }) =>
    (await secretary.listAnnouncements({ query: { scheduled } })).items.map((one) => [
      one.title,
      one.className,
    ]);

const compose = {
  file: 'screens/Announcements/Compose.tsx',
  route: 'createAnnouncement',
  async arrange(school) {
    for (const name of ['Juniors', 'Teens']) await school.addClass(name);
  },
  path: () => '/announce',
  leave: 'Back',
  saved: [['Picnic', 'Juniors']],
  ends: leaves('New announcement'),
  colleague: NEW_RECORD,
};

async function write(page, title, audience) {
  await button(page, /^Audience/).click();
  await chip(page, audience).click();
  await field(page, 'Title').fill(title);
  await field(page, 'Message').fill('At noon');
}

const correct = (page) => write(page, 'Choir', 'Teens');

const leaving = {
  file: 'screens/Profile/useLeaving.ts',
  path: () => '/profile',
  control: (page) => card(page, 'Leave school'),
  stored: async ({ secretary, user = secretary }) =>
    (await user.getMe()).membership?.status ?? 'none',
  saved: 'none',
  ends: shows(/^Welcome/),
};

export const OFFICE_ROWS = [
  {
    ...compose,
    name: 'Send an announcement',
    fill: (page) => write(page, 'Picnic', 'Juniors'),
    control: named('Send'),
    stored: listed('false'),
    retry: { correct, says: /To: Juniors.*Picnic\s+At noon/s },
  },
  {
    ...compose,
    name: 'Schedule an announcement',
    fill: (page) => write(page, 'Picnic', 'Juniors').then(() => row(page, 'Send later').click()),
    control: named('Schedule'),
    stored: listed('true'),
    retry: { correct, saved: [['Choir', 'Teens']] },
  },
  {
    name: 'Cancel an announcement',
    file: 'screens/Announcements/index.tsx',
    route: 'cancelAnnouncement',
    arrange: async ({ secretary }) => ({
      picnic: await secretary.createAnnouncement({
        body: { title: 'Picnic', body: 'At noon', sendAt: '2100-01-01T00:00:00Z' },
      }),
    }),
    path: () => '/announcements',
    control: named('Cancel announcement'),
    asks: 'Cancel announcement',
    stored: listed('true'),
    saved: [],
    ends: (page) => sees(page, 'No announcements yet'),
    colleague: {
      acts: ({ secretary, picnic }) => secretary.cancelAnnouncement({ params: picnic }),
    },
  },
  {
    name: 'School settings',
    file: 'screens/SchoolSettings/index.tsx',
    route: 'updateSchool',
    path: () => '/school',
    fill: types('City', 'Lagos'),
    leave: 'Back',
    control: save,
    async stored({ secretary }) {
      const { city, currency } = (await secretary.getMe()).school;
      return [city, currency];
    },
    saved: ['Lagos', 'USD'],
    retry: { correct: types('City', 'Abuja'), saved: ['Abuja', 'USD'] },
    ends: leaves('School settings'),
    colleague: {
      acts: ({ secretary, id }) =>
        secretary.updateSchool({ params: { id }, body: { city: 'Kano', currency: 'NGN' } }),
      clash: /Saved: Kano\s+Yours: Lagos/,
      saved: ['Lagos', 'NGN'],
    },
  },
  {
    name: 'Change your name',
    file: 'screens/Profile/index.tsx',
    route: 'updateProfile',
    path: () => '/profile',
    async fill(page) {
      await card(page, 'Sara Secretary').click();
      await field(page, 'Name').fill('Sara Lim');
    },
    leave: 'Cancel',
    control: save,
    stored: async ({ secretary }) => (await secretary.getMe()).user.displayName,
    saved: 'Sara Lim',
    retry: { correct: types('Name', 'Sara Lima'), saved: 'Sara Lima' },
    ends: dialogCloses,
    colleague: {
      acts: ({ secretary }) => secretary.updateProfile({ body: { displayName: 'Sara Reis' } }),
      clash: /Saved: Sara Reis\s+Yours: Sara Lim/,
    },
  },
  {
    name: 'Change password',
    file: 'components/account/PasswordDialog.tsx',
    route: 'changePassword',
    path: () => '/profile',
    async fill(page) {
      await button(page, 'Change password').click();
      await field(page, 'Current password').fill(PASSWORD);
      await field(page, 'New password').fill('my first choice');
    },
    leave: 'Cancel',
    control: save,
    async stored({ server, secretary }) {
      for (const password of ['my first choice', 'my second choice', PASSWORD])
        if (await signInAt(server.origin, secretary, password).catch(() => false)) return password;
    },
    saved: 'my first choice',
    retry: { correct: types('New password', 'my second choice'), saved: 'my second choice' },
    ends: dialogCloses,
    colleague: 'A change from another device signs this one out',
  },
  {
    ...leaving,
    name: 'Leave school',
    route: 'endMembership',
    arrange: async (school) => ({ user: await school.admit('Tom', 'teacher') }),
    asks: 'Leave school',
    colleague: {
      acts: ({ secretary, user }) => secretary.endMembership({ params: user.membership }),
      says: /no longer a member|already ended/,
      saved: 'removed',
    },
  },
  {
    ...leaving,
    name: 'Delete school',
    route: 'deleteSchool',
    fill: (page) => sees(page, 'You are its only member'),
    asks: 'Delete school',
    warns: 'Your account stays.',
    colleague: {
      acts: ({ admit }) => admit('Tom', 'teacher'),
      says: /^The school has other members/,
      saved: 'active',
    },
  },
];
