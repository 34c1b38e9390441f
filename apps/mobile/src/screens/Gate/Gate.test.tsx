import { shiftDay } from '@monitor-fiscal/domain';
import { getMe, signIn, updateProfile } from '@monitor-fiscal/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import App from '../../../App';
import { renderApp, standIn } from '../../../testing';
import { startSignedOut } from '../../../testing/signedIn';
import { PASSWORD } from '../../../testing/standIn/accounts';
import { WriteShelf } from '../../queue/writeShelf';
import { lockAfterAbsence } from '../../session/lock';
import { checkStandingQuietly } from '../../session/standing';
import { queueWrite } from '../../stores/writeQueue';

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const seeApp = () => screen.findByRole('tab', { name: 'Repasses' });
const appIsShown = () => screen.queryByRole('tab', { name: 'Repasses' }) !== null;
const unsentWrites = () => new WriteShelf(AsyncStorage, standIn.me.member.id).readAll();

function endSubscription(days, subscriptionStatus, role = 'member') {
  Object.assign(standIn.me.organization, {
    subscriptionEnds: shiftDay(standIn.today, days),
    subscriptionStatus,
  });
  standIn.me.member.role = role;
}

async function signInWith(password) {
  await type('E-mail', ' Admin@Prefeitura.example ');
  await type('Senha', password);
  await press('Entrar');
}

async function relaunch() {
  await cleanup();
  await startSignedOut();
  await render(<App />);
}

describe('signing in', () => {
  test('a wrong password shows inline, and an unreachable server offers a retry', async () => {
    await renderApp({ signedIn: false });
    await signInWith('errada');
    await screen.findByText('E-mail ou senha incorretos.');
    standIn.goOffline();
    await signInWith(PASSWORD);
    await screen.findByText(/Sem conexão com o servidor/);
    standIn.recover();
    await press('Tentar de novo');
    await seeApp();
    expect(standIn.callsTo(signIn).at(-1).body.email).toBe('admin@prefeitura.example');
  });

  test('a signed-in member opens with no network', async () => {
    await renderApp();
    standIn.goOffline();
    await relaunch();
    expect(await seeApp()).toBeTruthy();
  });

  test.each([
    ['session_expired', /Sua sessão terminou/, 1],
    ['member_removed', /Seu acesso foi removido/, 0],
  ])(
    '%s signs out, explains, and keeps unsent writes only if they can return',
    async (code, words, kept) => {
      await renderApp();
      await seeApp();
      standIn.goOffline();
      const body = { id: standIn.me.member.id, subject: 'Dúvida', body: 'Texto' };
      await act(() => queueWrite({ kind: 'support', ...body }));
      standIn.recover();
      standIn.refuse(code);
      await act(async () => checkStandingQuietly());
      await screen.findByText(words);
      await waitFor(async () => expect(await unsentWrites()).toHaveLength(kept));
      expect([Keychain.vault.size, await AsyncStorage.getItem('session:me')]).toEqual([0, null]);
    },
  );
});

describe('the subscription', () => {
  test.each([
    ['admin', 1],
    ['member', 0],
  ])('in its last 30 days, the %s sees %i reminder', async (role, count) => {
    endSubscription(30, 'active', role);
    await renderApp();
    await screen.findByText(/Demonstração/);
    expect(screen.queryAllByText(/A assinatura vence em/)).toHaveLength(count);
  });

  test('in grace, an admin gets a renewal request that is already written', async () => {
    endSubscription(-1, 'grace', 'admin');
    await renderApp();
    await screen.findByText('Assinatura vencida: restam 15 dias');
    await press(/pedir a renovação/);
    expect(
      await screen.findByDisplayValue(/Prefeitura de Vila Exemplo \(Vila Exemplo\/GO\)/),
    ).toBeTruthy();
  });

  test('an inactive admin is not told to contact themselves', async () => {
    endSubscription(-16, 'inactive', 'admin');
    await renderApp({ path: 'transfers' });
    await screen.findByRole('button', { name: 'Pedir renovação' });
    expect(screen.queryByText(/fale com o seu administrador/)).toBeNull();
    expect(appIsShown()).toBe(false);
  });

  test('a late answer from before a suspension does not reopen the app', async () => {
    await renderApp();
    await seeApp();
    const before = JSON.parse(JSON.stringify({ ...standIn.me, checkedAt: new Date() }));
    const answers = [];
    standIn.serve(getMe, () => new Promise(resolve => answers.push(resolve)));
    checkStandingQuietly();
    checkStandingQuietly();
    await waitFor(() => expect(answers).toHaveLength(2));
    const organization = {
      ...before.organization,
      suspended: true,
      subscriptionStatus: 'inactive',
    };
    await act(async () => answers[1]({ ...before, organization }));
    await screen.findByText(/está suspensa/);
    await act(async () => answers[0](before));
    expect(screen.getByText(/está suspensa/)).toBeTruthy();
  });
});

describe('the biometric lock', () => {
  const cancelNextScan = () =>
    jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('Cancelled'));
  const lastStoredWith = () => jest.mocked(Keychain.setGenericPassword).mock.lastCall[2];
  beforeEach(() => jest.mocked(Keychain.getSupportedBiometryType).mockResolvedValue('FaceID'));
  afterEach(() => jest.mocked(Keychain.getSupportedBiometryType).mockResolvedValue(null));

  async function signInAndAnswer(button) {
    await renderApp({ signedIn: false });
    await signInWith(PASSWORD);
    await press(button);
    await waitFor(() => expect(standIn.callsTo(updateProfile)).toHaveLength(1));
  }

  test('declined, it is not offered again', async () => {
    await signInAndAnswer('Agora não');
    expect(lastStoredWith().accessControl).toBeUndefined();
    await relaunch();
    await seeApp();
    expect(screen.queryByText('Proteger com biometria?')).toBeNull();
  });

  test('accepted, it guards the token, and the password is the way round it', async () => {
    await signInAndAnswer('Usar biometria');
    expect(lastStoredWith().accessControl).toBe('BiometryCurrentSet');
    cancelNextScan();
    await relaunch();
    await type('Senha', 'errada');
    await press('Entrar');
    await screen.findByText('E-mail ou senha incorretos.');
    expect(appIsShown()).toBe(false);
    await type('Senha', PASSWORD);
    await press('Entrar');
    await seeApp();
    expect(lastStoredWith().accessControl).toBe('BiometryCurrentSet');
  });

  test('a minute away covers the whole app again, and a glance elsewhere does not', async () => {
    await signInAndAnswer('Usar biometria');
    await act(async () => lockAfterAbsence(59_000));
    expect(appIsShown()).toBe(true);
    cancelNextScan();
    await act(async () => lockAfterAbsence(60_000));
    await screen.findByText('Ou use a senha da sua conta.');
    expect(appIsShown()).toBe(false);
    await press('Desbloquear com biometria');
    await seeApp();
  });
});
