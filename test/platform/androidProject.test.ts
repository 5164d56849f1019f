import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listFiles, readText, ROOT } from './support/files';

const MAIN_DIRECTORY = 'android/app/src/main';
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const { manifest } = parser.parse(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
const buildScript = readText('android/app/build.gradle');

test('the manifest asks only for the permissions that the app uses', () => {
    const requested = manifest['uses-permission'].filter(({ node }) => node !== 'remove').map(({ name }) => name.split('.').at(-1));

    expect(requested).toEqual(['INTERNET', 'ACCESS_LOCAL_NETWORK', 'CHANGE_WIFI_MULTICAST_STATE']);
});

test('rotation and split view do not restart the activity, which would end the measurement', () => {
    expect(manifest.application.activity.configChanges.split('|'))
        .toEqual(expect.arrayContaining(['orientation', 'screenLayout', 'screenSize', 'smallestScreenSize']));
});

test('every resource that is referred to is defined', () => {
    const files = listFiles(MAIN_DIRECTORY, /\.xml$/);
    const allXml = files.map(readText).join('\n');
    const fileResources = files.map((file) => `@${path.basename(path.dirname(file)).split('-')[0]}/${path.basename(file, '.xml')}`);
    const valueResources = [...allXml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `@${type}/${name}`);

    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(allXml.match(/@\w+\/\w+/g)));
});

test('Gradle compiles every Kotlin file of native/', () => {
    const [, sourceDirectory] = buildScript.match(/java\.srcDir file\("\$repositoryRoot\/(.+)"\)/);

    expect(listFiles(sourceDirectory, /\.kt$/)).toEqual(listFiles('native', /\.kt$/));
});

test.each(listFiles('native/kernels', /\.(c|cpp)$/))('CMake compiles %s', (file) => {
    expect(readText(`${MAIN_DIRECTORY}/jni/CMakeLists.txt`)).toContain(`\${KERNEL_DIRECTORY}/${path.basename(file)}`);
});

test.each(readText('src/components/theme.ts').match(/(?<=Inter-)\w+/g))('Gradle copies a font for Inter-%s', (style) => {
    const [, weight] = buildScript.match(`"(\\d{3}${style})"`);

    expect(fs.existsSync(path.join(ROOT, `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`))).toBe(true);
});
