import { describe, expect, test } from 'vitest';
import { presentIn } from './support/school';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const of = (member) => ({ id: member.membership.id });

describe('joining', () => {
  test('four taps on a slow line make one request', async () => {
    const school = await world.school();
    const ana = await world.signUp('Ana');
    const code = ` ${school.joinCode.slice(0, 3)} ${school.joinCode.slice(3)}`.toLowerCase();
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => ana.joinSchool({ body: { code, role: 'student' } })),
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await school.secretary.countMemberships()).pending.student).toBe(1);
    expect((await ana.getMe()).school).toEqual({ name: 'Central Church', city: 'Springfield' });
  });

  test('an account is in one school at a time, and never asks to be secretary', async () => {
    const [one, other] = [await world.school(), await world.school()];
    const ana = await one.apply('Ana');
    const join = (code, role) => ana.try('joinSchool', { body: { code, role } });
    expect(await join(other.joinCode, 'student')).toEqual(refusal(409, 'already_in_school'));
    expect(await ana.try('createSchool', { body: { name: 'Mine', city: 'Here' } })).toEqual(
      refusal(409, 'already_in_school'),
    );
    expect((await join(one.joinCode, 'secretary')).body.fields).toHaveProperty('role');
    await ana.endMembership({ params: of(ana) });
    expect((await ana.getMe()).membership).toBeNull();
    expect((await join(other.joinCode, 'student')).status).toBe(200);
  });

  test('sixty people at one address, some mistyping, do not lock each other out', async () => {
    const school = await world.school();
    const guesser = await world.signUp('Guesser');
    const join = (user, code) => user.try('joinSchool', { body: { code, role: 'student' } });
    for (let n = 0; n < 700; n++) await join(guesser, '000000');
    expect(await join(guesser, school.joinCode)).toEqual(refusal(429, 'too_many_tries'));
    for (let n = 0; n < 60; n++) {
      const user = await world.signUp(`Applicant ${n}`);
      for (let typo = 0; typo < n % 4; typo++)
        expect(await join(user, '000000')).toEqual(refusal(404, 'unknown_code'));
      expect((await join(user, school.joinCode)).status).toBe(200);
    }
  });

  test('only leaders are sent the code, and a replaced one stops working', async () => {
    const school = await world.school();
    expect((await (await school.admit('Tom', 'teacher')).getMe()).school.joinCode).toBeUndefined();
    expect((await (await school.admit('Cora', 'coordinator')).getMe()).school.joinCode).toBe(
      school.joinCode,
    );
    await school.secretary.replaceJoinCode({ params: { id: school.id } });
    await expect(school.apply('Late')).rejects.toThrow('unknown_code');
  });

  test('a rejection shows its reason, and a later request shows the rejection', async () => {
    const school = await world.school();
    const ana = await school.apply('Ana');
    await school.secretary.rejectMembership({
      params: of(ana),
      body: { reason: 'We do not know you' },
    });
    expect((await ana.getMe()).membership).toMatchObject({
      status: 'rejected',
      rejectReason: 'We do not know you',
    });
    const ask = () => ana.joinSchool({ body: { code: school.joinCode, role: 'teacher' } });
    await ana.endMembership({ params: { id: (await ask()).id } });
    await ask();
    const { items } = await school.secretary.listMemberships({ query: { status: 'pending' } });
    expect(items).toMatchObject([{ earlier: { kind: 'rejected', reason: 'We do not know you' } }]);
  });

  test('a waiting poll answers as soon as the request is approved, and no sooner', async () => {
    const school = await world.school();
    const ana = await school.apply('Ana');
    const { cursor } = await ana.pollChanges();
    const poll = ana.pollChanges({ query: { cursor } });
    await school.addClass('Juniors', ['Ben']);
    await school.secretary.approveMembership({
      params: of(ana),
      body: { role: 'student', newPerson: { fullName: 'Ana' } },
    });
    expect((await poll).changes).toEqual([{ topic: 'classes' }, { topic: 'me' }]);
  });
});

describe('approving', () => {
  test('suggests namesakes first, with their classes, and links nobody', async () => {
    const school = await world.school();
    for (const name of ['Mariana Sousa', 'Ana Paula de Souza', 'Peter Lindqvist'])
      await school.addPerson(name);
    const child = await school.addPerson('Ana Souza', { birthDate: '2015-11-02' });
    const adult = await school.addPerson('Ana Souza', { birthDate: '1971-05-05' });
    await (await school.addClass('Juniors')).enrol([child.id]);
    const suggest = async (more) => {
      const applicant = await school.apply('ana souza', 'student', more);
      return (await school.secretary.listSuggestions({ params: of(applicant) })).items;
    };
    expect((await suggest()).slice(0, 3)).toMatchObject([
      { id: child.id, classNames: ['Juniors'], reasons: ['sameName'], hasAccount: false },
      { id: adult.id, classNames: [] },
      { fullName: 'Ana Paula de Souza', reasons: ['partOfName'] },
    ]);
    expect((await suggest({ birthDate: '1971-05-05' }))[0]).toMatchObject({
      id: adult.id,
      reasons: ['sameName', 'sameBirthDate'],
    });
  });

  test('enrols a student and assigns a teacher in the same step', async () => {
    const school = await world.school();
    const klass = await school.addClass('Juniors');
    await school.admit('Ana', 'student', { classIds: [klass.id] });
    await school.admit('Tom', 'teacher', { classIds: [klass.id] });
    expect(await school.secretary.getClass({ params: klass })).toMatchObject({
      studentCount: 1,
      teacherNames: ['Tom'],
    });
  });

  test('a refused approval creates no person', async () => {
    const school = await world.school();
    const foreign = await (await world.school()).addClass('Foreign');
    await expect(school.admit('Ana', 'student', { classIds: [foreign.id] })).rejects.toThrow(
      'forbidden',
    );
    expect((await school.secretary.listPeople({ query: { q: 'ana' } })).items).toEqual([]);
  });

  test('the loser of a race is told who decided what', async () => {
    const school = await world.school();
    const ana = await school.admit('Ana Souza', 'student');
    const late = await school.secretary.try('rejectMembership', {
      params: of(ana),
      body: { reason: 'No' },
    });
    expect(late.status).toBe(409);
    expect(late.body.message).toBe(
      'Sara Secretary already approved this request as Student, linked to Ana Souza',
    );
  });

  test('a person moves to a new account with their history and classes', async () => {
    const school = await world.school();
    const klass = await school.addClass('Juniors');
    const old = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
    const fresh = await school.apply('Tom', 'teacher');
    const approve = (more) =>
      school.secretary.try('approveMembership', {
        params: of(fresh),
        body: { role: 'teacher', personId: old.membership.personId, ...more },
      });
    expect(await approve()).toEqual(refusal(409, 'person_linked'));
    expect((await approve({ replacesMembershipId: old.membership.id })).status).toBe(200);
    expect((await old.try('listClasses')).status).toBe(403);
    expect((await fresh.listClasses()).items).toMatchObject([
      { name: 'Juniors', teacherMembershipIds: [fresh.membership.id] },
    ]);
  });
});

describe('keeping control', () => {
  test('the last secretary cannot leave or be demoted until another exists', async () => {
    const school = await world.school();
    const params = of(school.secretary);
    const leave = () => school.secretary.try('endMembership', { params });
    expect(await leave()).toEqual(refusal(409, 'last_secretary'));
    expect(
      await school.secretary.try('updateMembership', { params, body: { role: 'teacher' } }),
    ).toEqual(refusal(409, 'last_secretary'));
    await school.admit('Next', 'secretary');
    expect((await leave()).status).toBe(200);
  });

  test('a role change holds from the next request, and each decision is in the history', async () => {
    const school = await world.school();
    const klass = await school.addClass('Juniors');
    const tom = await school.admit('Tom', 'teacher', { classIds: [klass.id] });
    const other = await school.addPerson('Thomas');
    await school.secretary.updateMembership({
      params: of(tom),
      body: { role: 'student', personId: other.id },
    });
    expect((await tom.try('getSheet', { params: { id: klass.id, date: TODAY } })).status).toBe(403);
    expect(
      await school.secretary.try('updatePerson', { params: other, body: { archived: true } }),
    ).toEqual(refusal(409, 'person_has_account'));
    await school.secretary.endMembership({ params: of(tom) });
    const { items } = await school.secretary.listDecisions();
    expect(items.map(({ kind, by, subject }) => [kind, by, subject])).toEqual(
      ['removed', 'roleChanged', 'relinked', 'approved'].map((kind) => [
        kind,
        'Sara Secretary',
        'Tom',
      ]),
    );
  });

  test("a teacher sees only their own classes of a person, and cannot archive another's student", async () => {
    const school = await world.school();
    const mine = await school.addClass('Mine', ['Ana', 'Ben']);
    await (await school.addClass('Theirs')).enrol([mine.students[0]]);
    const tom = await school.admit('Tom', 'teacher', { classIds: [mine.id] });
    const archive = (id) => tom.try('updatePerson', { params: { id }, body: { archived: true } });
    expect((await tom.getPerson({ params: { id: mine.students[0] } })).classes).toMatchObject([
      { name: 'Mine' },
    ]);
    expect(await archive(mine.students[0])).toEqual(refusal(403, 'person_in_other_class'));
    expect((await archive(mine.students[1])).status).toBe(200);
  });

  test('people are found and paged in folded order', async () => {
    const school = await world.school();
    for (const name of ['Zoe Lima', 'Álvaro Lima', 'João da Conceição', '100% Lima'])
      await school.addPerson(name);
    const names = async (query) => {
      const page = await school.secretary.listPeople({ query });
      const rest = page.nextCursor ? await names({ ...query, cursor: page.nextCursor }) : [];
      return [...page.items.map(({ fullName }) => fullName), ...rest];
    };
    expect(await names({ q: 'LIM', limit: 2 })).toEqual(['100% Lima', 'Álvaro Lima', 'Zoe Lima']);
    expect(await names({ q: 'conceicao jo' })).toEqual(['João da Conceição']);
    expect(await names({ hasAccount: 'true' })).toEqual(['Sara Secretary']);
  });
});

describe('merging people', () => {
  test('moves everything, counts nothing twice, and forwards queued marks', async () => {
    const school = await world.school();
    const { secretary } = school;
    const klass = await school.addClass('Juniors', ['Ana Sousa', 'Ana Souza']);
    const [gone, kept] = klass.students;
    await secretary.updatePerson({ params: { id: gone }, body: { phone: '555-0101' } });
    const ana = await school.admit('Ana', 'student', { personId: gone });
    await klass.save('2027-02-21', {
      marks: [
        { personId: gone, present: true },
        { personId: kept, present: false },
      ],
    });
    await klass.mark('2027-02-28', [gone, kept]);
    await secretary.addObservation({
      params: klass,
      body: { date: TODAY, text: 'Note', personId: gone },
    });
    const [params, target] = [{ id: gone }, { intoPersonId: kept }];
    expect(await secretary.previewMerge({ params, query: target })).toMatchObject({
      presentMarks: 2,
      sharedSheets: 2,
      observations: 1,
      movesAccount: true,
    });
    expect(await secretary.mergePeople({ params, body: target })).toMatchObject({
      id: kept,
      phone: '555-0101',
      hasAccount: true,
    });
    expect(await klass.report()).toMatchObject({ present: 2, expected: 2 });
    expect((await ana.getMe()).membership.personId).toBe(kept);
    expect((await secretary.listObservations({ params: klass })).items[0].personId).toBe(kept);
    const queued = await klass.save(TODAY, {
      marks: [
        { personId: gone, present: true },
        { personId: kept, present: false },
      ],
    });
    expect([presentIn(queued), queued.skipped]).toEqual([['Ana Souza'], []]);
  });

  test('refuses two people who both have accounts', async () => {
    const school = await world.school();
    const [a, b] = [await school.admit('A', 'student'), await school.admit('B', 'student')];
    const merge = {
      params: { id: a.membership.personId },
      body: { intoPersonId: b.membership.personId },
    };
    expect(await school.secretary.try('mergePeople', merge)).toEqual(
      refusal(409, 'both_have_accounts'),
    );
  });
});

test('racing approvals, links, merges and demotions keep both rules for 200 rounds', async () => {
  for (let round = 0; round < 200; round++) {
    const school = await world.school();
    const [first, second] = [school.secretary, await school.admit('Second', 'secretary')];
    const [a, b, linked] = [
      await school.apply('A'),
      await school.apply('B'),
      await school.admit('C', 'student'),
    ];
    const [person, twin] = [await school.addPerson('Ana'), await school.addPerson('Anna')];
    const approve =
      (by, applicant, { id }) =>
      () =>
        by.try('approveMembership', {
          params: of(applicant),
          body: { role: 'student', personId: id },
        });
    const race = (moves) =>
      Promise.all(
        [...moves.slice(round % moves.length), ...moves.slice(0, round % moves.length)].map(
          (move) => move(),
        ),
      );
    const links = await race([
      approve(first, a, person),
      approve(second, b, round % 2 ? person : twin),
      approve(second, a, twin),
      () => first.try('updateMembership', { params: of(linked), body: { personId: person.id } }),
      () => second.try('mergePeople', { params: twin, body: { intoPersonId: person.id } }),
    ]);
    expect(links.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
    const demote = (by, whom) => () =>
      round % 3
        ? by.try('updateMembership', { params: of(whom), body: { role: 'teacher' } })
        : by.try('endMembership', { params: of(by) });
    const demotions = await race([demote(first, second), demote(second, first)]);
    expect(demotions.map(({ status }) => status).sort()).toEqual([
      200,
      expect.toBeOneOf([403, 409]),
    ]);

    const active = await world.db
      .selectFrom('memberships')
      .innerJoin('people', 'people.key', 'personKey')
      .innerJoin('schools', 'schools.key', 'memberships.schoolKey')
      .select(['role', 'personKey', 'mergedIntoKey'])
      .where('schools.id', '=', school.id)
      .where('status', '=', 'active')
      .execute();
    expect(active.filter(({ role }) => role === 'secretary')).toHaveLength(1);
    expect(
      new Set(active.map(({ personKey, mergedIntoKey }) => mergedIntoKey ?? personKey)).size,
    ).toBe(active.length);
  }
});
