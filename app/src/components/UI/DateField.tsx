import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import type { Bound } from '../../types/forms';
import { explainWallTime, fromWallTime, showDay, showMoment } from '../../utils/dates';
import { IconButton } from './Button';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { Picker } from './Picker';

interface Props extends FrameProps, Bound<string> {
  max?: string;
  /** Offers to empty it again. */
  optional?: boolean;
}

export function DateField({
  value,
  onChange,
  describe,
  max,
  optional,
  ...frame
}: Props): ReactElement {
  const t = useText();
  const { label } = frame;
  describe?.(label, (day) => day && showDay(day));
  return (
    <FieldFrame {...frame}>
      <Picker mode="date" {...{ label, value, onChange, max }} />
      {optional && !!value && (
        <IconButton
          icon="close-circle"
          tone="quiet"
          label={t('common.clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}

/** A date and a time of day on the school's clock, as `YYYY-MM-DDTHH:mm`. */
export function MomentField({
  value,
  onChange,
  describe,
  ...frame
}: Omit<Props, 'max' | 'optional'>): ReactElement {
  const t = useText();
  const [date = '', time = ''] = value.split('T');
  describe?.(frame.label, (moment) => moment && showMoment(fromWallTime(moment)));
  return (
    <FieldFrame hint={explainWallTime(value)} {...frame}>
      <Picker
        mode="date"
        label={frame.label}
        value={date}
        onChange={(picked) => onChange(`${picked}T${time}`)}
      />
      <Picker
        mode="time"
        label={t('common.timeOf', { label: frame.label })}
        value={time}
        onChange={(picked) => onChange(`${date}T${picked}`)}
      />
    </FieldFrame>
  );
}
