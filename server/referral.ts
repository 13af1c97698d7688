import { type Concern, helpLines, referralText } from '@/explain/referral';
import { translator } from '@/i18n/instance';
import type { HelpLine, Passage } from '@/types/contract';
import type { Language } from '@/types/language';

export { type Concern, concernOf, CONCERNS } from '@/explain/referral';

/** Care and help lines, which read the same in both versions. */
export function referral(
  language: Language,
  concern: Concern,
): Passage & { helpLines: HelpLine[] } {
  const t = translator(language);
  const text = referralText(t, concern);
  return { pro: text, plain: text, helpLines: helpLines(t, concern) };
}
