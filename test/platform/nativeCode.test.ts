import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, listFiles, readText, runCommand } from './support/files';

const workDirectory = createTemporaryDirectory();
const generatedDirectory = path.join(workDirectory, 'build/generated/ios/ReactCodegen');

/** support/declarations.h stands in for all but the last, which would bring in Folly and which our code does not use. */
const EMPTY_HEADERS = [
    'AVFAudio/AVFAudio.h', 'Foundation/Foundation.h', 'UIKit/UIKit.h', 'dns_sd.h',
    'RCTRequired/RCTRequired.h', 'RCTTypeSafety/RCTConvertHelpers.h', 'RCTTypeSafety/RCTTypedModuleConstants.h',
    'React/RCTArrayBuffer.h', 'React/RCTBridgeModule.h', 'React/RCTCxxConvert.h', 'React/RCTInitializing.h',
    'React/RCTInvalidating.h', 'React/RCTManagedPointer.h', 'ReactCommon/RCTTurboModule.h',
    'react/bridging/Dynamic.h',
];

const REACT_COMMON_DIRECTORIES = ['', 'jsi', 'callinvoker', 'react/nativemodule/core', 'react/bridging', 'react/timing', 'react/debug'];

function checkWithClang(file, flags) {
    return runCommand('clang', [
        '-fsyntax-only', '-Wall', '-Werror', '-DNDEBUG', '-Inative/kernels',
        '-isystem', workDirectory,
        '-isystem', generatedDirectory,
        ...REACT_COMMON_DIRECTORIES.flatMap((directory) => ['-isystem', `node_modules/react-native/ReactCommon/${directory}`]),
        ...flags,
        file,
    ]);
}

beforeAll(() => {
    runCommand('npx', ['react-native', 'codegen', '--platform', 'all', '--outputPath', workDirectory]);
    for (const header of EMPTY_HEADERS.map((name) => path.join(workDirectory, name))) {
        fs.mkdirSync(path.dirname(header), { recursive: true });
        fs.writeFileSync(header, '');
    }
});

test('the kernel binding type-checks against React Native\'s headers', () => {
    expect(() => checkWithClang('native/kernels/NativeKernels.cpp', ['-std=c++20'])).not.toThrow();
});

test.each(listFiles('native/ios', /\.mm?$/))('%s type-checks against codegen and our declarations of the system', (file) => {
    const flags = ['-fobjc-runtime=ios-15', '-fobjc-arc', '-fblocks', '-include', 'test/platform/support/declarations.h'];

    expect(() => checkWithClang(file, file.endsWith('.mm') ? [...flags, '-std=c++20'] : flags)).not.toThrow();
});

test.each(listFiles('native/specs', /\.ts$/))('iOS has a provider class for %s', (file) => {
    const [, moduleName] = readText(file).match(/getEnforcing<Spec>\('(\w+)'\)/);
    const providers = readText(path.join(generatedDirectory, 'RCTModuleProviders.mm'));
    const [, className] = providers.match(`@"${moduleName}": @"(\\w+)"`);

    expect(readText(`native/ios/${className}.mm`)).toContain(`@implementation ${className}`);
});

test.each(['Device', 'DownmixPlayer', 'SenderDiscovery'])('the Kotlin %s module overrides every generated method', (name) => {
    const javaDirectory = path.join(workDirectory, 'android/app/build/generated/source/codegen/java');
    const specFile = fs.readdirSync(javaDirectory, { recursive: true }).find((file) => file.endsWith(`/Native${name}Spec.java`));
    const abstractMethods = readText(path.join(javaDirectory, specFile)).match(/(?<=public abstract \w+ )\w+(?=\()/g);
    const overriddenMethods = readText(`native/android/${name}Module.kt`).match(/(?<=override fun )\w+/g);

    expect(overriddenMethods).toEqual(expect.arrayContaining(abstractMethods));
});
