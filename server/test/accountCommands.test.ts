import { afterAll, expect, test } from 'vitest';
import { httpClient, PASSWORD } from './support/client';
import { cleanUp, command } from './support/process';
import { restorableSchool } from './support/restoring';

afterAll(cleanUp);

test('gives the operator a password link, and a way to name a secretary', async () => {
  const { env, origin, school } = await restorableSchool();
  const ana = await school.apply('Ana');
  await command(['make-secretary', ana.user.email], env);
  expect((await ana.getMe()).membership).toMatchObject({ role: 'secretary', status: 'active' });
  const [, token] = /token=(\S+)/.exec(
    (await command(['password-link', ana.user.email], env)).text,
  );
  await httpClient(origin).submitPasswordPage({ body: { token, password: PASSWORD } });
  expect((await ana.try('getMe')).status).toBe(401);
});
