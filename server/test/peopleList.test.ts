import { expect, test } from 'vitest';
import { useWorld } from './support/world';

const world = useWorld();

test.each([undefined, 'lima'])(
  'people come with the classes that the caller may see (q: %s)',
  async (q) => {
    const { secretary, ...school } = await world.school();
    const own = await school.addClass('Juniors', ['Ana Lima']);
    const other = await school.addClass('Choir', ['Ben Lima']);
    await other.enrol(own.students);
    await school.addClass('Past', ['Cid Lima'], { since: '2020-01-01', until: '2020-12-31' });
    await school.addClass('Next', ['Dan Lima'], { since: '2027-04-04' });
    const closed = await school.addClass('Closed', ['Eva Lima']);
    await secretary.updateClass({ params: closed, body: { archived: true } });
    const teacher = await school.admit('Tom', 'teacher', { classIds: [own.id] });
    async function list(caller, inClass) {
      const query = { q, inClass, hasAccount: 'false', limit: 2 };
      const found = [];
      for (let cursor; cursor !== null;) {
        const page = await caller.listPeople({ query: { ...query, cursor } });
        found.push(...page.items.map((one) => `${one.fullName.slice(0, 3)}:${one.classNames}`));
        cursor = page.nextCursor;
      }
      return found;
    }
    expect(await list(secretary, 'true')).toEqual(['Ana:Choir,Juniors', 'Ben:Choir', 'Dan:Next']);
    expect(await list(secretary, 'false')).toEqual(['Cid:', 'Eva:']);
    expect(await list(teacher)).toEqual(['Ana:Juniors', 'Ben:', 'Cid:', 'Dan:', 'Eva:']);
    expect(await list(teacher, 'false')).toEqual(['Ben:', 'Cid:', 'Dan:', 'Eva:']);
  },
);

test('a merge shows what it would drop, and stores what the secretary chose', async () => {
  const { secretary, addPerson } = await world.school();
  const kept = await addPerson('Ana', { birthDate: '2015-01-02', phone: '555-0101' });
  const target = { intoPersonId: kept.id };
  const dropped = async (params) =>
    (await secretary.previewMerge({ params, query: target })).dropped;
  expect(await dropped(await addPerson('Ana', { phone: '(555) 0101' }))).toEqual({
    birthDate: null,
    phone: null,
  });
  const details = { birthDate: '2015-02-01', phone: '555-0202' };
  const gone = await addPerson('Anna', details);
  expect(await dropped(gone)).toEqual(details);
  const merge = (chosen) => secretary.mergePeople({ params: gone, body: { ...target, ...chosen } });
  expect(await merge({ phone: details.phone })).toMatchObject({
    birthDate: '2015-01-02',
    phone: '555-0202',
  });
  // The answer was lost, and the secretary chose otherwise before trying again.
  expect(await merge({ phone: kept.phone })).toMatchObject({ phone: '555-0101' });
});
