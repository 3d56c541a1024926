import { randomUUID } from 'node:crypto';
import { pkce } from './client';
import { TODAY } from './world';

/** A school with one of everything, in a class that the teacher teaches and the student attends. */
export async function furnishedSchool(world) {
  const school = await world.school();
  const { secretary } = school;
  const klass = await school.addClass('Class A', ['Ana', 'Ben']);
  const second = await school.addClass('Class C');
  const elsewhere = await school.addClass('Class B');
  const otherSchool = await world.school();
  const classIds = [klass.id];
  const callers = {
    secretary,
    coordinator: await school.admit('Cora', 'coordinator'),
    teacher: await school.admit('Tom', 'teacher', { classIds: [klass.id, second.id] }),
    otherTeacher: await school.admit('Tess', 'teacher', { classIds: [elsewhere.id] }),
    student: await school.admit('Sam', 'student', { classIds }),
    otherStudent: await school.admit('Sol', 'student', { classIds: [elsewhere.id] }),
    pending: await school.apply('Pat'),
    rejected: await school.apply('Rex'),
    removed: await school.admit('Rem', 'secretary'),
    signedOut: world.anyone,
    outsider: otherSchool.secretary,
  };
  await secretary.rejectMembership({ params: callers.rejected.membership, body: { reason: 'No' } });
  await secretary.endMembership({ params: callers.removed.membership });
  await klass.mark(TODAY, klass.students);

  const classId = klass.id;
  const questions = [{ kind: 'text', prompt: 'Why?', points: 2 }];
  const testBody = {
    classId,
    title: 'Quiz',
    opensAt: world.at(-1000),
    closesAt: world.at(1000),
    questions,
  };
  const test = await secretary.createTest({ body: testBody });
  await secretary.publishTest({ params: test });
  const classmate = await school.admit('Kim', 'student', { classIds });
  const unit = await secretary.createUnit({
    body: { classId, title: 'Acts', startDate: TODAY, lessonCount: 2 },
  });
  const entry = { type: 'income', category: 'offering', amountCents: 100, date: TODAY };
  const note = { date: TODAY, text: 'Note' };
  const message = { title: 'Hello', body: 'There', classId };
  const made = {
    unit,
    draft: await secretary.createTest({ body: testBody }),
    submission: await classmate.submitTest({ params: test, body: { answers: [] } }),
    entry: await secretary.createFinanceEntry({ body: entry }),
    observation: await callers.teacher.addObservation({ params: klass, body: note }),
    sent: await secretary.createAnnouncement({ body: message }),
    scheduled: await callers.teacher.createAnnouncement({
      body: { ...message, sendAt: world.at(60_000) },
    }),
    enrollment: (await secretary.listEnrollments({ params: klass })).items[0],
    applicant: (await school.apply('Amy')).membership,
    member: classmate.membership,
  };

  const on = ({ id }, rest) => ({ params: { id }, ...rest });
  const sheet = { params: { id: classId, date: TODAY } };
  const [ana, ben] = klass.students.map((id) => ({ id }));
  const period = { from: TODAY, to: TODAY };
  const { form } = pkce();

  const ACCOUNTS = Object.keys(callers).filter((name) => name !== 'signedOut');
  const ANYONE = Object.keys(callers);
  const SECRETARY = ['secretary'];
  const LEADERS = [...SECRETARY, 'coordinator'];
  const CLASS_STAFF = [...LEADERS, 'teacher'];
  const STAFF = [...CLASS_STAFF, 'otherTeacher'];
  const CLASS = [...CLASS_STAFF, 'student'];
  const MEMBERS = [...STAFF, 'student', 'otherStudent'];
  // A route that names no id answers another school's secretary about their own school.
  const own = (group) => [...group, 'outsider'];

  /** For each route: who gets past the permission checks, and a request that is otherwise right. */
  const table = {
    health: [ANYONE],
    getOpenApi: [ANYONE],
    showPrivacyPage: [ANYONE, { query: { lang: 'pt' } }],
    showSignInPage: [ANYONE, { query: form }],
    submitSignInPage: [ANYONE, { body: { ...form, email: 'x', password: 'y' } }],
    showPasswordPage: [ANYONE, { query: { token: 'x' } }],
    submitPasswordPage: [ANYONE, { body: { token: 'x', password: 'y' } }],
    signIn: [[], { body: { code: 'x', codeVerifier: 'y' } }],
    signOut: [ACCOUNTS],
    changePassword: [ACCOUNTS, { body: { currentPassword: 'x', newPassword: 'a new password' } }],
    updateProfile: [ACCOUNTS, { body: { displayName: 'New' } }],
    previewDeletion: [ACCOUNTS],
    requestDeletion: [ACCOUNTS, { body: { erasePerson: true } }],
    getMe: [ACCOUNTS],
    pollChanges: [ACCOUNTS, { query: { wait: 0 } }],
    listSchools: [own(MEMBERS)],
    createSchool: [
      ACCOUNTS,
      { body: { name: 'Other', city: 'There', timeZone: 'UTC', currency: 'BRL' } },
    ],
    updateSchool: [SECRETARY, on(school, { body: { city: 'There' } })],
    deleteSchool: [['outsider'], on(otherSchool)],
    listRegions: [own(SECRETARY)],
    replaceJoinCode: [SECRETARY, on(school)],
    joinSchool: [
      ACCOUNTS,
      { body: { code: school.joinCode, role: 'student', note: 'Hi', birthDate: '2000-01-01' } },
    ],
    listMemberships: [own(SECRETARY), { query: { q: 'a' } }],
    countMemberships: [own(SECRETARY)],
    listDecisions: [own(SECRETARY)],
    getMembership: [SECRETARY, on(made.member)],
    listSuggestions: [SECRETARY, on(made.applicant)],
    approveMembership: [
      SECRETARY,
      on(made.applicant, { body: { role: 'student', personId: ana.id, classIds } }),
    ],
    rejectMembership: [SECRETARY, on(made.applicant, { body: { reason: 'No' } })],
    previewRelink: [SECRETARY, on(made.member, { query: { personId: made.member.personId } })],
    updateMembership: [SECRETARY, on(made.member, { body: { role: 'teacher' } })],
    endMembership: [SECRETARY, on(made.member)],
    issuePasswordLink: [SECRETARY, on(made.member)],
    listPeople: [own(STAFF), { query: { q: 'a' } }],
    listSimilarPeople: [own(STAFF), { query: { name: 'Ana' } }],
    getPerson: [STAFF, on(ana)],
    listPersonMarks: [STAFF, on(ana)],
    listPersonObservations: [STAFF, on(ana)],
    createPerson: [own(STAFF), { body: { fullName: 'Eva', birthDate: '2000-01-01', phone: '1' } }],
    updatePerson: [STAFF, on(ana, { body: { phone: '1' } })],
    previewMerge: [SECRETARY, on(ana, { query: { intoPersonId: ben.id } })],
    mergePeople: [SECRETARY, on(ana, { body: { intoPersonId: ben.id } })],
    erasePerson: [SECRETARY, on(ana)],
    listErasures: [own(SECRETARY)],
    callOffErasure: [SECRETARY, on(ana)],
    importPeople: [own(LEADERS), { body: 'Name\nEva', query: { commit: 'true' } }],
    reviewImport: [
      own(LEADERS),
      {
        body: {
          file: btoa('Name\nEva'),
          choices: {
            rows: { '0:2': 'new' },
            tabs: { 0: { headerLine: 1, columns: ['fullName'] } },
          },
        },
      },
    ],
    exportPeople: [own(LEADERS)],
    listClasses: [own(MEMBERS), { query: { q: 'class' } }],
    getClass: [CLASS, on(klass)],
    createClass: [own(STAFF), { body: { name: 'New', ageGroup: 'Any', room: '1' } }],
    updateClass: [CLASS_STAFF, on(klass, { body: { room: '2' } })],
    listStaff: [own(LEADERS)],
    listEnrollments: [CLASS_STAFF, on(klass)],
    listMoveCandidates: [CLASS_STAFF, on(klass)],
    enroll: [CLASS_STAFF, on(klass, { body: { personIds: [ana.id], since: TODAY, until: TODAY } })],
    updateEnrollment: [CLASS_STAFF, on(made.enrollment, { body: { since: TODAY } })],
    deleteEnrollment: [CLASS_STAFF, on(made.enrollment)],
    moveStudents: [
      CLASS_STAFF,
      on(klass, { body: { personIds: [ben.id], toClassId: second.id, date: TODAY } }),
    ],
    getSheet: [CLASS_STAFF, sheet],
    saveSheet: [
      CLASS_STAFF,
      {
        ...sheet,
        body: {
          updatedAt: world.at(),
          sentAt: world.at(),
          marks: [{ personId: ana.id, present: true }],
          visitors: 1,
          offeringCents: 1,
          baseRevision: 1,
          queueId: 'q',
          sequence: 1,
          reviewed: 1,
          newcomers: [{ personId: randomUUID(), fullName: 'Eva' }],
        },
      },
    ],
    moveSheet: [
      CLASS_STAFF,
      {
        ...sheet,
        body: {
          toClassId: second.id,
          toDate: TODAY,
          saveId: 'm',
          updatedAt: world.at(),
          baseRevision: 1,
        },
      },
    ],
    putBackSheet: [CLASS_STAFF, { ...sheet, body: { revision: 1, baseRevision: 1 } }],
    mergeNewcomers: [CLASS_STAFF, { ...sheet, body: { personId: ana.id, intoPersonId: ana.id } }],
    sendQueue: [
      own(STAFF),
      {
        body: {
          sentAt: world.at(),
          date: TODAY,
          entries: [
            {
              kind: 'sheet',
              saveId: 'q',
              classId,
              date: TODAY,
              updatedAt: world.at(),
              seen: { bibles: 0 },
            },
          ],
        },
      },
    ],
    deleteSheet: [CLASS_STAFF, sheet],
    restoreSheet: [CLASS_STAFF, sheet],
    listSheetHistory: [CLASS_STAFF, sheet],
    listSheets: [CLASS_STAFF, on(klass)],
    getDaySheets: [own(STAFF), sheet],
    listRegisterVersions: [own(STAFF)],
    listRegisters: [CLASS_STAFF, { query: { classIds: classId } }],
    addStudent: [
      CLASS_STAFF,
      on(klass, { body: { saveId: 's', personId: randomUUID(), fullName: 'Eva', since: TODAY } }),
    ],
    listObservations: [CLASS_STAFF, on(klass)],
    addObservation: [CLASS_STAFF, on(klass, { body: { ...note, personId: ana.id } })],
    updateObservation: [CLASS_STAFF, on(made.observation, { body: { ...note, personId: ana.id } })],
    deleteObservation: [CLASS_STAFF, on(made.observation)],
    getAttendanceReport: [CLASS_STAFF, { query: { ...period, by: 'student', classId } }],
    getRollBook: [CLASS_STAFF, on(klass, { query: period })],
    getDashboard: [CLASS_STAFF, { query: { ...period, unitId: unit.id } }],
    getDayReport: [own(STAFF), sheet],
    remindTeachers: [LEADERS, { ...sheet, body: { classIds: [second.id] } }],
    getMyAttendance: [[...STAFF, 'student', 'otherStudent', 'outsider']],
    listAbsentees: [CLASS_STAFF, { query: { classId, atLeast: 1 } }],
    getFirstSteps: [[...LEADERS, 'outsider']],
    listUnits: [CLASS, { query: { classId, q: 'a' } }],
    getUnit: [CLASS, on(unit)],
    createUnit: [
      CLASS_STAFF,
      {
        body: {
          classId,
          otherClassIds: [classId],
          title: 'New',
          startDate: TODAY,
          lessonCount: 3,
          lessonTitles: [{ index: 1, title: 'Eden' }],
          datesFrom: unit.id,
        },
      },
    ],
    updateUnit: [CLASS_STAFF, on(unit, { body: { lessonCount: 3, startDate: TODAY } })],
    deleteUnit: [CLASS_STAFF, on(unit)],
    updateLesson: [CLASS_STAFF, on(unit.lessons[0], { body: { status: 'done', date: TODAY } })],
    listTests: [CLASS, { query: { classId } }],
    getTest: [CLASS, on(test)],
    createTest: [CLASS_STAFF, { body: testBody }],
    updateTest: [
      CLASS_STAFF,
      on(made.draft, { body: { title: 'New', closesAt: world.at(5000), questions } }),
    ],
    deleteTest: [CLASS_STAFF, on(made.draft)],
    publishTest: [CLASS_STAFF, on(made.draft)],
    publishTestCopies: [CLASS_STAFF, on(made.draft, { body: { copyIds: [test.id] } })],
    closeTest: [CLASS_STAFF, on(test)],
    submitTest: [
      ['student'],
      on(test, { body: { answers: [{ questionId: test.questions[0].id, text: 'So' }] } }),
    ],
    listTestResults: [CLASS_STAFF, on(test)],
    markSubmission: [
      CLASS_STAFF,
      on(made.submission, { body: { points: { [test.questions[0].id]: 1 } } }),
    ],
    voidSubmission: [CLASS_STAFF, on(made.submission)],
    listFinance: [own(SECRETARY), { query: period }],
    getFinanceSummary: [own(SECRETARY), { query: period }],
    listUnrecordedOfferings: [own(SECRETARY)],
    recordOfferings: [own(SECRETARY), { body: { date: TODAY, sheetCents: 0, recordedCents: 0 } }],
    createFinanceEntry: [own(SECRETARY), { body: { ...entry, note: 'Hi' } }],
    updateFinanceEntry: [SECRETARY, on(made.entry, { body: { amountCents: 5 } })],
    deleteFinanceEntry: [SECRETARY, on(made.entry)],
    listAnnouncements: [own(MEMBERS)],
    getInbox: [own(MEMBERS), { query: { after: 0 } }],
    createAnnouncement: [CLASS_STAFF, { body: { ...message, sendAt: world.at() } }],
    cancelAnnouncement: [CLASS_STAFF, on(made.scheduled)],
    markAnnouncementSeen: [['teacher', 'student'], on(made.sent)],
    getMyAgenda: [own(MEMBERS)],
    listMyMarks: [['student'], on(klass)],
    registerDevice: [own(MEMBERS), { body: { token: 'device', platform: 'ios' } }],
    unregisterDevice: [ACCOUNTS],
  };
  return { callers, table, classId };
}
