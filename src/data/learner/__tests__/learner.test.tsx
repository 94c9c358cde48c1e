import { notifyManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { HttpError } from '@/dev/inMemoryApi';
import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import { renderScreen, signIn } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { setKnownWords } from '@/src/storage/lemmas';
import { loadSettings, updateSettings, useSettings } from '@/src/storage/settingsStore';
import { deleteWord } from '@/src/storage/words';
import { MINUTE_MS } from '@/src/utils/clock';

import {
  useLearnerStore,
  useLemmaSets,
  useReviewSession,
  useSetKnownWords,
  useSyncStatus,
  useWordList,
} from '..';

// By default react-query notifies from a timer, which can fire after act has returned.
notifyManager.setScheduler(queueMicrotask);

/** Renders `useValue` for a signed-in user, and waits for the first sync attempt to end. */
async function renderLearnerHook<Value>(
  useValue: () => Value,
  options?: Parameters<typeof renderScreen>[1],
) {
  type Rendered = { value: Value; store: LearnerStore; sync: ReturnType<typeof useSyncStatus> };
  const onRender = jest.fn<void, [Rendered]>();

  function Probe() {
    'use no memo';
    const rendered = { value: useValue(), store: useLearnerStore(), sync: useSyncStatus() };
    useEffect(() => void onRender(rendered));
    return null;
  }

  function getLatest(): Rendered {
    const [rendered] = onRender.mock.lastCall ?? [];
    if (!rendered) throw new Error('The hook has not rendered');
    return rendered;
  }

  const { api, clock, services, navigation } = await renderScreen(Probe, options);
  await act(() => getLatest().sync.syncNow());
  return {
    api,
    clock,
    services,
    navigation,
    getLatest,
    store: getLatest().store,
    getValue: () => getLatest().value,
  };
}

describe('queries', () => {
  test('show a word that is saved offline', async () => {
    const { api, store, getValue } = await renderLearnerHook(
      () => useWordList({ language: 'es' }).data,
    );
    act(() => api.setOnline(false));

    await act(() => saveWord(store));

    await waitFor(() => expect(getValue()).toMatchObject([{ lemma: 'mercado' }]));
  });

  test('of a hidden screen are read again only when it regains focus', async () => {
    const { navigation, store, getValue } = await renderLearnerHook(
      () => useWordList({ language: 'es' }).data,
    );
    act(() => navigation.navigate('Player', { videoId: 'demo-es-001' }));
    await act(() => saveWord(store));
    expect(getValue()).toEqual([]);

    act(() => navigation.goBack());

    await waitFor(() => expect(getValue()).toMatchObject([{ lemma: 'mercado' }]));
  });

  test('replace only the lemma set that a write changes', async () => {
    const { store, getValue } = await renderLearnerHook(() => useLemmaSets('es'), {
      seed: saveWord,
    });
    await waitFor(() => expect(getValue().saved.has('mercado')).toBe(true));
    const { saved } = getValue();

    await act(() => setKnownWords(store, { language: 'es', lemmas: ['sol'], isKnown: true }));

    await waitFor(() => expect([...getValue().known]).toEqual(['sol']));
    expect(getValue().saved).toBe(saved);
  });

  test('do not keep a word as known when its write fails', async () => {
    const { store, getValue } = await renderLearnerHook(() => ({
      known: useLemmaSets('es').known,
      setKnown: useSetKnownWords().mutateAsync,
    }));
    jest.spyOn(store, 'write').mockRejectedValueOnce(new Error('The disk is full'));

    const edit = { language: 'es', lemmas: ['sol'], isKnown: true } as const;
    await act(() => expect(getValue().setKnown(edit)).rejects.toThrow('The disk is full'));

    expect(getValue().known.size).toBe(0);
  });

  test('drop a deleted word from the saved and mature lemmas', async () => {
    const { store, getValue } = await renderLearnerHook(() => useLemmaSets('es'));
    const { wordId } = await act(() => saveWord(store));
    await act(() => reviewWord(store, wordId, 4, 0.7));
    await waitFor(() => expect([...getValue().mature]).toEqual(['mercado']));

    await act(() => deleteWord(store, wordId));

    await waitFor(() => expect([...getValue().saved, ...getValue().mature]).toEqual([]));
  });
});

describe('a review session', () => {
  async function startSession() {
    const session = await renderLearnerHook(useReviewSession, {
      async seed(store) {
        for (const lemma of ['uno', 'dos', 'tres']) await saveWord(store, { lemma });
      },
    });
    const expectCard = (lemma: string) =>
      waitFor(() => expect(session.getValue().card?.word.lemma).toBe(lemma));
    await expectCard('uno');
    return { ...session, expectCard };
  }

  test('rates one card on a double tap', async () => {
    const { getValue, expectCard } = await startSession();
    const { rate } = getValue();

    await act(() => Promise.all([rate(3), rate(3)]));
    await act(() => rate(3));

    await expectCard('dos');
    expect(getValue().logs).toHaveLength(1);
  });

  test('shows the card again after an undo', async () => {
    const { getValue, expectCard } = await startSession();
    await act(() => getValue().rate(3));
    await expectCard('dos');

    await act(() => getValue().undo());

    await expectCard('uno');
    expect(getValue().logs).toEqual([]);
  });

  test('keeps the card on screen when an earlier one becomes due', async () => {
    const { clock, getValue, expectCard } = await startSession();
    await act(() => getValue().rate(1));
    await expectCard('dos');

    clock.advance(10 * MINUTE_MS);
    await act(() => getValue().refetch());

    await waitFor(() => expect(getValue().queue?.dueCount).toBe(3));
    await expectCard('dos');
  });
});

describe('sync', () => {
  test('uploads waiting changes on reconnect', async () => {
    const { api, store, getValue } = await renderLearnerHook(useSyncStatus);
    act(() => api.setOnline(false));
    await act(() => saveWord(store).then(getValue().syncNow));
    expect(getValue().state).toBe('retrying');

    act(() => api.setOnline(true));

    await waitFor(() =>
      expect(api.sync.operations).toContainEqual(expect.objectContaining({ lemma: 'mercado' })),
    );
  });

  test('resumes when the user signs in again', async () => {
    const { api, services, getValue } = await renderLearnerHook(useSyncStatus);
    api.failNextRequest('POST /sync', new HttpError(401, 'session_expired'));
    await act(() => getValue().syncNow());
    expect(getValue().state).toBe('paused');

    await act(() => signIn(services));

    await waitFor(() => expect(getValue().state).toBe('idle'));
  });
});

describe('settings', () => {
  async function renderSettings(services = createTestServices()) {
    const { api, getLatest } = await renderLearnerHook(() => null, {
      services,
      settings: { targetLang: 'fr' },
    });
    async function getUploadedValues(key: string) {
      await act(() => getLatest().sync.syncNow());
      return api.sync.operations.flatMap((item) =>
        item.type === 'setSetting' && item.key === key ? [item.value] : [],
      );
    }
    return getUploadedValues;
  }

  test('of the account replace those of onboarding on a new phone', async () => {
    const services = createTestServices();
    services.api.sync.addChanges({ settings: [{ key: 'targetLang', value: '"ja"' }] });

    const getUploadedValues = await renderSettings(services);

    expect(await getUploadedValues('targetLang')).toEqual([]);
    expect(useSettings.getState().targetLang).toBe('ja');
  });

  test('are uploaded for a new account and after each edit', async () => {
    const getUploadedValues = await renderSettings();

    await act(() => updateSettings({ targetLang: 'de' }));

    expect(await getUploadedValues('targetLang')).toEqual(['"fr"', '"de"']);
  });

  test('that sign-out loads are not uploaded', async () => {
    const getUploadedValues = await renderSettings();

    await act(() => loadSettings(null, { targetLang: 'de' }));

    expect(await getUploadedValues('targetLang')).toEqual(['"fr"']);
  });
});
