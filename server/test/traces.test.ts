import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { digest } from '../src/support/secrets';
import { cleanUp, scratchFolder } from './support/process';
import { furnishedSchool } from './support/everyRoute';
import { restorableSchool } from './support/restoring';
import { allRows, connectTo, liveFiles } from './support/stored';
import { createWorld, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);

test('no path of erasure leaves a byte of the details in a live file or table', async () => {
  const { env, school, ...site } = await restorableSchool();
  const { secretary } = school;
  function withDatabase(work) {
    const connection = connectTo(env);
    return work(connection.db).finally(() => connection.close());
  }
  async function found(traces) {
    const stored = env.DATABASE_URL ? await withDatabase(allRows) : [];
    const text = [...stored, ...liveFiles(env)].join().toLowerCase();
    return traces.filter((trace) => text.includes(trace));
  }
  async function erases(traces, erase) {
    expect(await found(traces)).toEqual(traces);
    await erase();
    await expect.poll(() => found(traces), { timeout: 10_000 }).toEqual([]);
  }
  const klass = await school.addClass('Juniors', ['Bartholomew']);

  const newcomer = { personId: crypto.randomUUID(), fullName: 'Zoë Quillfeather' };
  const params = { id: newcomer.personId };
  await klass.save('2025-01-05', { newcomers: [newcomer] });
  await secretary.updatePerson({ params, body: { birthDate: '1991-02-03', phone: '555 0177' } });
  const request = { birthDate: '1991-02-03', note: 'I am Zoë, 555 0177' };
  const member = await school.apply('Ownname', 'student', request);
  await secretary.rejectMembership({
    params: member.membership,
    body: { reason: 'Which Quillfeather?' },
  });
  const again = await member.joinSchool({
    body: { code: school.joinCode, role: 'student', ...request },
  });
  await secretary.approveMembership({
    params: again,
    body: { role: 'student', personId: params.id },
  });
  await secretary.endMembership({ params: again });
  await erases(['zoë', 'zoe quill', 'quillfeather', '1991-02-03', '555 0177'], () =>
    secretary.erasePerson({ params }),
  );

  // The account is its owner's to erase, and the school no longer knows of it.
  const seen = [await secretary.listDecisions(), await secretary.getMembership({ params: again })];
  expect(JSON.stringify(seen)).not.toMatch(/ownname/i);
  expect(await member.getMe()).toMatchObject({
    user: { displayName: 'Ownname' },
    membership: null,
  });
  await erases(['ownname', member.user.email], () => member.requestDeletion());

  const person = await school.addPerson('Ottilie Marsh', {
    birthDate: '1990-04-05',
    phone: '555 0101',
  });
  const leaver = await school.admit('Otti', 'student', { personId: person.id });
  await leaver.requestDeletion({ body: { erasePerson: true } });
  await erases(['ottilie', '1990-04-05', '555 0101'], async () => {
    await site.stop('SIGKILL');
    await withDatabase((db) =>
      db.updateTable('people').set({ eraseAt: 1 }).where('id', '=', person.id).execute(),
    );
    await site.start();
  });

  await erases(['bartholomew', 'juniors', 'central church'], () =>
    secretary.deleteSchool({ params: school }),
  );
});

test('erasing a person leaves alone an account that is a member as somebody else', async () => {
  const { secretary, joinCode, admit } = await world.school();
  const tom = await admit('Tom', 'teacher');
  await secretary.endMembership({ params: tom.membership });
  const params = await tom.joinSchool({ body: { code: joinCode, role: 'teacher' } });
  await secretary.approveMembership({
    params,
    body: { role: 'teacher', newPerson: { fullName: 'The Right Tom' } },
  });
  await secretary.erasePerson({ params: { id: tom.membership.personId } });
  expect(JSON.stringify(await secretary.getMembership({ params: tom.membership }))).toContain(
    tom.user.email,
  );
});

test('copies that SQLite left when it moved rows are cleared once, and nothing else changes', async () => {
  const file = join(scratchFolder(), 'school.sqlite');
  const own = await createWorld({}, file);
  const { db, connection, jobs } = own;
  const { callers, table } = await furnishedSchool(own);
  for (const name of ['importPeople', 'registerDevice', 'issuePasswordLink', 'erasePerson'])
    await callers.secretary[name](table[name][1]);
  const ids = Array.from({ length: 2_000 }, (_, n) => digest(String(n)));
  await connection.transact(async (trx) => {
    const names = (id) => ({ fullName: `Stray ${id}`, nameKey: `stray ${id}` });
    await trx
      .insertInto('people')
      .values(ids.map((id) => ({ id, schoolKey: 1, archived: 0, ...names(id) })))
      .execute();
    for (const id of ids.toSorted())
      await trx
        .updateTable('people')
        .set({ phone: '555 0101 0101' })
        .where('id', '=', id)
        .execute();
    await sql`update people set "fullName" = 'Blank ' || id, "nameKey" = 'blank ' || id
      where "nameKey" like 'stray %'`.execute(trx);
  });
  await connection.forgetDeleted();
  const hasStrays = () => /stray /i.test(readFileSync(file, 'latin1'));
  const everything = async () => [
    await allRows(db),
    (await sql`select sql from sqlite_master order by name`.execute(db)).rows,
    (await sql`select * from sqlite_sequence order by name`.execute(db)).rows,
  ];
  const before = await everything();
  expect(hasStrays()).toBe(true);
  await jobs.run('clearTraces');
  expect([own.log, hasStrays()]).toEqual([[], false]);
  expect(await everything()).toEqual(before);
  await own.close();

  const restarted = await createWorld({}, file);
  const written = async () => (await sql`select total_changes()`.execute(restarted.db)).rows;
  const atStart = await written();
  await restarted.jobs.run('clearTraces');
  expect(await written()).toEqual(atStart);
  await restarted.close();
});
