import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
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
    entries: ['index.html', 'phone.html'],
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions: EXTENSIONS } },
  },
};

/** Selects the production builds of React and the libraries, for end-to-end tests and benchmarks. */
export const productionOverrides = {
  cacheDir: fileURLToPath(new URL('../../build/vite-production', import.meta.url)),
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  optimizeDeps: { rolldownOptions: { transform: { define: { 'process.env.NODE_ENV': '"production"' } } } },
};
