/** What a form hands one of its fields. */
export interface Bound<T> {
  value: T;
  onChange(value: T): void;
  error?: string;
  /** The field tells its form its label and how to word a value, for messages that name it. */
  describe?(label: string, show: (value: T) => string): void;
}
