import { lastSheetDay, type Day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../hooks/useAccount';
import { useText } from '../hooks/useText';
import { periodAround, showDay } from '../utils/dates';
import { Chips, Inline, Picker, Stack } from './UI';

interface Props {
  value: Day;
  onChange(day: Day): void;
  /** Dates that have sheets, newest first. */
  recent: readonly Day[];
}

const MOST_RECENT = 6;

/** Today, the latest dates with sheets and last Sunday, each a tap away; and a calendar for the rest. */
export function DayChips({ value, onChange, recent }: Props): ReactElement {
  const t = useText();
  const { today } = useSchool();
  const lastSunday = periodAround('week', today).from;
  const usual = [...new Set([today, lastSunday, ...recent.slice(0, MOST_RECENT)])].sort().reverse();
  const days = usual.includes(value) ? usual : [value, ...usual];
  return (
    <Inline gap={4}>
      <Stack grow>
        <Chips
          scrolls
          label={t('common.date')}
          options={days.map((day) => ({
            value: day,
            label: day === today ? t('common.today') : showDay(day, 'weekday'),
          }))}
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
