import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  ListSection,
  NavigationHeader,
  Screen,
  SegmentedControl,
} from '@/src/components/ui';
import {
  getLevelThreshold,
  HIGHLIGHT_STYLES,
  READING_AID_MODES,
  SUBTITLE_FONT_SIZE_RANGE,
} from '@/src/storage/settingsSchema';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { radii, spacing } from '@/src/theme';
import { READING_AID_LANGUAGES } from '@/src/utils/languages';
import { formatLevel } from '@/src/utils/levels';

import { HighlightRow } from './HighlightRow';
import { SettingSlider } from './SettingSlider';
import { SubtitlePreview } from './SubtitlePreview';

const LINE_ORDERS = ['targetFirst', 'nativeFirst'] as const;

/** In a shorter window, such as a phone in landscape, the preview scrolls with the controls. */
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 560;

export function SubtitleSettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const isPreviewPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  const threshold = getLevelThreshold(settings, settings.targetLang);

  const header = (
    <>
      <NavigationHeader title={t('settings.subtitles.title')} />
      {isPreviewPinned && <SubtitlePreview style={[styles.preview, styles.pinnedPreview]} />}
    </>
  );

  return (
    <Screen header={header}>
      {!isPreviewPinned && <SubtitlePreview style={styles.preview} />}

      <ListSection title={t('settings.subtitles.text')}>
        <View style={styles.controls}>
          <View style={styles.sizeRow}>
            <AppText aria-hidden variant="detail" weight={700} lang="en">
              A
            </AppText>
            <SettingSlider
              label={t('settings.subtitles.size')}
              range={SUBTITLE_FONT_SIZE_RANGE}
              value={settings.subtitleFontSize}
              onChange={(subtitleFontSize) => updateSettings({ subtitleFontSize })}
            />
            <AppText aria-hidden variant="section" lang="en">
              A
            </AppText>
          </View>
          <SegmentedControl
            label={t('settings.subtitles.order')}
            options={LINE_ORDERS.map((value) => ({
              value,
              label: t(`settings.subtitles.${value}`),
            }))}
            value={settings.lineOrder}
            onChange={(lineOrder) => updateSettings({ lineOrder })}
          />
        </View>
      </ListSection>

      <ListSection
        title={t('settings.subtitles.highlights')}
        footer={t('settings.subtitles.highlightsFooter')}
      >
        <HighlightRow category="saved" label={t('settings.subtitles.categories.saved')} />
        <HighlightRow category="translated" label={t('settings.subtitles.categories.translated')} />
        {threshold === null ? (
          <HighlightRow
            category="level"
            label={t('settings.subtitles.categories.level')}
            disabledReason={t('settings.subtitles.levelOff')}
          />
        ) : (
          <HighlightRow
            category="level"
            label={t('settings.subtitles.levelFrom', {
              level: formatLevel(settings.targetLang, threshold),
            })}
          />
        )}
      </ListSection>

      <ListSection title={t('settings.subtitles.style')}>
        <View style={styles.controls}>
          <SegmentedControl
            label={t('settings.subtitles.style')}
            options={HIGHLIGHT_STYLES.map((value) => ({
              value,
              label: t(`settings.subtitles.styles.${value}`),
            }))}
            value={settings.highlightStyle}
            onChange={(highlightStyle) => updateSettings({ highlightStyle })}
          />
        </View>
      </ListSection>

      {READING_AID_LANGUAGES.includes(settings.targetLang) && (
        <ListSection
          title={t('settings.subtitles.readingAids')}
          footer={t('settings.subtitles.readingAidsFooter')}
        >
          <View style={styles.controls}>
            <SegmentedControl
              label={t('settings.subtitles.readingAids')}
              options={READING_AID_MODES.map((value) => ({
                value,
                label: t(`settings.subtitles.readingAidModes.${value}`),
              }))}
              value={settings.readingAids}
              onChange={(readingAids) => updateSettings({ readingAids })}
            />
          </View>
        </ListSection>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card },
  pinnedPreview: { marginHorizontal: spacing.margin, marginBottom: spacing.sm },
  controls: { gap: spacing.xs, paddingVertical: spacing.md },
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
