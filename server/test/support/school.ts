/** Builds a school through the API. `signUp(name)` gives a client for a new account. */
export async function foundSchool(signUp, details = {}) {
  const secretary = await signUp('Sara Secretary');
  const school = await secretary.createSchool({
    body: { name: 'Central Church', city: 'Springfield', ...details },
  });
  secretary.membership = (await secretary.getMe()).membership;

  async function apply(name, role = 'student', more = {}) {
    const applicant = await signUp(name);
    applicant.membership = await applicant.joinSchool({
      body: { code: school.joinCode, role, ...more },
    });
    return applicant;
  }

  async function admit(name, role, { personId, classIds } = {}) {
    const member = await apply(name, role === 'secretary' ? 'teacher' : role);
    const link = personId ? { personId } : { newPerson: { fullName: name } };
    member.membership = await secretary.approveMembership({
      params: { id: member.membership.id },
      body: { role, classIds, ...link },
    });
    return member;
  }

  const addPerson = (fullName, more) => secretary.createPerson({ body: { fullName, ...more } });

  /** A class with students. `mark` saves a sheet from a list of who is present. */
  async function addClass(name, names = [], dates = {}) {
    const { id } = await secretary.createClass({ body: { name, ageGroup: 'All ages' } });
    const students = [];
    for (const fullName of names) students.push((await addPerson(fullName)).id);
    const enrol = (personIds, more) =>
      secretary.enroll({ params: { id }, body: { personIds, ...more } });
    if (students.length > 0) await enrol(students, dates);
    const save = (date, body, by = secretary) =>
      by.saveSheet({ params: { id, date }, body: { updatedAt: '2199-01-01T00:00:00Z', ...body } });
    return {
      id,
      students,
      enrol,
      save,
      mark: (date, present) =>
        save(date, { marks: present.map((personId) => ({ personId, present: true })) }),
      sheet: (date) => secretary.getSheet({ params: { id, date } }),
      report: (by = 'class', from = '2020-01-01', to = '2035-01-01') =>
        secretary.getAttendanceReport({ query: { by, from, to, classId: id } }),
    };
  }

  return { ...school, secretary, apply, admit, addPerson, addClass };
}

export const presentIn = (sheet) =>
  sheet.students.filter((one) => one.present).map((one) => one.fullName);
