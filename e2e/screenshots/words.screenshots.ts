import { saveWord } from '@/dev/testing/learnerData';

import { expect, test } from '../support/fixtures';
import { getDemoVideoFields, seedLearnerData } from '../support/learnerData';
import { FEATURED_WORD } from '../support/sampleVocabulary';
import { captureScreen } from '../support/screenshots';

test('editing and deleting a word with two sentences', async ({ page, signIn }) => {
  const { wordId } = await seedLearnerData(await signIn(), async (store) => {
    await saveWord(store, FEATURED_WORD);
    return saveWord(store, {
      ...getDemoVideoFields('demo-es-002'),
      lemma: FEATURED_WORD.lemma,
      surface: 'madrugo',
      meaning: 'I get up early',
      sentence: 'Los lunes siempre madrugo.',
      sentenceTranslation: 'On Mondays I always get up early.',
      cueIndex: 3,
    });
  });
  await page.goto(`/words/${wordId}`);
  await expect(page.getByText('2 sentences')).toBeVisible();
  await captureScreen(page, 'words-detail-contexts');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('From madrugada, the early morning.');
  await captureScreen(page, 'words-editing');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'words-discard-confirmation');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Delete word' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'words-detail-card');

  await page.getByRole('button', { name: 'Delete word' }).click();
  await captureScreen(page, 'words-delete-confirmation');
});

test('a word without a meaning, a search without matches and the export', async ({
  page,
  signIn,
}) => {
  await seedLearnerData(await signIn(), (store) =>
    saveWord(store, { ...FEATURED_WORD, meaning: '' }),
  );
  await page.goto('/words');
  await page.getByTestId('word-row').click();
  await expect(page.getByRole('button', { name: 'Look it up' })).toBeVisible();
  await captureScreen(page, 'words-no-meaning');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('searchbox').fill('paraguas');
  await expect(page.getByText('No words match')).toBeVisible();
  await captureScreen(page, 'words-no-matches');

  await page.getByRole('button', { name: 'Export words' }).click();
  await captureScreen(page, 'words-export');
});
