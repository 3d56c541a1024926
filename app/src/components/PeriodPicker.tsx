import { addDays, check, period as periodSchema, type Period } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { useSchool } from '../hooks/useAccount';
import { useText } from '../hooks/useText';
import { wordProblem } from '../i18n';
import { PERIOD_KINDS, periodAround, showPeriod, type PeriodKind } from '../utils/dates';
import { Chips, DateField, IconButton, Inline, Stack, Txt } from './UI';

/** A period, and the picker that chooses it. A custom one is taken up only while it is valid. */
export function usePeriodPicker(initial: Exclude<PeriodKind, 'custom'>): [Period, ReactElement] {
  const t = useText();
  const { today } = useSchool();
  const [kind, setKind] = useState<PeriodKind>(initial);
  const [chosen, setChosen] = useState<Period>();
  const [typed, setTyped] = useState<Period>();
  const period = chosen ?? periodAround(kind === 'custom' ? initial : kind, today);
  const custom = typed ?? period;
  const { problems = {} } = check(periodSchema, custom);

  function type(change: Partial<Period>): void {
    const next = { ...custom, ...change };
    setTyped(next);
    if (check(periodSchema, next).value) setChosen(next);
  }

  const picker = (
    <Stack gap={kind === 'custom' ? 12 : 4}>
      <Chips
        label={t('report.period')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`report.${value}`) }))}
        value={kind}
        onChange={(next) => {
          setKind(next);
          setTyped(undefined);
          setChosen(next === 'custom' ? period : undefined);
        }}
      />
      {kind === 'custom' ? (
        <Inline wrap style={{ alignItems: 'flex-start' }}>
          {(['from', 'to'] as const).map((end) => (
            <Stack key={end} style={{ flex: 1, minWidth: 160 }}>
              <DateField
                label={t(`report.${end}`)}
                value={custom[end]}
                error={problems[end] && wordProblem(problems[end])}
                onChange={(date) => type({ [end]: date })}
              />
            </Stack>
          ))}
        </Inline>
      ) : (
        <Inline>
          <IconButton
            icon="chevron-back"
            label={t('report.earlier')}
            onPress={() => setChosen(periodAround(kind, addDays(period.from, -1)))}
          />
          <Txt kind="strong" centred aria-live="polite" style={{ flex: 1 }}>
            {showPeriod(period)}
          </Txt>
          <IconButton
            icon="chevron-forward"
            label={t('report.later')}
            onPress={() => setChosen(periodAround(kind, addDays(period.to, 1)))}
          />
        </Inline>
      )}
    </Stack>
  );
  return [period, picker];
}
