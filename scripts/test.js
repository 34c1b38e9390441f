// Runs every suite that this machine can, and says which it could not. In CI that is a failure.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { postgresPrograms, startPostgres } from '../apps/server/testing/postgres.ts';
import { chromiumPath } from '../e2e/harness/chromium.ts';

const skipped = [
  !chromiumPath && 'the browser tests: no chromium on PATH, and no CHROMIUM_PATH',
  !postgresPrograms && "the tests on PostgreSQL: its initdb is not on PATH or in Debian's place",
  !existsSync('../shared/recordings') && 'the tests on real replies: no ../shared/recordings',
].filter(Boolean);

const postgres = postgresPrograms && (await startPostgres({ fsync: 'off' }));
const vitest = (...names) => [
  'exec',
  'vitest',
  '--',
  'run',
  ...names.map(name => `--project=${name}`),
];
const suites = [
  ['domain and server, on the embedded database', vitest('domain', 'server'), ''],
  postgres && ['server, on PostgreSQL', vitest('server'), postgres.url],
  ['commands and faults', vitest('processes'), ''],
  ['app', ['test', '-s', '-w', 'apps/mobile'], ''],
  chromiumPath && ['browser', vitest('browser'), postgres?.url ?? ''],
].filter(Boolean);

// Ctrl+C reaches the running suite; this process stays to remove the cluster.
process.on('SIGINT', () => {});
const failed = [];
for (const [name, args, TEST_DATABASE_URL] of suites) {
  console.log(`\n== Testing: ${name}`);
  const env = { ...process.env, TEST_DATABASE_URL };
  const { status, signal } = spawnSync('npm', args, { env, stdio: 'inherit' });
  if (status !== 0) {
    failed.push(name);
  }
  if (signal || status === 130) {
    break;
  }
}
await postgres?.close();

skipped.forEach(reason => console.log(`SKIPPED ${reason}`));
failed.forEach(name => console.log(`FAILED ${name}`));
process.exitCode = failed.length > 0 || (process.env.CI && skipped.length > 0) ? 1 : 0;
