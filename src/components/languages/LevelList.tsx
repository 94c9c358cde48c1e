import { useTranslation } from 'react-i18next';

import { ListRow, ListSection } from '@/src/components/ui';
import { getLevelThreshold } from '@/src/storage/settingsSchema';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { formatLevel, FRAMEWORK_LEVELS, getLevelFramework } from '@/src/utils/levels';

/** The ability of a learner whose threshold is the level at the same index. */
const ABILITIES = [
  'starting',
  'basics',
  'simple',
  'everyday',
  'most',
  'almostAll',
  'fluent',
] as const;

export function LevelList() {
  const { t } = useTranslation();
  const targetLang = useSettings((settings) => settings.targetLang);
  const levelThresholds = useSettings((settings) => settings.levelThresholds);
  const threshold = useSettings((settings) => getLevelThreshold(settings, targetLang));
  const framework = getLevelFramework(targetLang);

  const selectLevel = (level: string) =>
    updateSettings({
      isLevelFrameworkEnabled: true,
      levelThresholds: { ...levelThresholds, [targetLang]: level },
    });

  return (
    <>
      <ListSection title={framework}>
        {FRAMEWORK_LEVELS[framework].map((level, index) => (
          <ListRow
            key={level}
            label={t(`onboarding.level.abilities.${ABILITIES[index] ?? 'fluent'}`)}
            description={t('onboarding.level.highlightsFrom', {
              level: formatLevel(targetLang, level),
            })}
            isSelected={level === threshold}
            onPress={() => selectLevel(level)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          label={t('onboarding.level.none')}
          description={t('onboarding.level.noneDescription')}
          isSelected={threshold === null}
          onPress={() => updateSettings({ isLevelFrameworkEnabled: false })}
        />
      </ListSection>
    </>
  );
}
