import * as timers from 'node:timers';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { createTestServices } from './testServices';

// The query cache's five-minute garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearInterval: timers.clearInterval,
});

// Background queries finish at any point of a test, also outside its own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Starts the whole app, and waits for its first screen. Call `signIn` first for a session. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return { services, api: services.api };
}
