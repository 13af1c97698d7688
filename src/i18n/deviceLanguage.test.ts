import { languageForDevice } from './deviceLanguage';

test.each([
  [['zh-TW-u-ca-roc'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['en-GB', 'zh-TW'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh-Hant'],
  [['ja-JP-u-ca-japanese'], 'en'],
  [[], 'en'],
])('%j reads %s', (tags, language) => {
  expect(languageForDevice(tags)).toBe(language);
});
