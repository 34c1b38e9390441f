import { fileURLToPath } from 'node:url';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Animations stay still unless their worklets are compiled, in the app and in these libraries.
const worklets = babel({
  plugins: ['react-native-worklets/plugin'],
  include: [
    /apps[\\/]mobile[\\/]src[\\/].*\.tsx$/,
    /node_modules[\\/](react-native-(reanimated|gesture-handler)|@gorhom[\\/]bottom-sheet)[\\/].*\.[jt]sx?$/,
  ],
});

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  plugins: [react(), worklets],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^react-native-linear-gradient$/, replacement: here('web/LinearGradient.tsx') },
    ],
  },
  build: {
    outDir: here('../../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // Some libraries ship JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
