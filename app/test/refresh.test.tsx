import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { useSession } from '../src/state/session';
import { launch, newSchool, sees } from './support/app';

test("the system's pull fetches the dashboard again, and spins until it is there", async () => {
  const school = await newSchool();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  await klass.mark(new Date().toISOString().slice(0, 10), klass.students.slice(1));
  await launch(school.secretary);
  await sees(/^Updated today at/);
  const { client } = useSession.getState().session.cache;
  await waitFor(() => expect(client.isFetching()).toBe(0));

  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  expect(client.isFetching({ queryKey: ['getDashboard'] })).toBe(1);
  await waitFor(() => expect(control().refreshing).toBe(false));
});
