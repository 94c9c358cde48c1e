import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { Button } from '@/src/components/ui';
import { usePaywall } from '@/src/hooks/usePaywall';
import { unavailableBilling } from '@/src/services/billing/unavailableBilling';

import { PaywallScreen } from '../PaywallScreen';

const TRIAL_BUTTON = 'Start 3-day free trial';
const RECEIPT_ROUTE = 'POST /billing/receipts';

const resumeAction = jest.fn();

function LimitedScreen() {
  const openPaywall = usePaywall();
  return <Button label="Look up" onPress={() => openPaywall('translationLimit', resumeAction)} />;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openPaywall(services = createTestServices()) {
  const app = await renderScreen(LimitedScreen, { services, screens: { Paywall: PaywallScreen } });
  await pressButton('Look up');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return app;
}

test('the paywall says why it opened', async () => {
  await openPaywall();

  expect(await screen.findByText(/You've used today's 15 translations/)).toBeVisible();
});

test('a purchase grants the tier, closes the paywall and resumes the action', async () => {
  const { api } = await openPaywall();

  await pressButton(TRIAL_BUTTON);

  await waitFor(() => expect(resumeAction).toHaveBeenCalledTimes(1));
  expect(api.account.entitlement.tier).toBe('trial');
  expect(screen.queryByText('Keep going with Couplet Premium')).toBeNull();
});

test('closing the paywall does not resume the action', async () => {
  await openPaywall();
  await screen.findByText(TRIAL_BUTTON);

  await pressButton('Close');

  expect(resumeAction).not.toHaveBeenCalled();
});

test('the terms follow the selected plan', async () => {
  await openPaywall();

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText('Then $9.99 a month. Cancel any time.')).toBeVisible();
});

test.each([
  ['cancel', "Purchase cancelled. You weren't charged."],
  ['fail', "The store couldn't complete that. Please try again."],
] as const)(
  'the store outcome "%s" is explained and sends no receipt',
  async (outcome, message) => {
    const { api, services } = await openPaywall();
    services.billing.nextOutcome = outcome;

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText(message)).toBeVisible();
    expect(api.getRequests(RECEIPT_ROUTE)).toEqual([]);
  },
);

test('a purchase that the server could not confirm is recovered by a restore', async () => {
  const { api } = await openPaywall();
  api.failNextRequest(RECEIPT_ROUTE);
  await pressButton(TRIAL_BUTTON);
  await screen.findByText(/couldn't confirm your purchase yet/);

  await pressButton('Restore purchase');

  await waitFor(() => expect(resumeAction).toHaveBeenCalledTimes(1));
});

test('a receipt of another account is refused with that reason', async () => {
  const { api } = await openPaywall();
  api.failNextRequest(RECEIPT_ROUTE, new HttpError(409, 'receipt_in_use'));

  await pressButton(TRIAL_BUTTON);

  expect(await screen.findByText(/belongs to another Couplet account/)).toBeVisible();
});

test('a restore without a purchase says so', async () => {
  await openPaywall();

  await pressButton('Restore purchase');

  expect(await screen.findByText('We found no active purchase to restore.')).toBeVisible();
});

test('a feature whose provider is missing is not sold', async () => {
  const services = createTestServices();
  services.api.account.features.speechRecognition = false;
  await openPaywall(services);

  await screen.findByText('AI translation of whole transcripts');
  expect(screen.queryByText('AI subtitles for any video')).toBeNull();
});

test('a build without a store adapter says that purchases are unavailable', async () => {
  const services = createTestServices();
  Object.assign(services.billing, unavailableBilling);
  await openPaywall(services);

  expect(await screen.findByText("Purchases aren't available right now")).toBeVisible();
});

test('a subscriber is not offered a second subscription', async () => {
  const services = createTestServices();
  services.api.setTier('premium');
  await openPaywall(services);

  await screen.findByText('You already have Premium');
  expect(screen.queryByText(TRIAL_BUTTON)).toBeNull();
});
