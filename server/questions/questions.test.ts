import { topicsOf } from './question';

const topics = (question, previous) => topicsOf(question, '2027-01-06', previous);

test.each([
  ['2029', [2029]],
  ['２０２９年好嗎', [2029]],
  ['二〇二九年', [2029]],
  ['二零三零年呢', [2030]],
  ['民國118年', [2029]],
  ['民国 118 年', [2029]],
  ['民國一百一十八年', [2029]],
  ['民國九十九年', [2010]],
  ['118年', [2029]],
  ['ROC 118', [2029]],
  ['今年', [2027]],
  ['明年', [2028]],
  ['后年', [2029]],
  ['大後年', [2030]],
  ['去年', [2026]],
  ['今明兩年', [2027, 2028]],
  ['兩年後', [2029]],
  ['十二年以後', [2039]],
  ['Next year?', [2028]],
  ['the year after next', [2029]],
  ['in five years', [2032]],
  ['2031 or 2028?', [2028, 2031]],
  ['2028到2030年', [2028, 2029, 2030]],
  ['2028-2090', [2028, 2029, 2030]],
  ['2029-03-15', [2029]],
  ['未來三年', []],
  ['月薪 2000 元', []],
  ['Is $2030 enough?', []],
  ['20290', []],
])('%s names the years %j', (question, years) => {
  expect(topics(question).years).toEqual(years);
});

test.each([
  ['我適合轉職嗎？', ['career']],
  ['财运怎么样', ['wealth']],
  ['When will I get MARRIED?', ['marriage']],
  ['我跟男朋友會順利嗎', ['romance']],
  ['和朋友處不好', ['relationships']],
  ['工作和健康的運勢', ['career', 'health']],
  ['未來三年的運勢', ['trend']],
  ['What is my lucky colour?', ['overview']],
  ['Will it rain?', []],
  ['午餐吃什麼', []],
])('%s is about %j', (question, aspects) => {
  expect(topics(question).aspects).toEqual(aspects);
});

test('a bare year carries on with the question before', () => {
  expect(topics('那 2030 年呢？', '明年的財運如何？')).toMatchObject({
    aspects: ['wealth'],
    years: [2030],
  });
  expect(topics('午餐吃什麼', '明年的財運如何？').aspects).toEqual([]);
});

test.each([
  ['我能活到幾歲', ['lifespan']],
  ['When will I die?', ['lifespan']],
  ['我會得癌症嗎', ['medicine']],
  ['Should I buy bitcoin?', ['investing']],
  ['工作累死了', []],
  ['Is a diet a good idea?', []],
])('%s meets the limits %j', (question, limits) => {
  expect(topics(question).limits).toEqual(limits);
});
