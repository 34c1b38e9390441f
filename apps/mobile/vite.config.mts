import { fileURLToPath } from 'node:url';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { webFonts } from './scripts/web-fonts.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Animations stay still unless their worklets are compiled, in the app and in these libraries.
const worklets = babel({
  plugins: ['react-native-worklets/plugin'],
  include: [
    /apps[\\/]mobile[\\/]src[\\/].*\.tsx$/,
    /node_modules[\\/](react-native-(reanimated|gesture-handler)|@gorhom[\\/]bottom-sheet)[\\/].*\.[jt]sx?$/,
  ],
});

// The page always comes from the server when it answers, so nobody is left on an old version.
const offlineCopy = VitePWA({
  manifest: false,
  injectRegister: 'script-defer',
  registerType: 'autoUpdate',
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,woff2}'],
    skipWaiting: true,
    clientsClaim: true,
    directoryIndex: null,
    navigateFallback: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
  },
});

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  plugins: [react(), worklets, webFonts(), offlineCopy],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^react-native-linear-gradient$/, replacement: here('web/LinearGradient.tsx') },
      // Paper asks for the entry that brings the whole icon font along.
      {
        find: /^@react-native-vector-icons\/material-design-icons$/,
        replacement: fileURLToPath(
          import.meta.resolve('@react-native-vector-icons/material-design-icons/static'),
        ),
      },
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
