/** Drops width, case, accents, spaces and punctuation, and the difference between 臺 and 台. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f.,'’()+\-、。·]/g, '')
    .replace(/臺/g, '台');
}
