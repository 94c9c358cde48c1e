import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { createTestServices } from './testServices';

/** Starts the whole app, and waits for its first screen. Call `signIn` first for a session. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { services, api: services.api };
}
