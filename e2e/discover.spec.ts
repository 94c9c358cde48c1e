import { expect, test } from './support/fixtures';
import { fetchServerRecords } from './support/learnerData';
import { MARKET_VIDEO_ID } from './support/lookups';
import { getButton, getPositionMs, getTargetLine, openLine } from './support/player';
import { expectAccessible } from './support/screenshots';

test('Right for you lists videos whose words the learner mostly knows', async ({
  page,
  signIn,
}) => {
  await signIn({ settings: { levelThresholds: { es: 'B2' } } });
  await page.goto('/');

  await getButton(page, 'See all: Right for you').click();

  const cards = page.getByTestId('shelf-videos').getByTestId('video-card');
  await expect(cards.first()).toHaveAccessibleName(/(8[5-9]|9\d)% known/);
  await expectAccessible(page);
});

test('Continue watching resumes the video that was left', async ({ page, signIn }) => {
  await openLine(page, await signIn(), MARKET_VIDEO_ID, 3);
  await getButton(page, 'Play').click();
  await expect(getTargetLine(page)).toContainText('queso');
  await getButton(page, 'Pause').click();
  const positionMs = await getPositionMs(page);
  await getButton(page, 'Close the player').click();

  const resumeCard = getButton(page, 'Continue watching, Un día en el mercado');
  await expect(resumeCard).toBeVisible();
  await expectAccessible(page);
  await resumeCard.click();

  await expect(getTargetLine(page)).toBeVisible();
  await expect.poll(() => getPositionMs(page), { timeout: 8000 }).toBeGreaterThan(positionMs - 500);
});

test('an Anki export marks its words as known and syncs them', async ({ page, signIn }) => {
  const learner = await signIn();
  const notes = '#separator:tab\n#html:true\n<b>el queso</b>\tcheese\nManzana&nbsp;\tapple\n';
  await page.goto('/known-words');
  await getButton(page, 'Import words').click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).click();
  const file = { name: 'Spanish.txt', mimeType: 'text/plain', buffer: Buffer.from(notes) };
  await (await fileChooser).setFiles(file);
  await expect(page.getByText('2 words found')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Mark as known').click();

  await expect(getButton(page, 'Remove “queso”')).toBeVisible();
  await expect
    .poll(async () =>
      (await fetchServerRecords(learner)).knownWords.map(({ lemma }) => lemma).sort(),
    )
    .toEqual(['manzana', 'queso']);
});
