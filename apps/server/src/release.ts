import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
// The package finds itself by name, which works from the sources and from the built bundle alike.
const manifest = require.resolve('monitor-fiscal/package.json');

export const RELEASE = (require(manifest) as { version: string }).version;

export const packageFile = (...path: string[]): string => join(dirname(manifest), ...path);
