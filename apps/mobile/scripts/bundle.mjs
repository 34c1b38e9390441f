// Makes the release bundle of each platform and compiles it to Hermes bytecode. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('..', import.meta.url));
const folderOf = name => dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const compilers = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(folderOf('hermes-compiler'), 'hermesc', compilers[process.platform]);
const run = (program, ...parameters) =>
  execFileSync(program, parameters, { cwd: app, stdio: 'inherit' });

mkdirSync(join(app, 'build'), { recursive: true });
for (const platform of ['android', 'ios']) {
  const [script, bytecode] = ['js', 'hbc'].map(kind => join(app, 'build', `${platform}.${kind}`));
  run(
    process.execPath,
    join(folderOf('react-native'), 'cli.js'),
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--bundle-output', script],
    ...['--dev', 'false', '--minify', 'false'],
  );
  run(hermesc, '-O', '-w', '-emit-binary', '-out', bytecode, script);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`);
}
