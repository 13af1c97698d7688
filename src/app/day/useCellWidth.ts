import { useCardWidth } from '@/components/Screen/pageWidth';
import { useTextScale } from '@/components/Text/textScale';
import { useTranslation } from '@/components/translation';
import { languageOf } from '@/i18n/instance';

const MOST_COLUMNS = 4;

/** A cell's share of a card's width, given how many points its words need at the normal size. */
export function useCellWidth(needed: { chinese: number; english: number }): `${number}%` {
  const { t } = useTranslation();
  const least = needed[languageOf(t) === 'en' ? 'english' : 'chinese'] * useTextScale();
  return `${100 / Math.min(MOST_COLUMNS, Math.floor(useCardWidth() / least) || 1)}%`;
}
