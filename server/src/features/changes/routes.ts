import {
  holds,
  LEADERS,
  routes,
  TOPIC_AUDIENCE,
  type Change,
  type Role,
  type Topic,
} from '@sunday-school/core';
import { sql } from 'kysely';
import { classesInView } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Notice, TopicChange } from '../../db/write';
import type { Feature } from '../feature';

interface Waiter {
  hears(change: TopicChange): boolean;
  wake(): void;
}

const isPersonal = (topic: Topic): boolean => TOPIC_AUDIENCE[topic].length === 0;

/**
 * The scopes that a member hears of, and in which role: their own, the school's and their classes'.
 * A leader hears of every class.
 */
async function scopesOf(db: Db, member: Member): Promise<Map<string, Role> | 'every class'> {
  const scopes = new Map([[member.id, member.role]]);
  if (member.status !== 'active') return scopes;
  if (holds(member.role, LEADERS)) return 'every class';
  for (const { id } of await classesInView(db, member, 'student')) scopes.set(id, 'student');
  for (const { id } of await classesInView(db, member, 'staff')) scopes.set(id, member.role);
  return scopes.set('', member.role);
}

const toChange = ({ topic, scope }: TopicChange): Change =>
  scope && !isPersonal(topic) ? { topic, classId: scope } : { topic };

export const changes: Feature = async ({ serve, db, connection, closing }) => {
  const waitersBySchool = new Map<number, Set<Waiter>>();
  const wakeAll = (): void => waitersBySchool.forEach((all) => all.forEach(({ wake }) => wake()));
  closing.addEventListener('abort', wakeAll);

  await connection.listen((message) => {
    if (message === null) return wakeAll();
    const notice = JSON.parse(message) as Notice;
    for (const { hears, wake } of waitersBySchool.get(notice.schoolKey) ?? []) {
      if (notice.changes?.some(hears) ?? true) wake();
    }
  });

  serve(routes.pollChanges, async ({ caller: { membership }, query, reply }) => {
    // A cursor belongs to one membership. The app holds none when its user has no school.
    const [holder, position] = query.cursor?.split(':') ?? [];
    if (!membership) return { cursor: '', changes: holder ? [{ topic: 'me' as const }] : [] };
    const resumes = holder === membership.id && /^\d{1,15}$/.test(position ?? '');
    const since = resumes ? Number(position) : 0;
    const { id, role, schoolKey } = membership;
    let scopes = await scopesOf(db, membership);
    const hears = ({ topic, scope }: TopicChange): boolean =>
      isPersonal(topic)
        ? scope === id
        : holds(scopes === 'every class' ? role : scopes.get(scope), TOPIC_AUDIENCE[topic]);

    async function read(): Promise<{ cursor: string; changes: Change[] }> {
      const { rows } = await sql<TopicChange & { revision: number }>`
        select topic, scope, revision from changes
        where "schoolKey" = ${schoolKey} and revision > ${since}
          ${scopes === 'every class' ? sql`` : sql`and scope in (${sql.join([...scopes.keys()])})`}`.execute(
        db,
      );
      const latest = rows.reduce((most, { revision }) => Math.max(most, revision), since);
      return { cursor: `${id}:${latest}`, changes: rows.filter(hears).map(toChange) };
    }

    // Listening starts before the first read, so that nothing falls between the two.
    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const waiter = { hears, wake };
    const waiters = waitersBySchool.get(schoolKey) ?? new Set();
    waitersBySchool.set(schoolKey, waiters.add(waiter));
    const timer = setTimeout(wake, query.wait * 1000);
    reply.raw.once('close', wake);
    try {
      const news = await read();
      if (!resumes || news.changes.length > 0 || closing.aborted) return news;
      await woken;
      // A class may have been lost during the wait.
      scopes = await scopesOf(db, membership);
      return await read();
    } finally {
      clearTimeout(timer);
      waiters.delete(waiter);
      if (waiters.size === 0) waitersBySchool.delete(schoolKey);
    }
  });
};
