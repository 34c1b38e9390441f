import { tap } from '../harness/gestures';
import { editing } from '../harness/replies';
import type { Scene } from '../harness/scene';

const loaded = page => page.getByText('Pede atenção').waitFor();

/** What the server answers for a town whose sources were never read. */
function unread(home) {
  const unknown = { totalCents: null, health: null, education: null };
  return {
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

export const scenes: Scene[] = [
  { name: 'home', reach: loaded },
  {
    name: 'home-unread',
    prepare: editing('/home', home => Object.assign(home, unread(home))),
    reach: loaded,
  },
  {
    name: 'home-refresh-failed',
    async reach(page) {
      await loaded(page);
      await page.context().setOffline(true);
      await tap(page, 'Atualizar');
      await page.getByText('Não foi possível atualizar').waitFor();
    },
  },
  {
    name: 'home-term',
    async reach(page) {
      await tap(page, 'O que significa “Empenhado”?');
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
