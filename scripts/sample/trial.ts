import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { addDays, DAY, routes, toInstant } from '@sunday-school/core';
import { startServer, type Running } from '../../server/src/cli/serve';
import { openDatabase } from '../../server/src/db/open';
import { writeToSchool } from '../../server/src/db/write';
import { addPerson } from '../../server/src/features/people/records';
import { readSettings, type Settings } from '../../server/src/support/settings';
import { callerFor, type Caller } from './client';
import { generateSchool, type SampleClass, type SampleSchool } from './school';

async function furnish(
  call: Caller,
  { sundays, today }: SampleSchool,
  { id: classId }: SampleClass,
): Promise<void> {
  const unit = await call(routes.createUnit, {
    body: {
      classId,
      title: 'The parables (sample)',
      startDate: sundays.at(-5) ?? today,
      lessonCount: 13,
    },
  });
  for (const { id } of unit.lessons.slice(0, 5))
    await call(routes.updateLesson, { params: { id }, body: { status: 'done' } });
  const test = await call(routes.createTest, {
    body: {
      classId,
      title: 'The Good Samaritan (sample)',
      opensAt: toInstant(Date.now()),
      closesAt: toInstant(Date.now() + 7 * DAY),
      questions: [
        {
          kind: 'choice',
          prompt: 'Where was the traveller going?',
          options: ['Jericho', 'Bethany', 'Nazareth'],
          correctIndex: 0,
        },
        {
          kind: 'choice',
          prompt: 'Who passed by first?',
          options: ['A Levite', 'A priest'],
          correctIndex: 1,
        },
        { kind: 'text', prompt: 'Who is your neighbour?', points: 2 },
      ],
    },
  });
  await call(routes.publishTest, { params: test });
  const { items: days } = await call(routes.listUnrecordedOfferings, { query: {} });
  // The latest Sunday is left for whoever tries the app.
  for (const day of days.slice(1)) await call(routes.recordOfferings, { body: day });
  for (const date of sundays.filter((_, week) => week % 4 === 3)) {
    await call(routes.createFinanceEntry, {
      body: {
        type: 'expense',
        category: 'material',
        amountCents: 14_990,
        date: addDays(date, 1),
        note: 'Sample entry',
      },
    });
  }
  await call(routes.createAnnouncement, {
    body: {
      title: 'This is a sample school',
      body: 'Every name and number in it is made up, and it is thrown away when the server stops.',
    },
  });
}

/** Serves a made-up school from a temporary folder, and prints an account for each role. */
export async function startTrial(
  overrides: Partial<Settings> = {},
): Promise<Running & { port: string }> {
  const dataDir = await mkdtemp(join(tmpdir(), 'sunday-school-sample-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  // Only the port is taken from the environment, so that a trial can never reach a real database.
  const settings = {
    ...readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir, LOG_LEVEL: 'warn' }),
    ...overrides,
  };
  const password = `sample-${randomBytes(3).toString('hex')}`;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  const connection = await openDatabase(settings);
  const school = await generateSchool(connection, {
    students: 72,
    classSize: 18,
    weeks: 52,
    seed: 1,
    password,
    timeZone,
  });
  const [, juniors, youth] = school.classes;
  const [student] = juniors?.students ?? [];
  if (!juniors || !youth || !student) throw new Error('The sample school is too small');
  const accounts = [
    school.secretary,
    await school.addAccount('student@example.org', student.fullName, 'student', {
      personKey: student.key,
    }),
  ];
  for (const [role, fullName, teaches] of [
    ['coordinator', 'Sample Coordinator', undefined],
    ['teacher', 'Sample Teacher', juniors],
  ] as const) {
    const person = await writeToSchool(connection, school.schoolKey, Date.now(), (write) =>
      addPerson(write, { fullName }, school.today),
    );
    accounts.push(
      await school.addAccount(`${role}@example.org`, fullName, role, {
        personKey: person.key,
        teaches,
      }),
    );
  }
  for (const [index, { fullName }] of youth.students.slice(0, 3).entries()) {
    const applicant = await school.addAccount(
      `applicant${index || ''}@example.org`,
      fullName.toLowerCase(),
      'student',
    );
    if (index === 0) accounts.push(applicant);
  }
  await connection.close();

  const server = await startServer(settings, resolve('dist/web'));
  await furnish(callerFor(server.url, school.secretary.token), school, juniors);
  console.log(
    `A sample school with made-up data is at ${server.url}\nIt is thrown away when you stop this.\n`,
  );
  for (const { email } of accounts) console.log(`  ${email.padEnd(28)}${password}`);
  return { ...server, port: new URL(server.url).port };
}

export function explain(error: unknown): never {
  console.error((error as Error).message);
  process.exit(1);
}
