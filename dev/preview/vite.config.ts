import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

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

export default defineConfig({
  root: resolvePath('.'),
  plugins: [
    importWasmAsUrl(),
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  define: { global: 'globalThis' },
  css: { postcss: { plugins: [tailwindcss(resolvePath('../../app/tailwind.config.js'))] } },
  optimizeDeps: { exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'] },
  worker: { format: 'es', plugins: () => [importWasmAsUrl()] },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: {
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('phone.html')] },
  },
});
