import path from 'node:path';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

const root = import.meta.dirname;
const project = path.join(root, '../..');

const plainExtensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root,
  cacheDir: path.join(project, '.dev-data/vite'),
  plugins: [workletsPlugin(), react({ jsxImportSource: 'nativewind' })],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  css: {
    postcss: {
      plugins: [tailwindcss(path.join(project, 'tailwind.config.js'))],
    },
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    target: 'esnext',
    emptyOutDir: true,
    reportCompressedSize: false,
    // The app is one bundle, as on a phone.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    // Same-origin, so that the API needs no CORS.
    proxy: {
      '/api/': {
        target: process.env.API_URL ?? 'http://127.0.0.1:3000',
        rewrite: url => url.slice('/api'.length),
      },
    },
  },
}));
