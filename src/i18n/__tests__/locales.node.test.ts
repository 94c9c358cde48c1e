import type { ResourceKey } from 'i18next';

import { NATIVE_LANGUAGES } from '@/src/utils/languages';

import { LOCALE_LOADERS } from '../localeLoaders';
import { en } from '../locales/en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: ResourceKey, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [[prefix + name, child]]
      : flattenMessages(child, `${prefix}${name}.`),
  );
}

const englishMessages = new Map(flattenMessages(en));

function listExpectedKeys(lang: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(lang).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** A form for one exact number, such as the Arabic dual, may say the number in words. */
function listPlaceholders(key: string, message: string): string {
  const isCountOptional = /_(zero|one|two)$/.test(key);
  const placeholders = [...new Set(message.match(/\{\{.*?\}\}/g))];
  return placeholders
    .filter((placeholder) => !(isCountOptional && placeholder.startsWith('{{count')))
    .sort()
    .join();
}

describe.each(NATIVE_LANGUAGES)('%s', (lang) => {
  const messages = flattenMessages(LOCALE_LOADERS[lang]());

  test('has exactly the English keys, with each plural form of the language', () => {
    expect(messages.map(([key]) => key).sort()).toEqual(listExpectedKeys(lang));
  });

  test('keeps the placeholders of each English message', () => {
    const mismatches = messages.filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return listPlaceholders(key, message) !== listPlaceholders(key, englishMessage);
    });
    expect(mismatches).toEqual([]);
  });

  test('has no empty message', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
