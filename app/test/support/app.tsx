import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { clientOver, throughSignInPage } from '../../../server/test/support/client';
import { foundSchool } from '../../../server/test/support/school';
import App from '../../App';
import { useInvitation } from '../../src/state/invitation';
import { useServer } from '../../src/state/server';
import { resumeSession, useSession } from '../../src/state/session';

const clientFor = (token?, baseURL = process.env.TEST_SERVER_URL) =>
  clientOver(async ({ body: data, ...request }) => {
    const reply = await axios({
      ...request,
      data,
      baseURL,
      maxRedirects: 0,
      validateStatus: null,
      // One address may found only so many schools in a day.
      headers: {
        'content-type': false,
        'x-forwarded-for': `127.${crypto.getRandomValues(new Uint8Array(3)).join('.')}`,
        ...request.headers,
      },
    });
    return { status: reply.status, body: reply.data, headers: reply.headers };
  }, token);

export const anyone = clientFor();
export const newEmail = () => `${crypto.randomUUID()}@example.org`;

export async function signUp(displayName, server?) {
  const { token, user } = await throughSignInPage(clientFor(undefined, server), {
    mode: 'signup',
    email: newEmail(),
    displayName,
  });
  return Object.assign(clientFor(token, server), { user });
}

export const newSchool = (server?) => foundSchool((name) => signUp(name, server));

export const store = (values) =>
  AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

export const storeSession = (user) =>
  store({ session: { token: user.token, account: user.user.id } });

/** Starts the whole app, signed in as an API client's user. */
export async function launch(user?) {
  if (user) await storeSession(user);
  render(<App />);
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
/** It counts, since each failed try at an element would print the whole tree behind it. */
export const gone = (findAll) => waitFor(() => expect(findAll().length).toBe(0));

afterEach(async () => {
  await AsyncStorage.clear();
  await resumeSession();
  useInvitation.setState({ code: undefined });
  useSession.setState({ failed: false });
  useServer.setState({ misfit: undefined });
});
