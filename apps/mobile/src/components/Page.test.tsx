import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing';

test('opens', async () => {
  await renderApp({ path: 'more' });
  expect(await screen.findByRole('tab', { name: 'Mais', selected: true })).toBeTruthy();
});
