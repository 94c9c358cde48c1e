import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipPlayer, type ClipPlayerHandle } from '@/src/components/player/ClipPlayer';
import { Button, showToast } from '@/src/components/ui';
import { WatchableFrame } from '@/src/components/words/WatchableFrame';
import type { WordContext } from '@/src/data/learner';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { spacing } from '@/src/theme';

/** The card's frame, which gives way to its sentence in the video. Controls stay below the video. */
export function CardScene({ context }: { context: WordContext }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const clip = useRef<ClipPlayerHandle>(null);

  if (!isOpen) {
    const openVideo = () => (isOnline ? setIsOpen(true) : showToast(t('common.offline')));
    return <WatchableFrame context={context} onWatch={openVideo} />;
  }

  return (
    <>
      <ClipPlayer
        key={context.id}
        ref={clip}
        videoId={context.videoId}
        title={context.videoTitle}
        startMs={context.timestampMs}
        endMs={context.endTimestampMs}
      />
      <View style={styles.controls}>
        <Button
          variant="text"
          icon="refresh"
          label={t('review.scene.replay')}
          onPress={() => clip.current?.replay()}
        />
        <Button
          variant="text"
          icon="close"
          label={t('review.scene.close')}
          onPress={() => setIsOpen(false)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
