import { addDays } from '@sunday-school/core';
import { newSchool, press, type } from './app';

/**
 * A school with something on every screen. For each role it gives a user and their stops: a screen,
 * its parameters, the texts or fields' values that it must show, and what to do first, if anything.
 */
export async function everyScreen() {
  const today = new Date().toISOString().slice(0, 10);
  const school = await newSchool();
  const { secretary } = school;
  const juniors = await school.addClass('Juniors', [
    'Ana Souza',
    'Ben Okafor',
    'Cai Lin',
    'Dan Ray',
  ]);
  const {
    id: classId,
    students: [ana, ben, cai],
  } = juniors;
  await secretary.updatePerson({ params: { id: ben }, body: { phone: '555-0101' } });
  await school.addPerson('Ben Okafo');
  const student = await school.admit('Ana', 'student', { personId: ana });
  const teacher = await school.admit('Tom Berg', 'teacher', { classIds: [classId] });
  const applicant = await school.apply('cai linn');
  const adults = await school.addClass('Adults', ['Eva Reis']);
  await adults.enrol([teacher.membership.personId]);
  for (const date of ['2020-03-01', '2020-03-08', '2020-03-15'])
    await adults.mark(date, [teacher.membership.personId]);
  const marks = [ana, ben, cai].map((personId) => ({ personId, present: true }));
  await juniors.save(today, { marks, visitors: 7, offeringCents: 1250 }, teacher);
  const inBoth = { classId, otherClassIds: [adults.id] };
  const unit = await secretary.createUnit({
    body: { ...inBoth, title: 'Acts', startDate: addDays(today, -7), lessonCount: 2 },
  });
  await secretary.updateLesson({ params: unit.lessons[0], body: { status: 'done' } });
  await secretary.updateLesson({ params: unit.lessons[1], body: { title: 'Pentecost' } });
  const quiz = await secretary.createTest({
    body: {
      ...inBoth,
      title: 'Quiz',
      opensAt: '2020-01-01T00:00:00Z',
      closesAt: '2120-01-01T00:00:00Z',
      questions: [{ kind: 'text', prompt: 'Who spoke?' }],
    },
  });
  for (const params of [quiz, ...quiz.copies]) await secretary.publishTest({ params });
  await secretary.createFinanceEntry({
    body: { type: 'expense', category: 'material', amountCents: 4050, date: today, note: 'Glue' },
  });
  await secretary.createAnnouncement({ body: { title: 'Picnic', body: 'Bring a hat' } });
  await teacher.addObservation({ params: juniors, body: { date: today, text: 'They sang well' } });

  const [sheet, unitId, testId] = [{ classId, date: today }, unit.id, quiz.id];
  const tab = (screen, texts) => ['Home', { screen }, texts];
  const section = (tab, texts) => ['ClassDetail', { classId, tab }, texts];
  async function previewImport() {
    await type('Rows from a spreadsheet', 'Name\nRui Lima');
    await press('Preview');
    await press(/^Result/, 'radio');
  }
  const ofSecretary = [
    tab('Dashboard', ['75%', '3 of 4 present', '$12.50', '1 person is waiting to join']),
    tab('Classes', ['4 students · All ages · Tom Berg', 'Acts · 1 of 2 lessons done']),
    tab('Attendance', ['Not taken 1', 'Synced · Tom Berg', '3/4']),
    tab('More', ['Central Church', '1 waiting']),
    ['Sheet', sheet, ['Dan Ray', 'Present 3', 'Lesson 2: Pentecost', '7', '12.50']],
    ['SheetHistory', sheet, ['Saved by Tom Berg', 'Present: Ana Souza, Ben Okafor, Cai Lin']],
    ['DayReport', { date: today }, ['1 of 2 classes reported', '10', '75%', '$12.50']],
    section('students', ['All ages · Tom Berg', 'Dan Ray']),
    section('units', ['Acts', '1 of 2 lessons done']),
    section('tests', ['Quiz', 'Open']),
    section('observations', ['They sang well']),
    section('report', ['Dan Ray', '0/1 · 0%', '75%']),
    ['ClassForm', { classId }, ['Juniors', 'All ages', 'Tom Berg']],
    ['Enrol', { classId }, ['Juniors', 'Eva Reis']],
    ['MoveStudents', { classId }, ['Juniors', 'Dan Ray']],
    ['ObservationForm', { classId }, ['Juniors']],
    ['Unit', { unitId }, ['Acts', '1 of 2 lessons done', 'Lesson 2: Pentecost']],
    ['UnitForm', { classId, unitId }, ['Acts', '2', '2. Pentecost']],
    ['TestBuilder', { classId, testId }, ['Quiz', 'Who spoke?', 'Jan 1, 2120']],
    ['TestResults', { testId }, ['Quiz', 'Dan Ray', 'Not submitted']],
    ['Reports', {}, ['Adults', 'Juniors', '75%', '$12.50']],
    ['Absentees', {}, ['Eva Reis', '3 absences in a row']],
    ['People', {}, ['Ben Okafor', 'Juniors · 555-0101', 'Eva Reis']],
    ['Person', { personId: ben }, ['Ben Okafor', '555-0101', '1 of 1 present']],
    ['PersonForm', { personId: ben }, ['Ben Okafor', '555-0101']],
    ['MergePeople', { personId: ben }, ['Ben Okafor', 'Ben Okafo']],
    ['Members', {}, ['Requests 1', 'Members 3', 'cai linn', 'Cai Lin']],
    ['Member', { membershipId: teacher.membership.id }, ['Tom Berg', teacher.user.email]],
    ['Request', { membershipId: applicant.membership.id }, [applicant.user.email, 'Cai Lin']],
    ['ReviewRequests', {}, ['cai linn', 'Cai Lin']],
    ['Invite', {}, [school.joinCode]],
    ['Finance', {}, ['Material', '$40.50', '+$12.50']],
    ['Announcements', {}, ['Picnic', 'Bring a hat']],
    ['Compose', {}, ['Adults', 'Juniors'], () => press(/^Audience/)],
    ['Profile', {}, [secretary.user.email, 'Secretary · Central Church']],
    ['SchoolSettings', {}, ['Central Church', 'Springfield']],
    // Last, since it asks before it is left.
    ['ImportPeople', {}, ['Rui Lima'], previewImport],
  ];
  const ofTeacher = [
    ['AttendedClasses', {}, ['Adults', '3 of 3 present', 'Quiz']],
    ['AttendedTests', {}, ['Quiz', 'Open']],
  ];
  const ofStudent = [
    tab('MyClasses', ['Quiz', 'Lesson 2: Pentecost', '1 of 1 present']),
    tab('MyTests', ['Quiz', 'Open']),
    tab('MyAnnouncements', ['Picnic', 'Bring a hat', 'New']),
    tab('MyProfile', [student.user.email, 'Student · Central Church']),
    ['MyClass', { classId }, ['1 of 1 present', 'Acts', '1 of 2 lessons done']],
    ['TakeTest', { testId }, ['Quiz', 'Who spoke?']],
  ];
  return {
    secretary: { user: secretary, stops: ofSecretary },
    teacher: { user: teacher, stops: ofTeacher },
    student: { user: student, stops: ofStudent },
  };
}
