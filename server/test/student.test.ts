import { addDays, DAY, HOUR } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { agendaAt } from '../../app/src/utils/agenda';
import { TODAY, useWorld } from './support/world';

const world = useWorld();

async function setUp() {
  const school = await world.school();
  const { secretary } = school;
  const [juniors, choir] = [await school.addClass('Juniors'), await school.addClass('Choir')];
  const ana = await school.admit('Ana', 'student', { classIds: [juniors.id] });
  const addUnit = (title, inDays, lessonCount, { id: classId } = juniors) =>
    secretary.createUnit({
      body: { classId, title, startDate: addDays(TODAY, inDays), lessonCount },
    });
  const draft = (title, opens, closes, { id: classId } = juniors) =>
    secretary.createTest({
      body: {
        classId,
        title,
        opensAt: world.at(opens),
        closesAt: world.at(closes),
        questions: [{ kind: 'text', prompt: 'Why?' }],
      },
    });
  const publish = async (...test) => secretary.publishTest({ params: await draft(...test) });
  const announce = (title, more) =>
    secretary.createAnnouncement({ body: { title, body: 'Text', ...more } });
  return { school, secretary, juniors, choir, ana, addUnit, draft, publish, announce };
}

const titles = (all) => all.map(({ title }) => title);
const named = (lessons) => lessons.map(({ unitTitle, index }) => `${unitTitle} ${index}`);

async function unseenBy(member) {
  const unseen = (await member.listAnnouncements()).items.filter((one) => one.unseen);
  expect((await member.getMyAgenda()).unseenAnnouncements).toBe(unseen.length);
  return titles(unseen);
}

test('the next lessons are the planned ones from today, while the student is enrolled', async () => {
  const { secretary, juniors, choir, ana, addUnit } = await setUp();
  const lessons = async () => named((await ana.getMyAgenda()).lessons);
  await addUnit('Romans', 21, 13);
  const acts = await addUnit('Acts', -7, 4);
  await addUnit('Psalms', 1, 3, choir);
  await secretary.updateLesson({ params: acts.lessons[2], body: { status: 'skipped' } });
  expect(await lessons()).toEqual(['Acts 2', 'Acts 4', 'Romans 1', 'Romans 2', 'Romans 3']);

  await choir.enrol([ana.membership.personId], { since: addDays(TODAY, 5) });
  const kept = await ana.getMyAgenda();
  const nextIn = (days) => named(agendaAt(kept, addDays(TODAY, days), world.now).nextLessons);
  expect(nextIn(0)).toEqual(['Acts 2', 'Psalms 2']);
  expect(nextIn(15)).toEqual(['Psalms 3', 'Romans 1']);

  await secretary.updateClass({ params: juniors, body: { archived: true } });
  expect(await lessons()).toEqual(['Psalms 2', 'Psalms 3']);
});

test('a kept agenda names the tests that the server would take at each moment', async () => {
  const { secretary, choir, ana, draft, publish } = await setUp();
  await publish('Later', HOUR, 3 * HOUR);
  await publish('Now', -HOUR, 2 * HOUR);
  await publish('Over', -HOUR, -1);
  await publish("Another class's", 0, HOUR, choir);
  await draft('Draft', 0, HOUR);
  await secretary.closeTest({ params: await publish('Closed', 0, HOUR) });
  await ana.submitTest({ params: await publish('Answered', 0, HOUR), body: { answers: [] } });

  const [kept, start] = [await ana.getMyAgenda(), world.now];
  for (const [after, open, changesAfter] of [
    [HOUR - 1, ['Now'], HOUR],
    [HOUR, ['Now', 'Later'], 2 * HOUR + 1],
    [2 * HOUR, ['Now', 'Later'], 2 * HOUR + 1],
    [2 * HOUR + 1, ['Later'], 3 * HOUR + 1],
    [DAY, [], Infinity],
  ]) {
    world.now = start + after;
    for (const agenda of [kept, await ana.getMyAgenda()]) {
      const { openTests, changesAt } = agendaAt(agenda, TODAY, world.now);
      expect([titles(openTests), changesAt]).toEqual([open, start + changesAfter]);
    }
  }
});

test('staff have the agenda of the classes that they attend and do not teach', async () => {
  const { school, juniors, choir, addUnit, publish } = await setUp();
  for (const [klass, title] of [
    [juniors, 'Taught'],
    [choir, 'Attended'],
  ]) {
    await addUnit(title, 0, 1, klass);
    await publish(title, 0, HOUR, klass);
  }
  for (const role of ['teacher', 'coordinator']) {
    const member = await school.admit(role, role, { classIds: [juniors.id] });
    for (const klass of [juniors, choir]) await klass.enrol([member.membership.personId]);
    const { lessons, tests } = await member.getMyAgenda();
    expect([named(lessons), titles(tests)]).toEqual([['Attended 1'], ['Attended']]);
  }
});

test('an announcement is new to those who received it, until each has seen it', async () => {
  const { school, secretary, choir, ana, announce } = await setUp();
  const first = await announce('First');
  const newcomer = await school.admit('Ben', 'student');
  expect(await unseenBy(newcomer)).toEqual([]);
  await announce('For the choir', { classId: choir.id });
  await announce('Not yet', { sendAt: world.at(HOUR) });
  const second = await announce('Second');
  await announce('Third');
  expect(await unseenBy(ana)).toEqual(['Third', 'Second', 'First']);
  expect(await unseenBy(secretary)).toEqual([]);

  const { cursor } = await ana.pollChanges();
  for (const params of [second, second, first]) await ana.markAnnouncementSeen({ params });
  expect(await unseenBy(ana)).toEqual(['Third']);
  expect(await unseenBy(newcomer)).toEqual(['Third', 'Second']);
  const { changes } = await ana.pollChanges({ query: { cursor, wait: 0 } });
  expect(changes).toEqual([{ topic: 'inbox' }]);
});

test('a student reads their own marks in one class, page by page', async () => {
  const { juniors, choir, ana } = await setUp();
  const { personId } = ana.membership;
  await choir.enrol([personId]);
  await choir.mark(TODAY, [personId]);
  await juniors.mark(addDays(TODAY, -7), [personId]);
  await juniors.save(TODAY, { marks: [{ personId, present: false }] });
  const first = await ana.listMyMarks({ params: juniors, query: { limit: 1 } });
  const rest = await ana.listMyMarks({ params: juniors, query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items]).toMatchObject([
    { date: TODAY, present: false },
    { date: '2027-02-28', present: true },
  ]);
});
