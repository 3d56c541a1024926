import { readPeopleFile } from '../../src/features/peopleFile/read';

/** Reads a file. `people` has a line for each entry: its name, then whatever else it has. */
export async function read(file, choices = {}, options = {}) {
  const reading = await readPeopleFile(Buffer.from(file), choices, {
    today: '2027-01-10',
    language: 'en',
    knownClasses: [],
    ...options,
  });
  const people = reading.entries.map(({ fullName, birthDate, phone, classNames, ...entry }) =>
    [
      fullName,
      birthDate,
      phone,
      ...classNames,
      entry.archived && 'archived',
      entry.isProblem && 'problem',
    ]
      .filter(Boolean)
      .join(' / '),
  );
  const notes = reading.entries.map((entry) => entry.notes.join(' '));
  return { ...reading, people, notes, tab: reading.tabs[0] };
}
