import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkRestored } from './restoreChecks';
import { eachEntry, FIRST_SEED, on, useSimulation } from './simulate';

const HISTORIES = Number(process.env.HISTORIES ?? 30);

const simulation = useSimulation(checkRestored, { restores: true });
const { simulate } = simulation;

test(
  `in ${HISTORIES} histories, a restore loses no save, revives nothing and gives no access back`,
  { timeout: 60_000 + HISTORIES * 3_000 },
  async () => {
    const replays = await simulate(HISTORIES);
    console.log(`${replays} replays in ${HISTORIES} histories from seed ${FIRST_SEED}`);
    expect(replays).toBeGreaterThan(HISTORIES);
  },
);

test('it fails when a replay is acknowledged without being sent', async () => {
  const lazy = on('sendQueue', async (send, { body }) => {
    if (!body.entries.every(({ receipt }) => receipt)) return send();
    return { results: body.entries.map(({ saveId }) => ({ saveId })), registers: [] };
  });
  await expect(simulate(100, lazy)).rejects.toThrow('lost: save');
});

test('it fails when a replay is taken for another save', async () => {
  const renamed = (entry) => (entry.receipt ? { ...entry, saveId: randomUUID() } : entry);
  const twice = on('sendQueue', async (send, input) => {
    await send(eachEntry(input, renamed));
    return send();
  });
  await expect(simulate(100, twice)).rejects.toThrow('applied twice');
});

test.each([
  ['turn', 'a deleted sheet came back'],
  ['observation', 'a deleted observation came back'],
  ['erased', 'an erased person came back'],
  ['membership', 'revoked access works'],
  ['teachers', 'revoked access works'],
])('it fails when the ledger lacks its notes of the kind %s', async (kind, fault) => {
  const { world } = simulation;
  const { restore } = world;
  world.restore = async (backup) => {
    await world.db.deleteFrom('ledger').where('kind', '=', kind).execute();
    return restore(backup);
  };
  await expect(simulate(200)).rejects.toThrow(fault);
});

test('it fails when sign-ins outlive a restore', async () => {
  const { world } = simulation;
  const { restore } = world;
  world.restore = async (backup) => {
    await restore(backup);
    await world.db.insertInto('sessions').values(backup.sessions).execute();
  };
  await expect(simulate(1)).rejects.toThrow('an old sign-in');
});
