// Android's date and time dialogs, after RNDatePickerDialogFragment.java and Common.java.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const mockDialog = { answer: undefined };

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({
    open: ({ minimumDate, maximumDate }) =>
      new Promise((resolve) => {
        // With either limit the choice is held between both, and a missing minimum counts as 1970.
        const earliest = minimumDate ?? (maximumDate === undefined ? -Infinity : 0);
        const latest = maximumDate ? new Date(maximumDate).setHours(23, 59, 59, 999) : Infinity;
        mockDialog.answer = (date) =>
          resolve({
            action: picker.includes('Date') ? 'dateSetAction' : 'timeSetAction',
            timestamp: Math.min(Math.max(date.getTime(), earliest), latest),
          });
      }),
  }));
}

/** Chooses a date in the system's picker, which is open, and accepts it. */
export async function pickDate(date) {
  if (Platform.OS === 'android') return act(async () => mockDialog.answer(date));
  const done = await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.UNSAFE_getAllByProps({ display: 'spinner' })[0], 'valueChange', {}, date);
  fireEvent.press(done);
}
