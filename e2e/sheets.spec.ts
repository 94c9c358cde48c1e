import { createEmail, expect, test } from './support/fixtures';
import { fetchServerRecords } from './support/learnerData';
import {
  consumeTranslations,
  getSenses,
  getSheet,
  getSheetButton,
  MARKET_VIDEO_ID,
} from './support/lookups';
import { closeSheet, getButton, longPressWord, openLine, tapWord } from './support/player';
import { expectAccessible } from './support/screenshots';
import { openEmailForm, submitCode, submitEmail } from './support/signInSteps';

test('a learner signs in, opens a video, saves a word and finds it in the list', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await openEmailForm(page);
  await submitEmail(page, email);
  await submitCode(page, email);
  await page.getByTestId('shelf-beginner').getByText('Un día en el mercado').first().click();

  await tapWord(page, 'mercado');
  await expect(getSenses(page).first()).toContainText('market');
  await getSheetButton(page, 'Save').click();
  await expect(getSheetButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Close the player').click();
  await page.getByRole('tab', { name: 'Words' }).click();

  await expect(page.getByTestId('word-row')).toContainText(['mercadomarket']);
});

test('acceptance 1: after 14 lookups the first word has a meaning and the second the paywall', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  await consumeTranslations(learner, 14);
  await openLine(page, learner, MARKET_VIDEO_ID);

  await tapWord(page, 'mercado');
  await expect(page.getByTestId('meaning-card')).toContainText('market');
  await expect(getSheet(page)).toContainText('0 of 15 translations left today');
  await closeSheet(page);
  await tapWord(page, 'abuela');

  await expect(getSheet(page)).toContainText('Keep going with Couplet Premium');
  await expect(getSheet(page)).not.toContainText('grandmother');
  await expect(getSheetButton(page, 'Save')).toBeEnabled();
  await getSheetButton(page, 'Get Premium').click();
  await getButton(page, 'Start 3-day free trial').click();
  await expect(getSenses(page).first()).toContainText('grandmother');
});

test('acceptance 2: a saved word has its sentence, timestamp and frame, and is due now', async ({
  page,
  signIn,
}) => {
  await openLine(page, await signIn(), MARKET_VIDEO_ID, 1);

  await tapWord(page, 'temprano');
  await expect(page.getByTestId('meaning-card')).toContainText('early');
  await expectAccessible(page);
  await getSheetButton(page, 'Save').click();
  await expect(getSheetButton(page, 'Saved')).toBeVisible();
  await getButton(page, 'Close the player').click();
  await page.getByRole('tab', { name: 'Words' }).click();

  await expect(page.getByTestId('word-row')).toContainText('Due now');
  await page.getByTestId('word-row').click();
  await expect(page.getByText('El mercado abre muy temprano.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Watch at 0:0[1-9]/ })).toBeVisible();
  const frame = page.getByTestId('context-frame').last().locator('img').last();
  await expect(frame).not.toHaveJSProperty('naturalWidth', 0);
});

test('acceptance 7: a long press explains the grammar and uses one explanation', async ({
  page,
  signIn,
}) => {
  const learner = await signIn({ isPremium: true });
  await openLine(page, learner, MARKET_VIDEO_ID);

  await longPressWord(page, 'mercado');

  await expect(page.getByTestId('construction')).toContainText([
    /^voyA1Present tense of irIr is irregular/,
    /^al mercadoA1Contraction alA and el always join/,
  ]);
  await expect(getSheet(page)).toContainText('299 left this month');
  await expectAccessible(page);
});

test('a phrase is selected, looked up once and saved as a card', async ({ page, signIn }) => {
  const learner = await signIn();
  await openLine(page, learner, MARKET_VIDEO_ID);
  await tapWord(page, 'abuela');
  await expect(getSheet(page)).toContainText('14 of 15');

  await getSheetButton(page, 'Phrase').click();
  await getSheet(page).getByRole('checkbox', { name: 'mi', exact: true }).click();
  await getSheet(page).getByRole('checkbox', { name: 'con', exact: true }).click();
  await expectAccessible(page);
  const lookupRequest = page.waitForRequest('**/lookup');
  await getSheetButton(page, 'Look it up').click();
  await getSheetButton(page, 'Save').click();

  expect((await lookupRequest).postDataJSON()).toMatchObject({ tokenStart: 4, tokenEnd: 7 });
  await expect
    .poll(async () => (await fetchServerRecords(learner)).words)
    .toMatchObject([{ lemma: 'con mi abuela' }]);
});

test('Before you watch saves a frequent word with its meaning', async ({ page, signIn }) => {
  const learner = await signIn({ settings: { isLevelFrameworkEnabled: false } });
  await openLine(page, learner, MARKET_VIDEO_ID);
  await page.getByRole('button', { name: /^Before you watch/ }).click();
  const rows = page.getByTestId('frequent-word');
  await expect(rows).toHaveCount(10);
  const row = rows.filter({ hasText: /^mercado/ });

  await row.getByRole('button', { name: 'Save' }).click();

  await expect(row).toContainText('4 times');
  await expect(row.getByText('market', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
