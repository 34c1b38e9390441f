const SERVER = '^apps/server/src';

// Each layer may import only those below it.
const LAYERS = [
  ['cli'],
  ['http', 'jobs', 'demo'],
  ['features', 'ingestion'],
  ['sources', 'delivery', 'database'],
];
const folders = names => `${SERVER}/(${names.join('|')})/`;

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, above) =>
      forbid(
        `${layer.join('-')}-import-downwards`,
        { path: folders(layer) },
        { path: folders(LAYERS.slice(0, above + 1).flat()) },
      ),
    ),
    forbid(
      'features-do-not-ingest',
      { path: folders(['features']) },
      { path: folders(['ingestion', 'sources']) },
    ),
    forbid(
      'ingestion-does-not-serve',
      { path: folders(['ingestion']) },
      { path: folders(['features']) },
    ),
    forbid(
      'sources-never-store',
      { path: folders(['sources']) },
      { path: folders(['database', 'delivery']) },
    ),
    forbid(
      'domain-does-no-io',
      { path: '^packages/' },
      { pathNot: '^packages/|node_modules/(zod|date-fns)/' },
    ),
    forbid('app-does-not-import-server', { path: '^apps/mobile/' }, { path: '^apps/server/' }),
    forbid('server-does-not-import-app', { path: '^apps/server/' }, { path: '^apps/mobile/' }),
    forbid(
      'screens-use-hooks',
      { path: '^apps/mobile/src/screens/' },
      {
        path: '^apps/mobile/src/repositories/',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
