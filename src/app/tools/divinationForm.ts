import { z } from 'zod';

import { isPositiveWhole } from '@/engine';

const WITH_THOUSANDS = /^\d{1,3}(,\d{3})+$/;

/** Drops full width, spaces and thousands separators. `1,5` may be a decimal, so it keeps its comma. */
function plainDigits(typed: string): string {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  return WITH_THOUSANDS.test(text) ? text.replace(/,/g, '') : text;
}

const typedNumber = z.string().overwrite(plainDigits).refine(isPositiveWhole);

export const divinationSchema = z.object({
  upper: typedNumber,
  lower: typedNumber,
  line: typedNumber,
});
