import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const APP = join(import.meta.dirname, '..');
const SUBSETS = join(APP, 'node_modules/.cache/web-fonts');
const ICON_FONT = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
);
const GLYPH_MAP = join(dirname(ICON_FONT), '../glyphmaps/MaterialDesignIcons.json');

/** Latin letters, accents, punctuation and signs. The browser draws any other in its own font. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x300, 0x327],
  [0x2000, 0x206f],
  [0x20ac, 0x2122],
  [0x2190, 0x2265],
] as const;
const TEXT_FEATURES = ['ccmp', 'kern', 'mark', 'calt', 'tnum'];

/** Every icon whose name is a quoted word somewhere in the app's source. */
function iconsInUse(): Record<string, number> {
  const source = readdirSync(join(APP, 'src'), { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(join(APP, 'src', file), 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const all: Record<string, number> = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  return Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
}

async function writeSubset(name: string, font: string, codes: number[], keepFeatures: string[]) {
  const options = { targetFormat: 'woff2', keepFeatures, noHinting: true };
  const subset = await subsetFont(readFileSync(font), String.fromCodePoint(...codes), options);
  writeFileSync(join(SUBSETS, `${name}.woff2`), subset);
}

/** Cuts the phone's fonts down to what the app draws, as `web-fonts/<family>.woff2`. */
export function webFonts(): Plugin {
  const icons = iconsInUse();
  return {
    name: 'web-fonts',
    enforce: 'pre',
    config: () => ({ resolve: { alias: [{ find: 'web-fonts', replacement: SUBSETS }] } }),
    async buildStart() {
      mkdirSync(SUBSETS, { recursive: true });
      const letters = TEXT_RANGES.flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_, index) => first + index),
      );
      for (const family of ['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold']) {
        await writeSubset(family, join(APP, `assets/fonts/${family}.ttf`), letters, TEXT_FEATURES);
      }
      await writeSubset('MaterialDesignIcons', ICON_FONT, Object.values(icons), []);
    },
    load: id => (id === GLYPH_MAP ? JSON.stringify(icons) : null),
  };
}
