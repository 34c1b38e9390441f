import { randomUUID } from 'node:crypto';
import { see } from '../harness/gestures';
import { failing, neverAnswering, withStaleSources } from '../harness/replies';
import type { Scene } from '../harness/scene';

/** Each module's address, and a text that comes with its data. */
const MODULES = {
  home: 'Pede atenção',
  transfers: 'Por programa',
  amendments: 'pagos de',
  works: 'Fim previsto',
  fiscal: 'Mês a mês',
  indicators: 'Gasto por aluno',
  watchlist: 'não acompanha nada',
  alerts: 'Nenhum alerta',
  members: 'gestor@ativa.example',
};

const cutOffAfter = text => async page => {
  await see(page, text);
  await page.context().setOffline(true);
  await see(page, 'Sem conexão – dados de');
};

export const scenes: Scene[] = [
  ...Object.entries(MODULES).flatMap(([path, text]) => [
    {
      name: `state-loading-${path}`,
      path,
      prepare: neverAnswering,
      reach: page => page.getByRole('button', { name: 'Atualizar' }).waitFor(),
    },
    {
      name: `state-error-${path}`,
      path,
      prepare: failing,
      reach: page => see(page, 'Tentar de novo'),
    },
    { name: `state-offline-${path}`, path, reach: cutOffAfter(text) },
  ]),
  ...['transfers', 'amendments', 'works', 'indicators'].map(list => ({
    name: `state-gone-${list}`,
    path: `${list}/${randomUUID()}`,
    reach: page => see(page, 'Não encontramos'),
  })),
  {
    name: 'state-every-banner',
    as: 'grace',
    path: 'transfers?period=last30Days',
    prepare: withStaleSources,
    reach: page => see(page, 'Por programa').then(() => cutOffAfter('desatualizados')(page)),
  },
];
