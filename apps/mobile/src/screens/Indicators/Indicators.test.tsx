import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing';

test('a part-year shortfall is not a breach, and a closed one in the trend is', async () => {
  await renderApp({ path: 'indicators' });
  expect(await screen.findByText('Abaixo do mínimo até agora')).toBeTruthy();
  expect(screen.getByText(/parcial até outubro\s+Mínimo legal: 25%/)).toBeTruthy();
  expect(screen.queryByText('Abaixo do mínimo')).toBeNull();

  await fireEvent.press(screen.getByText('Impostos aplicados em educação'));
  expect(await screen.findByText('Últimos 5 anos')).toBeTruthy();
  expect(screen.getByText('24,99%')).toBeTruthy();
  expect(screen.getByText('Abaixo do mínimo')).toBeTruthy();
});

test('a ceiling is named as one', async () => {
  await renderApp({ path: 'indicators' });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Fiscais e saúde' }));
  expect(await screen.findByText(/Máximo legal: 54%/)).toBeTruthy();
  expect(screen.getByText('Perto do limite')).toBeTruthy();
});
