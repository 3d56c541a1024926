import { toInstant } from '@sunday-school/core';
import type { Connection } from '../db/connection';
import { openDatabase } from '../db/open';
import type { Db } from '../db/schema';
import { ERASED, writeToSchool } from '../db/write';
import { issuePasswordLink } from '../features/auth/passwordLinks';
import type { UserRow } from '../features/auth/passwords';
import { BY_OPERATOR, recordDecision } from '../features/history/decisions';
import { appointSecretary } from '../features/members/appoint';
import { isOpen, latestMembership } from '../features/members/records';
import { issueSchoolLink, SCHOOL_LINK_DAYS } from '../features/schools/admission';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { existingDatabaseFile } from './embedded';
import { agrees, quoted } from './terminal';

async function withDatabase(
  settings: Settings,
  work: (connection: Connection) => Promise<string>,
): Promise<string> {
  if (!settings.databaseUrl) existingDatabaseFile(settings);
  const connection = await openDatabase(settings);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

async function userWith(db: Db, email: string): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!user) throw new OperatorError(`No account has the e-mail ${email}.`);
  return user;
}

const originOf = ({ publicUrl, tls, port }: Settings): string =>
  publicUrl ?? `${tls ? 'https' : 'http'}://localhost:${port}`;

const showUser = ({ displayName, email }: Pick<UserRow, 'displayName' | 'email'>): string =>
  `${quoted(displayName)} <${email}>`;

async function showSchool(db: Db, schoolKey: number): Promise<string> {
  const { name, city, joinCode } = await db
    .selectFrom('schools')
    .select(['name', 'city', 'joinCode'])
    .where('key', '=', schoolKey)
    .executeTakeFirstOrThrow();
  const secretaries = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.key', 'memberships.userKey')
    .select(['displayName', 'email'])
    .where('schoolKey', '=', schoolKey)
    .where('status', '=', 'active')
    .where('role', '=', 'secretary')
    .orderBy('memberships.key')
    .execute();
  return [
    `School:       ${quoted(name)} in ${quoted(city)}, join code ${joinCode}`,
    `Secretaries:  ${secretaries.map(showUser).join(', ') || 'none'}`,
  ].join('\n');
}

export function listSchools(settings: Settings): Promise<string> {
  return withDatabase(settings, async ({ db }) => {
    const shown = [];
    const schools = db.selectFrom('schools').select('key').where('revision', '<>', ERASED);
    for (const { key } of await schools.orderBy('key').execute())
      shown.push(await showSchool(db, key));
    return shown.join('\n\n') || 'There is no school.';
  });
}

export function schoolLink(settings: Settings): Promise<string> {
  return withDatabase(settings, async ({ db }) => {
    const url = await issueSchoolLink(db, originOf(settings), Date.now());
    return `This link creates one school, within ${SCHOOL_LINK_DAYS} days:\n${url}`;
  });
}

export function passwordLink(settings: Settings, email: string): Promise<string> {
  return withDatabase(settings, async (connection) => {
    const { key: userKey } = await userWith(connection.db, email);
    const member = await latestMembership(connection.db, userKey);
    const issue = (db: Db): Promise<{ url: string }> =>
      issuePasswordLink(db, { userKey, membershipKey: null }, originOf(settings), Date.now());
    const { url } = await (member && isOpen(member)
      ? writeToSchool(connection, member.schoolKey, Date.now(), async (write) => {
          await recordDecision(write, BY_OPERATOR, {
            kind: 'passwordLink',
            membershipKey: member.key,
          });
          return issue(write.db);
        })
      : connection.transact(issue));
    return `This link works once, within a day:\n${url}`;
  });
}

/** For a school whose secretaries are all gone: the one that the account last joined or asked to. */
export function makeSecretary(settings: Settings, email: string, force: boolean): Promise<string> {
  return withDatabase(settings, async (connection) => {
    const { db } = connection;
    const user = await userWith(db, email);
    const member = await latestMembership(db, user.key);
    if (!member) {
      throw new OperatorError(
        `${user.email} has not joined a school. Have them ask to, with the code that \`list-schools\` shows.`,
      );
    }
    const { key, status, role, schoolKey } = member;
    console.log(await showSchool(db, schoolKey));
    console.log(`Account:      ${showUser(user)}, registered ${toInstant(user.createdAt)}`);
    console.log(`Status:       ${status}, as ${role}`);
    if (status === 'active' && role === 'secretary') return `${user.email} is a secretary already.`;
    console.log('Anyone can register any e-mail. Ask its owner whether this account is theirs.');
    if (!force && !(await agrees('Make this account a secretary of this school?')))
      throw new OperatorError('Nothing was changed. In a script, --force answers yes.');
    await writeToSchool(connection, schoolKey, Date.now(), async (write) => {
      const latest = await latestMembership(write.db, user.key);
      if (latest?.key !== key || latest.status !== status || latest.role !== role)
        throw new OperatorError(
          'The membership changed meanwhile, so nothing was done. Run this again.',
        );
      await appointSecretary(write, user, latest);
    });
    return `${user.email} is now a secretary.`;
  });
}
