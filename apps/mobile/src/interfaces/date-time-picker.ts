/** The picker is mounted while it is open. Dates are wall-clock values in the device's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A dialog reports the confirmed value. An inline picker has no confirmation, and reports each value that it shows. */
  onChange: (value: Date) => void;
  onClose: () => void;
}
