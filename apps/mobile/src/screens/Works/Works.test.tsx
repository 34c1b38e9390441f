import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing';

test('an unknown percentage is not zero, and a silent work says so', async () => {
  await renderApp({ path: 'works' });
  expect(await screen.findByText('Não informado')).toBeTruthy();
  expect(screen.getByText('Sem atualização há mais de 60 dias')).toBeTruthy();
  await fireEvent.press(screen.getByText('UBS Vila Nova'));
  expect(await screen.findByText(/não há como estimar o previsto/)).toBeTruthy();
});

test('a link to the delayed works lists only those, and one opens planned against actual', async () => {
  await renderApp({ path: 'works?status=delayed' });
  const row = await screen.findByText('UBS Jardim das Flores');
  expect(screen.queryByText('UBS Vila Nova')).toBeNull();
  await fireEvent.press(row);
  expect(await screen.findByLabelText(/Previsto 100,0%, Executado 80,0%$/)).toBeTruthy();
});
