import type { Clock } from '@/rules/typedTime';

export interface ClockFieldProps {
  label: string;
  value: Clock;
  onChange: (value: Clock) => void;
}
