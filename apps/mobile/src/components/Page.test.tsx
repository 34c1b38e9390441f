import { Refusal } from '@monitor-fiscal/domain';
import { getHome } from '@monitor-fiscal/domain/home';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, standIn } from '../../testing';
import { fixtureHome } from '../../testing/standIn/home';

const TOTAL = 'R$ 1,2 mi';
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('a page shows a skeleton until its reply comes', async () => {
  let answer;
  standIn.serve(getHome, () => new Promise(resolve => (answer = resolve)));
  await renderApp();
  await screen.findByRole('button', { name: 'Atualizar', busy: true });
  expect(screen.getByLabelText('Carregando')).toBeOnTheScreen();

  await act(async () => answer(fixtureHome(standIn.today)));
  expect(await screen.findByText(TOTAL)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Carregando')).toBeNull();
});

test('a failed first load names the cause, and can be tried again', async () => {
  standIn.serve(getHome, () => Promise.reject(new Refusal('internal_error', 'Simulated')));
  await renderApp();
  expect(await screen.findByText(/O servidor teve um problema/)).toBeOnTheScreen();

  standIn.serve(getHome, () => fixtureHome(standIn.today));
  await press('Tentar de novo');
  await screen.findByText(TOTAL);
  expect(screen.queryByText(/O servidor teve um problema/)).toBeNull();
});

test('a failed refresh keeps the data and shows a toast', async () => {
  await renderApp();
  await screen.findByText(TOTAL);
  standIn.refuse('internal_error');
  await press('Atualizar');

  expect(await screen.findByText(/Não foi possível atualizar/)).toBeOnTheScreen();
  expect(screen.getByText(TOTAL)).toBeOnTheScreen();
  expect(screen.queryByText(/Sem conexão/)).toBeNull();
});

test('a rounded figure shows its exact amount on a tap', async () => {
  await renderApp();
  await press(/1,2.mi\. Ver valor exato/);
  expect(screen.getByText('R$ 1.234.567,89')).toBeOnTheScreen();
  expect(screen.getByText('-R$ 2,5 mi')).toHaveStyle({ color: '#ce1212' });
});

test('a total with an unread fund is not reported, and the known fund still shows', async () => {
  const home = fixtureHome(standIn.today);
  Object.assign(home.transfers.last30Days, { totalCents: null, education: null });
  standIn.serve(getHome, () => home);
  await renderApp();

  expect(await screen.findAllByText('Não informado')).toHaveLength(2);
  expect(screen.getByText('R$ 1 mi')).toBeOnTheScreen();
  expect(screen.queryByText('R$ 0,00')).toBeNull();
});
