import { randomUUID } from 'node:crypto';
import { tabbedWorkbook } from './workbook';

const cellsOf = (rows) =>
  Object.fromEntries(
    rows.flatMap((row, line) => row.map((cell, at) => [`${'ABCDEFGH'[at]}${line + 1}`, cell])),
  );

/** An XLSX file of named tabs, each a list of rows. */
export const workbookOf = (tabs) =>
  tabbedWorkbook(
    Object.fromEntries(Object.entries(tabs).map(([name, rows]) => [name, cellsOf(rows)])),
  );

/** A school's import, through both routes, and what it leaves there. */
export function importsOf(school) {
  const { secretary } = school;
  const send = (body, query) => secretary.try('importPeople', { body, query });
  const ask = (file, choices, commit) =>
    secretary.try('reviewImport', {
      body: { file: Buffer.from(file).toString('base64'), choices, commit },
    });
  const review = async (file, choices) => (await ask(file, choices)).body;
  const people = async (archived) =>
    (await secretary.listPeople({ query: { archived, limit: 500 } })).items.filter(
      ({ hasAccount }) => !hasAccount,
    );
  return {
    school,
    send,
    ask,
    review,
    people,
    commit: (body, query) => send(body, { commit: 'true', ...query }),
    /** Previews with these choices, and commits that preview. */
    async accept(file, choices) {
      const { plan } = await review(file, choices);
      const { status, body } = await ask(file, choices, { id: randomUUID(), plan });
      if (status !== 200) throw new Error(body.message);
      return body;
    },
    stored: async (archived) =>
      (await people(archived)).map(({ fullName, birthDate, phone }) => [
        fullName,
        birthDate,
        phone,
      ]),
    /** The names of today's students, by class. */
    async rolls(date) {
      const rolls = {};
      for (const { id, name } of (await secretary.listClasses()).items) {
        const { students } = await secretary.getSheet({ params: { id, date } });
        rolls[name] = students.map(({ fullName }) => fullName).sort();
      }
      return rolls;
    },
  };
}
