import type { Option } from '../OptionSheet/OptionSheet';

export function numberOptions(
  first: number,
  last: number,
  label: (value: number) => string,
): Option<number>[] {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: label(first + index),
  }));
}
