import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const BABEL_PLUGINS = ['react-native-worklets/plugin'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** op-sqlite's worker imports its WebAssembly file as Metro does; Vite needs the `?url` suffix. */
function importWasmAsUrl(): Plugin {
  return {
    name: 'import-wasm-as-url',
    enforce: 'pre',
    resolveId: {
      filter: { id: /sqlite3\.wasm$/ },
      handler(source, importer) {
        return this.resolve(source, importer).then(resolved => resolved && `${resolved.id}?url`);
      },
    },
  };
}

/** rnw() defines `global` as `window`, which op-sqlite's worker lacks. */
function defineGlobalForWorkers(): Plugin {
  return {
    name: 'define-global-for-workers',
    config: () => ({ define: { global: 'globalThis' } }),
  };
}

/** Dependency pre-bundling skips Babel, without which the swipeable row's worklets throw. */
function compileSwipeableWorklets(): Plugin {
  return {
    name: 'compile-swipeable-worklets',
    transform: {
      filter: { id: /ReanimatedSwipeable\.js$/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: BABEL_PLUGINS,
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig({
  root: resolvePath('.'),
  plugins: [
    importWasmAsUrl(),
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: BABEL_PLUGINS },
    }),
    defineGlobalForWorkers(),
  ],
  css: { postcss: { plugins: [tailwindcss(resolvePath('../../app/tailwind.config.js'))] } },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: { plugins: [compileSwipeableWorklets()] },
  },
  worker: { format: 'es', plugins: () => [importWasmAsUrl()] },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('phone.html')] },
  },
});
