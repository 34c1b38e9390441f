import { getTransfersSummary } from '@monitor-fiscal/domain/transfers';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, standIn } from '../../../testing';

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('a search finds a credit in the other fund, and clearing it goes back', async () => {
  await renderApp({ path: 'transfers' });
  await screen.findByText('em 2 repasses');
  await fireEvent.changeText(screen.getByLabelText('Buscar repasse'), 'R$ 18.486,75');
  expect(await screen.findByText('Merenda escolar (PNAE)')).toBeTruthy();
  await fireEvent.changeText(screen.getByLabelText('Buscar repasse'), '1,23');
  await press('Limpar a busca');
  expect(await screen.findByText('em 2 repasses')).toBeTruthy();
});

test('a period with no payments says that nothing was paid', async () => {
  await renderApp({ path: 'transfers?fund=health&period=month' });
  await screen.findByText('em 2 repasses');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Período anterior' })[0]);
  expect(await screen.findByText('Nada foi pago neste período')).toBeTruthy();
});

test('a period that was not read says so, and shows no zero', async () => {
  await renderApp({ path: 'transfers' });
  await screen.findByText('em 2 repasses');
  standIn.serve(getTransfersSummary, ({ query: { from, to } }) => ({
    from,
    to,
    totalCents: null,
    count: 0,
    gaps: [{ sourceId: 'fns', years: [Number(from.slice(0, 4))] }],
    comparison: null,
    months: [],
    programs: [],
  }));
  await press('Período anterior');
  expect(await screen.findByText('Ainda não há dados deste período')).toBeTruthy();
  expect(screen.queryByText(/0,00/)).toBeNull();
});
