import type { Scene } from '../harness/scene';

const loaded = page => page.getByText('Pede atenção').waitFor();
const press = (page, name) => page.getByRole('button', { name }).first().click();

/** What the server answers for a town whose sources were never read. */
function unread(home) {
  const unknown = { totalCents: null, health: null, education: null };
  return {
    ...home,
    transfers: {
      last30Days: { ...home.transfers.last30Days, ...unknown },
      thisMonth: { ...home.transfers.thisMonth, health: null },
      flags: [],
    },
    fiscal: { latest: null },
    amendments: {
      ...home.amendments,
      count: null,
      committedCents: null,
      paidCents: null,
      executionPct: null,
    },
    works: { delayed: null, paralyzed: null, open: null, partial: true },
    sources: home.sources.map(source => ({ ...source, state: 'not_read', lastSuccessAt: null })),
  };
}

const HOME = url => url.pathname === '/home';

export const scenes: Scene[] = [
  { name: 'home', reach: loaded },
  { name: 'home-grace', as: 'grace', reach: loaded },
  {
    name: 'home-loading',
    prepare: page => page.route(HOME, () => undefined),
    reach: page => page.getByRole('button', { name: 'Atualizar' }).waitFor(),
  },
  {
    name: 'home-error',
    prepare: page =>
      page.route(HOME, route =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
      ),
    reach: page => page.getByText('Tentar de novo').waitFor(),
  },
  {
    name: 'home-unread',
    prepare: page =>
      page.route(HOME, async route =>
        route.fulfill({ json: unread(await (await route.fetch()).json()) }),
      ),
    reach: loaded,
  },
  {
    name: 'home-offline',
    async reach(page) {
      await loaded(page);
      await page.context().setOffline(true);
      await press(page, 'Atualizar');
      await page.getByText('Não foi possível atualizar').waitFor();
    },
  },
  {
    name: 'home-term',
    async reach(page) {
      await press(page, 'O que significa “Empenhado”?');
      await page.getByText('Entendi').waitFor();
    },
  },
  {
    name: 'home-english',
    prepare: page => page.addInitScript("localStorage.setItem('language', 'en')"),
    reach: page => page.getByText('Needs attention').waitFor(),
  },
  {
    name: 'home-wide',
    prepare: page => page.setViewportSize({ width: 1000, height: 700 }),
    reach: loaded,
  },
  { name: 'more', path: 'more', reach: page => page.getByText('Sua conta').waitFor() },
];
