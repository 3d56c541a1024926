import { LIMITS } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { firstTime } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { lanes } from '../../support/thread';
import { inWorker, Overrun } from '../../support/worker';
import type { Host } from '../feature';
import type { ImportRequest } from './prepare';
import { stampOf, takeSnapshot } from './snapshot';
import { storeImport } from './store';

const MOST_TRIES = 4;

const schools = lanes<string>();
/** The files that are held in memory. The app gives up a preview at each new choice. */
const waiting = new Set<{ schoolId: string; hasLeft(): boolean }>();

async function wasStored(db: Db, schoolKey: number, saveId: string): Promise<boolean> {
  const receipt = await db
    .selectFrom('receipts')
    .select('saveId')
    .where('schoolKey', '=', schoolKey)
    .where('saveId', '=', saveId)
    .executeTakeFirst();
  return receipt !== undefined;
}

/** Gives nothing where the school changed between the plan and its write. */
async function attempt(
  { db, write, requireRoom, closing }: Host,
  member: Member,
  request: ImportRequest,
): Promise<Buffer | undefined> {
  const { schoolKey, schoolId, today } = member;
  const saveId = request.commit?.id && `${request.commit.id}:${request.commit.plan}`;
  const school = await takeSnapshot(db, member);
  const isRepeat = !!saveId && (await wasStored(db, schoolKey, saveId));
  const prepared = await inWorker('prepareImport', [request, { school, today, isRepeat }], {
    owner: schoolId,
    seconds: LIMITS.peopleFileSeconds,
    warmUntil: closing,
  }).catch((error: unknown) => {
    throw error instanceof Overrun ? new Refusal('file_too_demanding') : error;
  });
  if ('refusal' in prepared) throw new Refusal(prepared.refusal.code, prepared.refusal.values);
  const { answer, newBytes, orders } = prepared;
  await requireRoom({ db, schoolKey }, newBytes);
  if (!orders) return answer;
  return write(member, async (tx) => {
    if ((await stampOf(tx.db, schoolKey)) !== school.stamp) return undefined;
    if (saveId && !(await firstTime(tx, saveId))) return undefined;
    await storeImport(tx, orders, today);
    return answer;
  });
}

/**
 * Previews or stores a file, and gives its `ImportResult` as JSON. Planning is too slow for the
 * inside of a write, so a plan that a colleague overtook is made again.
 */
export async function runImport(
  host: Host,
  member: Member,
  request: ImportRequest,
  hasLeft: () => boolean,
): Promise<Buffer> {
  const { schoolId } = member;
  const own = [...waiting].filter((one) => one.schoolId === schoolId && !one.hasLeft());
  if (own.length >= LIMITS.peopleFilesWaiting) throw new Refusal('files_waiting');
  const file = { schoolId, hasLeft };
  waiting.add(file);
  try {
    return await schools.run(schoolId, async () => {
      for (let tries = 0; tries < MOST_TRIES && !hasLeft(); tries++) {
        const answer = await attempt(host, member, request);
        if (answer) return answer;
      }
      throw new Refusal('import_changed');
    });
  } finally {
    waiting.delete(file);
  }
}
