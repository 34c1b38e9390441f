import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** Builds today's sources once for this process and its children. `WEB_ROOT` reuses a build. */
export function ensureWebBuild() {
  if (!process.env.WEB_ROOT) {
    const folder = mkdtempSync(join(tmpdir(), 'monitor-fiscal-web-'));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
    execFileSync(
      'npm',
      ['run', '-s', 'build:web', '--', '--outDir', folder, '--logLevel', 'error'],
      {
        cwd: resolve(import.meta.dirname, '../../apps/mobile'),
        env: { ...process.env, NODE_ENV: 'production' },
        stdio: 'inherit',
      },
    );
    process.env.WEB_ROOT = folder;
  }
  return process.env.WEB_ROOT;
}
