import { translator } from './instance';

test('each language keeps its own texts, whichever was asked first', () => {
  expect(
    ['zh-Hant', 'en', 'zh-Hans', 'en'].map((each) => translator(each)('common.retry')),
  ).toEqual(['重試', 'Retry', '重试', 'Retry']);
});

test('a text with slots is filled afresh each time', () => {
  const t = translator('en');
  expect(t('common.labelled', { label: 'A', value: '1' })).toBe('A: 1');
  expect(t('common.labelled', { label: 'B', value: '2' })).toBe('B: 2');
});

test("a user's text stays text, whatever it looks like", () => {
  expect(
    translator('en')('common.labelled', { label: '{{value}} $& $t(common.retry)', value: 0 }),
  ).toBe('{{value}} $& $t(common.retry): 0');
});
