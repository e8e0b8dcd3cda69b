// What the date-and-time field takes on every platform.
import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode?: 'datetime' | 'date' | 'time';
  value: Date | null;
  /** Null when a browser's field is emptied or half typed. */
  onChange: (value: Date | null) => void;
  /** Called in place of `onChange(null)` when the field is not empty, but half typed or set to 31 November. */
  onUnreadable?: () => void;
  min?: Date;
  max?: Date;
}
