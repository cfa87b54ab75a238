import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createStorage, SERVER_URL } from './startAppStore';

/** Renders the whole app against `mockApi`, signed in unless `isSignedIn` is false. */
export async function renderApp({
  isSignedIn = true,
  serverUrl = SERVER_URL,
  storage = createStorage(),
  device = {},
} = {}) {
  if (isSignedIn) {
    await storage.setItem(
      'member/auth',
      JSON.stringify({ refreshToken: 'refresh-token' }),
    );
  }
  await render(<App device={device} storage={storage} serverUrl={serverUrl} />);
  return { storage };
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
