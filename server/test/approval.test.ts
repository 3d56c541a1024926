import { HOUR } from '@sunday-school/core';
import { describe, expect, test } from 'vitest';
import { refusal, useWorld } from './support/world';

const world = useWorld();
const BORN = { birthDate: '1988-04-12' };

const suggest = ({ secretary }, { membership }) =>
  secretary.listSuggestions({ params: membership });
const approve = (by, { membership }, body) =>
  by.try('approveMembership', { params: membership, body: { role: 'student', ...body } });
const named = async ({ secretary }, q) => (await secretary.listPeople({ query: { q } })).items;
const archive = ({ secretary }, params) =>
  secretary.updatePerson({ params, body: { archived: true } });

describe('suggestions', () => {
  test('name the other requests of one woman, and propose her once', async () => {
    const school = await world.school();
    const first = await school.apply('Renata Alves', 'student', BORN);
    const second = await school.apply('renata alves', 'student', BORN);
    await school.apply('Tom Berg');
    expect([await suggest(school, first), await suggest(school, second)]).toMatchObject([
      {
        proposal: null,
        alike: [{ email: second.user.email, reasons: ['sameName', 'sameBirthDate'] }],
      },
      { proposal: 'new', alike: [{ membershipId: first.membership.id }] },
    ]);
  });

  test('propose a listed person for one request, and nobody who is taken or archived', async () => {
    const school = await world.school();
    const tom = await school.addPerson('Tom Berg', BORN);
    const [dated, undated] = [
      await school.apply('Tom Berg', 'student', BORN),
      await school.apply('Tom Berg'),
    ];
    const proposed = async (applicant) => (await suggest(school, applicant)).proposal;
    expect([await proposed(dated), await proposed(undated)]).toEqual([tom.id, null]);
    await approve(school.secretary, dated, { personId: tom.id });
    expect([await proposed(dated), await proposed(undated)]).toEqual([null, null]);
    await archive(school, await school.addPerson('Ana Lima'));
    expect(await proposed(await school.apply('Ana Lima'))).toBeNull();
  });

  test.each([
    ['Bob Reed', 'Robert Reed'],
    ['Zé Carlos', 'José Carlos Silva'],
    ['Daniela Costa', 'Daniel Costa'],
    ['Carol Moura', 'Ana Moura'],
  ])('offer %s the listed %s, and propose nobody', async (name, fullName) => {
    const school = await world.school();
    await school.addPerson(fullName, BORN);
    expect(await suggest(school, await school.apply(name, 'student', BORN))).toMatchObject({
      items: [{ fullName }],
      proposal: null,
    });
  });

  test('hold everyone of that very name', async () => {
    const school = await world.school();
    for (let n = 0; n < 9; n++) await school.addPerson('Maria Silva');
    expect((await suggest(school, await school.apply('Maria Silva'))).items).toHaveLength(9);
  });
});

describe('a new person', () => {
  test('is made once when two secretaries approve two requests of hers at once', async () => {
    const school = await world.school();
    const other = await school.admit('Olga Other', 'secretary');
    const requests = [await school.apply('Renata Alves'), await school.apply('Renata Alvez')];
    const seen = { listedUpTo: (await suggest(school, requests[0])).listedUpTo };
    const answers = await Promise.all(
      [school.secretary, other].map((by, n) =>
        approve(by, requests[n], { seen, newPerson: { fullName: requests[n].user.displayName } }),
      ),
    );
    expect(answers.toSorted((a, b) => a.status - b.status)).toMatchObject([
      { status: 200 },
      refusal(409, 'listed_meanwhile'),
    ]);
    expect(await named(school, 'renata')).toHaveLength(1);
  });

  test('is made beside a namesake whom the secretary has seen, and beside a stranger', async () => {
    const school = await world.school();
    const [ana, twin] = [await school.apply('Ana Lima'), await school.apply('Ana Lima')];
    const { listedUpTo } = await suggest(school, ana);
    await school.addPerson('Tom Berg');
    const newPerson = { fullName: 'Ana Lima' };
    const { body } = await approve(school.secretary, ana, { newPerson, seen: { listedUpTo } });
    const seen = { listedUpTo, personIds: [body.personId] };
    expect((await approve(school.secretary, twin, { newPerson, seen })).status).toBe(200);
    expect(await named(school, 'ana lima')).toHaveLength(2);
  });
});

describe('an archived person', () => {
  test('is restored by an approval that says so, and by none that fails', async () => {
    const school = await world.school();
    const klass = await school.addClass('Juniors', ['Ana Lima']);
    const foreign = await (await world.school()).addClass('Foreign');
    const [personId] = klass.students;
    await archive(school, { id: personId });
    const ana = await school.apply('Ana Lima');
    const link = (more) => approve(school.secretary, ana, { personId, ...more });
    const person = () => school.secretary.getPerson({ params: { id: personId } });
    expect(await link()).toEqual(refusal(409, 'person_archived'));
    expect((await link({ restore: true, classIds: [foreign.id] })).status).toBe(403);
    expect(await person()).toMatchObject({ archived: true, hasAccount: false });
    expect((await link({ restore: true })).status).toBe(200);
    expect(await person()).toMatchObject({ archived: false, classes: [{ enrolled: true }] });
  });

  test('is restored by a relink, and by none that fails', async () => {
    const school = await world.school();
    const { secretary } = school;
    const sara = await archive(school, await school.addPerson('Sarah'));
    const params = secretary.membership;
    expect(await secretary.previewRelink({ params, query: { personId: sara.id } })).toEqual({
      restores: true,
      classNames: [],
      tests: [],
    });
    const body = { personId: sara.id, restore: true };
    expect(
      await secretary.try('updateMembership', { params, body: { ...body, role: 'teacher' } }),
    ).toEqual(refusal(409, 'last_secretary'));
    expect((await secretary.getPerson({ params: sara })).archived).toBe(true);
    await secretary.updateMembership({ params, body });
    expect(await secretary.getPerson({ params: sara })).toMatchObject({
      archived: false,
      hasAccount: true,
    });
  });
});

test.each(['approveMembership', 'updateMembership'])(
  '%s asks before it links a person whose erasure is asked for',
  async (route) => {
    const school = await world.school();
    const person = await school.addPerson('Ana Lima');
    const eraseAt = world.now + HOUR;
    await world.db.updateTable('people').set({ eraseAt }).where('id', '=', person.id).execute();
    const { membership: params } = await (route === 'approveMembership'
      ? school.apply('Ana')
      : school.admit('Ana', 'student'));
    const link = (more) =>
      school.secretary.try(route, {
        params,
        body: { role: 'student', personId: person.id, ...more },
      });
    expect(await link()).toEqual(refusal(409, 'erasure_requested'));
    expect((await link({ keepDetails: true })).status).toBe(200);
    expect((await school.secretary.getPerson({ params: person })).eraseAt).toBeNull();
  },
);

describe('relinking an account that took a test as the wrong child', () => {
  async function setUp() {
    const school = await world.school();
    const { secretary } = school;
    const klass = await school.addClass('Juniors', ['Daniel', 'Daniela']);
    const [daniel, daniela] = klass.students;
    const questions = [
      { kind: 'choice', prompt: 'One', options: ['A', 'B'], correctIndex: 1, points: 1 },
    ];
    const quiz = await secretary.createTest({
      body: {
        classId: klass.id,
        title: 'Quiz',
        opensAt: world.at(),
        closesAt: world.at(HOUR),
        questions,
      },
    });
    await secretary.publishTest({ params: quiz });
    const take = (user, choice) =>
      user.submitTest({
        params: quiz,
        body: { answers: [{ questionId: quiz.questions[0].id, choice }] },
      });
    const account = await school.admit('Daniela', 'student', { personId: daniel });
    await take(account, 1);
    async function relink(personId, { membership: params } = account) {
      const preview = await secretary.previewRelink({ params, query: { personId } });
      await secretary.updateMembership({ params, body: { personId } });
      return preview;
    }
    const scores = async () =>
      Object.fromEntries(
        (await secretary.listTestResults({ params: quiz })).items.map((one) => [
          one.fullName,
          one.submission?.score,
        ]),
      );
    return { school, klass, daniel, daniela, quiz, account, take, relink, scores };
  }

  test('moves the score, and frees him to take it', async () => {
    const { school, daniel, daniela, quiz, account, take, relink, scores } = await setUp();
    expect(await relink(daniela)).toEqual({
      restores: false,
      classNames: ['Juniors'],
      tests: [{ title: 'Quiz', className: 'Juniors', fate: 'moved' }],
    });
    const brother = await school.admit('Daniel', 'student', { personId: daniel });
    expect((await brother.getTest({ params: quiz })).submission).toBeNull();
    await take(brother, 0);
    expect(await scores()).toEqual({ Daniel: 0, Daniela: 1 });
    await expect(take(account, 1)).rejects.toThrow('already_submitted');
  });

  test('keeps the result that the right person has already', async () => {
    const { school, daniela, quiz, account, take, relink, scores } = await setUp();
    const old = await school.admit('Daniela', 'student', { personId: daniela });
    await take(old, 0);
    const preview = { params: account.membership, query: { personId: daniela } };
    expect(await school.secretary.try('previewRelink', preview)).toEqual(
      refusal(409, 'person_linked'),
    );
    await old.endMembership({ params: old.membership });
    expect((await relink(daniela)).tests).toMatchObject([{ fate: 'dropped' }]);
    expect(await scores()).toEqual({ Daniel: undefined, Daniela: 0 });
    expect((await account.getTest({ params: quiz })).submission.score).toBe(0);
  });

  test("moves it to somebody outside the class, without that class's announcements", async () => {
    const { school, klass, account, relink, scores } = await setUp();
    for (const [title, classId] of [['All'], ['Class', klass.id]])
      await school.secretary.createAnnouncement({ body: { title, body: 'Hello', classId } });
    const titles = async () => (await account.listAnnouncements()).items.map(({ title }) => title);
    expect(await titles()).toHaveLength(2);
    const { id } = await school.addPerson('Dani');
    expect((await relink(id)).tests).toMatchObject([{ fate: 'movedOutsideClass' }]);
    expect(await scores()).toEqual({ Dani: 1, Daniel: undefined, Daniela: undefined });
    expect(await titles()).toEqual(['All']);
  });

  test("moves what it took before leaving and coming back, and not another account's", async () => {
    const { school, daniel, daniela, account, relink, scores } = await setUp();
    await account.endMembership({ params: account.membership });
    const stranger = await school.admit('Stranger', 'student', { personId: daniel });
    expect((await relink((await school.addPerson('Other')).id, stranger)).tests).toEqual([]);
    account.membership = await account.joinSchool({
      body: { code: school.joinCode, role: 'student' },
    });
    await approve(school.secretary, account, { personId: daniel });
    await relink(daniela);
    expect(await scores()).toEqual({ Daniel: undefined, Daniela: 1 });
  });
});

test("members are paged in the order of their people's names", async () => {
  const school = await world.school();
  for (const [account, person] of [
    ['Abe', 'Zoe Lima'],
    ['Zed', 'Álvaro Lima'],
    ['Bea', 'Tom Berg'],
  ])
    await school.admit(account, 'student', { personId: (await school.addPerson(person)).id });
  const page = (cursor) =>
    school.secretary.listMemberships({ query: { status: 'active', limit: 2, cursor } });
  const first = await page();
  const items = [...first.items, ...(await page(first.nextCursor)).items];
  expect(items.map(({ personName }) => personName)).toEqual([
    'Álvaro Lima',
    'Sara Secretary',
    'Tom Berg',
    'Zoe Lima',
  ]);
});

test('a password link ends the one before it', async () => {
  const school = await world.school();
  const ana = await school.admit('Ana', 'student');
  const issue = async () =>
    new URL(
      (await school.secretary.issuePasswordLink({ params: ana.membership })).url,
    ).searchParams.get('token');
  const [old, latest] = [await issue(), await issue()];
  const page = async (token) => (await ana.try('showPasswordPage', { query: { token } })).body;
  expect(await page(old)).not.toContain('type="password"');
  expect(await page(latest)).toContain('type="password"');
});
