import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { mergeConfig, transformWithOxc } from 'vite';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const PAGES = ['index.html', 'phone.html'];
const MODULE_TYPES = { '.js': 'jsx' };
const WORKLET_PATTERN = /worklet|react-native-reanimated|react-native-gesture-handler/;

async function compileWorklets(source, filename) {
  const { code } = await transformAsync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return code;
}

/** Compiles the project's JSX and worklets. Dependencies are left out: Babel would make the first load 4 times slower. */
const compileSourcePlugin = {
  name: 'rebutton:compile-source',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
    async handler(source, filename) {
      const code = WORKLET_PATTERN.test(source) ? await compileWorklets(source, filename) : source;
      return transformWithOxc(code, filename, { lang: 'jsx', jsx: { runtime: 'automatic' } });
    },
  },
};

export const viteConfig = {
  configFile: false,
  root: DEV_DIRECTORY,
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [compileSourcePlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    entries: PAGES,
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
};

/** Bundles the production builds of React and the libraries, for end-to-end tests and benchmarks. */
export const productionConfig = mergeConfig(viteConfig, {
  define: { __DEV__: 'false' },
  build: {
    emptyOutDir: false,
    // Stack traces and profiles stay readable.
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: PAGES.map((page) => path.join(DEV_DIRECTORY, page)),
      moduleTypes: MODULE_TYPES,
      // react-native-screens has "use client" directives.
      checks: { moduleLevelDirective: false },
    },
  },
});
