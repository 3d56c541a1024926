import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { deliver } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { storedByFirstRelease } from '../../server/test/support/firstRelease';
import { presentIn } from '../../server/test/support/school';
import { useSession } from '../src/state/session';
import { phoneAppLink, readInvitation } from '../src/utils/links';
import { launch, newEmail, newSchool, press, sees, store, type } from './support/app';
import { frontOf } from './support/front';
import { fillIn, onSignInPage } from './support/signInPage';

jest.mock('../src/constants/server', () => ({ PRESET_SERVER: undefined }));

const ADDRESS = 'Invitation link or server address';
const today = () => new Date().toISOString().slice(0, 10);

async function church(backend) {
  const [front, school] = [await frontOf(backend), await newSchool(backend)];
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  const link = phoneAppLink({ server: front.origin, code: school.joinCode });
  return Object.assign(front, { school, klass, link });
}

let ours, theirs;
beforeEach(async () => {
  openAuthSessionAsync.mockReset();
  [ours, theirs] = await Promise.all(
    [process.env.TEST_SERVER_URL, process.env.OTHER_SERVER_URL].map(church),
  );
});

async function signInAs(fields) {
  onSignInPage(fields);
  await press('Sign in');
}

async function switchTo({ link, host }) {
  act(() => deliver(link));
  await sees(`Switch to ${host}?`);
  await press('Switch');
  await sees(host);
}

/** The other server gives whoever signs in this id, to be taken for that user. */
function impersonate(front, id) {
  front.rewrite = (path, answer) =>
    path === '/api/auth/signin' ? answer.replace(/"id":"[^"]+"/, `"id":"${id}"`) : answer;
}

test('a link leads to one server, and another never gets its token or its queue', async () => {
  const { school, klass } = ours;
  const email = newEmail();
  deliver(ours.link);
  await launch();
  await sees(ours.host);
  await signInAs({ mode: 'signup', email, displayName: 'Tom Berg' });
  await press('Teacher', 'radio');
  await press('Ask to join');
  await sees('Waiting for approval');
  const [request] = (await school.secretary.listMemberships({ query: { status: 'pending' } }))
    .items;
  await school.secretary.approveMembership({
    params: request,
    body: { role: 'teacher', newPerson: { fullName: 'Tom Berg' }, classIds: [klass.id] },
  });
  await press('Ana', 'checkbox');
  const { token, account } = useSession.getState().session;
  ours.isDown = true;
  await press('Save');
  await sees('Offline – 1 change pending');

  act(() => deliver(theirs.link));
  await sees(new RegExp(`1 change has not been sent to ${ours.host}`));
  await press('Cancel');
  expect([useSession.getState().session.token, theirs.heard]).toEqual([token, '']);

  await switchTo(theirs);
  impersonate(theirs, account);
  await signInAs({ mode: 'signup', email, displayName: 'Tom Berg' });
  await press('Ask to join');
  await sees('Waiting for approval');
  await useSession.getState().session.outbox.drain();
  const theirToken = useSession.getState().session.token;

  ours.isDown = false;
  await switchTo(ours);
  await signInAs({ mode: 'signin', email });
  await waitFor(async () => expect(presentIn(await klass.sheet(today()))).toEqual(['Ana']));
  expect(theirs.heard).toContain(theirToken);
  for (const secret of [token, klass.id, klass.students[0]])
    expect(theirs.heard).not.toContain(secret);
  expect(ours.heard).not.toContain(theirToken);
});

test("a code from another server's page is sent nowhere", async () => {
  let code;
  onSignInPage(async (page) => {
    const fields = { mode: 'signin', email: ours.school.secretary.user.email };
    const answer = await fillIn(page.replace(theirs.origin, ours.origin), fields);
    code = new URL(answer).searchParams.get('code');
    return answer;
  });
  deliver(theirs.link);
  await launch();
  await press('Sign in');
  await sees(/belonged to another address/);
  expect([code.length, (theirs.heard + ours.heard).includes(code)]).toEqual([43, false]);
});

test("without a preset, 0.1.0's token is dropped, and its queue waits for the same account", async () => {
  const { school, klass } = ours;
  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  await store(storedByFirstRelease(teacher, klass, { queuedFor: '2020-03-01', draftFor: today() }));
  await launch();
  await type(ADDRESS, theirs.host);
  await press('Continue');
  expect(await AsyncStorage.getItem('session')).toBeNull();
  await signInAs({ mode: 'signin', email: theirs.school.secretary.user.email });
  await sees('Central Church');

  await switchTo(ours);
  await signInAs({ mode: 'signin', email: teacher.user.email });
  expect(await screen.findByRole('checkbox', { name: /Ben/ })).toBeChecked();
  await waitFor(async () => expect(presentIn(await klass.sheet('2020-03-01'))).toEqual(['Ana']));
  expect(theirs.heard).not.toContain(klass.id);
  expect(theirs.heard + ours.heard).not.toContain(teacher.token);
});

test('a typed address is refused with its cause', async () => {
  const health = (answer) => (theirs.rewrite = () => JSON.stringify(answer));
  await launch();
  for (const [address, arrange, cause] of [
    [process.env.TEST_SERVER_URL, () => {}, /not secure/],
    ['ABC234', () => {}, /whole invitation link/],
    [theirs.host, () => health({ hello: 'world' }), /No Sunday School server answers/],
    [theirs.host, () => health({ status: 'ok' }), /server is too old/],
    [
      theirs.host,
      () => health({ status: 'ok', apiLevels: { oldest: 98, newest: 99 } }),
      /app is too old/,
    ],
  ]) {
    arrange();
    await type(ADDRESS, address);
    await press('Continue');
    await sees(cause);
  }
});

test('a server of another release gets no queued change until it is upgraded', async () => {
  const { school, klass } = ours;
  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const held = storedByFirstRelease(teacher, klass, { queuedFor: '2020-03-01', draftFor: today() });
  deliver(ours.link);
  await launch();
  await signInAs({ mode: 'signin', email: teacher.user.email });
  await screen.findByRole('checkbox', { name: /Ben/ });
  const { session, ...queue } = held;
  ours.isDown = true;
  await store(queue);
  const { outbox } = useSession.getState().session;
  await outbox.drain();
  ours.rewrite = (path, answer) => (path === '/api/health' ? '{"status":"ok"}' : answer);
  ours.isDown = false;
  await outbox.drain();
  await sees(/server is too old.*1 change is kept on this phone/);
  expect((await klass.sheet('2020-03-01')).session).toBeNull();
  ours.rewrite = (_, answer) => answer;
  await waitFor(async () => expect(presentIn(await klass.sheet('2020-03-01'))).toEqual(['Ana']));
});

const SCHOOL_LINK = { server: 'https://a.example', code: 'aB_-'.padEnd(43, '-') };

test.each([
  ['School.Example.org ', { server: 'https://school.example.org' }],
  ['https://a.example:8443/join/abc234', { server: 'https://a.example:8443', code: 'ABC234' }],
  [
    'Join Central Church, code ABC234\nhttps://a.example/join/ABC234.',
    { server: 'https://a.example', code: 'ABC234' },
  ],
  ['sundayschool://join/ABC234?server=http%3A%2F%2Fa.example', 'insecure'],
  ...[`https://a.example/create-school/${SCHOOL_LINK.code}`, phoneAppLink(SCHOOL_LINK)].map(
    (link) => [link, SCHOOL_LINK],
  ),
  ['sundayschool://join/ABC234', 'unreadable'],
  ['ana@example.org', 'unreadable'],
  ['https://a.example@b.example/join/ABC234', 'unreadable'],
  ['ftp://a.example', 'unreadable'],
  ['', 'unreadable'],
])('%j is read as %j', (text, invitation) => {
  expect(readInvitation(text)).toEqual(invitation);
});
