import { DAY, NEW_SCHOOL_PATH } from '@sunday-school/core';
import { spendTry } from '../../access/throttle';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { digest, newSecret } from '../../support/secrets';
import type { Settings } from '../../support/settings';

export const SCHOOL_LINK_DAYS = 7;

export async function issueSchoolLink(db: Db, origin: string, now: number): Promise<string> {
  const token = newSecret();
  await db.deleteFrom('schoolLinks').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('schoolLinks')
    .values({ tokenHash: digest(token), expiresAt: now + SCHOOL_LINK_DAYS * DAY })
    .execute();
  return `${origin}/${NEW_SCHOOL_PATH}/${token}`;
}

/** A deleted school counts, or a server that its church has left would fall to any stranger. */
export async function hasHadSchool(db: Db, besidesKey = 0): Promise<boolean> {
  const others = db.selectFrom('schools').select('id').where('key', '!=', besidesKey).limit(1);
  const erased = db.selectFrom('erasures').select('id').where('kind', '=', 'school').limit(1);
  return !!((await others.executeTakeFirst()) ?? (await erased.executeTakeFirst()));
}

async function spendLink({ db, now }: Write, link: string): Promise<boolean> {
  const spent = await db
    .deleteFrom('schoolLinks')
    .where('tokenHash', '=', digest(link))
    .where('expiresAt', '>', now)
    .returning('tokenHash')
    .executeTakeFirst();
  return !!spent;
}

/** Refuses the write that founds a school, unless this server lets that school in. */
export async function admitSchool(
  write: Write,
  { newSchools, operatorContact }: Settings,
  { link, network }: { link?: string; network: string },
): Promise<void> {
  const { db, schoolKey, now } = write;
  if ((link && (await spendLink(write, link))) || newSchools === 'local') return;
  if (newSchools === 'open') return spendTry(db, { schoolsOfAddress: network }, now);
  // Of two that race to be the first, the second waits here and then sees the other.
  await db
    .updateTable('installation')
    .set((eb) => ({ epoch: eb.ref('epoch') }))
    .execute();
  if (await hasHadSchool(db, schoolKey)) {
    throw new Refusal(link ? 'school_link_dead' : 'school_link_needed', {
      contact: operatorContact ? ` (${operatorContact})` : '',
    });
  }
}
