import { formatBrl, yearOf } from '@monitor-fiscal/domain';
import { getFiscalYear } from '@monitor-fiscal/domain/fiscal';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, standIn } from '../../../testing';

const EMPTY = 'Ainda não há dados fiscais publicados para este ano.';
const press = name => fireEvent.press(screen.getByRole('button', { name }));

test('opens on the newest result, and names the month left out and the remark', async () => {
  await renderApp({ path: 'fiscal' });
  const lastYear = yearOf(standIn.today) - 1;
  expect(await screen.findByText(new RegExp(`de ${lastYear}, até março`))).toBeTruthy();
  expect(screen.getByText(formatBrl(-250_00))).toBeTruthy();
  expect(screen.getByText(/Não inclui fevereiro/)).toBeTruthy();
  expect(screen.getByText('Confira com a contabilidade')).toBeTruthy();
  expect(screen.getByText('Pessoal e encargos')).toBeTruthy();
});

test('the picker stops at this year, which is empty, and steps back offline', async () => {
  await renderApp({ path: 'fiscal' });
  await screen.findByText('Mês a mês');
  await press('Próximo ano');
  expect(await screen.findByText(EMPTY)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Próximo ano', disabled: true })).toBeTruthy();
  standIn.goOffline();
  await press('Ano anterior');
  expect(await screen.findByText('Mês a mês')).toBeTruthy();
});

test('a year not read yet is not called unpublished', async () => {
  standIn.serve(getFiscalYear, () => ({
    year: yearOf(standIn.today),
    read: false,
    totals: null,
    periods: [],
    categories: [],
    remarks: [],
  }));
  await renderApp({ path: 'fiscal' });
  expect(await screen.findByText('Ainda não consultamos este ano.')).toBeTruthy();
  expect(screen.queryByText(EMPTY)).toBeNull();
});
