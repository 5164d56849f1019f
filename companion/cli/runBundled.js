// Usage: node runBundled.js COMMAND.ts [ARGUMENT]...
// Bundles a command in memory and runs it. tsx loads each of its 200 modules separately, which takes longer than measuring a song.
const { compileFunction } = require('node:vm');
const { build } = require('esbuild');

const [entryPoint] = process.argv.splice(2, 1);

build({ entryPoints: [entryPoint], bundle: true, platform: 'node', write: false }).then(({ outputFiles }) => {
    compileFunction(outputFiles[0].text, ['require'], { filename: `${entryPoint} (bundled)` })(require);
});
