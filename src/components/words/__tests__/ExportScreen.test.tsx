import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { SESSION_TOKEN } from '@/dev/inMemoryApi/account';
import { saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';

import { ExportScreen } from '../ExportScreen';

function pressExport() {
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
}

test('the chosen format goes to the share sheet', async () => {
  const { services } = await renderScreen(ExportScreen);
  fireEvent.press(screen.getByText('Spreadsheet (CSV)'));

  pressExport();

  await waitFor(() =>
    expect(services.files.sharedDownloads).toMatchObject([
      {
        url: 'https://api.test/exports/csv',
        headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
      },
    ]),
  );
});

test('pending changes are uploaded before the download', async () => {
  const services = createTestServices();
  services.api.failNextRequest('POST /sync');
  await renderScreen(ExportScreen, { services, seed: (store) => saveWord(store) });
  await screen.findByText(/waiting to sync/);

  pressExport();

  await waitFor(() => expect(services.files.sharedDownloads).toHaveLength(1));
  expect(services.api.sync.operations).toContainEqual(
    expect.objectContaining({ type: 'saveContext' }),
  );
});

test('nothing is exported while changes cannot be uploaded', async () => {
  const services = createTestServices();
  services.api.setHandler('POST /sync', () => Promise.reject(new HttpError(500, 'internal_error')));
  await renderScreen(ExportScreen, { services, seed: (store) => saveWord(store) });

  pressExport();

  await screen.findByText(/the export would miss them/);
  expect(services.files.sharedDownloads).toEqual([]);
});

test('a failed download is reported', async () => {
  const services = createTestServices();
  services.files.shareDownload = () => Promise.reject(new Error('status=500'));
  await renderScreen(ExportScreen, { services });

  pressExport();

  expect(await screen.findByText(/The export didn't finish/)).toBeOnTheScreen();
});
