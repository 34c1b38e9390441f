import { shiftDay } from '@monitor-fiscal/domain';
import { tap } from '../harness/gestures';
import { editing } from '../harness/replies';
import type { Scene } from '../harness/scene';

const see = text => page => page.getByText(text).first().waitFor();
const onHome = text => page => Promise.all([see(text)(page), see('Pede atenção')(page)]);
const TOKEN = 'ab12'.repeat(12);

const asRole = role => editing('/me', me => (me.member.role = role));
const withPreview = purpose => page =>
  page.route('**/auth/link/preview', route =>
    route.fulfill({
      json: {
        purpose,
        email: 'maria@ativa.example',
        organizationName: 'Prefeitura de Vale do Ipê',
      },
    }),
  );

async function signInWrongly(page) {
  await page.getByLabel('E-mail').fill('ninguem@ativa.example');
  await page.getByLabel('Senha', { exact: true }).fill('errada');
  await tap(page, 'Entrar');
  await page.getByRole('alert').waitFor();
}

export const scenes: Scene[] = [
  { name: 'account-sign-in', as: 'nobody', reach: see('Tenho um convite') },
  { name: 'account-wrong-password', as: 'nobody', reach: signInWrongly },
  {
    name: 'account-unreachable',
    as: 'nobody',
    prepare: page => page.route('**/auth/sign-in', route => route.abort()),
    reach: signInWrongly,
  },
  {
    name: 'account-forgot',
    as: 'nobody',
    path: 'forgot-password',
    async reach(page) {
      await page.getByLabel('E-mail da sua conta').fill('ninguem@ativa.example');
      await tap(page, 'Enviar link');
      await see('Confira seu e-mail')(page);
    },
  },
  { name: 'account-forgot-form', as: 'nobody', path: 'forgot-password', reach: see('Enviar link') },
  { name: 'account-paste-code', as: 'nobody', path: 'code', reach: see('Código ou link') },
  {
    name: 'account-invite',
    as: 'nobody',
    path: `invite#${TOKEN}`,
    prepare: withPreview('invite'),
    reach: see('Nova senha'),
  },
  {
    name: 'account-reset',
    as: 'nobody',
    path: `reset#${TOKEN}`,
    prepare: withPreview('reset'),
    reach: see('Salvar e entrar'),
  },
  {
    name: 'account-dead-link',
    as: 'nobody',
    path: `invite#${TOKEN}`,
    reach: see('Este link venceu'),
  },
  {
    name: 'account-lock',
    prepare: page =>
      page.addInitScript(`
        const { member } = JSON.parse(localStorage.getItem('session:me'));
        localStorage.setItem('session:lock:' + member.id, 'on');
        localStorage.removeItem('session-token');`),
    reach: see('Ou use a senha'),
  },
  {
    name: 'gate-reminder',
    prepare: editing(
      '/me',
      me => (me.organization.subscriptionEnds = shiftDay(me.checkedAt.slice(0, 10), 20)),
    ),
    reach: onHome('A assinatura vence em'),
  },
  { name: 'gate-grace-admin', as: 'grace', reach: onHome('Toque para pedir a renovação') },
  {
    name: 'gate-grace-member',
    as: 'grace',
    prepare: asRole('member'),
    reach: onHome('Fale com um administrador'),
  },
  { name: 'gate-inactive-member', as: 'inactive', reach: see('admin@inativa.example') },
  {
    name: 'gate-inactive-admin',
    as: 'inactive',
    prepare: asRole('admin'),
    reach: see('Pedir renovação'),
  },
  {
    name: 'gate-lapsed-offline',
    as: 'grace',
    async prepare(page) {
      await page.route('**/{me,health}', route => route.abort());
      await page.clock.setSystemTime(Date.now() + 12 * 86_400_000);
    },
    reach: see('Conecte-se para continuar'),
  },
  { name: 'settings-admin', path: 'settings', reach: see('Exportar meus dados') },
  { name: 'settings-inactive', as: 'inactive', path: 'settings', reach: see('O acesso terminou') },
  { name: 'settings-password', path: 'settings/password', reach: see('Senha atual') },
  {
    name: 'settings-delete',
    path: 'settings/delete-account',
    reach: see('Não é possível desfazer'),
  },
  { name: 'settings-privacy', path: 'privacy', reach: see('Seus direitos') },
  { name: 'members-invite', path: 'members/new', reach: see('Enviar convite') },
  {
    name: 'members-invited',
    path: 'members/new',
    async reach(page) {
      await page.getByLabel('E-mail').fill('secretaria.de.saude@ativa.example');
      await tap(page, 'Enviar convite');
      await see('Link do convite')(page);
    },
  },
  { name: 'members-list', path: 'members', reach: see('gestor@ativa.example') },
  {
    name: 'members-actions',
    path: 'members',
    async reach(page) {
      await tap(page, 'gestor@ativa.example');
      await see('Remover da organização')(page);
    },
  },
];
