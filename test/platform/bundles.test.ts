import path from 'node:path';
import { HERMES_BINARY_DIRECTORY } from './hermes/runOnHermes';
import { createTemporaryDirectory, readText, ROOT, runCommand } from './support/files';

const BUNDLE_TIMEOUT_MS = 900_000;
const workDirectory = createTemporaryDirectory();

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
    const bundleFile = path.join(workDirectory, `${platform}.js`);
    let sources;

    beforeAll(() => {
        runCommand('npx', [
            'react-native', 'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
            '--bundle-output', bundleFile, '--sourcemap-output', `${bundleFile}.map`,
        ]);
        const { sections } = JSON.parse(readText(`${bundleFile}.map`));
        sources = sections.flatMap(({ map }) => map.sources).map((file) => path.relative(ROOT, file));
    }, BUNDLE_TIMEOUT_MS);

    test('compiles with hermesc', () => {
        const hermesc = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;

        expect(() => runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundleFile}.hbc`, bundleFile])).not.toThrow();
    }, BUNDLE_TIMEOUT_MS);

    test('contains nothing from dev/, test/, companion/ or bench/', () => {
        expect(sources.filter((file) => /^(dev|test|companion|bench)\/|^src\/.*\.test\./.test(file))).toEqual([]);
    });

    test('uses the compiled kernels, and allocates no interpreted ones', () => {
        expect(sources).toContain('native/kernels/createNativeKernels.ts');
        expect(sources.filter((file) => /^src\/dsp\/kernels\/(.*index|frame|text)\.ts$/.test(file))).toEqual([]);
    });
});
