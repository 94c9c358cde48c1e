import type { Page } from '@playwright/test';

import { expect, readSignInCode } from './fixtures';

export async function openEmailForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'I already have an account' }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Types the code that the dev server sent to `email`, and waits for the tabs. */
export async function submitCode(page: Page, email: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(page.request, email));
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
}
