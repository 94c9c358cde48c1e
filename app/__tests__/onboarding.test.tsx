import { act, fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { SESSION_TOKEN, SIGN_IN_CODE } from '@/dev/inMemoryApi/account';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { useSettings } from '@/src/storage/settingsStore';

const REQUEST_ROUTE = 'POST /auth/code/request';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function selectOption(name: string | RegExp) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

async function submitEmail(email = 'ana@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

async function typeCode(code: string) {
  const field = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(field, code));
}

async function signInWithCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await screen.findByRole('button', { name: 'Discover' });
}

async function openEmailForm(services = createTestServices()) {
  const app = await renderApp(services);
  await pressButton('I already have an account');
  return app;
}

test('the chosen languages and level create the account', async () => {
  const { api } = await renderApp();
  await pressButton('Get started');
  await selectOption('Japanese');
  await pressButton('Continue');
  await selectOption(/Deutsch/);
  await pressButton('Continue');
  await selectOption(/basic words/);
  await pressButton('Continue');
  await submitEmail();
  await signInWithCode(SIGN_IN_CODE);

  expect(api.getRequests('POST /auth/code/verify')[0]?.body).toMatchObject({
    profile: { targetLang: 'ja', nativeLang: 'de', levelFramework: 'JLPT', levelThreshold: 'N4' },
  });
});

test('the native language must differ from the target language', async () => {
  await renderApp();
  await pressButton('Get started');
  await selectOption('English');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test("a returning learner gets the account's languages", async () => {
  const { api } = await openEmailForm();
  api.account.user.targetLang = 'ko';
  await submitEmail();
  await signInWithCode(SIGN_IN_CODE);

  expect(useSettings.getState().targetLang).toBe('ko');
});

test.each(['123 456', '١٢٣٤٥٦', '１２３４５６'])('the code %s signs in', async (code) => {
  const { services } = await openEmailForm();
  await submitEmail(' ana@example.com ');
  await signInWithCode(code);

  expect(await services.tokenStorage.readToken()).toBe(SESSION_TOKEN);
});

test('an invalid email is refused without a request', async () => {
  const { api } = await openEmailForm();
  await submitEmail('ana@example');

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  expect(api.getRequests(REQUEST_ROUTE)).toEqual([]);
});

test('a wrong code shows the tries left', async () => {
  await openEmailForm();
  await submitEmail();
  await typeCode('000000');

  expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeVisible();
});

test('too many wrong codes ask for a new code', async () => {
  const { api } = await openEmailForm();
  api.failNextRequest('POST /auth/code/verify', new HttpError(429, 'too_many_attempts'));
  await submitEmail();
  await typeCode('000000');

  expect(await screen.findByText(/Too many wrong codes/)).toBeVisible();
});

test('a request that takes 15 seconds offers a retry', async () => {
  const timeout = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  const { api } = await openEmailForm();
  api.delayResponses(REQUEST_ROUTE);
  await submitEmail();
  await screen.findByRole('button', { busy: true });

  timeout.abort();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(createTimeout).toHaveBeenCalledWith(15_000);
});

test('offline, sign-in waits and continues when the connection returns', async () => {
  const services = createTestServices();
  services.api.setOnline(false);
  await openEmailForm(services);
  await submitEmail();
  await screen.findByText('Waiting for a connection');

  act(() => services.api.setOnline(true));

  expect(await screen.findByText('Check your email')).toBeVisible();
});
