import path from 'node:path';
import { createTemporaryDirectory, listFiles, readText, runCommand } from '../support/files';

const TEST_SOURCE = path.join(__dirname, 'ios_helpers_test.c');
const executable = path.join(createTemporaryDirectory(), 'ios_helpers_test');

beforeAll(() => {
    runCommand('clang', ['-O2', '-Wall', '-Werror', '-pthread', '-Inative/ios', TEST_SOURCE, ...listFiles('native/ios', /\.c$/), '-o', executable]);
});

test.each(readText(TEST_SOURCE).match(/(?<=^static void )\w+(?=\(void\))/gm))('%s', (name) => {
    expect(() => runCommand(executable, [name])).not.toThrow();
});
