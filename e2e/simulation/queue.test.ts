import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createWorld } from '../../server/test/support/world';
import { checkHistory } from './checks';
import { playHistory } from './history';

const HISTORIES = Number(process.env.HISTORIES ?? 300);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

const broken = vi.hoisted(() => ({ merge: false }));

vi.mock('@sunday-school/core', async (original) => {
  const core = await original();
  return {
    ...core,
    weigh: (...args) => (broken.merge ? { wins: true, disputed: false } : core.weigh(...args)),
  };
});

let setting;
beforeAll(async () => {
  const world = await createWorld();
  const school = await world.school();
  const teachers = [];
  for (const name of ['One', 'Two', 'Three']) teachers.push(await school.admit(name, 'teacher'));
  setting = { world, school, teachers };
  return () => world.close();
});
afterEach(() => void (broken.merge = false));

async function simulate(count, tamper) {
  let saves = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + count; seed++) {
    saves += await playHistory(setting, seed, tamper)
      .then(checkHistory)
      .catch((cause) => Promise.reject(new Error(`Seed ${seed}: ${cause.message}`, { cause })));
  }
  return saves;
}

test(
  `in ${HISTORIES} histories, no save is lost, applied twice or overruled by an earlier one`,
  { timeout: HISTORIES * 2_000 },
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

test('it fails when a save does not tell its place in the queue', async () => {
  const unordered = (send, { name, input }) =>
    send({ name, input: { ...input, body: { ...input.body, sequence: undefined } } });
  await expect(simulate(200, unordered)).rejects.toThrow('a correction lost to an earlier save');
});

test('it fails when any answer counts as the acknowledgement', async () => {
  const gullible = async (send, delivery) => ({
    ...(await send(delivery)),
    saveId: delivery.input.body.saveId,
  });
  await expect(simulate(100, gullible)).rejects.toThrow(/lost: save|still waiting/);
});

test('it fails when a repeat gets a new saveId', async () => {
  const forgetful = async (send, { name, input }) => {
    const receipt = await send({
      name,
      input: {
        ...input,
        body: {
          ...input.body,
          saveId: name === 'addObservation' ? randomUUID() : input.body.saveId,
        },
      },
    });
    return receipt.saveId ? { ...receipt, saveId: input.body.saveId } : receipt;
  };
  await expect(simulate(100, forgetful)).rejects.toThrow('applied twice');
});
