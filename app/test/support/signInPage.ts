import axios from 'axios';
import { deliver } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { PASSWORD } from '../../../server/test/support/client';

/** Posts the form of the sign-in page at `url`, and gives the address that it redirects to. */
export async function fillIn(url, fields) {
  const [page, query] = url.split('?');
  const form = { ...Object.fromEntries(new URLSearchParams(query)), password: PASSWORD, ...fields };
  const { headers } = await axios.post(page, new URLSearchParams(form).toString(), {
    maxRedirects: 0,
    validateStatus: (status) => status === 303,
  });
  return headers.location;
}

/** The next sign-in browser ends as `visit` says. On Android its answer is also a link to the app. */
export function onSignInPage(visit) {
  openAuthSessionAsync.mockImplementationOnce(async (page) => {
    const url = await (typeof visit === 'function' ? visit(page) : fillIn(page, visit));
    if (Platform.OS === 'android') deliver(url);
    return { type: 'success', url };
  });
}
