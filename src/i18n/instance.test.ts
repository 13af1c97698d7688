import { instanceFor, translator } from './instance';

test('each language keeps its own texts, whichever was asked first', () => {
  expect(
    ['zh-Hant', 'en', 'zh-Hans', 'en'].map((each) => translator(each)('common.retry')),
  ).toEqual(['重試', 'Retry', '重试', 'Retry']);
});

test('a text with slots is filled afresh each time', () => {
  const t = instanceFor('en').getFixedT();
  expect(t('common.labelled', { label: 'A', value: '1' })).toBe('A: 1');
  expect(t('common.labelled', { label: 'B', value: '2' })).toBe('B: 2');
});
