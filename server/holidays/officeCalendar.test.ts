import { officeCalendar } from '@test/officeCalendar';

import { readOfficeCalendar } from './officeCalendar';

const plain = officeCalendar();
const fullWidth = (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
const eachLine = (change) => plain.replace(/.+/g, change);

test('the official layout gives every day', () => {
  const { year, days } = readOfficeCalendar(plain);
  expect(year).toBe(2028);
  expect(days).toHaveLength(366);
  expect(days.slice(0, 3)).toEqual([
    { date: '2028-01-01', isDayOff: true, note: '開國紀念日' },
    { date: '2028-01-02', isDayOff: true, note: '' },
    { date: '2028-01-03', isDayOff: false, note: '' },
  ]);
});

test.each(
  Object.entries({
    semicolons: officeCalendar({ separator: ';' }),
    tabs: officeCalendar({ separator: '\t' }),
    'full-width commas and digits': fullWidth(officeCalendar({ separator: '，' })),
    'spaces round cells': officeCalendar({ separator: ' ,\u3000' }),
    'ISO dates': officeCalendar({ date: (y, m, d) => `${y}-${m}-${d}` }),
    "Excel's dates": officeCalendar({ date: (y, m, d) => `${y}/${+m}/${+d} 0:00` }),
    'numbers with a point': plain.replace(/\d+/g, '$&.0'),
    'thousands commas': plain.replace(/(\d\d)(\d{3})(\d{3})/g, '"$1,$2,$3"'),
    exponents: plain.replace(/(\d)(\d{7})/g, '$1.$2E+07'),
    'NaN for no note': plain.replace(/,\r/g, ',NaN\r'),
    'Chinese dates': officeCalendar({ date: (y, m, d) => `${y}年${+m}月${+d}日` }),
    'compact 民國 dates': officeCalendar({ date: (_, m, d) => `117${m}${d}` }),
    'written 民國 dates': officeCalendar({ date: (_, m, d) => `民國117年${+m}月${+d}日` }),
    'a title and a footer': `117年辦公日曆表\r\n\r\n${plain}資料來源：示例\r\n`,
    'empty rows and mixed line ends': eachLine('$&\n,,,\n'),
    'quoted cells': eachLine((line) => `"${line.replaceAll(',', '","')}"`),
    'columns in another order': eachLine((line) => line.split(',').reverse().join(',')),
    'no weekday column': eachLine((line) => line.replace(/,[^,]+/, '')),
    'no trailing commas': plain.replace(/,\r/g, '\r'),
  }),
)('%s give the same days', (_, text) => {
  expect(readOfficeCalendar(text)).toEqual(readOfficeCalendar(plain));
});

test.each([
  ['', 'Found no header'],
  ['Subject,Start Date\n開國紀念日,2028/1/1', 'Google Calendar'],
  ['西元日期,星期,是否放假,備註\n', 'lists no days'],
  [plain.replace(',備註', ''), 'Line 1: the header has no 備註 column'],
  [plain.slice(0, plain.indexOf('20281201')), '2028-12-01 is missing'],
  [plain.replace('20280101', '2.03E+07'), 'Line 2: a spreadsheet has rounded the date'],
  [plain.replace('20280229', '20280230'), 'Line 61: "20280230" is not a date'],
  [officeCalendar({ date: (y, m, d) => `${d}/${m}/${y}` }), 'Write the year first'],
  [plain.replace('20280103,一,0', '20280103,一,1'), 'Line 4: 是否放假 is "1"'],
  [plain.replace('20280103,一', '20280103,二'), 'Line 4: 2028-01-03 is 星期一'],
  [plain.replace('國慶日', '國慶日,雙十節'), 'Put its note in quotes'],
  [plain.replace('國慶日', '國慶日\0'), 'control character'],
  [`${plain}20280103,一,2,\r\n`, 'Line 368: 2028-01-03 is listed twice'],
  [`${plain}20290101,一,2,\r\n`, '2029-01-01 is not in 2028'],
])('bad file %# is refused with its cause', (text, cause) => {
  expect(() => readOfficeCalendar(text)).toThrow(cause);
});
