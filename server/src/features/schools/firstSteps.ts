import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../db/schema';

type Step = 'people' | 'classes' | 'invitation' | 'roll';

export async function readFirstSteps(db: Db, schoolKey: number): Promise<Record<Step, boolean>> {
  const ofSchool = sql`"schoolKey" = ${schoolKey}`;
  const { rows } = await sql<Record<Step, SqlBool>>`select
    exists (select 1 from people where ${ofSchool} and not exists (
      select 1 from memberships where ${ofSchool} and "personKey" = people.key)) as people,
    exists (select 1 from classes where ${ofSchool}) as classes,
    exists (select 1 from memberships where ${ofSchool} limit 1 offset 1) as invitation,
    exists (select 1 from sheets where ${ofSchool}) as roll`.execute(db);
  const { people, classes, invitation, roll } = rows[0] ?? {};
  return { people: !!people, classes: !!classes, invitation: !!invitation, roll: !!roll };
}
