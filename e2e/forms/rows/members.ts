import { expect } from '@playwright/test';
import { button, card, chip, dialog, field, row, sees } from '../../support/screen';
import { dialogCloses, leaves, named, NEW_RECORD, shows, types } from './steps';

const OWN = 'Nobody else can do this for an account';

const applicant = {
  async arrange(school) {
    await school.addPerson('Ana Souza');
    return { ana: await school.apply('Ana Souza') };
  },
  async stored({ ana }) {
    const { status, role, rejectReason } = (await ana.getMe()).membership ?? {};
    return [status, role, rejectReason].filter(Boolean).join(' ');
  },
};
const rejects = ({ secretary, ana }) =>
  secretary.rejectMembership({ params: ana.membership, body: { reason: 'Unknown' } });
const approves = ({ secretary, ana }) =>
  secretary.approveMembership({
    params: ana.membership,
    body: { role: 'student', newPerson: { fullName: 'Ana S' } },
  });

const approval = {
  ...applicant,
  route: 'approveMembership',
  saved: 'active student',
  retry: { says: /approved/ },
  colleague: { acts: rejects, says: /rejected/, saved: 'rejected student Unknown' },
};
const rejection = {
  ...applicant,
  route: 'rejectMembership',
  leave: 'Cancel',
  control: (page) => button(dialog(page), 'Reject'),
  saved: 'rejected student No',
  retry: { correct: types(/^Reason/, 'Not yet'), says: /rejected.*No/, stays: true },
  colleague: { acts: approves, says: /approved/, saved: 'active student' },
};
const giveReason = (opener) => async (page) => {
  await button(page, opener).click();
  await field(page, /^Reason/).fill('No');
};
const request = {
  file: ['screens/Request/index.tsx', 'screens/Request/NewPersonDialog.tsx'],
  path: ({ ana }) => `/requests/${ana.membership.id}`,
};
const batch = { file: 'screens/Members/ReviewRequests.tsx', path: () => '/review-requests' };

const member = {
  file: 'screens/Member/index.tsx',
  async arrange(school) {
    const klass = await school.addClass('Juniors', ['Thomas Berg', 'Tim Berg']);
    return { klass, tom: await school.admit('Tom', 'teacher', { classIds: [klass.id] }) };
  },
  path: ({ tom }) => `/members/${tom.membership.id}`,
  async stored({ secretary, tom }) {
    const { status, role, personName } = await secretary.getMembership({ params: tom.membership });
    return `${status} ${role} ${personName}`;
  },
};
const removes = ({ secretary, tom }) => secretary.endMembership({ params: tom.membership });

export const MEMBER_ROWS = [
  {
    name: 'Create school',
    file: 'screens/SchoolChoice/CreateSchool.tsx',
    route: 'createSchool',
    arrange: async (_, server) => ({ user: await server.signUp('Naomi') }),
    path: () => '/create-school',
    async fill(page) {
      await field(page, 'School name').fill('Grace Chruch');
      await field(page, 'City').fill('Lagos');
    },
    leave: 'Back',
    control: named('Create school'),
    stored: async ({ user }) => (await user.getMe()).school?.name,
    saved: 'Grace Chruch',
    retry: { correct: types('School name', 'Grace Church'), saved: 'Grace Church' },
    ends: (page) => sees(page, 'Join code'),
    colleague: NEW_RECORD,
  },
  {
    ...applicant,
    name: 'Ask to join',
    file: 'screens/SchoolChoice/JoinSchool.tsx',
    route: 'joinSchool',
    async arrange(_, server) {
      const user = await server.signUp('Ana');
      return { user, ana: user };
    },
    path: () => '/join',
    fill: (page, { joinCode }) => field(page, 'Join code').fill(joinCode),
    leave: 'Back',
    control: named('Ask to join'),
    saved: 'pending student',
    retry: { correct: (page) => chip(page, 'Teacher').click(), saved: 'pending teacher' },
    ends: (page) => sees(page, /You asked to join as Teacher/),
    colleague: {
      acts: (school) => school.secretary.replaceJoinCode({ params: school }),
      says: /^Join code: /,
      saved: '',
    },
  },
  {
    ...applicant,
    name: 'Cancel request',
    file: 'screens/Waiting/index.tsx',
    route: 'endMembership',
    async arrange(school) {
      const user = await school.apply('Ana');
      return { user, ana: user };
    },
    path: () => '/',
    control: (page) => card(page, 'Cancel request'),
    asks: 'Cancel request',
    saved: '',
    ends: shows('Welcome, Ana'),
    colleague: { acts: rejects, says: /ended|cancelled/, saved: 'rejected student Unknown' },
  },
  {
    name: 'Request data deletion',
    file: 'hooks/useExits.ts',
    route: 'requestDeletion',
    arrange: async (school) => ({ user: await school.admit('Ana', 'student') }),
    path: () => '/me',
    control: (page) => card(page, 'Request data deletion'),
    asks: 'Delete my data',
    stored: async ({ user }) => (await user.try('getMe')).status,
    saved: 401,
    ends: (page) => expect(button(page, 'Sign in')).toBeVisible(),
    colleague: OWN,
  },
  {
    ...approval,
    name: 'Approve on the card',
    file: 'screens/Members/components/ApproveDock.tsx',
    path: () => '/members',
    fill: (page) =>
      chip(page, /Ana Souza/)
        .first()
        .click(),
    control: named('Approve as Student'),
  },
  {
    ...approval,
    ...request,
    name: 'Approve with options',
    async fill(page) {
      await row(page, 'New person').click();
      await button(dialog(page), /^Use/).click();
    },
    leave: 'Back',
    control: named(/^Approve as/),
    retry: { correct: (page) => chip(page, 'Teacher').click(), says: /approved.*Student/ },
  },
  {
    ...approval,
    ...batch,
    name: 'Approve together',
    fill: (page) => row(page, /^Include/).click(),
    leave: 'Back',
    control: named(/^Approve \d/),
  },
  {
    ...rejection,
    name: 'Reject on the card',
    file: ['screens/Members/index.tsx', 'components/requests/RejectDialog.tsx'],
    path: () => '/members',
    fill: giveReason(/^Reject: /),
  },
  { ...rejection, ...request, name: 'Reject with options', fill: giveReason('Reject') },
  {
    ...rejection,
    ...batch,
    name: 'Reject together',
    fill: (page) =>
      row(page, /^Include/)
        .click()
        .then(() => giveReason(/^Reject \d/)(page)),
  },
  {
    ...member,
    name: 'Change role',
    route: 'updateMembership',
    control: (page) => chip(page, 'Student'),
    asks: 'Change role',
    warns: 'They will no longer teach: Juniors.',
    saved: 'active student Tom',
    ends: (page) => expect(chip(page, 'Student')).toBeChecked(),
    colleague: {
      acts: ({ secretary, tom }) =>
        secretary.updateMembership({ params: tom.membership, body: { role: 'coordinator' } }),
      says: /changed this meanwhile/,
      saved: 'active coordinator Tom',
    },
  },
  {
    ...member,
    name: 'Link to another person',
    file: 'screens/Member/RelinkDialog.tsx',
    route: 'updateMembership',
    async fill(page) {
      await card(page, /^Link to/).click();
      await page.getByRole('textbox').fill('thomas');
      await expect(chip(page, /Berg/)).toHaveText([/Thomas/]);
      await chip(page, /Thomas Berg/).click();
    },
    control: (page) => button(dialog(page), 'Link'),
    saved: 'active teacher Thomas Berg',
    ends: (page) => expect(card(page, /Thomas Berg/)).toBeVisible(),
    colleague: {
      acts: ({ secretary, tom, klass }) =>
        secretary.updateMembership({
          params: tom.membership,
          body: { personId: klass.students[1] },
        }),
      says: /changed this meanwhile/,
      saved: 'active teacher Tim Berg',
    },
  },
  {
    ...member,
    name: 'Remove member',
    route: 'endMembership',
    control: (page) => card(page, /^Remove/),
    asks: /^Remove/,
    warns: 'They will no longer teach: Juniors.',
    saved: 'removed teacher Tom',
    ends: leaves('Tom'),
    colleague: { acts: removes },
  },
  {
    ...member,
    name: 'Issue a password link',
    route: 'issuePasswordLink',
    control: (page) => card(page, /password link/i),
    asks: 'Issue link',
    warns: 'It replaces the last one',
    stored: async ({ secretary }) =>
      (await secretary.listDecisions()).items.some(({ kind }) => kind === 'passwordLink'),
    saved: true,
    ends: (page) => sees(page, /auth\/password/),
    colleague: { acts: removes, says: /not an active|no longer/, saved: false },
  },
  {
    name: 'Replace the join code',
    file: 'screens/Invite/index.tsx',
    route: 'replaceJoinCode',
    path: () => '/invite',
    control: named('Replace code'),
    asks: 'Replace code',
    stored: async ({ secretary, joinCode }) =>
      (await secretary.getMe()).school.joinCode !== joinCode,
    saved: true,
    async ends(page, { secretary }) {
      await dialogCloses(page);
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
      await sees(page, (await secretary.getMe()).school.joinCode);
    },
    colleague: { acts: (school) => school.secretary.replaceJoinCode({ params: school }) },
  },
];
