// Runs every suite that this machine can, and says which it could not. In CI that is a failure.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromiumPath } from '../e2e/harness/chromium.ts';

const skipped = [
  !chromiumPath && 'the browser tests: no chromium on PATH, and no CHROMIUM_PATH',
  !process.env.TEST_DATABASE_URL && 'the tests on PostgreSQL: no TEST_DATABASE_URL',
  !existsSync('../shared/recordings') && 'the tests on real replies: no ../shared/recordings',
].filter(Boolean);

const onPostgres = process.env;
const onEmbedded = { ...process.env, TEST_DATABASE_URL: '' };
const vitest = (...projects) => [
  'exec',
  'vitest',
  '--',
  'run',
  ...projects.map(name => `--project=${name}`),
];

const steps = [
  ['domain and server, on the embedded database', vitest('domain', 'server'), onEmbedded],
  process.env.TEST_DATABASE_URL && [
    'server, on PostgreSQL',
    vitest('server', 'cluster'),
    onPostgres,
  ],
  ['app', ['test', '-s', '-w', 'apps/mobile'], process.env],
  chromiumPath && ['browser', vitest('browser'), process.env],
].filter(Boolean);

const failed = steps.filter(([name, args, env]) => {
  console.log(`\n== Testing: ${name}`);
  return spawnSync('npm', args, { env, stdio: 'inherit' }).status !== 0;
});

skipped.forEach(reason => console.log(`SKIPPED ${reason}`));
failed.forEach(([name]) => console.log(`FAILED ${name}`));
process.exitCode = failed.length > 0 || (process.env.CI && skipped.length > 0) ? 1 : 0;
