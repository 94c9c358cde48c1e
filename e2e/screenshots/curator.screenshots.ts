import { ADMIN_URL, DESKTOP_VIEWPORT, signInAsCurator, waitForTableText } from '../support/curator';
import { expect, test } from '../support/fixtures';
import { copyVideo } from '../support/player';
import { captureScreen } from '../support/screenshots';

const PAGE_PATHS = {
  overview: '/',
  videos: '/videos/list',
  video: '/videos/detail?pk=demo-es-001',
  edit: '/videos/edit?pk=demo-es-001',
  captions: '/captions?pk=demo-es-001',
  flagged: '/flagged/list',
  imports: '/imports/list',
  'ai-jobs': '/ai-jobs/list',
};

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

test("the curator's site", async ({ page, signIn }) => {
  const deadVideoId = await copyVideo(page, 'demo-es-012');
  const { api } = await signIn();
  await api.post(`/videos/${deadVideoId}/reports`, { data: { playerErrorCode: 100 } });
  await page.goto(`${ADMIN_URL}/login`);
  await captureScreen(page, 'curator-sign-in');

  await signInAsCurator(page);
  await page.getByRole('link', { name: 'Add videos' }).click();
  const buffer = Buffer.from(
    `link\nhttps://youtu.be/${deadVideoId}\nhttps://youtube.com/@channel\n`,
  );
  await page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'videos.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Upload CSV' }).click();
  await expect(page.getByText('Rows left out: 1')).toBeVisible();
  await captureScreen(page, 'curator-add');

  await page.goto(`${ADMIN_URL}/flagged/list`);
  await waitForTableText(page, deadVideoId);
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(`${ADMIN_URL}${path}`);
    await captureScreen(page, `curator-${name}`);
  }
});
