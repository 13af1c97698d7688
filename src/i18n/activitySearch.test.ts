import { ACTIVITIES } from '@/engine';

import { activitiesNamedIn, searchActivities } from './activitySearch';
import { translator } from './instance';

const [hant, hans, en] = ['zh-Hant', 'zh-Hans', 'en'].map(translator);

test.each(['訂婚', '订婚', ' 訂　婚 ', 'ENGAGED', 'ｅｎｇａｇｅ', '納采'])(
  'finds 訂婚 first by %j',
  (query) => {
    expect(searchActivities(hans, query)[0]).toEqual({
      activity: '訂婚',
      label: '订婚',
      detail: '订盟、纳采',
    });
  },
);

test.each([
  ['wedding', '結婚'],
  ['marriage', '結婚'],
  ['move house', '搬家'],
  ['启攒', '啟攢'],
])('finds %s as %s', (query, activity) => {
  expect(searchActivities(en, query)[0].activity).toBe(activity);
});

test('lists everything for no query, under distinct names, and nothing for nonsense', () => {
  for (const t of [hant, hans, en]) {
    expect(new Set(searchActivities(t, '').map(({ label }) => label)).size).toBe(ACTIVITIES.length);
  }
  expect(searchActivities(en, '(.*')).toEqual([]);
});

test.each([
  ['婚禮 婚礼 登記 领证', ['結婚']],
  ['提親 提亲 文定', ['訂婚']],
  ['入厝 入伙 housewarming', ['入宅']],
  ['搬遷 搬迁 我們想搬家', ['搬家']],
  ['安神位', ['安香']],
  ['開幕 开张', ['開業']],
  ['開工 开工', ['開業', '動土']],
  ['裝潢 装潢', ['裝修']],
  ['旅遊 出國 出国', ['旅行']],
  ['上任 到職 new\u00a0job', ['就職']],
  ['出殯 出殡 告別式 funeral', ['安葬', '移柩']],
  ['買車 交車 交车', ['交易', '出行']],
])('each of %s offers %j first', (queries, expected) => {
  for (const query of queries.split(' ')) {
    const first = searchActivities(hant, query).slice(0, expected.length);
    expect(first.map(({ activity }) => activity)).toEqual(expected);
  }
});

test.each([
  ['下個月 15 號入厝好嗎？', ['入宅']],
  ['Is 5 May good for our Wedding?', ['結婚']],
  ['Will my career be a triumph?', []],
  ['合約可以解除嗎', []],
])('%s names %j', (sentence, expected) => {
  expect(activitiesNamedIn(sentence)).toEqual(expected);
});
