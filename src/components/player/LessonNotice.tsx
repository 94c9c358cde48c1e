import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, IconButton, type IconName } from '@/src/components/ui';
import { isJobActive, type VideoTracks } from '@/src/data/tracks';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { radii, sizes, spacing, useTheme } from '@/src/theme';

import { JobProgress } from './JobProgress';
import { describeTranscriptionFailure } from './transcriptionText';
import type { TrackRequests } from './useTrackRequests';

type NoticeProps = { icon: IconName; message: string; children?: ReactNode };

function Notice({ icon, message, children }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.card }]}>
      <Icon name={icon} size={18} color="accentText" />
      <AppText role="alert" variant="detail" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

type Props = { tracks: VideoTracks; requests: TrackRequests };

/** The most urgent fact about a video whose lines are playing. At most one is shown. */
export function LessonNotice({ tracks, requests }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDubbingDismissed, setIsDubbingDismissed] = useState(false);
  const { transcription, translation, target, video } = tracks;

  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('common.offline')} />;
  if (transcription && isJobActive(transcription)) {
    return <JobProgress label={t('player.ai.generating')} progress={transcription.progress} />;
  }
  if (translation && isJobActive(translation)) {
    return <JobProgress label={t('player.ai.translating')} progress={translation.progress} />;
  }
  // Jobs are shared, so another learner's failure matters only if it left these lines unfinished.
  const isUnfinished = transcription?.id === target?.id;
  if (
    transcription?.status === 'failed' &&
    (isUnfinished || requests.lastRequest === 'transcription')
  ) {
    const { canRetry } = describeTranscriptionFailure(transcription, t);
    return (
      <Notice
        icon="alert-circle-outline"
        message={isUnfinished ? t('player.ai.incomplete') : t('player.ai.failed')}
      >
        {canRetry && requests.canTranscribe && (
          <Button
            variant="text"
            label={t('common.retry')}
            isLoading={requests.pendingRequest === 'transcription'}
            onPress={() => requests.send('transcription')}
          />
        )}
      </Notice>
    );
  }
  if (video?.hasMultipleAudioLanguages && !isDubbingDismissed) {
    return (
      <Notice icon="volume-medium-outline" message={t('player.dubbedAudio')}>
        <IconButton
          icon="close"
          iconSize={18}
          label={t('player.dismissNotice')}
          onPress={() => setIsDubbingDismissed(true)}
        />
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
