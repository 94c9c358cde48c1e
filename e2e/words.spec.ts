import { readFile } from 'node:fs/promises';

import { reviewWord, saveWord } from '@/dev/testing/learnerData';

import { expect, test } from './support/fixtures';
import { fetchServerRecords, seedLearnerData } from './support/learnerData';

test('an edited meaning, sentence and note show in the list and reach the server', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  await seedLearnerData(learner, (store) => saveWord(store));
  await page.goto('/words');
  await page.getByTestId('word-row').click();

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Meaning' }).fill('marketplace');
  await page.getByRole('textbox', { name: 'Sentence' }).fill('Voy al mercado.');
  await page.getByRole('textbox', { name: 'Note' }).fill('like merchant');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('word-row')).toContainText('marketplace');
  await expect
    .poll(() => fetchServerRecords(learner))
    .toMatchObject({
      words: [{ note: 'like merchant' }],
      contexts: [{ meaning: 'marketplace', sentence: 'Voy al mercado.', surfaceStart: 7 }],
    });
});

test('a deleted word leaves the list and the server, with its logs', async ({ page, signIn }) => {
  const learner = await signIn();
  await seedLearnerData(learner, async (store) =>
    reviewWord(store, (await saveWord(store)).wordId),
  );
  await page.goto('/words');
  await page.getByTestId('word-row').click();

  await page.getByRole('button', { name: 'Delete word' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No words yet')).toBeVisible();
  await expect
    .poll(() => fetchServerRecords(learner))
    .toMatchObject({ words: [], contexts: [], reviewLogs: [] });
});

test('the words export as an Anki deck and as CSV', async ({ page, signIn }) => {
  const learner = await signIn();
  await seedLearnerData(learner, (store) => saveWord(store, { meaning: '=market' }));
  await page.goto('/words');
  await page.getByRole('button', { name: 'Export words' }).click();

  async function exportFile(format: RegExp) {
    await page.getByRole('radio', { name: format }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export', exact: true }).click();
    return readFile(await (await download).path(), 'utf8');
  }

  expect(await exportFile(/Anki deck/)).toContain('collection.anki2');
  expect(await exportFile(/Spreadsheet/)).toContain(`"mercado","es","'=market"`);
});
