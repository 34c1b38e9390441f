import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN)
  ? readdirSync(DEBIAN)
      .sort((a, b) => b - a)
      .map(version => join(DEBIAN, version, 'bin'))
  : [];

/** The folder that holds PostgreSQL's programs, if this machine has them. */
export const postgresPrograms = [
  ...debianFolders,
  ...(process.env.PATH ?? '').split(delimiter),
].find(folder => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'pg_ctl')));

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A throwaway cluster on a free loopback port. */
export async function startPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'monitor-fiscal-postgres-'));
  const user = unprivilegedUser();
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (program, ...args) =>
    promisify(execFile)(join(postgresPrograms, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    });

  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    ...'-U postgres -A scram-sha-256 --pwfile password -E UTF8 --locale C -N'.split(' '),
  );
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    max_connections: 200,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `${options} -k ${folder}`);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    close: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
