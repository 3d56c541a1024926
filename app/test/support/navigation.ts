import { act, waitFor } from '@testing-library/react-native';
import { navigator } from '../../src/navigation/StageStack';

/** Goes straight to a member's screen, once the app has started. */
export async function openScreen(name, params?) {
  await waitFor(() =>
    expect(navigator.isReady() && navigator.getRootState().routeNames).toContain(name),
  );
  act(() => navigator.navigate(name, params));
}
