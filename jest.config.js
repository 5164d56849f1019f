const babelOptions = {
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

const baseProject = {
    testEnvironment: 'node',
    roots: ['src', 'companion', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`),
    transform: { '\\.[jt]s$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: ['/node_modules/(?!(nanoid|react-native-tcp-socket)/)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // A global lookup through Jest's sandbox is too slow for per-sample loops.
    sandboxInjectedGlobals: ['Math'],
};

module.exports = {
    testTimeout: 120000,
    // Browser and socket tests spend much of their time waiting, so three workers are fastest even on two cores.
    maxWorkers: 3,
    projects: [
        {
            ...baseProject,
            displayName: 'unit',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/test/(browser|conformance|native|platform)/', '<rootDir>/companion/vst3/'],
        },
        {
            ...baseProject,
            displayName: 'native',
            globals: { kernelBuild: 'compiled' },
            testMatch: [
                '<rootDir>/src/(dsp|metering|stream)/**/*.test.ts',
                '<rootDir>/src/screens/Board/modules/**/*.test.ts',
                '<rootDir>/test/native/**/*.test.ts',
            ],
        },
        {
            ...baseProject,
            displayName: 'browser',
            globalSetup: '<rootDir>/test/browser/support/buildPage.js',
            testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
        },
        { ...baseProject, displayName: 'conformance', testMatch: ['<rootDir>/test/conformance/**/*.test.ts'] },
        { ...baseProject, displayName: 'platform', testMatch: ['<rootDir>/test/platform/**/*.test.ts'] },
        { ...baseProject, displayName: 'plugin', testMatch: ['<rootDir>/companion/vst3/test/**/*.test.ts'] },
    ],
};
