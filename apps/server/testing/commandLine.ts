import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { onTestFinished } from 'vitest';
import { DEMO_TOWN } from '../src/demo/world';

const root = resolve(import.meta.dirname, '../../..');
const FROM_SOURCES = [process.execPath, '--import', 'tsx', 'apps/server/src/cli/main.ts'];

/** For `expect.poll`, when another process has to get there. */
export const PATIENTLY = { timeout: 90_000, interval: 100 };

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'monitor-fiscal-scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Calls a running server over HTTP. */
export async function callServer(url, method, path, { token = '', body = undefined } = {}) {
  const headers = {
    authorization: `Bearer ${token}`,
    ...(body && { 'content-type': 'application/json' }),
  };
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

/** The real command in real processes, which end with the current test. */
export function commandLine(env, [program, ...prefix] = FROM_SOURCES) {
  function launch(args, moreEnv = {}) {
    const child = spawn(program, [...prefix, ...args], {
      cwd: root,
      env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'warn', ...env, ...moreEnv },
    });
    const output = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr']) {
      child[stream].on('data', chunk => (output[stream] += chunk));
    }
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = signal => (child.kill(signal), ended);
    onTestFinished(() => stop('SIGKILL'));

    const printed = pattern =>
      new Promise((found, reject) => {
        const look = () => pattern.test(output.stdout) && found(pattern.exec(output.stdout));
        child.stdout.on('data', look);
        look();
        ended.then(({ stderr }) =>
          reject(new Error(`Ended before printing ${pattern}: ${stderr}`)),
        );
      });
    return { ended, stop, printed };
  }

  const run = (...args) => launch(args).ended;

  async function serve(...args) {
    const server = launch(['serve', ...args]);
    const [, url] = await server.printed(/(http\S+)\/app\//);
    return { ...server, url };
  }

  /** Creates an organization as staff would, and accepts its invite. Resolves to a session token. */
  async function enrol(url, town = DEMO_TOWN) {
    const { code, stdout, stderr } = await run(
      ...['org', 'create', '--json', '--name', 'Prefeitura de Teste', '--municipality', town.id],
      ...['--admin', `admin@${town.id}.example`, '--ends', '2099-12-31'],
    );
    if (code !== 0) {
      throw new Error(stderr);
    }
    const body = { token: JSON.parse(stdout).inviteToken, password: 'uma senha bem comprida' };
    return (await callServer(url, 'POST', '/auth/invite/accept', { body })).body.token;
  }

  return { launch, run, serve, enrol };
}
