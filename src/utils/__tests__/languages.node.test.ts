import { matchNativeLanguage } from '../languages';

test.each([
  [['pt-BR'], 'pt'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['fi-FI'], 'en'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(matchNativeLanguage(languageTags)).toBe(expected);
});
