import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, ListRow, SegmentedControl } from '@/src/components/ui';
import { LISTENING_MODES, READING_AID_MODES } from '@/src/storage/settingsSchema';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';
import { READING_AID_LANGUAGES } from '@/src/utils/languages';

import { useKnownShareText } from './KnownShareRow';
import type { Lesson } from './lesson';
import { PlayerSheet, type SheetProps } from './PlayerSheet';
import { TimingRow } from './TimingRow';

type Props = SheetProps & {
  lesson: Lesson;
  offsetMs: number;
  onChangeOffset: (offsetMs: number) => void;
  onBeforeYouWatch: () => void;
  onExplainGrammar?: () => void;
  onTranscribe?: () => void;
};

function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function OptionsSheet({
  lesson,
  offsetMs,
  onChangeOffset,
  onBeforeYouWatch,
  onExplainGrammar,
  onTranscribe,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listeningMode = useSettings((settings) => settings.listeningMode);
  const readingAids = useSettings((settings) => settings.readingAids);
  const knownShareText = useKnownShareText(lesson);

  return (
    <PlayerSheet label={t('player.options.title')} {...sheetProps}>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <Field label={t('player.listening.title')}>
          <SegmentedControl
            label={t('player.listening.title')}
            options={LISTENING_MODES.map((value) => ({
              value,
              label: t(`player.listening.modes.${value}`),
            }))}
            value={listeningMode}
            onChange={(value) => void updateSettings({ listeningMode: value })}
          />
        </Field>
        {READING_AID_LANGUAGES.includes(lesson.lang) && (
          <Field label={t('player.readingAids.title')}>
            <SegmentedControl
              label={t('player.readingAids.title')}
              options={READING_AID_MODES.map((value) => ({
                value,
                label: t(`player.readingAids.modes.${value}`),
              }))}
              value={readingAids}
              onChange={(value) => void updateSettings({ readingAids: value })}
            />
          </Field>
        )}
        <TimingRow offsetMs={offsetMs} onChange={onChangeOffset} />
        <Divider />
        <ListRow
          icon="bulb-outline"
          label={t('player.beforeYouWatch')}
          description={knownShareText}
          onPress={onBeforeYouWatch}
        />
        {onExplainGrammar && (
          <ListRow
            icon="school-outline"
            label={t('player.explainGrammar')}
            description={t('player.options.grammarHint')}
            onPress={onExplainGrammar}
          />
        )}
        {onTranscribe && (
          <ListRow
            icon="sparkles-outline"
            label={t('player.ai.generate')}
            description={t('player.ai.replaceHint')}
            onPress={onTranscribe}
          />
        )}
        <ListRow
          icon="color-palette-outline"
          label={t('player.options.appearance')}
          onPress={() => navigation.navigate('SubtitleSettings')}
        />
      </BottomSheetScrollView>
    </PlayerSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.lg },
  field: { gap: spacing.sm, marginBottom: spacing.md },
});
