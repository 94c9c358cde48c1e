import type { Page } from '@playwright/test';

import { expect, readSignInCode } from './fixtures';
import { API_URL } from './urls';

export const ADMIN_URL = `${API_URL}/admin`;
export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

const CURATOR_EMAIL = 'curator@example.com';

export async function signInAsCurator(page: Page): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${ADMIN_URL}/`);
  await page.getByLabel('Email').fill(CURATOR_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Code').fill(await readSignInCode(page.request, CURATOR_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Reloads the page until a background job has put `text` in its table. */
export async function waitForTableText(page: Page, text: string): Promise<void> {
  await expect(async () => {
    await page.reload();
    await expect(page.getByRole('table')).toContainText(text, { timeout: 500 });
  }).toPass();
}

/** Adds a video on the Add videos page, and waits until it is imported. */
export async function addVideo(page: Page, videoId: string, topicLabel: string): Promise<void> {
  await page.getByRole('link', { name: 'Add videos' }).click();
  await page.getByLabel('YouTube link').fill(`https://youtu.be/${videoId}`);
  await page.getByRole('group', { name: 'Topics' }).getByText(topicLabel).click();
  await page.getByRole('button', { name: 'Add video' }).click();
  await expect(page.getByRole('heading', { name: 'Imports' })).toBeVisible();
  await waitForTableText(page, 'Done');
}

export async function removeVideo(page: Page, videoId: string): Promise<void> {
  await page.goto(`${ADMIN_URL}/videos/detail?pk=${videoId}`);
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Videos removed from Discover: 1.')).toBeVisible();
}
