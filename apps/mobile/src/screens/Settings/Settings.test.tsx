import { acceptInvite, changePassword, signOut } from '@monitor-fiscal/domain/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, standIn } from '../../../testing';
import { COLLEAGUE, INVITE_TOKEN, PASSWORD } from '../../../testing/standIn/accounts';
import { queueWrite } from '../../stores/writeQueue';

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a member sees the end date, but no Members row and no lock on a phone without biometrics', async () => {
  standIn.me.member.role = 'member';
  await renderApp({ path: 'settings' });
  await screen.findByText(/Válida até/);
  expect(screen.queryByText('Membros')).toBeNull();
  expect(screen.queryByText('Bloqueio por biometria')).toBeNull();
  await fireEvent.press(screen.getByRole('radio', { name: 'English' }));
  await screen.findByText('Export my data');
});

test('signing out warns of unsent writes first, and works offline', async () => {
  await renderApp({ path: 'settings' });
  await screen.findByText(/Válida até/);
  standIn.goOffline();
  await act(() =>
    queueWrite({
      kind: 'support',
      id: standIn.me.member.id,
      subject: 'Dúvida',
      body: 'Texto',
    }),
  );
  await press('Sair');
  await screen.findByText('Há 1 alteração não enviada');
  await press('Sair mesmo assim');
  expect(await screen.findByText('Tenho um convite')).toBeTruthy();
});

test('a wrong current password shows by its field, and a short new one is not sent', async () => {
  await renderApp({ path: 'settings/password' });
  await type('Senha atual', 'errada');
  await type('Nova senha', 'curta');
  await press('Salvar');
  await screen.findByText('Use pelo menos 8 caracteres');
  await type('Nova senha', 'agora comprida');
  await press('Salvar');
  await screen.findByText('A senha atual não confere.');
  expect(standIn.callsTo(changePassword)).toHaveLength(1);
});

test.each([
  ['admin', /Você é o único administrador/],
  ['member', 'Sua conta foi excluída.'],
])('deleting the account of a lone %s', async (role, outcome) => {
  standIn.me.member.role = role;
  await renderApp({ path: 'settings/delete-account' });
  await type('Digite sua senha para confirmar', PASSWORD);
  await press('Excluir para sempre');
  expect(await screen.findByText(outcome)).toBeTruthy();
});

test('an admin invites, sees the link, and revokes', async () => {
  await renderApp({ path: 'members' });
  await press('Convidar pessoa');
  await type('E-mail', COLLEAGUE);
  await press('Enviar convite');
  await screen.findByText('Essa pessoa já faz parte da organização.');
  await type('E-mail', 'nova@teste.example');
  await press('Enviar convite');
  await screen.findByText(new RegExp(INVITE_TOKEN));
  await press('Concluir');
  await screen.findByText('Convidado');
  await press(/nova@teste.example/);
  await press('Cancelar convite');
  await press('Sim, cancelar');
  await waitFor(() => expect(screen.queryByText('Convidado')).toBeNull());
});

test('the last admin is told why they cannot step down', async () => {
  await renderApp({ path: 'members' });
  await press(/admin@prefeitura.example/);
  await press('Tornar membro');
  await press('Deixar o papel');
  expect(await screen.findByText(/precisa de um administrador/)).toBeTruthy();
});

test('an invite is accepted from a pasted message', async () => {
  await renderApp({ signedIn: false });
  await press('Tenho um convite');
  await type('Código ou link', INVITE_TOKEN.slice(1));
  await press('Continuar');
  await screen.findByText(/Não encontramos um código completo/);
  await type('Código ou link', `Segue: https://monitor.example/app/invite#${INVITE_TOKEN}.`);
  await press('Continuar');
  await type('Nova senha', PASSWORD);
  await press('Criar senha e entrar');
  await screen.findByRole('tab', { name: 'Repasses' });
  expect(standIn.callsTo(acceptInvite)[0].body).toEqual({
    token: INVITE_TOKEN,
    password: PASSWORD,
  });
});

test('a deep link opened while signed in ends the old session only once it is accepted', async () => {
  await renderApp({ path: `invite#${INVITE_TOKEN}` });
  await type('Nova senha', PASSWORD);
  expect(standIn.callsTo(signOut)).toHaveLength(0);
  await press('Criar senha e entrar');
  await screen.findByRole('tab', { name: 'Repasses' });
  expect(standIn.callsTo(signOut)).toHaveLength(1);
});
