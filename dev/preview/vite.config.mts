import path from 'node:path'
import babel from '@rolldown/plugin-babel'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const ROOT_DIRECTORY = import.meta.dirname
const OUTPUT_DIRECTORY = path.resolve(ROOT_DIRECTORY, '../../.preview/build')

// Libraries keep their browser implementations in .web files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']

export default defineConfig(({ command }) => ({
    root: ROOT_DIRECTORY,
    plugins: [
        react(),
        babel({
            presets: [
                {
                    preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
                    rolldown: {
                        filter: { code: /react-native-(reanimated|gesture-handler)|'worklet'/ },
                    },
                },
            ],
        }),
    ],
    define: { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: EXTENSIONS,
        tsconfigPaths: true,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    build: {
        outDir: OUTPUT_DIRECTORY,
        emptyOutDir: true,
        // Readable stack traces in failed tests matter more than the bundle size.
        minify: false,
        chunkSizeWarningLimit: Infinity,
        reportCompressedSize: false,
        rolldownOptions: {
            input: ['index.html', 'app.html'].map(page => path.join(ROOT_DIRECTORY, page)),
        },
    },
}))
