import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const port = Number(process.env.RALLYFORM_PORT);
const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// The .web extensions select the browser builds of libraries. The app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-progress publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const serverOptions = { host: '127.0.0.1', port, strictPort: true };

export default defineConfig(({ mode }) => ({
  root: resolvePath('browser'),
  logLevel: 'error',
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'import.meta.env.BASE_PORT': port,
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: resolvePath(`../.stack/${port}/web`),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: [resolvePath('browser/index.html'), resolvePath('browser/app.html')],
    },
  },
}));
