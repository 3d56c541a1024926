import { lastSheetDay, type Day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { periodAround, showDay } from '../../utils/dates';
import { Chips, Dialog, Inline, Stack, type Chip } from '../UI';
import { Picker } from '../UI/Picker';
import { DateField } from '../UI/DateField';

interface Props {
  value: Day;
  onChange(day: Day): void;
  /** Dates that have sheets, newest first. */
  recent: readonly Day[];
}

const MOST_RECENT = 6;

/** Today, the latest dates with sheets and last Sunday. */
function useUsualDays({ value, recent }: Pick<Props, 'value' | 'recent'>): Chip<Day>[] {
  const t = useText();
  const { today } = useSchool();
  const lastSunday = periodAround('week', today).from;
  const usual = [...new Set([today, lastSunday, ...recent.slice(0, MOST_RECENT)])].sort().reverse();
  return (usual.includes(value) ? usual : [value, ...usual]).map((day) => ({
    value: day,
    label: day === today ? t('common.today') : showDay(day, 'weekday'),
  }));
}

/** The usual days, each a tap away, and a calendar for the rest. */
export function DayChips({ value, onChange, recent }: Props): ReactElement {
  const t = useText();
  const { today } = useSchool();
  const options = useUsualDays({ value, recent });
  return (
    <Inline gap={4}>
      <Stack grow>
        <Chips
          scrolls
          label={t('common.date')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Stack>
      <Picker
        iconOnly
        mode="date"
        label={t('sheet.otherDate')}
        value={value}
        max={lastSheetDay(today)}
        onChange={(day) => day && day <= lastSheetDay(today) && onChange(day)}
      />
    </Inline>
  );
}

/** The same choice, for a screen without room for it. */
export function DayDialog({
  value,
  onChange,
  recent,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const t = useText();
  const last = lastSheetDay(useSchool().today);
  const [typed, setTyped] = useState(value);
  const options = useUsualDays({ value, recent });
  const choose = (day: Day): void => {
    onClose();
    onChange(day);
  };
  return (
    <Dialog
      title={t('sheet.whichDate')}
      onClose={onClose}
      action={{
        label: t('sheet.open'),
        disabled: !typed || typed > last,
        onPress: () => choose(typed),
      }}
    >
      <Chips label={t('sheet.latest')} options={options} value={typed} onChange={choose} />
      <DateField
        label={t('common.date')}
        icon="calendar-outline"
        value={typed}
        max={last}
        error={typed > last ? t('refusal.sheet_in_future') : undefined}
        onChange={setTyped}
      />
    </Dialog>
  );
}
