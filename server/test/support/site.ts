import { httpClient, PASSWORD, pkce, signInAt, signUpAt } from './client';
import { scratchDatabase } from './database';
import { command, scratchFolder, serve } from './process';
import { foundSchool } from './school';

/** The built server on an empty database. `close` stops it. */
export async function startSite(settings = {}) {
  const { url, drop } = await scratchDatabase();
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: url, ...settings };
  const { origin, stop, output } = await serve(env);
  const anyone = httpClient(origin);
  const signUp = (name) => signUpAt(origin, name);
  return {
    env,
    origin,
    output,
    signUp,
    school: (details = {}) => foundSchool(signUp, details),
    signIn: (user, password = PASSWORD) => signInAt(origin, user, password),
    /** The sign-in page's status: 303 lets in. */
    async tryPassword({ user: { email } }, password, headers = {}) {
      const body = { ...pkce().form, email, password };
      return (await anyone.try('submitSignInPage', { body }, headers)).status;
    },
    async usePasswordLink(link, password, headers = {}) {
      const body = { token: /token=(\S+)/.exec(link)[1], password };
      return (await anyone.try('submitPasswordPage', { body }, headers)).status;
    },
    schoolLink: async () =>
      /http\S+/.exec((await command(['school-link'], { ...env, PUBLIC_URL: origin })).text)[0],
    close: () => stop().then(drop),
  };
}
