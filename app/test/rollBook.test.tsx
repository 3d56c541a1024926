import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { navigator } from '../src/navigation/StageStack';
import { launch, newSchool, press, sees } from './support/app';

test("a class's register is shared as a PDF, and a date opens its sheet", async () => {
  const school = await newSchool();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  await klass.mark(new Date().toISOString().slice(0, 10), klass.students.slice(1));
  await launch(school.secretary);
  await press('Classes', 'tab');
  act(() => navigator.navigate('ClassDetail', { classId: klass.id, tab: 'report' }));
  await sees('1/1 · 100%');
  await press('Print');
  await waitFor(() => expect(shareAsync.mock.calls[0][0]).toMatch(/register-.*\.pdf$/));
  await press(/^Open the sheet of/);
  expect(await screen.findByRole('checkbox', { name: 'Ben' })).toBeChecked();
});
