import { act, screen } from '@testing-library/react-native';

import { VIDEO_ID } from '@/dev/inMemoryApi/sampleTracks';
import { renderScreen } from '@/dev/testing/renderScreen';

import { ClipPlayer } from '../ClipPlayer';

function ClipScreen() {
  return <ClipPlayer videoId={VIDEO_ID} title="Video" startMs={3000} endMs={5100} />;
}

test('a clip plays from its start and pauses at its end', async () => {
  const { player: page } = (await renderScreen(ClipScreen)).services;
  await screen.findByTestId('embedded-player');
  expect(page.status.positionMs).toBe(3000);

  await act(async () => page.playUntil(9000));

  expect([page.status.positionMs, page.isPlaying()]).toEqual([5100, false]);
});
