import { screen, waitFor } from '@testing-library/react-native';
import { deliver } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { storedByFirstRelease } from '../../server/test/support/firstRelease';
import { presentIn } from '../../server/test/support/school';
import { useInvitation } from '../src/state/invitation';
import { launch, newEmail, newSchool, press, sees, store, type } from './support/app';
import { fillIn, onSignInPage } from './support/signInPage';

const SERVER = process.env.TEST_SERVER_URL;
const newcomer = () => ({ mode: 'signup', email: newEmail(), displayName: 'Sara Lima' });

test('a build with a preset asks for no address, signs in, and creates a school', async () => {
  onSignInPage(() => `sundayschool://signed-in?code=forged&state=other&iss=${SERVER}`);
  onSignInPage(newcomer());
  await launch();
  await sees(new URL(SERVER).host);
  expect(screen.queryByText(/server/)).toBeNull();
  await press('Privacy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${SERVER}/api/privacy?lang=en`);
  await press('Sign in');
  await sees('Sign-in failed, try again');
  await press('Try again');
  await press(/Create school/);
  await type('School name', 'Central Church');
  await type('City', 'Springfield');
  await press('Create school');
  await sees('No classes yet – add your first class');
  await sees(/^[2-9A-Z]{6}$/);
});

test('a sign-in and its invitation outlive the app, which the system may end meanwhile', async () => {
  const { joinCode } = await newSchool();
  openAuthSessionAsync.mockClear().mockResolvedValueOnce({ type: 'dismiss' });
  deliver(`sundayschool://join/${joinCode}`);
  await launch();
  await press('Sign in');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  screen.unmount();
  useInvitation.setState({ code: undefined });

  deliver(await fillIn(openAuthSessionAsync.mock.lastCall[0], newcomer()));
  await launch();
  expect((await screen.findByLabelText('Join code')).props.value).toBe(joinCode);
});

test("0.1.0's sign-in, queue and draft belong to the preset", async () => {
  const school = await newSchool();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  const teacher = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const draftFor = new Date().toISOString().slice(0, 10);
  await store(storedByFirstRelease(teacher, klass, { queuedFor: '2020-03-01', draftFor }));
  await launch();
  expect(await screen.findByRole('checkbox', { name: /Ben/ })).toBeChecked();
  await waitFor(async () => expect(presentIn(await klass.sheet('2020-03-01'))).toEqual(['Ana']));
  await press('Save');
  await waitFor(async () => expect((await klass.sheet(draftFor)).session?.visitors).toBe(3));
});
