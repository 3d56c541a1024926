import { expect, test } from 'vitest';
import { onItsOwn, writeToSchool } from '../src/db/write';
import { enrol } from '../src/features/enrollments/enrol';
import { enrolMany } from '../src/features/enrollments/enrolMany';
import { TODAY, useWorld } from './support/world';

const world = useWorld();

test.each([0, 60_000])(
  'enrolling in bulk, %i ms after a roll, leaves what enrolling by class does',
  async (later) => {
    const school = await world.school();
    await school.addPerson('New Comer');
    await school.addClass('Empty');
    for (const date of ['2027-02-28', TODAY]) {
      for (const fate of ['stays', 'left', 'deleted']) {
        const dates = fate === 'left' ? { since: '2027-01-01', until: '2027-02-01' } : {};
        const klass = await school.addClass(`${fate} ${date}`, ['Ana Souza', 'Rui Lima'], dates);
        await klass.mark(date, [klass.students[0]]);
        if (fate === 'deleted')
          await school.secretary.deleteSheet({ params: { id: klass.id, date } });
      }
    }
    const { key } = await world.db
      .selectFrom('schools')
      .select('key')
      .where('id', '=', school.id)
      .executeTakeFirst();
    const own = (table) =>
      world.db.selectFrom(table).select(['key', 'id']).where('schoolKey', '=', key).execute();
    const personKeys = (await own('people')).map((one) => one.key);
    const joinings = (await own('classes')).map((klass) => ({ klass, personKeys }));

    await writeToSchool(world.connection, key, world.now + later, async (write) => {
      const rowsOf = async (table) =>
        (await write.db.selectFrom(table).selectAll().execute())
          .map(({ key, id, ...row }) => JSON.stringify(row))
          .sort();
      // Throwing what was left takes it back.
      const leftBy = (work) =>
        onItsOwn(write, async () => {
          await work();
          throw [await rowsOf('enrollments'), await rowsOf('sheets'), await rowsOf('marks')];
        }).catch((left) => left.flat());
      expect(await leftBy(() => enrolMany(write, joinings, TODAY))).toEqual(
        await leftBy(async () => {
          for (const { klass } of joinings) await enrol(write, klass, personKeys, TODAY);
        }),
      );
    });
  },
);
