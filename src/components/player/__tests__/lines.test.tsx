import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildTrack, VIDEO_ID } from '@/dev/inMemoryApi/sampleTracks';
import { saveWord } from '@/dev/testing/learnerData';
import { PLAYER_STATES } from '@/src/services/player/messages';
import { updateSettings } from '@/src/storage/settingsStore';
import { saveTimingOffset, saveVideoPosition } from '@/src/storage/watching';

import * as transcriptRow from '../TranscriptRow';
import { getCurrentLines, pressButton, startLesson } from './renderPlayer';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const FIRST_TRANSLATION = 'Today I go to the market.';
const SECOND_TRANSLATION = 'We got up very early.';

const getWord = (name: string) => getCurrentLines().getByRole('button', { name });

test('both lines follow playback', async () => {
  const { playUntil } = await startLesson();
  expect(getCurrentLines().getByText(FIRST_TRANSLATION)).toBeVisible();

  playUntil(3000);

  expect(getWord('madrugado')).toBeVisible();
  expect(getCurrentLines().getByText(SECOND_TRANSLATION)).toBeVisible();
});

test('an Arabic line runs right to left under an English interface', async () => {
  const target = buildTrack(['سافرت إلى New York أمس'], { lang: 'ar' });
  await startLesson({ settings: { targetLang: 'ar' }, tracks: { target } });
  expect(screen.getByTestId('target-line')).toHaveStyle({ direction: 'rtl' });
});

test('a saved word takes the saved colour in the chosen style', async () => {
  await startLesson({
    settings: { highlightStyle: 'underline' },
    seed: (store) => saveWord(store, { lemma: 'mercado' }),
  });
  await waitFor(() =>
    expect(getCurrentLines().getByText('mercado')).toHaveStyle({
      color: '#FFC94D',
      textDecorationLine: 'underline',
    }),
  );
});

test('a video resumes at its stored position, under its stored timing offset', async () => {
  const video = { videoId: VIDEO_ID, title: '', thumbnailUrl: null, durationMs: 600_000 };
  const { page } = await startLesson({
    params: { videoId: VIDEO_ID },
    seed: async (store) => {
      await saveVideoPosition(store, { ...video, language: 'es', positionMs: 5200 });
      await saveTimingOffset(store, { videoId: VIDEO_ID, offsetMs: 500 });
    },
  });

  expect(page.status.positionMs).toBe(5200);
  expect(getCurrentLines().getByText(SECOND_TRANSLATION)).toBeVisible();
});

describe('the transcript', () => {
  test('renders no row for time updates inside a cue, and two for a change of line', async () => {
    const renderRow = jest.spyOn(transcriptRow, 'TranscriptRow');
    const { playUntil } = await startLesson();
    renderRow.mockClear();

    for (const positionMs of [1500, 2000, 2999]) playUntil(positionMs);
    expect(renderRow).not.toHaveBeenCalled();

    playUntil(3000);
    expect(renderRow.mock.calls.map(([{ cue }]) => cue.index).sort()).toEqual([0, 1]);
    renderRow.mockRestore();
  });

  test('plays from a tapped row', async () => {
    const { page } = await startLesson();
    await pressButton(/to haggle over the fruit/);
    expect(page.status.positionMs).toBe(7000);
  });

  test('offers to return to the current line once the learner scrolls', async () => {
    await startLesson();
    fireEvent(
      within(screen.getByTestId('transcript')).getByText(SECOND_TRANSLATION),
      'scrollBeginDrag',
    );

    await pressButton('Back to the current line');

    expect(screen.queryByText('Back to the current line')).toBeNull();
  });
});

describe('tapping a word', () => {
  test('pauses the video, and closing the sheet resumes it', async () => {
    const { page } = await startLesson();
    fireEvent.press(getWord('mercado'));
    expect(page.isPlaying()).toBe(false);

    await pressButton('Close');

    expect(page.isPlaying()).toBe(true);
  });

  test('in a paused video leaves it paused after the sheet', async () => {
    const { page } = await startLesson();
    await pressButton('Pause');
    fireEvent.press(getWord('mercado'));

    await pressButton('Close');

    expect(page.isPlaying()).toBe(false);
  });

  test('across a change of cue looks up the pressed word once and keeps its sheet open', async () => {
    const { api, page, playUntil } = await startLesson();
    playUntil(2950);

    fireEvent(getWord('mercado'), 'pressIn');
    playUntil(3050);
    fireEvent(getWord('mercado'), 'pressOut');
    fireEvent.press(getWord('mercado'));
    act(() => page.reportProgress({ state: PLAYER_STATES.playing, positionMs: 3150 }));

    await waitFor(() =>
      expect(api.getRequests('POST /lookup')).toMatchObject([
        { body: { cueIndex: 0, tokenStart: 3 } },
      ]),
    );
    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
    expect(getWord('mercado')).toBeVisible();
  });
});

test('a screen reader action on a word explains the grammar of its line', async () => {
  const { api } = await startLesson();
  await waitFor(() => expect(getWord('voy').props.accessibilityActions).toHaveLength(1));

  fireEvent(getWord('voy'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  await waitFor(() =>
    expect(api.getRequests('POST /grammar')).toMatchObject([{ body: { cueIndex: 0 } }]),
  );
});

describe('listening mode', () => {
  test('a tap reveals the hidden translation for that line only', async () => {
    const { playUntil } = await startLesson({ settings: { listeningMode: 'hideNative' } });
    expect(screen.queryByText(FIRST_TRANSLATION)).toBeNull();

    await pressButton('Show the translation');
    expect(screen.getByText(FIRST_TRANSLATION)).toBeVisible();

    playUntil(3000);
    expect(screen.queryByText(SECOND_TRANSLATION)).toBeNull();
  });

  test('hiding both lines hides the transcript too, until a pause', async () => {
    await startLesson();
    await act(() => updateSettings({ listeningMode: 'hideBoth' }));
    expect(screen.queryByText(/Hoy/)).toBeNull();

    await pressButton('Pause');

    expect(getWord('mercado')).toBeVisible();
  });
});
