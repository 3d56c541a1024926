import { addDays, check, period as periodSchema, type Period } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useText } from '../../hooks/useText';
import { wordProblem } from '../../i18n';
import { PERIOD_KINDS, periodAround, showPeriod, type PeriodKind } from '../../utils/dates';
import { Button, Chips, Dialog, IconButton, Inline, Stack } from '../UI';
import { DateField } from '../UI/DateField';

interface DialogProps {
  kind: PeriodKind;
  period: Period;
  onChoose(kind: PeriodKind, period?: Period): void;
  onClose(): void;
}

/** A calendar period is taken at a tap, and a custom one once its dates are valid. */
function PeriodDialog({ kind, period, onChoose, onClose }: DialogProps): ReactElement {
  const t = useText();
  const [typed, setTyped] = useState(kind === 'custom' ? period : undefined);
  const { value, problems = {} } = check(periodSchema, typed ?? period);
  return (
    <Dialog
      title={t('report.period')}
      onClose={onClose}
      action={
        typed && {
          label: t('common.done'),
          disabled: !value,
          onPress: () => onChoose('custom', value),
        }
      }
    >
      <Chips
        label={t('report.period')}
        options={PERIOD_KINDS.map((one) => ({ value: one, label: t(`report.${one}`) }))}
        value={typed ? 'custom' : kind}
        onChange={(next) => (next === 'custom' ? setTyped(typed ?? period) : onChoose(next))}
      />
      {typed &&
        (['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`report.${end}`)}
            value={typed[end]}
            error={problems[end] && wordProblem(problems[end])}
            onChange={(date) => setTyped({ ...typed, [end]: date })}
          />
        ))}
    </Dialog>
  );
}

/** A period, and the one line that chooses it. Given `within`, it starts as that and stays near it. */
export function usePeriodPicker(
  initial: Exclude<PeriodKind, 'custom'>,
  within?: Period,
): [Period, ReactElement] {
  const t = useText();
  const { today } = useSchool();
  const [{ kind, chosen }, setChoice] = useState<{ kind: PeriodKind; chosen?: Period }>({
    kind: within ? 'custom' : initial,
  });
  const [isOpen, setOpen] = useState(false);
  const [, nearestDay = today] = within ? [within.from, today, within.to].sort() : [];
  const period =
    chosen ??
    (kind === 'custom' ? (within ?? periodAround(initial, today)) : periodAround(kind, nearestDay));

  const picker = (
    <Inline gap={0}>
      {kind !== 'custom' && (
        <IconButton
          icon="chevron-back"
          label={t('report.earlier')}
          disabled={within && period.from <= within.from}
          onPress={() => setChoice({ kind, chosen: periodAround(kind, addDays(period.from, -1)) })}
        />
      )}
      <Stack grow aria-live="polite">
        <Button
          icon="calendar-outline"
          label={showPeriod(period)}
          name={`${t('report.period')}, ${showPeriod(period)}`}
          onPress={() => setOpen(true)}
        />
      </Stack>
      {kind !== 'custom' && (
        <IconButton
          icon="chevron-forward"
          label={t('report.later')}
          disabled={within && period.to >= within.to}
          onPress={() => setChoice({ kind, chosen: periodAround(kind, addDays(period.to, 1)) })}
        />
      )}
      {isOpen && (
        <PeriodDialog
          {...{ kind, period }}
          onChoose={(kind, chosen) => {
            setChoice({ kind, chosen });
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Inline>
  );
  return [period, picker];
}
