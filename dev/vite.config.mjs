import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// The `.web` extensions select the browser builds inside libraries.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);
const define = {global: 'globalThis', __DEV__: 'true'};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define,
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: '127.0.0.1', strictPort: true},
});
