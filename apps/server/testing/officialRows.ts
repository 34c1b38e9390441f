/** These say when and how a source was read, and hold nothing that it published. */
const BOOKKEEPING = ['source_syncs', 'source_slices', 'data_versions', 'host_turns'];

/** One entry for each stored row, which any write to that row changes. */
export async function rowVersions({ execute }) {
  const { rows: tables } = await execute(
    `select tablename::text as name from pg_tables where schemaname = 'public'`,
  );
  const versions = new Set();
  for (const { name } of tables.filter(table => !BOOKKEEPING.includes(table.name))) {
    const { rows } = await execute(`select xmin::text || ctid::text as version from "${name}"`);
    rows.forEach(({ version }) => versions.add(`${name} ${version}`));
  }
  return versions;
}

/** The versions that came or went. An updated row counts on both sides. */
export const writesBetween = (before, after) => [
  ...[...after].filter(version => !before.has(version)),
  ...[...before].filter(version => !after.has(version)),
];

/** Makes the next run fetch and parse every year again, with no short cut for what is unchanged. */
export const forgetReadings = ({ execute }) =>
  execute(`update source_slices set memo = 'null', read_at = read_at - interval '1 year'`);
