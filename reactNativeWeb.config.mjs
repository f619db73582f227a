// The Vite settings that run React Native components in a browser.
import { transformWithOxc } from 'vite';

// Libraries ship their own browser builds as `.web.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

const jsxPlugin = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules|^\0/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

export const createReactNativeWebConfig = mode => ({
  plugins: [jsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // jsxPlugin adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions } },
  },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
});
