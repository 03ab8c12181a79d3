export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** "2027-10-31" for `date` and "09:00" for `time`, with no time zone. */
  value: string;
  onChange: (value: string) => void;
}
