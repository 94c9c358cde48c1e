import type { Page } from '@playwright/test';

import { buildSense } from '@/dev/inMemoryApi/lookups';
import type { Schemas } from '@/src/data/apiClient';
import type { Settings } from '@/src/storage/settingsSchema';

import { expect, test } from '../support/fixtures';
import {
  consumeTranslations,
  getSenses,
  getSheet,
  getSheetButton,
  MARKET_VIDEO_ID,
} from '../support/lookups';
import {
  closeSheet,
  getTargetLine,
  longPressWord,
  openLine,
  tapWord,
  waitForSheet,
} from '../support/player';
import { changeResponse, failResponse, stallResponse } from '../support/responses';
import { captureScreen } from '../support/screenshots';

type Variant = { videoId?: string; settings?: Partial<Settings>; size?: [number, number] };

const VARIANTS: Record<string, Variant> = {
  japanese: { videoId: 'demo-ja-001', settings: { targetLang: 'ja' } },
  arabic: { videoId: 'demo-ar-001', settings: { targetLang: 'ar', interfaceLang: 'ar' } },
  german: { settings: { interfaceLang: 'de' } },
  small: { size: [320, 568], settings: { interfaceLang: 'de' } },
  landscape: { size: [844, 390] },
};

const WITHOUT_MEANING = { contextMeaning: null, canRequestMeaning: false };

const LOOKUP_STATES: Record<string, Partial<Schemas['LookupResult']>> = {
  'dictionary-only': {
    ...WITHOUT_MEANING,
    senses: [
      buildSense({ gloss: 'market, marketplace' }),
      buildSense({ gloss: 'trade', isApproximate: true }),
      buildSense({ gloss: 'to buy', headword: 'mercar', labels: ['archaic'] }),
    ],
    recording: { url: '/recordings/0.mp3', sourceUrl: 'https://example.com', credit: null },
  },
  'nothing-found': { ...WITHOUT_MEANING, senses: [], dictionaryStatus: 'not_found' },
  'no-dictionary': { ...WITHOUT_MEANING, senses: [], dictionaryStatus: 'no_dictionary' },
};

async function captureSheet(page: Page, expectedText: string | RegExp, name: string) {
  await expect(getSheet(page)).toContainText(expectedText);
  await captureScreen(page, name);
}

for (const [name, { videoId = MARKET_VIDEO_ID, settings, size }] of Object.entries(VARIANTS)) {
  test(`word sheet: ${name}`, async ({ page, signIn }) => {
    if (size) await page.setViewportSize({ width: size[0], height: size[1] });
    await openLine(page, await signIn({ settings }), videoId);
    await getTargetLine(page).getByRole('button').last().click();
    await expect(page.getByTestId('meaning-card')).toBeVisible();
    await captureScreen(page, `word-sheet-${name}`);
  });
}

test('word sheet: saving, phrases and known words', async ({ page, signIn }) => {
  await openLine(page, await signIn(), MARKET_VIDEO_ID);
  await tapWord(page, 'voy');
  await captureSheet(page, 'I am going', 'word-sheet-meaning');
  await getSheetButton(page, 'Save').click();
  await getSenses(page).first().click();
  await captureSheet(page, 'Saved', 'word-sheet-saved');
  await getSheetButton(page, 'Phrase').click();
  await getSheet(page).getByRole('checkbox', { name: 'mercado' }).click();
  await captureScreen(page, 'word-sheet-phrase');

  await page.reload();
  await tapWord(page, 'voy');
  await captureSheet(page, 'On your card', 'word-sheet-saved-earlier');
  await closeSheet(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await tapWord(page, 'abuela');
  await captureSheet(page, 'Feminine noun', 'word-sheet-dark');
  await getSheetButton(page, 'I know it').click();
  await captureSheet(page, 'Known', 'word-sheet-known-dark');
});

test('word sheet: expression', async ({ page, signIn }) => {
  await openLine(page, await signIn(), 'demo-es-005', 2);
  await tapWord(page, 'realidad');
  await captureSheet(page, 'Part of an expression', 'word-sheet-expression');
});

test('word sheet: results and failures', async ({ page, signIn }) => {
  const learner = await signIn();
  for (const [name, fields] of Object.entries(LOOKUP_STATES)) {
    await changeResponse(page, '/lookup', () => fields);
    await openLine(page, learner, MARKET_VIDEO_ID);
    await tapWord(page, 'mercado');
    await captureSheet(page, /Dictionary|add a meaning/, `word-sheet-${name}`);
  }
  await stallResponse(page, '/lookup');
  await tapWord(page, 'abuela');
  await captureSheet(page, 'abuela', 'word-sheet-loading');
});

test('word sheet: limit and offline', async ({ page, signIn }) => {
  const learner = await signIn();
  await consumeTranslations(learner, 15);
  await openLine(page, learner, MARKET_VIDEO_ID);
  await tapWord(page, 'voy');
  await captureSheet(page, 'Get Premium', 'word-sheet-limit');
  await page.context().setOffline(true);
  await tapWord(page, 'Hoy');
  await captureSheet(page, 'Try again', 'word-sheet-offline');
});

test('grammar sheet', async ({ page, signIn }) => {
  await openLine(page, await signIn(), MARKET_VIDEO_ID);
  await stallResponse(page, '/grammar');
  await longPressWord(page, 'mercado');
  await captureSheet(page, 'Grammar', 'grammar-sheet-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await longPressWord(page, 'mercado');
  await captureSheet(page, 'Contraction', 'grammar-sheet-result');

  await changeResponse(page, '/grammar', () => ({ items: [] }));
  await page.reload();
  await longPressWord(page, 'mercado');
  await captureSheet(page, 'No notable', 'grammar-sheet-nothing-notable');
});

for (const tier of ['free', 'premium']) {
  test(`grammar sheet: ${tier} limit`, async ({ page, signIn }) => {
    const learner = await signIn({ isPremium: tier === 'premium' });
    await changeResponse<Schemas['Account']>(page, '/me', ({ quotas }) => ({
      quotas: { ...quotas, grammar: { ...quotas.grammar, used: quotas.grammar.limit ?? 0 } },
    }));
    const error = { code: 'grammar_limit_reached', resetsAt: '2027-02-01T00:00:00Z' };
    await failResponse(page, '/grammar', 402, error);
    await openLine(page, learner, MARKET_VIDEO_ID);
    await longPressWord(page, 'mercado');
    await captureSheet(page, "You've used", `grammar-sheet-limit-${tier}`);
  });
}

test('before you watch', async ({ page, signIn }) => {
  await openLine(
    page,
    await signIn({ settings: { levelThresholds: { es: 'A2' } } }),
    'demo-es-004',
  );
  await page.getByRole('button', { name: /^Before you watch/ }).click();
  await waitForSheet(page);
  await getSheetButton(page, 'Save').first().click();
  await getSheetButton(page, 'I know it').nth(1).click();
  await captureSheet(page, '14 of 15', 'before-you-watch');
});
