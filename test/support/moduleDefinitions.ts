import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import type { ModuleType } from '@/screens/Board/modules/registry';
import type { ModuleDefinition } from '@/screens/Board/modules/types';

/** Loads the module registry without its views and pictograms, which need React Native. */
export function loadModuleDefinitions(): Record<ModuleType, Omit<ModuleDefinition, 'View' | 'pictogram'>> {
    const { outputFiles } = buildSync({
        entryPoints: [path.join(__dirname, '../../src/screens/Board/modules/registry.ts')],
        bundle: true,
        write: false,
        globalName: 'registry',
        loader: { '.tsx': 'empty', '.svg': 'empty' },
        logLevel: 'error',
    });
    return runInNewContext(`${outputFiles[0].text}; registry.MODULE_DEFINITIONS`);
}
