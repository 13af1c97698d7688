import { YEARS_AHEAD } from './years';

const ROC_OFFSET = 1911;
const DIGITS = '〇一二三四五六七八九';
const ENGLISH_COUNTS = 'one two three four five six seven eight nine ten'.split(' ');

/** Longer phrases come first, since they hold the shorter. */
const RELATIVE_YEARS: readonly [RegExp, ...number[]][] = [
  [/今明[兩两]?年/g, 0, 1],
  [/明[後后][兩两]?年/g, 1, 2],
  [/大[後后]年/g, 3],
  [/(?<![以之然今往最])[後后]年|\byear after next\b/g, 2],
  [/明年|(?<![未將将下])[來来]年|\bnext year\b/g, 1],
  [/今年|\bthis year\b/g, 0],
  [/(?<![過过])去年|\blast year\b/g, -1],
  [/(?<![以之目])前年/g, -2],
];

const AMOUNT = /[$¥]\s*\d+|\d+\s*(元|[塊块萬万]|dollars?)/g;
const ROC_YEAR = /(?:民[國国]|\broc)\s*(\d{1,3})(?!\d)|(?<!\d)(1\d\d)\s*年(?![後后前])/g;
const YEAR_OR_RANGE = /(?<!\d)((?:19|2[01])\d\d)(?:\s*年?\s*(?:[-–~到至]|to)\s*(\d{4}))?(?!\d)/g;
const YEARS_ON =
  /(?<!\d)(\d{1,2})\s*年[之以]?[後后]|\bin (\d{1,2}) years?\b|(\d{1,2}) years? from now/g;

/** Writes 二〇二九, 一百一十八, 十二 and "three" in digits. */
function withDigits(text: string): string {
  const valueOf = (numeral: string): number => {
    const digits = numeral.replace(/[兩两]/g, '二').replace(/[零○]/g, '〇');
    const spelt = digits.replace(/[^十百]/g, (digit) => `${DIGITS.indexOf(digit)}`);
    if (!/[十百]/.test(spelt)) return Number(spelt);
    const [, hundreds, tens, units] = /^(?:(\d)百)?0?(?:(\d?)十)?(\d)?/.exec(spelt) ?? [];
    return 100 * Number(hundreds ?? 0) + 10 * Number(tens === '' ? 1 : (tens ?? 0)) + +(units ?? 0);
  };
  return text
    .replace(/[〇○零一二三四五六七八九十百]+(?=\s*年)|(?<![今明後后])[兩两](?=年)/g, (numeral) =>
      String(valueOf(numeral)),
    )
    .replace(/\b[a-z]+(?= years?\b)/g, (word) => `${ENGLISH_COUNTS.indexOf(word) + 1 || word}`);
}

/** The earliest few years that a normalised question names. "Next year" goes by the calendar. */
export function namedYears(question: string, thisYear: number): number[] {
  const years = new Set<number>();
  let text = withDigits(question).replace(AMOUNT, ' ');
  const take = (pattern: RegExp, yearsIn: (first: number, second?: number) => number[]): void => {
    for (const [, ...groups] of text.matchAll(pattern)) {
      const [first = 0, second] = groups.filter(Boolean).map(Number);
      for (const year of yearsIn(first, second)) years.add(year);
    }
    text = text.replace(pattern, ' ');
  };

  take(YEAR_OR_RANGE, (first, last = first) =>
    Array.from({ length: YEARS_AHEAD }, (_, n) => first + n).filter(
      (year) => year === first || year <= last,
    ),
  );
  take(ROC_YEAR, (year) => [year + ROC_OFFSET]);
  take(YEARS_ON, (count) => [thisYear + count]);
  for (const [pattern, ...offsets] of RELATIVE_YEARS) {
    take(pattern, () => offsets.map((offset) => thisYear + offset));
  }
  return [...years].sort((x, y) => x - y).slice(0, YEARS_AHEAD);
}
