const DIGITS = '〇一二三四五六七八九';
const SPELLINGS: Record<string, string> = { 零: '〇', 兩: '二', 两: '二', 廿: '二十', 卅: '三十' };

function inDigits(numeral: string): string {
  const digits = (run: string): string => [...run].map((one) => DIGITS.indexOf(one)).join('');
  const [tens = '', ones] = numeral.split('十');
  return ones === undefined ? digits(tens) : (digits(tens) || '1') + (digits(ones) || '0');
}

/** Typed text in lower case, with full-width digits and Chinese numerals as plain digits. */
export function withPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[零兩两廿卅]/g, (spelling) => SPELLINGS[spelling] ?? spelling)
    .replace(/[〇一二三四五六七八九十]+/g, inDigits)
    .trim();
}
