import {
  addVideo,
  ADMIN_URL,
  removeVideo,
  signInAsCurator,
  waitForTableText,
} from './support/curator';
import { expect, test } from './support/fixtures';
import { copyVideo, getButton } from './support/player';

// The curator has one valid code at a time, so these tests run one after the other.
test.describe.configure({ mode: 'default' });

test('a learner finds the video that the curator adds', async ({ page, context, signIn }) => {
  const videoId = await copyVideo(page, 'demo-en-001');
  const curatorPage = await context.newPage();
  await signInAsCurator(curatorPage);

  // No demo video in English has this topic, so the filter leaves the copy alone.
  await addVideo(curatorPage, videoId, 'Music');

  await signIn({ settings: { targetLang: 'en', nativeLang: 'es' } });
  await page.goto('/');
  await page.getByText('Music', { exact: true }).first().click();
  await expect(page.getByTestId('video-card')).toHaveCount(1);
  await page.getByTestId('video-card').click();
  await expect(getButton(page, 'Close the player')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(videoId));
  await removeVideo(curatorPage, videoId);
});

test('the curator finds the dead video that a learner opens', async ({ page, context, signIn }) => {
  const videoId = await copyVideo(page, 'demo-es-012');
  await signIn();

  await page.goto(`/video/${videoId}`);
  await expect(page.getByText('This video is unavailable')).toBeVisible();

  const curatorPage = await context.newPage();
  await signInAsCurator(curatorPage);
  await curatorPage.goto(`${ADMIN_URL}/flagged/list?q=${videoId}`);
  await waitForTableText(curatorPage, videoId);
  await expect(curatorPage.getByRole('row', { name: videoId })).toContainText('Private');
});
