const unshippedCode = {
    group: ['**/dev/**', '**/test/**', '**/companion/**', '**/bench/**'],
    message: 'The app must work with dev/, test/, companion/ and bench/ deleted.',
};

const userInterfaceCode = {
    group: ['react', 'react-*', 'styled-components*', '@reduxjs/*', '@/store', '@/store/*', '@/screens/*', '@/components/*'],
    message: 'The audio path imports neither React nor the store.',
};

const downstreamCode = {
    group: ['@/metering/*'],
    message: 'Audio flows one way: stream, then metering (calling dsp), then screens.',
};

function restrictImports(files, patterns) {
    return { files, excludedFiles: ['*.test.ts'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['build/', 'ios/', 'android/', 'vendor/', '!.eslintrc.js'],
    rules: {
        indent: ['error', 4, { SwitchCase: 1 }],
        'max-len': ['error', { code: 140, ignoreStrings: true, ignoreTemplateLiterals: true }],
        // The wire format and the kernels work on bits.
        'no-bitwise': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
    },
    plugins: ['@typescript-eslint'],
    overrides: [
        restrictImports(['src/**', 'native/**', 'index.js'], [unshippedCode]),
        restrictImports(['src/metering/**'], [unshippedCode, userInterfaceCode]),
        restrictImports(['src/stream/**', 'src/dsp/**'], [unshippedCode, userInterfaceCode, downstreamCode]),
        {
            files: ['*.ts', '*.tsx'],
            excludedFiles: ['*.test.ts', '**/test/**'],
            rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
        },
        { files: ['bench/**', 'companion/**', 'dev/**', 'scripts/**', 'test/**'], env: { node: true, browser: true, jest: true } },
    ],
};
