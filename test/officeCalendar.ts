const NOTED = new Map([
  ['01-01', ['2', '開國紀念日']],
  ['10-09', ['2', '調整放假']],
  ['10-10', ['2', '國慶日']],
  ['10-14', ['0', '補行上班']],
]);

/** A made-up office calendar for 2028 in the official layout, with a bridge day to tell it by. */
export function officeCalendar({ date = (y, m, d) => y + m + d, separator = ',' } = {}) {
  const days = Array.from({ length: 366 }, (_, i) => {
    const day = new Date(Date.UTC(2028, 0, i + 1));
    const [y, m, d] = day.toISOString().slice(0, 10).split('-');
    const weekday = day.getUTCDay();
    const rest = NOTED.get(`${m}-${d}`) ?? [weekday % 6 === 0 ? '2' : '0', ''];
    return [date(y, m, d), '日一二三四五六'[weekday], ...rest];
  });
  const rows = [['西元日期', '星期', '是否放假', '備註'], ...days];
  return rows.map((cells) => `${cells.join(separator)}\r\n`).join('');
}
