import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { checkHistory } from './checks';
import { eachEntry, FIRST_SEED, on, useSimulation } from './simulate';

const HISTORIES = Number(process.env.HISTORIES ?? 50);

const broken = vi.hoisted(() => ({}));

vi.mock('@sunday-school/core', async (original) => {
  const core = await original();
  return {
    ...core,
    weigh: (...args) => (broken.merge ? { wins: true, disputed: false } : core.weigh(...args)),
    isOnRoll: (spans, sheet, mark) =>
      core.isOnRoll(spans, broken.roster ? { ...sheet, takenAt: null } : sheet, mark),
  };
});

const { simulate } = useSimulation(checkHistory);
afterAll(() => vi.doUnmock('@sunday-school/core'));
afterEach(() => void Object.assign(broken, { merge: false, roster: false }));

test(
  `in ${HISTORIES} histories, no save is lost, applied twice or overruled, and each phone ends with the server's copy`,
  { timeout: 60_000 + HISTORIES * 2_000 },
  async () => {
    const saves = await simulate(HISTORIES);
    console.log(`${saves} saves in ${HISTORIES} histories from seed ${FIRST_SEED}`);
    expect(saves).toBeGreaterThan(5 * HISTORIES);
  },
);

test('it fails when the last save to arrive wins', async () => {
  broken.merge = true;
  await expect(simulate(100)).rejects.toThrow('a correction lost to an earlier save');
});

test('it fails when a default enrolment counts on rolls that were taken before it', async () => {
  broken.roster = true;
  await expect(simulate(100)).rejects.toThrow('gained an absentee');
});

test('it fails when a save does not tell its place in the queue', async () => {
  const unordered = on('sendQueue', (send, input) =>
    send(eachEntry(input, (entry) => ({ ...entry, sequence: undefined }))),
  );
  // Few histories show this, so the search starts at one that does.
  await expect(simulate(200, unordered, { from: 145 })).rejects.toThrow(
    'a correction lost to an earlier save',
  );
});

test('it fails when any answer counts as the acknowledgement', async () => {
  const gullible = on('sendQueue', async (send, { body }) => ({
    results: body.entries.map(({ saveId }) => ({ saveId })),
    registers: [],
    ...(await send()),
  }));
  await expect(simulate(100, gullible)).rejects.toThrow('lost: save');
});

test('it fails when a repeat gets a new saveId', async () => {
  const renamed = (entry) =>
    entry.kind === 'observation' ? { ...entry, saveId: randomUUID() } : entry;
  const forgetful = on('sendQueue', async (send, input) => {
    const answer = await send(eachEntry(input, renamed));
    const results = answer.results?.map((result, index) => ({
      ...result,
      saveId: input.body.entries[index].saveId,
    }));
    return { ...answer, results };
  });
  await expect(simulate(100, forgetful)).rejects.toThrow('applied twice');
});

test('it fails when the feed does not tell of attendance', async () => {
  const deaf = on('pollChanges', async (send) => {
    const { cursor, changes } = await send();
    return { cursor, changes: changes.filter(({ topic }) => topic !== 'attendance') };
  });
  await expect(simulate(100, deaf)).rejects.toThrow("a phone's copy is not the server's");
});

test('it fails when an earlier register overtakes a later one', async () => {
  const earlier = new Map();
  const late = on('listRegisters', async (send, { query }) => {
    const [before, answer] = [earlier.get(query.classIds), await send()];
    earlier.set(query.classIds, before ? undefined : answer);
    return before ?? answer;
  });
  await expect(simulate(100, late)).rejects.toThrow(/an older register|is not the server's/);
});

test('it fails when the feed does not tell of a lost class or a new role', async () => {
  const deaf = on('pollChanges', async (send) => {
    const { cursor, changes } = await send();
    return { cursor, changes: changes.filter(({ topic }) => topic === 'attendance') };
  });
  await expect(simulate(100, deaf, { all: () => 0 })).rejects.toThrow(/may not see|an old role/);
});
