import type { Locator, Page } from '@playwright/test';

import type { components } from '@/src/data/generated/api';

import { expect, type Learner } from './fixtures';
import { API_URL } from './urls';

type VideoTracks = components['schemas']['VideoTracks'];

export const TRACKS_URL = /\/videos\/[^/]+\/tracks\?/;

const LONG_PRESS_MS = 900;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTargetLine(page: Page): Locator {
  return page.getByTestId('target-line');
}

export function getWord(page: Page, word: string): Locator {
  return getTargetLine(page).getByRole('button', { name: word, exact: true }).first();
}

/** The media element of the dev server's stand-in for the IFrame API. */
export function getVideoElement(page: Page): Locator {
  return page.frameLocator('iframe').locator('video');
}

export function getPositionMs(page: Page): Promise<number> {
  return getVideoElement(page).evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
}

/** Returns the id of a new video that behaves like `videoId`, for a test that changes shared rows. */
export async function copyVideo(page: Page, videoId: string): Promise<string> {
  const response = await page.request.post(`${API_URL}/dev/videos/${videoId}/copies`, {
    failOnStatusCode: true,
  });
  return response.json();
}

/** Opens the Player with the video paused, as a browser that blocks autoplay would leave it. */
export async function openVideo(page: Page, videoId: string, startMs = 0): Promise<void> {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    // Each earlier call of `openVideo` has added this script too.
    if (window === window.top || play.name !== 'play') return;
    HTMLMediaElement.prototype.play = async () => {
      HTMLMediaElement.prototype.play = play;
      throw new DOMException('Autoplay is blocked.', 'NotAllowedError');
    };
  });
  await page.goto(`/video/${videoId}?startMs=${startMs}`);
  await expect(page.getByTestId('play-button')).toBeEnabled();
}

/** Follows a link to the Player in the running app, without loading the page again. */
export async function followVideoLink(page: Page, videoId: string): Promise<void> {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/video/${videoId}`);
}

/** Opens the Player, paused at the start of the cue at `cueIndex`. */
export async function openLine(
  page: Page,
  { api }: Learner,
  videoId: string,
  cueIndex = 0,
  targetLang = videoId.split('-')[1] ?? 'es',
): Promise<void> {
  const cues = await fetchCues(api, videoId, targetLang);
  await openVideo(page, videoId, cues[cueIndex]?.startMs);
  await expect(getTargetLine(page)).toBeVisible();
}

/** Waits until the server has the captions of `videoId`, and returns its target cues. */
export async function fetchCues(api: Learner['api'], videoId: string, targetLang = 'es') {
  let cues: components['schemas']['TrackCue'][] = [];
  await expect(async () => {
    const params = { targetLang, nativeLang: 'en' };
    const response = await api.get(`/videos/${videoId}/tracks`, { params });
    const tracks: VideoTracks = await response.json();
    cues = tracks.target?.cues ?? [];
    expect(cues).not.toHaveLength(0);
  }).toPass();
  return cues;
}

export async function tapWord(page: Page, word: string): Promise<void> {
  await getWord(page, word).click();
}

export async function longPressWord(page: Page, word: string): Promise<void> {
  await getWord(page, word).click({ delay: LONG_PRESS_MS });
}

/** Waits for the sheet to slide in, since Playwright would scroll to a control that is still outside. */
export async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.95 });
}

export async function openPlayerOptions(page: Page): Promise<void> {
  await getButton(page, 'Player options').click();
  await waitForSheet(page);
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Changes the server's tracks on their way to the app, for states that no demo video reaches. */
export async function changeTracks(
  page: Page,
  change: (tracks: VideoTracks) => Partial<VideoTracks>,
): Promise<void> {
  await page.route(TRACKS_URL, async (route) => {
    const headers = { authorization: route.request().headers().authorization ?? '' };
    const response = await route.fetch({ headers });
    const tracks: VideoTracks = await response.json();
    await route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { ...tracks, ...change(tracks) },
    });
  });
}

/** Starts recording the video's position at each change of the current lines' text. */
export async function recordLineChanges(page: Page) {
  const changes = await page.getByTestId('current-lines').evaluateHandle((lineArea) => {
    const video = document.querySelector('iframe')?.contentDocument?.querySelector('video');
    const records: { text: string; positionMs: number }[] = [];
    let previousText = lineArea.textContent;
    new MutationObserver(() => {
      const text = lineArea.textContent ?? '';
      if (text !== previousText)
        records.push({ text, positionMs: (video?.currentTime ?? NaN) * 1000 });
      previousText = text;
    }).observe(lineArea, { childList: true, characterData: true, subtree: true });
    return records;
  });
  return () => changes.jsonValue();
}
