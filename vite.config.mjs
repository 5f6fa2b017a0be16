import { transformAsync } from '@babel/core';
import { gzipAsync as zopfli } from '@gfx/zopfli';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, transformWithOxc } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

const inProject = path => normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const OUR_FOLDERS = [inProject('src/'), inProject('web/')];
const isOurs = id => OUR_FOLDERS.some(folder => id.startsWith(folder));

/** React Native keeps JSX in .js files, where Vite does not look for it. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: /\.js$/ },
    handler: (code, id) => (isOurs(id) ? transformWithOxc(code, id, { lang: 'jsx' }) : null),
  },
};

const ANIMATION_LIBRARY = /react-native-(gesture-handler|reanimated|worklets)/;

/** Animations silently stand still unless their worklets are compiled. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: /\.js$/, code: /worklet|useAnimated|useDerivedValue|Gesture|withTiming/ },
    handler: (code, id) =>
      ANIMATION_LIBRARY.test(isOurs(id) ? code : id)
        ? transformAsync(code, {
            filename: id,
            configFile: false,
            babelrc: false,
            sourceMaps: true,
            parserOpts: { plugins: ['jsx'] },
            plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          }).then(result => ({ code: result.code, map: result.map }))
        : null,
  },
};

// Libraries ship their browser halves as .web.js, and some leave JSX in.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

const offlineCopy = VitePWA({
  manifest: false,
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{js,css,html,ttf,svg,png,webmanifest}'],
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
  },
});

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: inProject('web'),
    cacheDir: inProject('node_modules/.vite'),
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    plugins: [
      jsxInJs,
      react(),
      worklets,
      offlineCopy,
      compression({
        include: /\.(js|css|html|svg|ttf)$/,
        // Over plain HTTP browsers take only gzip, which Zopfli packs 3 per cent tighter than zlib.
        algorithms: ['brotliCompress', defineAlgorithm(zopfli, { numiterations: 1 })],
      }),
    ],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [worklets],
      },
    },
    build: {
      outDir: inProject('dist'),
      emptyOutDir: true,
      // The navigation library’s pictures, which are never shown, would be part of the first load.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 1300,
      rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
    },
  };
});
