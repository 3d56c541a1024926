import type { Connection } from '../db/connection';
import { openDatabase } from '../db/open';
import { writeToSchool } from '../db/write';
import { issuePasswordLink } from '../features/auth/passwordLinks';
import { recordDecision } from '../features/history/decisions';
import { currentMembership, isOpen } from '../features/members/records';
import { changeMembership } from '../features/members/standing';
import { addPerson } from '../features/people/records';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { existingDatabaseFile } from './embedded';

async function withUser(
  settings: Settings,
  email: string,
  work: (connection: Connection, user: { key: number; displayName: string }) => Promise<string>,
): Promise<string> {
  if (!settings.databaseUrl) existingDatabaseFile(settings);
  const connection = await openDatabase(settings);
  try {
    const user = await connection.db
      .selectFrom('users')
      .select(['key', 'displayName'])
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirst();
    if (!user) throw new OperatorError(`No account has the e-mail ${email}.`);
    return await work(connection, user);
  } finally {
    await connection.close();
  }
}

export function passwordLink(settings: Settings, email: string): Promise<string> {
  const origin =
    settings.publicUrl ?? `${settings.tls ? 'https' : 'http'}://localhost:${settings.port}`;
  return withUser(settings, email, async ({ db }, user) => {
    const { url } = await issuePasswordLink(
      db,
      { userKey: user.key, membershipKey: null },
      origin,
      Date.now(),
    );
    return `This link works once, within a day:\n${url}`;
  });
}

/** For a school whose secretaries are all gone. The account must have joined it, or asked to. */
export function makeSecretary(settings: Settings, email: string): Promise<string> {
  return withUser(settings, email, async (connection, user) => {
    const member = await currentMembership(connection.db, user.key);
    if (!member || !isOpen(member)) throw new OperatorError(`${email} has not joined a school.`);
    await writeToSchool(connection, member.schoolKey, Date.now(), async (write) => {
      const personKey =
        member.personKey ?? (await addPerson(write, { fullName: user.displayName }, '')).key;
      await changeMembership(write, member, { role: 'secretary', status: 'active', personKey });
      await recordDecision(write, member.key, {
        kind: 'roleChanged',
        membershipKey: member.key,
        role: 'secretary',
      });
    });
    return `${email} is now a secretary.`;
  });
}
