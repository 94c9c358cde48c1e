import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, showToast } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { pronounceWord, type Pronunciation } from '@/src/services/pronunciation/pronounceWord';
import { useServices } from '@/src/services/services';

type Props = Pronunciation & { style?: StyleProp<ViewStyle> };

export function PronunciationButton({ style, ...pronunciation }: Props) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const services = useServices();

  const playback = useMutation({
    mutationFn: () => pronounceWord(services, pronunciation),
    onSuccess(hasPlayed) {
      const language = formatLanguage(pronunciation.lang);
      if (!hasPlayed) showToast(t('words.pronunciation.noVoice', { language }));
    },
    onError: () => showToast(t('words.pronunciation.failed')),
  });

  return (
    <IconButton
      icon="volume-high"
      iconSize={22}
      label={t('words.pronunciation.play')}
      color={playback.isPending ? 'onAccent' : 'accentText'}
      background={playback.isPending ? 'accent' : 'accentSurface'}
      onPress={() => playback.mutate()}
      style={style}
    />
  );
}
