import { spawnSync } from 'node:child_process';
import { afterAll, expect, test } from 'vitest';
import { httpClient, PASSWORD, signUpAt } from './support/client';
import { BUILT_COMMAND, cleanUp, command } from './support/process';
import { restorableSchool } from './support/restoring';

afterAll(cleanUp);

function answering(input, args, env) {
  const [program, script] = BUILT_COMMAND;
  return spawnSync(program, [script, ...args], { input, env, encoding: 'utf8' });
}

test('make-secretary shows whom it would promote and asks, and History names the operator', async () => {
  const { env, origin, school } = await restorableSchool();
  const ana = await school.apply('Ana "the pastor" \u202e');
  const args = ['make-secretary', ana.user.email];
  const link = await command(['password-link', ana.user.email], env);
  for (const input of ['', '\n', 'yesterday\n']) {
    const { status, stdout } = answering(input, args, env);
    expect(status).toBe(1);
    expect(stdout).toMatch(
      /"Central Church".*\n.*"Sara Secretary".*\n.*"Ana \\"the pastor.*registered 2.*\n.*pending/,
    );
    expect(stdout).not.toContain('\u202e');
  }
  expect((await ana.getMe()).membership.status).toBe('pending');

  expect(answering('y\n', args, env).status).toBe(0);
  expect((await ana.getMe()).membership).toMatchObject({ role: 'secretary', status: 'active' });
  expect((await command(args, env)).text).toContain('is a secretary already');
  const byOperator = { by: 'O administrador do servidor', byOperator: true };
  expect(
    (await school.secretary.listDecisions({}, { 'accept-language': 'pt' })).items,
  ).toMatchObject([
    { ...byOperator, kind: 'approved', role: 'secretary' },
    { ...byOperator, kind: 'passwordLink' },
  ]);
  const late = await school.secretary.try('rejectMembership', {
    params: ana.membership,
    body: { reason: 'No' },
  });
  expect(late.body.message).toMatch(
    /^The server's operator already approved this request as Secretary/,
  );

  const [, token] = /token=(\S+)/.exec(link.text);
  await httpClient(origin).submitPasswordPage({ body: { token, password: PASSWORD } });
  expect((await ana.try('getMe')).status).toBe(401);
});

test('a school that a restore left without a secretary gets a former or a new one', async () => {
  const site = await restorableSchool();
  const { env, origin, school } = site;
  const eva = await school.apply('Eva');
  const rejection = { params: eva.membership, body: { reason: 'Unknown' } };
  await site.backUp();
  const ben = await school.admit('Ben', 'secretary');
  await ben.endMembership({ params: school.secretary.membership });
  await ben.rejectMembership(rejection);
  const { joinCode: code } = await ben.replaceJoinCode({ params: school });
  await site.restore();
  const promote = ({ user }) => command(['make-secretary', user.email, '--force'], env);

  const newBen = await signUpAt(origin, 'Ben');
  expect(await promote(newBen)).toEqual({ code: 1, text: expect.stringContaining('list-schools') });
  expect((await command(['list-schools'], env)).text).toContain(
    `join code ${code}\nSecretaries:  none`,
  );
  await newBen.joinSchool({ body: { code, role: 'teacher' } });
  await promote(newBen);
  expect((await newBen.try('rejectMembership', rejection)).body.message).toBe(
    "The server's operator already rejected this request",
  );

  expect((await promote(school.secretary)).text).toContain('removed, as secretary');
  const { personId } = school.secretary.membership;
  expect((await (await site.signIn(school.secretary)).getMe()).membership).toMatchObject({
    role: 'secretary',
    status: 'active',
    personId,
  });
});
