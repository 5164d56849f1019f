import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { transform as transformSvg } from '@svgr/core';
import { defineConfig, normalizePath, type Plugin, transformWithOxc } from 'vite';

const SOURCE_DIRECTORY = normalizePath(fileURLToPath(new URL('../src', import.meta.url)));
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
/** Libraries ship their web platform as `.web.js` files. */
const EXTENSIONS = [...BASE_EXTENSIONS.map((extension) => `.web${extension}`), ...BASE_EXTENSIONS];

/** Does for Vite what react-native-svg-transformer does for Metro. */
const svgComponents: Plugin = {
    name: 'svg-components',
    enforce: 'pre',
    async load(id) {
        if (!id.endsWith('.svg')) {
            return null;
        }
        const component = await transformSvg(await readFile(id, 'utf8'), { native: true, plugins: ['@svgr/plugin-jsx'] });
        return transformWithOxc(component, id, { lang: 'jsx' });
    },
};

const worklets: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
        if (!id.startsWith(SOURCE_DIRECTORY) || !/react-native-(reanimated|gesture-handler)|'worklet'/.test(code)) {
            return null;
        }
        const result = await transformAsync(code, {
            filename: id,
            configFile: false,
            sourceMaps: true,
            presets: ['@babel/preset-typescript'],
            plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
    },
};

export default defineConfig(({ mode }) => {
    const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
    return {
        plugins: [svgComponents, worklets],
        define,
        resolve: { alias: { 'react-native': 'react-native-web', '@': SOURCE_DIRECTORY }, extensions: EXTENSIONS },
        optimizeDeps: {
            include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
            rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
        },
        build: { outDir: '../build/page', emptyOutDir: true, chunkSizeWarningLimit: 4096, minify: mode === 'production' },
    };
});
