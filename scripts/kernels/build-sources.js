// Usage: node scripts/kernels/build-sources.js OUTPUT_DIRECTORY
// Xcode and Gradle run this before they compile native/kernels.
const path = require('node:path');
const { generateC } = require('./generate-c');

generateC(path.resolve(__dirname, '../../src/dsp/kernels'), process.argv[2]).catch((error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
});
