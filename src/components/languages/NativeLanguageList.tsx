import { useState } from 'react';

import { ListRow, ListSection } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import {
  ENDONYMS,
  getBaseLanguage,
  NATIVE_LANGUAGES,
  type NativeLanguage,
} from '@/src/utils/languages';

type Props = { setting: 'nativeLang' | 'interfaceLang'; onSelect?: (lang: NativeLanguage) => void };

/** A choice of Chinese script applies to the interface and to translations alike. */
function getLanguageChanges(setting: Props['setting'], lang: NativeLanguage) {
  const otherSetting = setting === 'nativeLang' ? 'interfaceLang' : 'nativeLang';
  const otherLang = useSettings.getState()[otherSetting];
  const isSameLanguage = getBaseLanguage(otherLang) === getBaseLanguage(lang);
  return { [setting]: lang, [otherSetting]: isSameLanguage ? lang : otherLang };
}

/** Lists each language under its own name, so that it can be found from any interface language. */
export function NativeLanguageList({ setting, onSelect }: Props) {
  const { formatLanguage } = useFormatters();
  const value = useSettings((settings) => settings[setting]);
  const targetLang = useSettings((settings) => settings.targetLang);
  const [initialValue] = useState(value);

  const languages = [...new Set([initialValue, ...NATIVE_LANGUAGES])].filter(
    (lang) => setting === 'interfaceLang' || getBaseLanguage(lang) !== targetLang,
  );

  async function selectLanguage(lang: NativeLanguage) {
    await updateSettings(getLanguageChanges(setting, lang));
    onSelect?.(lang);
  }

  return (
    <ListSection>
      {languages.map((lang) => (
        <ListRow
          key={lang}
          label={ENDONYMS[lang]}
          labelLang={lang}
          description={formatLanguage(lang) === ENDONYMS[lang] ? undefined : formatLanguage(lang)}
          isSelected={lang === value}
          onPress={() => selectLanguage(lang)}
        />
      ))}
    </ListSection>
  );
}
