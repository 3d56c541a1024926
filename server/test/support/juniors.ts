import { randomUUID } from 'node:crypto';
import { TODAY } from './world';

export const tick = (...ids) => ids.map((personId) => ({ personId, present: true }));
export const untick = (...ids) => ids.map((personId) => ({ personId, present: false }));

/** A save's part for a new person who is present. */
export function newcomer(fullName, personId = randomUUID()) {
  return { newcomers: [{ personId, fullName }], marks: tick(personId) };
}

/** A class of four with two teachers, and a second class of two. Its clock stands an hour later. */
export async function juniors(world) {
  const school = await world.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben', 'Cai', 'Dov']);
  const youth = await school.addClass('Youth', ['Eva', 'Fay']);
  const [ana, ben, cai, dov] = klass.students;
  const { secretary } = school;
  const params = { id: klass.id, date: TODAY };

  /** A teacher whose saves come from a queue, and by default have seen no sheet. */
  async function teacher(name) {
    const client = await school.admit(name, 'teacher', { classIds: [klass.id] });
    let sequence = 0;
    const queued = () => ({
      updatedAt: world.at(),
      queueId: name,
      sequence: sequence++,
      baseRevision: 0,
    });
    return Object.assign(client, {
      save: (body, date = TODAY) => klass.save(date, { ...queued(), ...body }, client),
      move: (body, date = TODAY) =>
        client.try('moveSheet', {
          params: { id: klass.id, date },
          body: { ...queued(), toClassId: klass.id, ...body },
        }),
      sheet: (date = TODAY) => client.getSheet({ params: { id: klass.id, date } }),
      isFlagged: async () => (await client.getDaySheets({ params })).items[0].flagged,
    });
  }

  const [tom, tess] = [await teacher('Tom'), await teacher('Tess')];
  world.now += 3_600_000;
  return {
    ...{ school, secretary, klass, youth, params, ana, ben, cai, dov, tom, tess },
    /** The counts of a class's rolls, oldest first, as "3/4". */
    async counts({ id } = klass) {
      const { items } = await secretary.listSheets({ params: { id } });
      return items
        .filter(({ deleted }) => !deleted)
        .map(({ present, expected }) => `${present}/${expected}`)
        .reverse();
    },
    register: async (date) =>
      (await secretary.listRegisters({ query: { classIds: klass.id, date } })).items[0],
    named: async (q) =>
      (await secretary.listPeople({ query: { q } })).items.map((one) => one.fullName),
  };
}
