import { act, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import {
  buildJob,
  buildTrack,
  buildVideo,
  WITHOUT_CAPTIONS,
  WITHOUT_NATIVE_TRACK,
} from '@/dev/inMemoryApi/sampleTracks';
import { createTestServices } from '@/dev/testing/testServices';
import { takeInterruptedAction } from '@/src/hooks/usePaywall';

import { getCurrentLines, pressButton, renderPlayer, startLesson } from './renderPlayer';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const TRACKS_ROUTE = 'GET /videos/{videoId}/tracks';
const REPORTS_ROUTE = 'POST /videos/{videoId}/reports';
const GENERATE = 'Generate AI subtitles';

describe('playback failures', () => {
  test('player error 153 can be retried and does not flag the video', async () => {
    const { api, page } = await startLesson();
    act(() => page.postMessage({ type: 'error', code: 153 }));

    await pressButton('Try again');

    expect(await screen.findByTestId('embedded-player')).toBeVisible();
    expect(api.getRequests(REPORTS_ROUTE)).toHaveLength(0);
  });

  test('a removed video is reported once the connection returns', async () => {
    const { api, page } = await startLesson();
    act(() => api.setOnline(false));
    act(() => page.postMessage({ type: 'error', code: 100 }));
    await screen.findByText('This video is unavailable');

    act(() => api.setOnline(true));

    await waitFor(() =>
      expect(api.getRequests(REPORTS_ROUTE)).toMatchObject([{ body: { playerErrorCode: 100 } }]),
    );
  });
});

describe('loading the tracks', () => {
  test('a server error leaves the video playing and can be retried', async () => {
    const services = createTestServices();
    services.api.failNextRequest(TRACKS_ROUTE);
    const { page } = await renderPlayer({ services });
    await waitFor(() => expect(page.isPlaying()).toBe(true));

    await pressButton('Try again');

    expect(await screen.findByTestId('target-line')).toBeVisible();
  });

  test('offline, the Player says so and loads by itself on reconnecting', async () => {
    const services = createTestServices();
    services.api.setOnline(false);
    await renderPlayer({ services });
    await screen.findByText("You're offline.");

    act(() => services.api.setOnline(true));

    expect(await screen.findByTestId('target-line')).toBeVisible();
  });

  test('a 304 keeps the lines', async () => {
    const { api, queryClient } = await startLesson();
    api.setHandler(TRACKS_ROUTE, () => new Response(null, { status: 304 }));

    await act(() => queryClient.refetchQueries({ queryKey: ['tracks'] }, { throwOnError: true }));

    expect(getCurrentLines().getByText('mercado')).toBeVisible();
  });

  test('captions that could not be fetched are retried without a paywall', async () => {
    const { api } = await renderPlayer({
      tracks: { ...WITHOUT_CAPTIONS, captionState: 'fetch_failed' },
    });
    await screen.findByText("We couldn't get the captions");
    api.videos.setTracks({});

    await pressButton('Try again');

    expect(await screen.findByTestId('target-line')).toBeVisible();
  });

  test('a video in another language offers that language in place of AI subtitles', async () => {
    const video = buildVideo({ lang: 'fr' });
    await renderPlayer({ tracks: { ...WITHOUT_CAPTIONS, captionState: 'other_language', video } });
    expect(await screen.findByRole('button', { name: 'Switch to French' })).toBeVisible();
  });
});

describe('AI subtitles', () => {
  test('a purchase on the paywall starts the job that was asked for', async () => {
    const { api, navigation } = await renderPlayer({ tracks: WITHOUT_CAPTIONS });
    await pressButton(GENERATE);
    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.params).toEqual({ reason: 'aiSubtitles' }),
    );

    api.setTier('premium');
    act(() => {
      navigation.goBack();
      takeInterruptedAction()?.();
    });

    expect(await screen.findByText('Waiting to start')).toBeVisible();
  });

  test('the first lines play while the job is processing', async () => {
    const { api } = await renderPlayer({ tracks: WITHOUT_CAPTIONS, isPremium: true });
    await pressButton(GENERATE);
    await screen.findByText('Waiting to start');
    const transcription = buildJob({
      origin: 'ai_transcribed',
      status: 'processing',
      progress: 0.4,
    });
    api.videos.setTracks({
      ...WITHOUT_CAPTIONS,
      transcription,
      target: buildTrack(['Hola.'], transcription),
    });

    act(() => api.videos.pushJobUpdate());

    expect(await screen.findByRole('button', { name: 'Hola' })).toBeVisible();
    expect(screen.getByText('40%')).toBeVisible();
  });

  test.each([
    [{ retriesLeft: 2 }, 'You can try 2 more times.', 1],
    [{ retriesLeft: 0 }, /We tried several times/, 0],
    [{ retriesLeft: 0, failureCode: 'no_speech' }, 'No speech was found in this video.', 0],
  ])('a job that failed with %j says "%s"', async (fields, expectedMessage, retryButtonCount) => {
    const transcription = buildJob({ status: 'failed', ...fields });
    await renderPlayer({ tracks: { ...WITHOUT_CAPTIONS, transcription }, isPremium: true });

    await screen.findByText(expectedMessage);
    await waitFor(() => expect(screen.queryAllByText('Try again')).toHaveLength(retryButtonCount));
  });

  test('a video of more than 90 minutes is not offered', async () => {
    await renderPlayer({
      tracks: { ...WITHOUT_CAPTIONS, video: buildVideo({ durationSec: 5401 }) },
    });
    expect(await screen.findByText(/up to 90 minutes/)).toBeVisible();
  });

  test('a server without a speech recognizer does not offer them', async () => {
    const services = createTestServices();
    services.api.account.features.speechRecognition = false;
    await renderPlayer({ services, tracks: WITHOUT_CAPTIONS });

    await screen.findByText('You can still watch it without them.');
    expect(screen.queryByText(GENERATE)).toBeNull();
  });

  test('a refusal says why', async () => {
    const { api } = await renderPlayer({ tracks: WITHOUT_CAPTIONS, isPremium: true });
    api.failNextRequest(
      'POST /videos/{videoId}/ai-subtitles',
      new HttpError(429, 'too_many_ai_jobs'),
    );
    await pressButton(GENERATE);
    expect(await screen.findByText(/still working on your other videos/)).toBeOnTheScreen();
  });

  test('automatic captions are labelled and can be replaced', async () => {
    await startLesson({
      tracks: { target: buildTrack(['hola'], { isAutomatic: true }) },
      isPremium: true,
    });
    expect(screen.getByText('Automatic captions')).toBeVisible();

    await pressButton('Player options');
    await pressButton(/Generate AI subtitles/);

    expect(await screen.findByText('Generating subtitles')).toBeVisible();
  });
});

test('a failure to replace automatic captions is shown to the learner who asked for it', async () => {
  const target = buildTrack(['hola'], { isAutomatic: true });
  const { api } = await startLesson({ tracks: { target }, isPremium: true });
  await pressButton('Player options');
  await pressButton(/Generate AI subtitles/);
  await screen.findByText('Generating subtitles');

  api.videos.setTracks({
    target,
    transcription: buildJob({ id: 'transcription', status: 'failed' }),
  });

  expect(await screen.findByText("We couldn't generate subtitles")).toBeVisible();
});

describe('without a native track', () => {
  test('the hint leads a free learner to the paywall', async () => {
    const { navigation } = await startLesson({ tracks: WITHOUT_NATIVE_TRACK });
    await pressButton('Get the translation with Premium');
    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.params).toEqual({ reason: 'aiTranslation' }),
    );
  });

  test('a premium learner starts a translation', async () => {
    await startLesson({ tracks: WITHOUT_NATIVE_TRACK, isPremium: true });
    await pressButton('Translate with AI');
    expect(await screen.findByText('Translating subtitles')).toBeVisible();
  });
});

test('the notice about dubbed audio can be dismissed', async () => {
  await startLesson({ tracks: { video: buildVideo({ hasMultipleAudioLanguages: true }) } });
  await pressButton('Dismiss');
  expect(screen.queryByText(/dubbed/)).toBeNull();
});
