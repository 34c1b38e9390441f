import { randomUUID } from 'node:crypto';
import type { Scene } from '../harness/scene';

// Scenes share their members, so these lists are served to the page and never stored.
const serving =
  (path, items, more = {}) =>
  page =>
    page.route(
      url => url.pathname === path,
      route => route.fulfill({ json: { items, nextCursor: null, ...more } }),
    );

const hoursAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString();
const named = text => ({ pt: text, en: text });
const owned = () => ({ id: randomUUID(), memberId: randomUUID(), createdAt: hoursAgo(1) });

const [transfer, amendment, work, indicator] = [
  {
    entityType: 'transfer',
    name: named('Merenda escolar'),
    programId: 'fnde:pnae',
    date: '2026-11-12',
    amountCents: 148_312_50,
  },
  {
    entityType: 'amendment',
    name: named('Deputada Fictícia A, 2026 · Reforma da quadra poliesportiva'),
    committedCents: 200_000_00,
    paidCents: 50_000_00,
    executionPct: 25,
  },
  {
    entityType: 'work',
    name: named('UBS Jardim das Flores'),
    pctComplete: 80,
    status: 'delayed',
    plannedEnd: '2026-12-01',
  },
  {
    entityType: 'indicator',
    name: named('Aplicação em educação'),
    value: 23.41,
    unit: 'pct',
    year: 2026,
    throughMonth: 10,
    verdict: 'outside_so_far',
  },
].map(fields => {
  const target = { ...fields, id: randomUUID(), withdrawn: false };
  return { entityType: target.entityType, entityId: target.id, target };
});

const watched = serving(
  '/watch',
  [transfer, amendment, work, indicator].map(item => ({ ...owned(), ...item })),
);

const onItem = { scope: 'item', threshold: null, enabled: true };
const rules = serving(
  '/alert-rules',
  [
    { ...transfer, condition: 'new_transfer' },
    { ...work, condition: 'pct_below', threshold: 50 },
    {
      ...work,
      scope: 'module',
      entityId: null,
      target: null,
      condition: 'overdue',
      enabled: false,
    },
  ].map(rule => ({ ...owned(), ...onItem, ...rule })),
);

const paid = { fund: 'education', programId: 'fnde:pnae', from: '2026-11-12', to: '2026-11-12' };
const inbox = serving(
  '/alert-events',
  [
    { ...transfer, fact: { kind: 'transfers', count: 4, totalCents: 148_312_50, ...paid } },
    {
      ...transfer,
      fact: { kind: 'short', instalment: 9, receivedCents: 22_230_00, usualCents: 28_500_00 },
    },
    { ...work, fact: { kind: 'status', was: 'in_progress', is: 'delayed' } },
  ].map((alert, age) => ({
    ...owned(),
    ...alert,
    ruleId: randomUUID(),
    title: '',
    name: alert.target.name,
    firedAt: hoursAgo(age * 24),
    read: age > 1,
  })),
  { unread: 2 },
);

const shows = text => page => page.getByText(text).first().waitFor();
const press = (page, role, name) => page.getByRole(role, { name }).click();
const notePath = `notes/work/${work.entityId}?name=UBS Jardim das Flores`;

export const scenes: Scene[] = [
  {
    name: 'tracking-watchlist',
    path: 'watchlist',
    prepare: watched,
    reach: shows('Merenda escolar'),
  },
  { name: 'tracking-watchlist-empty', path: 'watchlist', reach: shows('não acompanha nada') },
  { name: 'tracking-inbox', path: 'alerts', prepare: inbox, reach: shows('4 novos repasses') },
  { name: 'tracking-inbox-empty', path: 'alerts', reach: shows('Nenhum alerta') },
  {
    name: 'tracking-rules',
    path: 'alerts',
    prepare: rules,
    async reach(page) {
      await press(page, 'tab', 'Regras');
      await shows('qualquer obra')(page);
    },
  },
  {
    name: 'tracking-rule-refused',
    path: 'alerts/rule',
    prepare: watched,
    async reach(page) {
      await press(page, 'radio', 'Obras');
      await press(page, 'radio', 'UBS Jardim das Flores');
      await press(page, 'radio', 'Percentual abaixo de');
      await page.getByLabel('Limite (%)').fill('120');
      await press(page, 'button', 'Salvar');
      await shows('entre 0 e 100')(page);
    },
  },
  {
    name: 'tracking-panel-waiting',
    path: 'transfers',
    async reach(page) {
      await page
        .getByRole('button', { name: /R\$/ })
        .filter({ hasText: /Parcela/ })
        .first()
        .click();
      await shows('Nenhuma anotação')(page);
      await page.route('**/*', route =>
        route.request().method() === 'GET' ? route.fallback() : route.abort(),
      );
      await press(page, 'switch', 'Acompanhar');
      await press(page, 'button', 'Adicionar anotação');
      await page
        .getByRole('textbox', { name: 'Anotação' })
        .fill('Conferir com o extrato do banco.');
      await press(page, 'button', 'Salvar');
      await page.getByRole('button', { name: 'Editar anotação' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'tracking-note', path: notePath, reach: shows('0 de 2.000') },
  {
    name: 'tracking-note-discard',
    path: notePath,
    async reach(page) {
      await page.getByRole('textbox').fill('Ligar');
      await press(page, 'button', 'Voltar');
      await shows('Descartar')(page);
    },
  },
  {
    name: 'tracking-note-refused',
    path: notePath,
    async reach(page) {
      await page.getByRole('textbox').fill('Cobrar a medição de dezembro com a construtora.');
      await press(page, 'button', 'Salvar');
      await page.getByRole('button', { name: 'Ver', exact: true }).click();
      await shows('A anotação não foi salva')(page);
    },
  },
  {
    name: 'tracking-support-queued',
    as: 'inactive',
    path: 'support?subject=Renovar a assinatura&body=Gostaria de receber uma proposta.',
    async reach(page) {
      await page.getByLabel('Assunto').waitFor();
      await page.context().setOffline(true);
      await press(page, 'button', 'Enviar');
      await shows('Na fila')(page);
    },
  },
];
