/** A clock time as far as it is known. */
interface Clock {
  hour?: number;
  minute?: number;
}

export interface ClockFieldProps {
  label: string;
  value: Clock;
  onChange: (value: Clock) => void;
}
