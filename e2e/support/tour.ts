import { randomUUID } from 'node:crypto';
import { button, card, chip, daysAgo, field, sees, sheetPath, today } from './screen';

/** A small made-up school with something on every screen, and the stops of a tour through them. */
export async function tourOf(server) {
  const school = await server.school({ name: 'Sample Church' });
  const { secretary } = school;
  const names = [
    'Ana Souza',
    'Ana Souza',
    'Binh Nguyen',
    'Grace Adeyemi',
    'João da Conceição',
    'Maria Aparecida Albuquerque dos Santos Vasconcelos',
    'Peter Lindqvist',
    'Ruth Okafor',
  ];
  const klass = await school.addClass('Juniors', names);
  const others = [
    await school.addClass('Adults', ['Luís Araújo', 'Mary Clark', 'Tom Berg']),
    await school.addClass('Young adults and newlyweds', ['Mei Chen', 'Noah Kim']),
  ];
  const { id: classId, students } = klass;
  for (const [index, birthDate] of ['2015-11-02', '2017-04-09'].entries())
    await secretary.updatePerson({
      params: { id: students[index] },
      body: { birthDate, phone: `555-010${index}` },
    });
  await secretary.updatePerson({ params: { id: students[6] }, body: { phone: '555-0106' } });
  const teacher = await school.admit('Hannah Mensah', 'teacher', { classIds: [classId] });
  const student = await school.admit('Ruth Okafor', 'student', { personId: students[7] });
  for (const week of [4, 3, 2, 1, 0]) {
    for (const one of [klass, ...others].slice(0, week ? 3 : 2))
      await one.mark(
        daysAgo(7 * week),
        one.students.filter((_, n) => n !== 6 && (n + week) % 4 !== 3),
      );
  }
  await klass.save(
    today(),
    {
      baseRevision: 0,
      visitors: 2,
      offeringCents: 2350,
      marks: [{ personId: students[2], present: false }],
    },
    teacher,
  );
  // A sheet with every notice: revived by a late save, and with a newcomer whom two takers added.
  for (const by of [teacher, secretary]) {
    const personId = randomUUID();
    const body = {
      newcomers: [{ personId, fullName: 'Zoe Campos' }],
      marks: [{ personId, present: true }],
    };
    await klass.save(daysAgo(1), { baseRevision: 0, ...body }, by);
    if (by === teacher) await secretary.deleteSheet({ params: { id: classId, date: daysAgo(1) } });
  }
  await others[1].save(daysAgo(2), { figuresOnly: true, offeringCents: 1250 });
  await others[1].mark(daysAgo(3), others[1].students);
  await secretary.moveSheet({
    params: { id: others[1].id, date: daysAgo(3) },
    body: { toClassId: others[1].id, toDate: daysAgo(4) },
  });
  const pending = await school.apply('ana souza', 'student', { note: "I am Mary's daughter" });
  await school.apply('Samuel Wright', 'teacher');
  for (let n = 0; n < 2; n++)
    await school.apply('Renata Alves', 'student', { birthDate: '1988-04-12' });
  const classless = await school.admit('Tom Berg', 'teacher', { personId: others[0].students[2] });
  const leaver = await school.admit('Mary Clark', 'student', { personId: others[0].students[1] });
  await leaver.requestDeletion({ body: { erasePerson: true } });
  const rejected = await school.apply('Someone Else');
  await secretary.rejectMembership({
    params: rejected.membership,
    body: { reason: 'Please speak to the secretary.' },
  });
  const unit = await secretary.createUnit({
    body: { classId, title: 'The parables', startDate: daysAgo(14), lessonCount: 4 },
  });
  await secretary.updateLesson({ params: unit.lessons[2], body: { title: 'The sower' } });
  await secretary.updateLesson({ params: unit.lessons[0], body: { status: 'done' } });
  const questions = [
    {
      kind: 'choice',
      prompt: 'Where was the traveller going?',
      options: ['Jericho', 'Bethany'],
      correctIndex: 0,
    },
    { kind: 'text', prompt: 'Who is your neighbour?' },
  ];
  const test = await secretary.createTest({
    body: {
      classId,
      title: 'The Good Samaritan',
      opensAt: `${daysAgo(1)}T09:00:00Z`,
      closesAt: `${daysAgo(-6)}T21:00:00Z`,
      questions,
    },
  });
  await secretary.publishTest({ params: test });
  const anotherTest = (title, more) =>
    secretary.createTest({ body: { ...test, id: undefined, title, questions, ...more } });
  const draft = await anotherTest('The lost sheep', { otherClassIds: others.map(({ id }) => id) });
  const classmate = await school.admit('Grace Adeyemi', 'student', { personId: students[3] });
  const submit = (params, choice) =>
    classmate.submitTest({
      params,
      body: {
        answers: [
          { questionId: params.questions[0].id, choice },
          { questionId: params.questions[1].id, text: 'Anyone who needs me.' },
        ],
      },
    });
  await submit(test, 0);
  const closed = await anotherTest('The road to Jericho', {
    questions: [
      { ...questions[0], prompt: 'Who stopped to help?', options: ['A Samaritan', 'A priest'] },
      { kind: 'text', prompt: 'Whom can you help this week?' },
    ],
  });
  await secretary.publishTest({ params: closed });
  await submit(closed, 1);
  await secretary.closeTest({ params: closed });
  await teacher.addObservation({
    params: klass,
    body: { date: today(), text: 'Knew the whole verse by heart.', personId: students[3] },
  });
  await secretary.createFinanceEntry({
    body: { type: 'income', category: 'offering', amountCents: 1_215_000, date: today() },
  });
  await secretary.createFinanceEntry({
    body: {
      type: 'expense',
      category: 'material',
      amountCents: 4_000,
      date: today(),
      note: 'Crayons',
    },
  });
  await secretary.createAnnouncement({
    body: { title: 'Picnic on Saturday', body: 'We meet at ten. Map: https://example.org/picnic' },
  });
  await secretary.createAnnouncement({
    body: {
      title: 'Bring your Bible',
      body: 'We start Luke 15.',
      classId,
      sendAt: `${daysAgo(-3)}T18:00:00Z`,
    },
  });
  const newcomer = await server.signUp('Naomi Taylor');
  const founder = (await server.school()).secretary;

  const inClass = `/classes/${classId}`;
  const tap = (find, name) => (page) => find(page, name).first().click();
  const inTurn =
    (...steps) =>
    async (page) => {
      for (const step of steps) await step(page);
    };
  const choosePeriod = tap(button, /^Per[ií]odo?, /);
  const preview = (step) => async (page) => {
    await page
      .getByRole('textbox')
      .fill(
        'Name,Birthdate,Phone,Class\nEva Reis,1885-01-02,,Teens\nRui Lima,31/02/2010\nAna Souza,,555-0199\nAna Souza,2015-11-02,555-0198,Teens',
      );
    await tap(button, /Preview|Prévia/)(page);
    await tap(chip, step)(page);
  };
  const signInPage = `/api/auth/authorize?redirect_uri=sundayschool://signed-in&code_challenge=${'a'.repeat(43)}&state=x`;
  const passwordPage = new URL(
    (await secretary.issuePasswordLink({ params: student.membership })).url,
  );

  /** Each stop is a name, a path and, for a dialog or a state, what to do there. */
  return new Map([
    [
      undefined,
      [
        ['sign-in', '/'],
        ['sign-in-page', signInPage],
        ['sign-up-page', `${signInPage}&mode=signup`],
        ['password-page', passwordPage.pathname + passwordPage.search],
      ],
    ],
    [
      newcomer,
      [
        ['school-choice', '/'],
        ['create-school', '/create-school', tap(button, /^(Create school|Criar escola)$/)],
        ['join', '/join'],
      ],
    ],
    [pending, [['waiting', '/']]],
    [rejected, [['rejected', '/']]],
    [
      founder,
      [
        ['empty-dashboard', '/'],
        ['empty-classes', '/classes'],
        ['empty-members', '/members'],
      ],
    ],
    [
      teacher,
      [
        ['teacher-home', '/'],
        ['sheet-search', '/', (page) => field(page, /Find a student|Buscar aluno/).fill('ana')],
        [
          'sheet-add',
          '/',
          inTurn(
            (page) => field(page, /Find a student|Buscar aluno/).fill('mary clarke'),
            tap(button, /mary clarke/),
          ),
        ],
        ['sheet-disagreement', '/', tap(button, /disagreed|divergência/)],
        ['sheet-notices', '/', tap(button, /notices$|alertas$/)],
        ['sheet-date', '/', tap(button, /Another date|Outra data/)],
        [
          'sheet-review',
          sheetPath(klass, daysAgo(1)),
          tap(button, /late save|atrasado|twice|duas vezes|disagreed|divergência/),
        ],
        ['no-access', '/finance'],
      ],
    ],
    [
      classless,
      [
        ['classless', '/'],
        ['classless-more', '/more'],
        ['as-student', '/as-student/classes'],
        ['deletion', '/profile', tap(card, /data deletion|exclusão de dados/)],
      ],
    ],
    [
      student,
      [
        ['my-classes', '/'],
        ['my-class', `/my-classes/${classId}`],
        ['my-unit', `/units/${unit.id}`],
        ['my-tests', '/tests'],
        ['take-test', `/tests/${test.id}`],
        ['my-announcements', '/news'],
        ['my-profile', '/me'],
      ],
    ],
    [
      classmate,
      [
        ['test-submitted', `/tests/${test.id}`],
        ['test-answers', `/tests/${closed.id}`],
      ],
    ],
    [
      secretary,
      [
        ['dashboard', '/'],
        ['dashboard-custom', '/', inTurn(choosePeriod, tap(chip, /Custom|Outro/))],
        ['dashboard-unit', '/', tap(button, /^Uni/)],
        ['day-report', `/day-report/${today()}`],
        ['absentees', '/absentees'],
        ['contact', '/absentees', tap(button, /conta[ct]+o?\b.*Peter/)],
        ['classes', '/classes'],
        ['attendance', '/attendance'],
        ['more', '/more'],
        ['sheet-figures-only', sheetPath(others[1], daysAgo(2))],
        ['sheet-moved', sheetPath(others[1], daysAgo(3))],
        ['sheet-lesson', sheetPath(klass, daysAgo(7))],
        ['sheet-move', `${sheetPath(klass)}/history`, tap(button, /Move sheet|Mover chamada/)],
        ['sheet', sheetPath(others[1]), tap(button, /All present|Todos presentes/)],
        ['sheet-history', `${sheetPath(klass)}/history`],
        ['changes', '/changes'],
        ['class-form', `/edit-class?classId=${classId}`],
        [
          'class-teachers',
          `/edit-class?classId=${classId}`,
          tap(button, /^(Teachers|Professores)/),
        ],
        ...['students', 'units', 'tests', 'observations', 'report'].map((name) => [
          `class-${name}`,
          `${inClass}?tab=${name}`,
        ]),
        ['enrolment', inClass, tap(button, /: Binh/)],
        ['enrol', `${inClass}/enrol`],
        ['move', `${inClass}/move`],
        ['observe', `${inClass}/observe`],
        ['unit', `/units/${unit.id}`],
        ['lesson', `/units/${unit.id}`, tap(card, /(Lesson|Lição) 2/)],
        [
          'unit-form',
          `${inClass}/edit-unit`,
          inTurn(tap(button, /other classes|outras classes/), (page) =>
            field(page, /Lesson titles|Títulos das/).fill('The sower\nThe lost coin'),
          ),
        ],
        ['unit-copy', `${inClass}/edit-unit?copyOf=${unit.id}`],
        ['unit-classes', `${inClass}/edit-unit`, tap(button, /^Classes/)],
        ['test-builder', `${inClass}/edit-test?testId=${draft.id}`],
        ['test-copy', `${inClass}/edit-test?copyOf=${test.id}`],
        ['test-draft', `/tests/${draft.id}/results`],
        ['test-publish', `/tests/${draft.id}/results`, tap(button, /^Publi.* 3 /)],
        ['test-results', `/tests/${test.id}/results`],
        ['marking', `/tests/${test.id}/results`, tap(card, 'Grace')],
        ['reports', '/reports'],
        ['reports-students', '/reports', tap(chip, /By student|Por aluno/)],
        ['people', '/people'],
        ['person', `/people/${students[0]}`],
        [
          'person-form',
          '/edit-person',
          async (page) => {
            await field(page, /Full name|Nome completo/).fill('Ana Sousa');
            await sees(page, /Ana Souza/);
          },
        ],
        ['merge', `/people/${students[0]}/merge`, tap(chip, /Ana Souza/)],
        ['erasure-asked', `/people/${others[0].students[1]}`],
        ['import', '/import-people'],
        ['import-columns', '/import-people', preview(/^Colu/)],
        ['import-names', '/import-people', preview(/^(Names|Nomes)/)],
        ['import-result', '/import-people', preview(/^Result/)],
        ['requests', '/members', tap(chip, /Ana Souza/)],
        ['members', '/members', tap(chip, /^(Members|Usuários) \d/)],
        ['member-history', '/members', tap(chip, /^Hist/)],
        ['reject', '/members', tap(button, /^(Reject|Recusar)/)],
        ['request', `/requests/${pending.membership.id}`],
        ['review', '/review-requests'],
        ['review-search', '/review-requests', tap(button, /somebody else|outra pessoa/)],
        ['member', `/members/${teacher.membership.id}`],
        [
          'relink',
          `/members/${classmate.membership.id}`,
          async (page) => {
            await tap(card, /another person|outra pessoa/)(page);
            await field(page, /Search everyone|Buscar em toda a escola/).fill('peter');
            await tap(chip, /^Peter/)(page);
          },
        ],
        ['invite', '/invite'],
        ['finance', '/finance'],
        ['finance-entry', '/finance', tap(card, 'Crayons')],
        ['finance-year', '/finance', inTurn(choosePeriod, tap(chip, /^(Year|Ano)$/))],
        ['finance-record', '/finance', tap(button, /^(Record|Lançar), /)],
        ['finance-mark', '/finance', tap(button, /^(Mark as|Marcar como) /)],
        ['announcements', '/announcements'],
        ['compose', '/announce', (page) => page.getByRole('checkbox').click()],
        ['profile', '/profile'],
        ['change-password', '/profile', tap(card, /Change password|Alterar senha/)],
        ['school-settings', '/school'],
        [
          'server-trouble',
          '/',
          async (page) => {
            await page.context().route('**/api/health', async (route) => {
              const health = await (await route.fetch()).json();
              await route.fulfill({ json: { ...health, troubles: ['backup'] } });
            });
            await page.reload();
          },
        ],
      ],
    ],
  ]);
}
