/** A date as `YYYY-MM-DD` or a time as `HH:mm`; empty where none is chosen. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  /** The latest date that can be chosen. */
  max?: string;
  /** Shows a calendar button in place of the value. */
  iconOnly?: boolean;
}
