import * as api from '@monitor-fiscal/domain/tracking';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { renderApp, standIn } from '../../../testing';
import { localPushService } from '../../device/push';
import { syncPush } from '../../stores/push';
import { flushWrites } from '../../stores/writeQueue';
import { PushSettingsRow } from './components/PushSettingsRow';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const bodiesOf = endpoint => standIn.callsTo(endpoint).map(call => call.body);

afterEach(() => {
  localPushService.permitted = true;
});

test('the editor offers what fits, refuses 120, and reads the rule back', async () => {
  await renderApp({ path: 'alerts/rule' });
  await screen.findByText('Avisar quando qualquer programa fizer um repasse');
  expect(screen.queryByText('Percentual abaixo de')).toBeNull();

  await press('radio', 'Obras');
  await press('radio', 'Percentual abaixo de');
  await fireEvent.changeText(screen.getByLabelText('Limite (%)'), '120');
  await press('button', 'Salvar');
  await screen.findByText(/entre 0 e 100/);
  expect(bodiesOf(api.createAlertRule)).toEqual([]);

  await fireEvent.changeText(screen.getByLabelText('Limite (%)'), '37,5%');
  await screen.findByText('Avisar quando qualquer obra tiver execução abaixo de 37,5%');
  await press('button', 'Salvar');
  await waitFor(() =>
    expect(bodiesOf(api.createAlertRule)).toMatchObject([
      { scope: 'module', entityType: 'work', threshold: 37.5 },
    ]),
  );
});

test('a rule is switched off and deleted from its editor', async () => {
  await renderApp({ path: 'alerts' });
  await press('button', 'Criar alerta');
  await press('button', 'Salvar');
  await press('tab', 'Regras');
  await press('button', /qualquer programa/);
  await press('switch', 'Regra ligada');
  await press('button', 'Salvar');
  await press('button', /Desligada/);
  await press('button', 'Excluir regra');
  await press('button', 'Excluir');
  await screen.findByText('Você ainda não tem regras');
  await waitFor(() => expect(standIn.callsTo(api.deleteAlertRule)).toHaveLength(1));
  expect(bodiesOf(api.updateAlertRule)).toMatchObject([{ enabled: false }]);
});

test('a push brings the new alert into the open inbox', async () => {
  await renderApp({ path: 'alerts' });
  await screen.findByText('Nenhum alerta até agora');
  expect(bodiesOf(api.savePushToken)[0]).toEqual({ token: 'local-device', platform: 'ios' });

  const id = crypto.randomUUID();
  const alert = {
    ...{ id, ruleId: id, memberId: id, entityId: id, entityType: 'work', read: false },
    firedAt: new Date().toISOString(),
    title: '',
    name: { pt: 'UBS Centro', en: 'UBS Centro' },
    fact: { kind: 'below', pct: 40, threshold: 50 },
  };
  standIn.serve(api.listAlertEvents, () => ({ items: [alert], nextCursor: null, unread: 1 }));
  await act(async () => localPushService.emit());
  expect(await screen.findByText('Está em 40%, abaixo de 50%')).toBeOnTheScreen();
  expect(screen.getByText('Marcar 1 alerta como lido')).toBeOnTheScreen();
});

test('with permission denied, Settings says how to allow it, and no token is kept', async () => {
  localPushService.permitted = false;
  await syncPush();
  await render(<PushSettingsRow />);
  expect(screen.getByText(/abra os ajustes do aparelho/)).toBeOnTheScreen();
  expect([bodiesOf(api.savePushToken), standIn.callsTo(api.deletePushToken).length]).toEqual([
    [],
    1,
  ]);
});

test('an alert read offline stays read, and the server is told on reconnecting', async () => {
  const id = crypto.randomUUID();
  const firedAt = new Date().toISOString();
  const alert = {
    ...{ id, ruleId: id, memberId: id, entityId: id, entityType: 'work', read: false, firedAt },
    title: '',
    name: { pt: 'UBS Centro', en: 'UBS Centro' },
    fact: { kind: 'below', pct: 40, threshold: 50 },
  };
  standIn.serve(api.listAlertEvents, () => ({
    items: [alert],
    nextCursor: null,
    unread: alert.read ? 0 : 1,
  }));
  standIn.serve(api.markInboxRead, () => void (alert.read = true));
  await renderApp({ path: 'alerts' });
  await screen.findByText('Novo');
  standIn.goOffline();
  await press('button', /UBS Centro/);
  await press('button', 'Voltar');
  await screen.findByText('UBS Centro');
  expect(screen.queryByText(/^Novo$|^Marcar/)).toBeNull();

  standIn.recover();
  await act(async () => flushWrites());
  await waitFor(() => expect(alert.read).toBe(true));
  expect(bodiesOf(api.markInboxRead).at(-1)).toEqual({ id, upTo: firedAt });
});
