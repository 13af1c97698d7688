import { type Concern, referralText } from '@/explain/referral';
import { translator } from '@/i18n/instance';
import type { Passage } from '@/types/contract';
import type { Language } from '@/types/language';

export { type Concern, concernOf, CONCERNS } from '@/explain/referral';

/** Care and help lines, which read the same in both versions. */
export function referral(language: Language, concern: Concern): Passage {
  const text = referralText(translator(language), concern);
  return { pro: text, plain: text };
}
