import type { Locator, Page } from '@playwright/test';

import type { components } from '@/src/data/generated/api';

import type { Learner } from './fixtures';

type Schemas = components['schemas'];

export const MARKET_VIDEO_ID = 'demo-es-001';

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export function getSheetButton(page: Page, name: string): Locator {
  return getSheet(page).getByRole('button', { name, exact: true });
}

export function getSenses(page: Page): Locator {
  return page.getByTestId('senses').getByRole('radio');
}

/** Uses `lookupCount` of today's translations on the market video, from its second line on. */
export async function consumeTranslations({ api }: Learner, lookupCount: number): Promise<void> {
  const params = { targetLang: 'es', nativeLang: 'en' };
  const response = await api.get(`/videos/${MARKET_VIDEO_ID}/tracks`, { params });
  const { target }: Schemas['VideoTracks'] = await response.json();
  const requests = (target?.cues ?? []).slice(1).flatMap(({ index, tokens }) =>
    tokens.map((_, tokenStart) => ({
      trackId: target?.id,
      cueIndex: index,
      tokenStart,
      tokenEnd: tokenStart + 1,
      nativeLang: 'en',
    })),
  );
  for (const data of requests.slice(0, lookupCount)) {
    await api.post('/lookup', { data, failOnStatusCode: true });
  }
}
