import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';

import { useReviewMediaCache } from '../useReviewMediaCache';

function CachingScreen() {
  useReviewMediaCache();
  return null;
}

test('the picture and the recording of an upcoming card are downloaded ahead of its review', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  const { services } = await renderScreen(CachingScreen, {
    seed: (store) =>
      saveWord(store, { audioUrl: '/recordings/1.mp3', thumbnailUrl: '/thumbnail.jpg' }),
  });

  await waitFor(() =>
    expect([...services.files.cachedUrls]).toEqual(['https://api.test/recordings/1.mp3']),
  );
  expect(prefetch.mock.calls).toEqual([
    ['https://api.test/thumbnail.jpg', { cachePolicy: 'disk' }],
  ]);
});
