import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { SIGN_IN_CODE } from '@/dev/inMemoryApi/account';
import { saveWord } from '@/dev/testing/learnerData';
import { renderApp } from '@/dev/testing/renderApp';
import { signIn } from '@/dev/testing/renderScreen';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';
import { useSession } from '@/src/services/session/sessionStore';
import { openLearnerStore } from '@/src/storage/learnerStore';

function openStore(services: TestServices, userId = services.api.account.user.id) {
  return openLearnerStore(services.learnerStorage, userId, services.clock);
}

async function createDeviceWithWord() {
  const services = createTestServices();
  await signIn(services);
  await saveWord(await openStore(services), { lemma: 'mercado' });
  return services;
}

async function readStoredLemmas(services: TestServices, userId?: string) {
  const store = await openStore(services, userId);
  return store.read((reader) => reader.getAll('SELECT lemma FROM words'));
}

async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons[buttons.length - 1]!);
}

async function waitForSignOut({ tokenStorage }: TestServices) {
  await screen.findByText('Get started');
  await waitFor(async () => expect(await tokenStorage.readToken()).toBeNull());
}

async function signInAgain() {
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), SIGN_IN_CODE);
  await screen.findByRole('button', { name: 'Discover' });
}

async function confirmDeletion(text: string) {
  await pressButton('Settings');
  await pressButton('Delete my data');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  await pressButton('Delete everything');
}

test('a stored session opens Discover without waiting for the network', async () => {
  const services = await createDeviceWithWord();
  services.api.setOnline(false);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Discover' })).toBeVisible();
});

test('a token that survived a reinstall is discarded', async () => {
  const services = createTestServices();
  await services.tokenStorage.writeToken('token-of-the-previous-install');

  await renderApp(services);

  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('the token is renewed at start', async () => {
  const services = await createDeviceWithWord();
  services.api.setHandler('POST /auth/session/renew', () => ({ token: 'renewed' }));

  await renderApp(services);

  await waitFor(async () => expect(await services.tokenStorage.readToken()).toBe('renewed'));
});

test('a changed time zone is sent to the server', async () => {
  const services = await createDeviceWithWord();
  services.api.account.user.timeZone = 'Pacific/Chatham';

  await renderApp(services);

  await waitFor(() => expect(services.api.getRequests('PATCH /me')).toHaveLength(1));
});

test('an expired session asks for a code and keeps the local words', async () => {
  const services = await createDeviceWithWord();
  services.api.failNextRequest('GET /me', new HttpError(401, 'session_expired'));
  await renderApp(services);

  await signInAgain();

  expect(await screen.findByLabelText('Review, 1 card due')).toBeVisible();
  expect(useSession.getState().status).toBe('signedIn');
});

test('signing in again to a new account wipes the data of the deleted one', async () => {
  const services = await createDeviceWithWord();
  const deletedUser = services.api.account.user;
  services.api.account.user = { ...deletedUser, id: 'new-account' };
  services.api.failNextRequest('GET /me', new HttpError(401, 'session_expired'));
  await renderApp(services);

  await signInAgain();

  await waitFor(() => expect(useSession.getState().user?.id).toBe('new-account'));
  expect(await readStoredLemmas(services, deletedUser.id)).toEqual([]);
});

test('signing out offline warns of unsynced changes and keeps them on the device', async () => {
  const services = await createDeviceWithWord();
  services.api.setOnline(false);
  await renderApp(services);

  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText(/synced yet/);
  await pressButton('Sign out');

  await waitForSignOut(services);
  expect(await readStoredLemmas(services)).toEqual([{ lemma: 'mercado' }]);
});

test("deleting the data leaves nothing of the user's on the device", async () => {
  const services = await createDeviceWithWord();
  await renderApp(services);

  await confirmDeletion('delete ');

  await waitForSignOut(services);
  expect(await readStoredLemmas(services)).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

test('nothing is deleted without the confirmation word', async () => {
  const { api } = await renderApp(await createDeviceWithWord());

  await confirmDeletion('yes');

  expect(await screen.findByText('Type DELETE to delete your data.')).toBeVisible();
  expect(api.getRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion keeps the session and says so', async () => {
  const { api } = await renderApp(await createDeviceWithWord());
  api.failNextRequest('DELETE /me');

  await confirmDeletion('DELETE');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
  expect(useSession.getState().status).toBe('signedIn');
});

test('an account deleted on another device wipes this one', async () => {
  const services = await createDeviceWithWord();
  services.api.failNextRequest('GET /me', new HttpError(401, 'account_deleted'));

  await renderApp(services);

  await waitForSignOut(services);
  expect(await readStoredLemmas(services)).toEqual([]);
});

test('a database that cannot be migrated stops the app and says that nothing was lost', async () => {
  const services = await createDeviceWithWord();
  const store = await openStore(services);
  await store.write((transaction) => transaction.run('PRAGMA user_version = 999'));

  await renderApp(services);

  expect(screen.getByText(/Nothing was changed or lost/)).toBeVisible();
});

test('a failure at start shows the error screen, whose retry starts the app', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const services = await createDeviceWithWord();
  jest
    .spyOn(services.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain locked'));
  await renderApp(services);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Discover' })).toBeVisible();
});

test('a catalog that arrives after a deletion is not stored', async () => {
  const services = await createDeviceWithWord();
  const releaseResponse = services.api.delayResponses('GET /discover');
  await renderApp(services);
  await confirmDeletion('DELETE');
  await waitForSignOut(services);

  releaseResponse();

  await waitFor(() =>
    expect(services.api.getRequests('POST /recommendations/known-shares')).not.toEqual([]),
  );
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

test('a reminder that launched the app opens Review', async () => {
  const services = await createDeviceWithWord();
  jest.spyOn(services.notifier, 'watchTaps').mockImplementationOnce((listener) => {
    listener();
    return () => {};
  });

  await renderApp(services);

  expect(await screen.findByRole('button', { name: 'Start review' })).toBeVisible();
});
