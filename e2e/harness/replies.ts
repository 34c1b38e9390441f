export const isApi = url => !url.pathname.startsWith('/app/');

/** Changes the server's real answer on its way, for a state that the demo does not have. */
export const editing = (path, edit) => page =>
  page.route(
    url => url.pathname === path,
    async route => {
      // Asked afresh: a 304 would have no body to edit.
      const headers = { ...route.request().headers(), 'if-none-match': '' };
      const json = await (await route.fetch({ headers })).json();
      edit(json);
      await route.fulfill({ json });
    },
  );

const isData = url => isApi(url) && url.pathname !== '/me';

export const neverAnswering = page => page.route(isData, () => undefined);

export const failing = page =>
  page.route(isData, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );

export const withStaleSources = editing('/sources', ({ items }) => {
  const lastSuccessAt = new Date(Date.now() - 49 * 3_600_000).toISOString();
  items.forEach(sync => Object.assign(sync, { state: 'stale', lastSuccessAt }));
});
