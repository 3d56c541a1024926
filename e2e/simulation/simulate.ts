import { beforeEach } from 'vitest';
import { createWorld } from '../../server/test/support/world';
import { checkCopies } from './copyChecks';
import { playHistory } from './history';

export const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

/** Gives each test a server. `simulate` plays histories on it, and adds up what their checks return. */
export function useSimulation(usualCheck, options = {}) {
  const simulation = {
    async simulate(count, tamper, { all = usualCheck, from = FIRST_SEED } = {}) {
      const { world } = simulation;
      const empty = await world.backUp();
      let sum = 0;
      for (let seed = from; seed < from + count; seed++) {
        await world.setBack(empty);
        const check = { copies: checkCopies, all };
        sum += await playHistory(world, seed, check, { ...options, tamper }).catch((cause) =>
          Promise.reject(new Error(`Seed ${seed}: ${cause.message}`, { cause })),
        );
      }
      return sum;
    },
  };
  beforeEach(async () => {
    simulation.world = await createWorld();
    return () => simulation.world.close();
  });
  return simulation;
}

/** Changes one route's requests on their way, and leaves the others alone. */
export const on = (route, tamper) => (line, name, input, options) =>
  name === route
    ? tamper((other = input) => line(name, other, options), input)
    : line(name, input, options);

export const eachEntry = ({ body }, change) => ({
  body: { ...body, entries: body.entries.map(change) },
});
