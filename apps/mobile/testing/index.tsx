import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App';
import { navigationRef } from '../src/navigation/open';
import { startSignedIn, startSignedOut } from './signedIn';

export { standIn } from './standIn';

/** Renders the whole app against the stand-in. `path` is opened as a deep link. */
export async function renderApp({ path = '', signedIn = true } = {}) {
  await (signedIn ? startSignedIn() : startSignedOut());
  const listen = jest.mocked(Linking.addEventListener);
  listen.mockClear();
  const app = await render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (path) {
    const url = `monitorfiscal://${path}`;
    await act(async () => listen.mock.calls.forEach(([, listener]) => listener({ url })));
  }
  return app;
}
