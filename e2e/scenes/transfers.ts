import { see, tap } from '../harness/gestures';
import { withStaleSources } from '../harness/replies';
import type { Scene } from '../harness/scene';

const search = (page, text) => page.getByLabel('Buscar repasse').fill(text);

async function scrollTo(page, text) {
  await see(page, text);
  const target = page.getByText(text).filter({ visible: true }).first();
  await target.evaluate(element => element.scrollIntoView());
}

/** Opens a sheet, and lets it finish rising. */
async function openSheet(page, button, text) {
  await see(page, 'Total do período');
  await tap(page, button);
  await see(page, text);
  await page.waitForTimeout(600);
}

async function openDetail(page) {
  await search(page, 'teto mac');
  await see(page, /somando/);
  await tap(page, /Teto MAC/);
  await see(page, 'Valor bruto');
}

const path = 'transfers';
const lastYear = new Date().getFullYear() - 1;
const meals = `transfers/programs/fnde%3Apnae?year=${lastYear}`;

export const scenes: Scene[] = [
  { name: 'transfers-health', path, reach: page => see(page, 'Por programa') },
  {
    name: 'transfers-shares',
    path,
    reach: page => openSheet(page, 'Por programa', 'Saúde da Família'),
  },
  {
    name: 'transfers-month',
    path: 'transfers?fund=health&period=month',
    reach: page => see(page, /Voltar para/),
  },
  {
    name: 'transfers-education-list',
    path: 'transfers?fund=education',
    reach: page => scrollTo(page, 'Fora do total'),
  },
  {
    name: 'transfers-apart',
    path: 'transfers?fund=education',
    reach: page => openSheet(page, 'Fora do total', 'Não é dinheiro federal'),
  },
  {
    name: 'transfers-flags',
    path,
    reach: page => tap(page, /pedem? atenção/).then(() => scrollTo(page, /veio menor/)),
  },
  {
    name: 'transfers-program-short',
    async reach(page) {
      await tap(page, /veio menor/);
      await see(page, /Comparamos com/);
    },
  },
  {
    name: 'transfers-stale',
    path,
    prepare: withStaleSources,
    reach: page => see(page, /Fundo Nacional de Saúde.*às/),
  },
  { name: 'transfers-filter', path, reach: page => openSheet(page, 'Filtrar', 'Valor mínimo') },
  {
    name: 'transfers-filter-refused',
    path,
    async reach(page) {
      await openSheet(page, 'Filtrar', 'Valor mínimo');
      await page.getByLabel('Valor mínimo').fill('muito');
      await page.getByText('Últimos 30 dias').scrollIntoViewIfNeeded();
      await tap(page, 'Ver repasses');
      await page.getByRole('alert').first().waitFor();
    },
  },
  { name: 'transfers-pass-on', path, reach: page => openSheet(page, 'Compartilhar', 'Planilha') },
  {
    name: 'transfers-search',
    path,
    reach: page => search(page, 'merenda').then(() => see(page, /somando/)),
  },
  {
    name: 'transfers-no-match',
    path,
    reach: page => search(page, '1,23').then(() => see(page, 'Nenhum repasse encontrado')),
  },
  { name: 'transfers-detail', path, reach: openDetail },
  { name: 'transfers-program', path: meals, reach: page => see(page, /Parcelas de/) },
  {
    name: 'transfers-notice',
    path: 'transfers/notice',
    reach: page => see(page, /Rascunho|Não encontramos/),
  },
];
