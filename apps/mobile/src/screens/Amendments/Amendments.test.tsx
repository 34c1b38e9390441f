import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing';

test('a row opens its execution and payments, with a reversal named as one', async () => {
  await renderApp({ path: 'amendments' });
  await fireEvent.press(await screen.findByText('Deputada Fictícia A'));
  expect(await screen.findByLabelText('Execução: 25,0%')).toBeTruthy();
  expect(screen.getByText(/Estorno/)).toBeTruthy();
  expect(screen.queryByText('Plano de ação')).toBeNull();
});

test('a blocked special transfer has no percentage, and gives its reason', async () => {
  await renderApp({ path: 'amendments' });
  await fireEvent.press(await screen.findByText('Tipo: Todos'));
  await fireEvent.press(screen.getByRole('radio', { name: /Especial/ }));
  const row = await screen.findByText('Senadora Fictícia C');
  expect(screen.queryByText('Deputada Fictícia A')).toBeNull();
  await fireEvent.press(row);
  expect(await screen.findByLabelText('Execução: —')).toBeTruthy();
  expect(screen.getByText('Enviado fora do prazo.')).toBeTruthy();
});
