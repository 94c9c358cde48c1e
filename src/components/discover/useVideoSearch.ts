import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { showToast } from '@/src/components/ui';
import { getData, type Schemas } from '@/src/data/apiClient';
import { useApi } from '@/src/data/useApi';

export const MAX_INPUT_LENGTH = 4000;

const DEBOUNCE_MS = 250;
const LINK_PATTERN = /:\/\/|^www\.|youtube(-nocookie)?\.com|youtu\.be/i;
/** Some words match too, so such text is both resolved and searched for. */
const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

export type VideoSearch = ReturnType<typeof useVideoSearch>;

function canNameVideo(text: string): boolean {
  return LINK_PATTERN.test(text) || VIDEO_ID_PATTERN.test(text);
}

/** The state of the field that takes search words, a link or a video id. */
export function useVideoSearch() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  const settledText = text === '' ? '' : debouncedText;
  const isLink = LINK_PATTERN.test(settledText);

  const getLinkQueryOptions = (linkText: string) => ({
    queryKey: ['videoLink', linkText],
    queryFn: () => getData(api.POST('/videos/resolve', { body: { text: linkText } })),
    staleTime: Infinity,
  });
  const link = useQuery({
    ...getLinkQueryOptions(settledText),
    enabled: canNameVideo(settledText),
  });

  function openVideo({ videoId, startSec }: Schemas['VideoLink']): void {
    setText('');
    navigation.navigate('Player', { videoId, startMs: startSec > 0 ? startSec * 1000 : undefined });
  }

  /** `link` reports a failure, because the text stays in the field. */
  async function openLink(linkText: string): Promise<void> {
    const video = await queryClient.fetchQuery(getLinkQueryOptions(linkText)).catch(() => null);
    if (video) openVideo(video);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => '');
    const pastedText = clipboardText.trim().slice(0, MAX_INPUT_LENGTH);
    if (pastedText === '') return showToast(t('discover.clipboardEmpty'));
    setText(pastedText);
    if (canNameVideo(pastedText)) await openLink(pastedText);
  }

  async function submitText(): Promise<void> {
    if (LINK_PATTERN.test(text)) await openLink(text.trim());
  }

  const searchWords = isLink || settledText === '' ? undefined : settledText;
  return { text, setText, searchWords, isLink, link, openVideo, pasteText, submitText };
}
