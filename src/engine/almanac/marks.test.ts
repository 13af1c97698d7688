import { dayAlmanac, dayMarks, fromDayNumber, toDayNumber } from '@/engine';

const days = Array.from({ length: 1826 }, (_, step) => {
  const date = fromDayNumber(toDayNumber('2026-01-01') + step);
  return { marks: dayMarks(date), suitable: dayAlmanac(date).suitable };
});

// Counted by a separate program, on the library's own dates.
test.each(
  Object.entries({
    月破: [0, 0, 0, 0],
    歲破: [46, 44, 34, 64],
    四離: [4, 8, 2, 5],
    四絕: [5, 4, 5, 7],
    受死: [0, 0, 0, 47],
    往亡: [0, 0, 19, 50],
    三娘煞: [121, 88, 76, 119],
    楊公忌: [21, 18, 18, 24],
    月忌: [68, 52, 44, 70],
    正紅紗: [0, 0, 0, 0],
    重喪: [65, 41, 41, 6],
    復日: [63, 37, 56, 0],
    重日: [72, 89, 69, 0],
    七月: [73, 45, 45, 64],
    閏月: [13, 7, 5, 8],
    清明: [2, 2, 3, 3],
    天赦: [11, 13, 5, 17],
    天德: [42, 23, 39, 64],
    天德合: [39, 29, 35, 38],
    月德: [87, 61, 47, 85],
    月德合: [56, 49, 46, 48],
    天願: [8, 9, 11, 6],
    不將: [161, 110, 88, 142],
  }),
)('in 2026–2030, %s falls on %j days for 嫁娶, 入宅, 開市 and 安葬', (mark, expected) => {
  const marked = days.filter(({ marks }) => marks.includes(mark));
  const count = (word) => marked.filter(({ suitable }) => suitable.includes(word)).length;
  expect(marked.length).toBeGreaterThan(0);
  expect(['嫁娶', '入宅', '開市', '安葬'].map(count)).toEqual(expected);
});

test('a day out of range is refused', () => {
  expect(() => dayMarks('2101-01-01')).toThrow(expect.objectContaining({ code: 'outOfRange' }));
});
