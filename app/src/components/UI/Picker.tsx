import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { darkPalette } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useText } from '../../hooks/useText';
import { currentLanguage } from '../../i18n';
import type { PickerProps } from '../../types/picker';
import { showDate, toDay, toLocalDate, toTime } from '../../utils/dates';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { useFieldStyles } from './FieldFrame';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The first day that the server takes. Given only a last one, Android's picker stops at 1970. */
const minimumDate = toLocalDate('1900-01-01');

/** The system's own date or time picker. */
export function Picker({ mode, label, value, onChange, max, iconOnly }: PickerProps): ReactElement {
  const t = useText();
  const styles = useFieldStyles();
  const themeVariant = usePalette() === darkPalette ? 'dark' : 'light';
  const [turning, setTurning] = useState<Date>();
  const chosen = !value
    ? undefined
    : mode === 'date'
      ? toLocalDate(value)
      : new Date(`2000-01-01T${value}:00`);
  const limits = mode === 'date' && {
    minimumDate,
    maximumDate: max ? toLocalDate(max) : undefined,
  };
  const choose = (date: Date): void => onChange(mode === 'date' ? toDay(date) : toTime(date));

  function open(): void {
    const start = chosen ?? new Date();
    if (Platform.OS !== 'android') return setTurning(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      ...limits,
      onValueChange: (_, date) => choose(date),
    });
  }

  const shown = chosen ? showDate(chosen, mode === 'date' ? 'full' : 'time') : t('common.choose');
  return (
    <>
      {iconOnly ? (
        <IconButton icon="calendar-outline" label={label} onPress={open} />
      ) : (
        <Tap onPress={open} aria-label={`${label}, ${shown}`} style={styles.opener}>
          <Txt tone={chosen ? 'text' : 'quiet'}>{shown}</Txt>
        </Tap>
      )}
      {turning && (
        <Dialog
          title={label}
          onClose={() => setTurning(undefined)}
          action={{
            label: t('common.done'),
            onPress: () => {
              choose(turning);
              setTurning(undefined);
            },
          }}
        >
          <View style={{ alignItems: 'center' }}>
            <DateTimePicker
              {...{ mode, themeVariant, ...limits }}
              display="spinner"
              locale={currentLanguage()}
              value={turning}
              onValueChange={(_, date) => setTurning(date)}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}
