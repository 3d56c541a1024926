import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { presentIn } from '../../server/test/support/school';
import { navigator } from '../src/navigation/StageStack';
import { MEMBER_SCREENS } from '../src/navigation/screens';
import { useOutbox } from '../src/state/outbox';
import { gone, launch, newSchool, press, sees, type } from './support/app';
import { everyScreen } from './support/everyScreen';
import { pickDate } from './support/native/datePicker';
import { blockNotifications } from './support/native/notifications';
import { openScreen } from './support/navigation';

const today = () => new Date().toISOString().slice(0, 10);

async function teacherWithClass(names = ['Ana Souza', 'Ben Okafor', 'João da Conceição']) {
  const school = await newSchool();
  const klass = await school.addClass('Juniors', names);
  return { school, klass, teacher: await school.admit('Tom', 'teacher', { classIds: [klass.id] }) };
}

test('a teacher lands on their sheet, finds a student despite a typo, and saves', async () => {
  const { klass, teacher } = await teacherWithClass();
  await launch(teacher);
  await press('Ana Souza', 'checkbox');
  expect(selectionAsync).toHaveBeenCalled();
  await type('Find a student', 'concecao joao');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
  await press('João da Conceição', 'checkbox');
  await sees('Present 2');
  expect(screen.getByLabelText('Find a student').props.value).toBe('');
  expect(screen.getByLabelText('Offering ($)').props.inputMode).toBe('decimal');
  await press('Save');
  await sees('Saved and synced');
  expect(presentIn(await klass.sheet(today()))).toEqual(['Ana Souza', 'João da Conceição']);
});

test("the system's picker opens another date's sheet, on that very day", async () => {
  const { klass, teacher } = await teacherWithClass();
  await klass.mark('2020-03-01', [klass.students[1]]);
  const lateEvening = new Date(2020, 2, 1, 23, 30);
  await launch(teacher);
  // Until the classes arrive, the tab shows the day's board, whose picker goes away with it.
  await sees('Ben Okafor');
  await press('Another date');
  await press(/^Date, /);
  await pickDate(lateEvening);
  await press('Open');
  await sees('Sunday, Mar 1, 2020');
  expect(screen.getByRole('checkbox', { name: 'Ben Okafor' })).toBeChecked();
});

test('a secretary approves a request in two taps', async () => {
  const { school, klass } = await teacherWithClass();
  const ana = await school.apply('ana sousa');
  await launch(school.secretary);
  await press(/1 person is waiting/);
  await press(/Ana Souza/, 'radio');
  await press('Approve as Student');
  await sees('No requests are waiting');
  expect((await ana.getMe()).membership).toMatchObject({
    status: 'active',
    personId: klass.students[0],
  });
});

test('a report is printed to a PDF with names as text, and shared', async () => {
  const { school, klass } = await teacherWithClass(['<b>Zoë</b>']);
  await klass.mark(today(), klass.students);
  await launch(school.secretary);
  await press('More', 'tab');
  await press(/Reports/);
  await press('By student', 'radio');
  await sees('<b>Zoë</b>');
  await press('Export as PDF');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/cache\/attendance-.*\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(printToFileAsync.mock.calls[0][0].html).toContain('>&#60;b&#62;Zoë&#60;/b&#62;</td>');
});

test('with notifications denied, the feed works and Profile gives a hint', async () => {
  blockNotifications();
  const school = await newSchool();
  await launch(await school.admit('Ana', 'student'));
  await press('Announcements', 'tab');
  await sees('No announcements yet');
  await school.secretary.createAnnouncement({ body: { title: 'Picnic', body: 'Bring a hat' } });
  await sees(/Whole school/);
  await press('Profile', 'tab');
  await sees(/Notifications are blocked/);
  await press('Português', 'radio');
  await sees('Sair da escola');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Automático' })[0]);
});

test('a crash offers a way back, and leaves the queue alone', async () => {
  const { teacher } = await teacherWithClass();
  const key = `outbox:${teacher.user.id}:entry:0000000001:kept`;
  await AsyncStorage.setItem(key, 'not readable');
  await launch(teacher);
  await sees('Ana Souza');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { entries } = useOutbox.getState();
  act(() => useOutbox.setState({ entries: null }));
  await sees('Something went wrong');
  quiet.mockRestore();
  useOutbox.setState({ entries });
  await press('Back to the start');
  await sees('1 change needs attention');
  expect(await AsyncStorage.getItem(key)).toBe('not readable');
});

describe('every screen', () => {
  let tours;
  beforeAll(async () => void (tours = await everyScreen()));

  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const shown = () => [
    ...screen.queryAllByText(/./).map(textOf),
    ...screen.queryAllByDisplayValue(/./).map(({ props }) => props.value),
  ];

  test('has a stop', () => {
    const visited = Object.values(tours).flatMap(({ stops }) => stops.map(([name]) => name));
    expect(Object.keys(MEMBER_SCREENS).filter((name) => !visited.includes(name))).toEqual([]);
  });

  test.each(['secretary', 'teacher', 'student'])('of a %s draws with its data', async (role) => {
    const { user, stops } = tours[role];
    await launch(user);
    await openScreen('Home');
    for (const [name, params, texts, prepare] of stops) {
      act(() => navigator.reset({ routes: [{ name, params }] }));
      await prepare?.();
      await waitFor(() =>
        expect({ [name]: shown() }).toEqual({ [name]: expect.arrayContaining(texts) }),
      );
      await gone(() => screen.queryAllByLabelText('Loading'));
      expect([name, screen.queryAllByRole('heading').length > 0]).toEqual([name, true]);
      expect([name, ...shown()]).not.toContain('Something went wrong');
    }
  });
});
